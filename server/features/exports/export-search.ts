import type { ParsedEndpointInput } from '@tender-finder/domain/api';
import {
  type exportSearchEndpoint,
  MAX_EXPORTED_TENDER_COUNT,
} from '@tender-finder/domain/exports';
import type { SearchResult } from '@tender-finder/domain/search';
import type { Context } from '../../platform/context';
import type { Caller, CompanyScope } from '../../platform/http';
import { writeSpreadsheet } from '../../platform/spreadsheet';
import { loadFitProfile, searchByFit } from '../fit';
import { searchTenders } from '../search';
import { TENDER_COLUMNS } from './tender-columns';

type ExportQuery = ParsedEndpointInput<typeof exportSearchEndpoint>['query'];

function describeMatchedItem({ matchedItem }: SearchResult): string | null {
  if (!matchedItem) return null;
  const excerpt = matchedItem.segments.map(({ text }) => text).join('');
  return `Item ${matchedItem.number}: ${excerpt}`;
}

export async function exportSearch(
  context: Context,
  { caller, scope }: { caller: Caller; scope: CompanyScope },
  { sort, ...criteria }: ExportQuery,
): Promise<Buffer> {
  const query = { ...criteria, limit: MAX_EXPORTED_TENDER_COUNT };
  const { items } =
    sort === 'fit'
      ? await searchByFit(
          context,
          { caller, profile: await loadFitProfile(context, scope) },
          query,
        )
      : await searchTenders(context, caller, { ...query, sort });
  return writeSpreadsheet<SearchResult>({
    name: 'Licitações',
    columns: [
      ...TENDER_COLUMNS,
      {
        header: 'Item encontrado',
        type: 'text',
        width: 60,
        getValue: describeMatchedItem,
      },
    ],
    rows: items,
  });
}
