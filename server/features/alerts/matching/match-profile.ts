import type { AlertCriteria } from '@tender-finder/domain/alerts';
import { addExclusions, matchKeyword, parseExclusions } from '../../search';
import type { ActiveProfile } from './active-profiles';
import type { BatchTender } from './batch-tenders';
import type { ProductMatches } from './product-matches';

export interface Hit {
  tender: BatchTender;
  keyword: string;
  /** The first item that matched, or null when only the object did. */
  itemNumber: number | null;
  otherItemCount: number;
}

export interface HitGroup {
  profile: ActiveProfile;
  hits: Hit[];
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
    isInRegion(profile, tender) &&
    isInRange(tender.estimatedValue) &&
    (modalities.length === 0 || modalities.includes(tender.modalityCode)) &&
    !tender.hitProfileNumbers.has(number);
}

/** A tender that buys several of `products` hits once, for the first of them. */
export function matchProfile(
  profile: ActiveProfile,
  products: ProductMatches[],
): HitGroup {
  const exclusions = parseExclusions(profile.excludedWords);
  const isEligible = createTenderFilter(profile);
  const hitsByTender = new Map<BatchTender, Hit>();
  for (const { keyword, matches } of products) {
    const narrowedKeyword =
      exclusions.length > 0 ? addExclusions(keyword, exclusions) : undefined;
    for (const { tender, match: sharedMatch } of matches) {
      if (!isEligible(tender) || hitsByTender.has(tender)) continue;
      const match = narrowedKeyword
        ? matchKeyword(narrowedKeyword, tender.analysis)
        : sharedMatch;
      if (!match) continue;
      const [firstItemIndex] = match.itemIndexes;
      hitsByTender.set(tender, {
        tender,
        keyword: keyword.label,
        itemNumber:
          firstItemIndex === undefined
            ? null
            : (tender.itemNumbers[firstItemIndex] ?? null),
        otherItemCount: Math.max(match.itemIndexes.length - 1, 0),
      });
    }
  }
  return { profile, hits: [...hitsByTender.values()] };
}
