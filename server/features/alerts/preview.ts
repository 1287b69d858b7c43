import type { AlertCriteria } from '@tender-finder/domain/alerts';
import type { SearchPage } from '@tender-finder/domain/search';
import type { Context } from '../../platform/context';
import {
  addExclusions,
  loadKeywords,
  parseExclusions,
  searchByKeywords,
} from '../search';

const PREVIEW_TENDER_COUNT = 3;

/** The rule of `matchProfile`, applied to the search index of all open tenders. */
export async function previewAlert(
  context: Context,
  criteria: AlertCriteria,
): Promise<SearchPage> {
  const keywords = await loadKeywords(context.db, criteria);
  const exclusions = parseExclusions(criteria.excludedWords);
  return searchByKeywords(
    context,
    {
      keywords: keywords.map((keyword) => addExclusions(keyword, exclusions)),
      regionUfs: criteria.ufs,
      regionCities: criteria.cities,
    },
    {
      modality: criteria.modalities,
      valueMin: criteria.valueMin ?? undefined,
      valueMax: criteria.valueMax ?? undefined,
      includeUnknownValue: true,
      sort: 'newest',
      limit: PREVIEW_TENDER_COUNT,
    },
  );
}
