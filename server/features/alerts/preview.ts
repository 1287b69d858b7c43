import type { AlertCriteria } from '@tender-finder/domain/alerts';
import type { SearchPage } from '@tender-finder/domain/search';
import type { Context } from '../../platform/context';
import { searchByKeywords } from '../search';
import { loadProfileKeywords } from './profile-keywords';

const PREVIEW_TENDER_COUNT = 3;

/** The rule of `matchProfile`, applied to the search index of all open tenders. */
export async function previewAlert(
  context: Context,
  criteria: AlertCriteria,
): Promise<SearchPage> {
  return searchByKeywords(
    context,
    {
      keywords: await loadProfileKeywords(context.db, criteria),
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
