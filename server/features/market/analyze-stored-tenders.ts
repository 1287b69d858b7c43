import type { TenderItem } from '@tender-finder/domain/tenders';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { type AnalyzedTender, analyzeTender } from '../search';
import { listTenders, type StoredTender } from '../tenders';

/** Reads tenders with whichever of their items are stored. */
export async function analyzeStoredTenders(
  db: Database,
  tenderIds: number[],
): Promise<{ tender: StoredTender; analysis: AnalyzedTender }[]> {
  const tenders = await listTenders(db, tenderIds);
  const { rows } = await sql<{
    tenderId: number;
    items: Pick<TenderItem, 'description' | 'catalogCode'>[];
  }>`
    SELECT tender_id, json_agg(
      json_build_object('description', description, 'catalogCode', catalog_code)
      ORDER BY number
    ) AS items
    FROM tender_item WHERE tender_id = ANY(${tenderIds}) GROUP BY tender_id`.execute(
    db,
  );
  const itemsById = new Map(rows.map((row) => [row.tenderId, row.items]));
  return tenders.map((tender) => {
    const items = itemsById.get(tender.id) ?? [];
    return { tender, analysis: analyzeTender({ ...tender, items }) };
  });
}
