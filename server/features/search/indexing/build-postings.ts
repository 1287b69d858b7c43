import { DESCRIBES, HEADS, NAMES, ROLES } from '../analysis/roles';
import type { AnalyzedTender } from '../matching/analyze-tender';
import type { Posting } from '../tables';

/** `setIndexes` is ascending. */
function formatBits(setIndexes: number[], length: number): string {
  let bits = '';
  for (const index of setIndexes) bits = `${bits.padEnd(index, '0')}1`;
  return bits.padEnd(length, '0');
}

/** `placeTerms` belong to the tender as a whole, so they set no bit. */
export function buildPostings(
  { units, unitIndexesByTerm }: AnalyzedTender,
  placeTerms: string[],
): Posting[] {
  function buildPosting(term: string): Posting {
    const unitIndexes = unitIndexesByTerm.get(term) ?? [];
    const formatFlag = (flag: number): string =>
      formatBits(
        unitIndexes.filter(
          (index) => (units[index]?.text.get(term) ?? ROLES.mention) & flag,
        ),
        units.length,
      );
    return {
      term,
      occurs: formatBits(unitIndexes, units.length),
      describes: formatFlag(DESCRIBES),
      names: formatFlag(NAMES),
      heads: formatFlag(HEADS),
    };
  }
  return [...unitIndexesByTerm.keys(), ...placeTerms].map(buildPosting);
}
