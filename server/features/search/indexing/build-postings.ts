import { DESCRIBES, HEADS, NAMES, type Role, ROLES } from '../analysis/roles';
import {
  type AnalyzedTender,
  OBJECT_UNIT_INDEX,
} from '../matching/analyze-tender';
import { TIERS } from '../matching/tiers';
import type { Posting } from '../tables';

interface Occurrence {
  unitIndex: number;
  role: Role;
}

function getTier({ unitIndex, role }: Occurrence): number {
  if (!(role & HEADS)) return TIERS.mention;
  if (unitIndex === OBJECT_UNIT_INDEX) {
    return role & NAMES ? TIERS.objectNamed : TIERS.objectDescribed;
  }
  return role & NAMES ? TIERS.itemNamed : TIERS.itemDescribed;
}

/** `occurrences` are in unit order. Trailing zeros are left for the insert to add. */
function formatBits(occurrences: Occurrence[]): string {
  let bits = '';
  for (const { unitIndex } of occurrences)
    bits = `${bits.padEnd(unitIndex, '0')}1`;
  return bits;
}

function buildPosting(
  { units, unitIndexesByTerm }: AnalyzedTender,
  term: string,
): Posting {
  const occurrences = (unitIndexesByTerm.get(term) ?? []).map((unitIndex) => ({
    unitIndex,
    role: units[unitIndex]?.text.get(term) ?? ROLES.mention,
  }));
  const formatFlag = (flag: Role): string =>
    formatBits(occurrences.filter(({ role }) => role & flag));
  return {
    term,
    tier: Math.min(TIERS.mention, ...occurrences.map(getTier)),
    occurs: formatBits(occurrences),
    describes: formatFlag(DESCRIBES),
    names: formatFlag(NAMES),
    heads: formatFlag(HEADS),
  };
}

/** `placeTerms` belong to the tender as a whole, so they set no bit. */
export function buildPostings(
  tender: AnalyzedTender,
  placeTerms: string[],
): Posting[] {
  return [...tender.unitIndexesByTerm.keys(), ...placeTerms].map((term) =>
    buildPosting(tender, term),
  );
}
