import type { MatchedItem } from '@tender-finder/domain/search';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database';
import { buildExcerpt } from './build-excerpt';
import type { Hit } from './page-sql';

/** The first matching item of each hit that has one, by tender id. */
export async function loadMatchedItems(
  db: Database,
  hits: Hit[],
  terms: string[],
): Promise<Map<number, MatchedItem>> {
  const itemHits = hits
    .map(({ tenderId, unitBits }) => ({
      tenderId,
      itemBits: unitBits?.slice(1) ?? '',
    }))
    .filter(({ itemBits }) => itemBits.includes('1'));
  if (itemHits.length === 0) return new Map();

  const { rows } = await sql<{
    tenderId: number;
    matchCount: number;
    number: number;
    description: string;
  }>`
    SELECT hit.tender_id, match_count, number, description
    FROM unnest(
      ${itemHits.map(({ tenderId }) => tenderId)}::integer[],
      ${itemHits.map(({ itemBits }) => itemBits.indexOf('1') + 1)}::integer[],
      ${itemHits.map(({ itemBits }) => itemBits.replaceAll('0', '').length)}::integer[]
    ) hit (tender_id, unit_index, match_count)
    JOIN tender_item item ON item.tender_id = hit.tender_id AND number = (
      SELECT item_numbers[unit_index] FROM search_tender
      WHERE tender_id = hit.tender_id
    )`.execute(db);
  const termSet = new Set(terms);
  return new Map(
    rows.map(({ tenderId, matchCount, number, description }) => [
      tenderId,
      {
        number,
        segments: buildExcerpt(description, termSet),
        otherItemCount: matchCount - 1,
      },
    ]),
  );
}
