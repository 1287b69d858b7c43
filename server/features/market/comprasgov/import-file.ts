import { Readable } from 'node:stream';
import type { CatalogEntry } from '@tender-finder/domain/catalog';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database';
import { type CountedCatalogEntry, storeCatalogEntries } from '../../catalog';
import { storeAwards } from '../history/store-awards';
import { buildCatalogName, createRowParser, type PriceRow } from './parse-row';
import { readCsvArchive } from './read-archive';

const BATCH_SIZE = 2000;
/** A few broken rows are normal. More mean that the format has changed. */
const MAX_UNREADABLE_SHARE = 0.02;

interface ImportCounts {
  awardCount: number;
  /** Rows that are unreadable, or have a zero price or quantity. */
  skippedRowCount: number;
}

/** A refreshed file replaces its earlier copy, whose awards may have been cancelled. */
async function removeFileAwards(tx: Database, fileId: number): Promise<void> {
  await tx
    .updateTable('award')
    .set({ priceFileId: null })
    .where('priceFileId', '=', fileId)
    .where('isInPncp', '=', true)
    .execute();
  await tx.deleteFrom('award').where('priceFileId', '=', fileId).execute();
}

/** The files lag PNCP, so its winners and its cancellations stand. */
async function removeSupersededAwards(
  tx: Database,
  fileId: number,
): Promise<void> {
  await sql`
    DELETE FROM award WHERE id = ANY(ARRAY(
      SELECT superseded.id
      FROM (SELECT DISTINCT purchase_id AS id FROM award WHERE price_file_id = ${fileId}) AS purchase,
      LATERAL (
        SELECT item_number FROM award WHERE purchase_id = purchase.id AND is_in_pncp
        UNION SELECT item_number FROM cancelled_item WHERE purchase_id = purchase.id
      ) AS pncp_item,
      LATERAL (
        SELECT id FROM award
        WHERE purchase_id = purchase.id AND item_number = pncp_item.item_number AND NOT is_in_pncp
        OFFSET 0
      ) AS superseded
    ))`.execute(tx);
}

/** An unreadable row is undefined. */
type RowBatch = (PriceRow | undefined)[];

async function* parseBatches(
  chunks: AsyncIterable<string[][]>,
): AsyncGenerator<RowBatch> {
  const batch: RowBatch = [];
  let parseRow;
  for await (const rows of chunks) {
    for (const fields of rows) {
      if (parseRow) batch.push(parseRow(fields));
      else parseRow = createRowParser(fields);
    }
    if (batch.length >= BATCH_SIZE) yield batch.splice(0);
  }
  yield batch;
}

function countCatalogEntry(
  entries: Map<string, CountedCatalogEntry>,
  { award, catalogName }: PriceRow,
  kind: CatalogEntry['kind'],
): void {
  if (!award?.product.catalogCode) return;
  const { catalogCode: code, description } = award.product;
  const entry = entries.get(code) ?? {
    code,
    name: buildCatalogName(catalogName, description),
    description,
    kind,
    monthlyAwardCount: 0,
  };
  entry.monthlyAwardCount++;
  entries.set(code, entry);
}

/** Throws when the file is malformed, so that rolling `tx` back undoes all of it. */
export async function importPriceFile(
  tx: Database,
  { id, kind, path }: { id: number; kind: CatalogEntry['kind']; path: string },
  signal: AbortSignal,
): Promise<ImportCounts> {
  const catalogEntries = new Map<string, CountedCatalogEntry>();
  let rowCount = 0;
  let unreadableCount = 0;
  let awardCount = 0;

  await removeFileAwards(tx, id);
  await readCsvArchive(path, async (chunks) => {
    // The stream parses one batch ahead while PostgreSQL stores the previous one.
    const batches: AsyncIterable<RowBatch> = Readable.from(
      parseBatches(chunks),
    );
    for await (const batch of batches) {
      signal.throwIfAborted();
      const readableRows = batch.filter((row) => row !== undefined);
      const records = readableRows.flatMap(({ award }) => award ?? []);
      rowCount += batch.length;
      unreadableCount += batch.length - readableRows.length;
      awardCount += records.length;
      for (const row of readableRows)
        countCatalogEntry(catalogEntries, row, kind);
      await storeAwards(tx, records, { priceFileId: id });
    }
  });
  if (rowCount === 0) throw new Error('The file has no rows');
  if (unreadableCount > rowCount * MAX_UNREADABLE_SHARE)
    throw new Error(`${unreadableCount} of ${rowCount} rows are unreadable`);
  await removeSupersededAwards(tx, id);
  await storeCatalogEntries(tx, [...catalogEntries.values()]);
  return { awardCount, skippedRowCount: rowCount - awardCount };
}
