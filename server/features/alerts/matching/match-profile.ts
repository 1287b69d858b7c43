import type { AlertCriteria } from '@tender-finder/domain/alerts';
import {
  addExclusions,
  type Keyword,
  matchKeyword,
  parseExclusions,
} from '../../search';
import type { ActiveProfile } from './active-profiles';
import type { BatchTender } from './batch-tenders';
import type { ProductMatches } from './product-matches';

/** The tenders of one batch that hit a profile. */
export interface HitGroup {
  profile: ActiveProfile;
  tenders: BatchTender[];
}

function isInRegion(
  { ufs, cities }: AlertCriteria,
  { uf, ibgeCityCode }: BatchTender,
): boolean {
  if (ufs.length + cities.length === 0) return true;
  return (ufs as string[]).includes(uf) || cities.includes(ibgeCityCode ?? '');
}

/** An unknown value is in every range: a missed alert costs more than an extra one. */
function createTenderFilter(
  profile: ActiveProfile,
): (tender: BatchTender) => boolean {
  const { modalities, number } = profile;
  const valueMin = Number(profile.valueMin ?? 0);
  const valueMax = Number(profile.valueMax ?? Infinity);
  const isInRange = (value: number | null): boolean =>
    value === null || (value >= valueMin && value <= valueMax);
  return (tender) =>
    isInRange(tender.estimatedValue) &&
    (modalities.length === 0 || modalities.includes(tender.modalityCode)) &&
    isInRegion(profile, tender) &&
    !tender.hitProfileNumbers.has(number);
}

/** `tender` buys `keyword`. Only a tender that has an excluded word is matched again. */
function isExcluded(
  { analysis }: BatchTender,
  keyword: Keyword,
  exclusions: string[][],
): boolean {
  const hasExcludedWord = exclusions.some((terms) =>
    terms.every((term) => analysis.unitIndexesByTerm.has(term)),
  );
  return (
    hasExcludedWord &&
    !matchKeyword(addExclusions(keyword, exclusions), analysis)
  );
}

export function matchProfile(
  profile: ActiveProfile,
  products: ProductMatches[],
): HitGroup {
  const exclusions = parseExclusions(profile.excludedWords);
  const isEligible = createTenderFilter(profile);
  const hitTenders = new Set<BatchTender>();
  for (const { keyword, tenders } of products) {
    for (const tender of tenders) {
      if (isEligible(tender) && !isExcluded(tender, keyword, exclusions))
        hitTenders.add(tender);
    }
  }
  return { profile, tenders: [...hitTenders] };
}
