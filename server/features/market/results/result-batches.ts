import type { TenderItem } from '@tender-finder/domain/tenders';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database';
import { parseTenderItem } from '../../ingest';
import { analyzeTender, createKeywordIndex, loadKeywords } from '../../search';
import { listTenderItems, type StoredTender } from '../../tenders';
import type { MarketContext } from '../context';
import { loadResults } from './load-results';
import { listDueProductChecks, listDueTrackedChecks } from './result-checks';

type KeywordIndex = ReturnType<typeof createKeywordIndex>;

/** Loads one batch. Returns true when another may be due. */
export async function loadTrackedResults(
  context: MarketContext,
  signal: AbortSignal,
): Promise<boolean> {
  const { db, listTrackedTenderIds } = context;
  const trackedIds = await listTrackedTenderIds(db);
  const checks = await listDueTrackedChecks(context, trackedIds);
  if (checks.length === 0) return false;
  return loadResults(context, checks, ({ id }) => listTenderItems(db, id), {
    priority: 'ingest',
    signal,
  });
}

async function indexCompanyProducts(db: Database): Promise<KeywordIndex> {
  const { rows } = await sql<{ keywords: string[]; catalogCodes: string[] }>`
    SELECT ARRAY(SELECT DISTINCT unnest(keywords) FROM company) AS keywords,
      ARRAY(SELECT DISTINCT unnest(catalog_codes) FROM company) AS catalog_codes`.execute(
    db,
  );
  return createKeywordIndex(rows[0] ? await loadKeywords(db, rows[0]) : []);
}

/** All the items when the object matches, and undefined when nothing does. */
function selectMatchingItems(
  products: KeywordIndex,
  { object }: StoredTender,
  items: TenderItem[],
): TenderItem[] | undefined {
  const matches = [
    ...products.matchTender(analyzeTender({ object, items })).values(),
  ];
  if (matches.length === 0) return undefined;
  if (matches.some(({ isObjectMatch }) => isObjectMatch)) return items;
  const indexes = new Set(matches.flatMap(({ itemIndexes }) => itemIndexes));
  return items.filter((_, index) => indexes.has(index));
}

/** Loads one batch of the tenders that buy what a company sells. */
export async function loadProductResults(
  context: MarketContext,
  signal: AbortSignal,
): Promise<boolean> {
  const { db, pncp } = context;
  const checks = await listDueProductChecks(context);
  if (checks.length === 0) return false;
  const products = await indexCompanyProducts(db);
  const call = { priority: 'backfill', signal } as const;

  async function selectItems(tender: StoredTender) {
    const storedItems = await listTenderItems(db, tender.id);
    if (!selectMatchingItems(products, tender, storedItems)) return undefined;
    // Ingest does not reload the items of a closed tender that nobody tracks.
    const records = await pncp.fetchItems(tender.controlNumber, call);
    const items = records?.map(parseTenderItem) ?? [];
    return selectMatchingItems(products, tender, items) ?? [];
  }

  return loadResults(context, checks, selectItems, call);
}
