import { isTenderOpen } from '@tender-finder/domain/tenders';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import type { Database } from '../../../platform/database';
import { listTenders } from '../../tenders';
import { FILTER_COLUMNS } from '../querying/filter-sql';
import { buildEntry, type IndexedItem, type IndexEntry } from './build-entry';
import { requestMaintenance } from './maintain-index';

type IndexContext = Pick<Context, 'db' | 'clock'>;

// Bounds the memory held and the size of each statement.
const BATCH_SIZE = 50;

/** Serializes the indexers of each tender. Returns the stored digests. */
async function lockTenders(
  db: Database,
  tenderIds: number[],
): Promise<Map<number, string>> {
  await db
    .selectFrom('tender')
    .select('id')
    .where('id', 'in', tenderIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const rows = await db
    .selectFrom('searchTender')
    .select(['tenderId', 'digest'])
    .where('tenderId', 'in', tenderIds)
    .execute();
  return new Map(rows.map(({ tenderId, digest }) => [tenderId, digest]));
}

async function buildOpenEntries(
  { db, clock }: IndexContext,
  tenderIds: number[],
): Promise<IndexEntry[]> {
  const tenders = (await listTenders(db, tenderIds)).filter(
    (tender): tender is typeof tender & { proposalCloseAt: string } =>
      isTenderOpen(tender, clock.now()),
  );
  if (tenders.length === 0) return [];
  const itemsByTenderId = new Map<number, IndexedItem[]>(
    tenders.map(({ id }) => [id, []]),
  );
  const items = await db
    .selectFrom('tenderItem')
    .select(['tenderId', 'number', 'description', 'catalogCode', 'kind'])
    .where('tenderId', 'in', [...itemsByTenderId.keys()])
    .orderBy('number')
    .execute();
  for (const item of items) itemsByTenderId.get(item.tenderId)?.push(item);
  return tenders.map((tender) =>
    buildEntry(tender, itemsByTenderId.get(tender.id) ?? []),
  );
}

async function deleteEntries(db: Database, tenderIds: number[]): Promise<void> {
  if (tenderIds.length === 0) return;
  await db
    .deleteFrom('searchTender')
    .where('tenderId', 'in', tenderIds)
    .execute();
}

async function insertEntries(
  db: Database,
  entries: IndexEntry[],
): Promise<void> {
  await db
    .insertInto('searchTender')
    .values(entries.map(({ row }) => row))
    .execute();
  const postings = entries.flatMap(({ row, postings }) =>
    postings.map((posting) => ({
      id: row.tenderId,
      size: row.itemNumbers.length + 1,
      ...posting,
    })),
  );
  await sql`
    INSERT INTO search_posting (${FILTER_COLUMNS}, term, tier, occurs, describes, names, heads)
    SELECT ${FILTER_COLUMNS}, term, tier,
      rpad(occurs, size, '0')::varbit, rpad(describes, size, '0')::varbit,
      rpad(names, size, '0')::varbit, rpad(heads, size, '0')::varbit
    FROM json_to_recordset(${JSON.stringify(postings)}) AS posting (
      id integer, size integer, term text, tier smallint,
      occurs text, describes text, names text, heads text
    )
    JOIN search_tender ON tender_id = posting.id
    WHERE tender_id = ANY(${entries.map(({ row }) => row.tenderId)})`.execute(
    db,
  );
}

async function indexBatch(
  context: IndexContext,
  tenderIds: number[],
): Promise<void> {
  const staleDigests = await lockTenders(context.db, tenderIds);
  const changedEntries: IndexEntry[] = [];
  for (const entry of await buildOpenEntries(context, tenderIds)) {
    const { tenderId, digest } = entry.row;
    if (staleDigests.get(tenderId) === digest) staleDigests.delete(tenderId);
    else changedEntries.push(entry);
  }
  await deleteEntries(context.db, [...staleDigests.keys()]);
  if (changedEntries.length === 0) return;
  await insertEntries(context.db, changedEntries);
  await requestMaintenance(context.db);
}

/**
 * Makes the index agree with the stored tenders: writes the open ones that
 * changed and removes the others. `context.db` is the transaction that stored
 * them.
 */
export async function indexTenders(
  context: IndexContext,
  tenderIds: number[],
): Promise<void> {
  const sortedIds = [...new Set(tenderIds)].sort((left, right) => left - right);
  for (let start = 0; start < sortedIds.length; start += BATCH_SIZE) {
    await indexBatch(context, sortedIds.slice(start, start + BATCH_SIZE));
  }
}
