import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addMonths, DAY_MS, HOUR_MS } from '@tender-finder/domain/time';
import { type Selectable, sql } from 'kysely';
import type { Context } from '../../../platform/context';
import type { Database, Tables } from '../../../platform/database';
import { getHistoryStart, HISTORY_MONTH_COUNT } from '../history/period';
import { runHistoryTransaction } from '../history/transaction';
import { buildPriceFilePath, downloadPriceFile } from './download-file';
import { importPriceFile } from './import-file';

/** The source refreshes its files each weekend. */
const CHECK_INTERVAL_MS = DAY_MS;
const RETRY_INTERVAL_MS = HOUR_MS;

type PriceFile = Selectable<Tables['priceFile']>;

interface PriceFileContext extends Context {
  config: { comprasgovUrl: string };
}

/** Adds a row for each file of the last 24 months that has none. */
export async function planPriceFiles({ db, clock }: Context): Promise<void> {
  const firstMonth = `${getHistoryStart(clock).slice(0, 7)}-01`;
  const months = Array.from({ length: HISTORY_MONTH_COUNT + 1 }, (_, index) =>
    addMonths(firstMonth, index),
  );
  await sql`
    INSERT INTO price_file (month, kind, is_first_load)
    SELECT month, kind, NOT EXISTS (SELECT FROM price_file)
    FROM unnest(${months}::date[]) AS month, unnest('{goods,services}'::text[]) AS kind
    ON CONFLICT DO NOTHING`.execute(db);
}

/** True until each file of the first 24 months has been tried once. */
export async function isHistoryLoading(db: Database): Promise<boolean> {
  const pendingFile = await db
    .selectFrom('priceFile')
    .select('id')
    .where('isFirstLoad', '=', true)
    .where('checkedAt', 'is', null)
    .executeTakeFirst();
  return pendingFile !== undefined;
}

function findDueFile({ db, clock }: Context): Promise<PriceFile | undefined> {
  const getCutoff = (intervalMs: number): Date =>
    new Date(clock.now().getTime() - intervalMs);
  return db
    .selectFrom('priceFile')
    .selectAll()
    .where(
      sql<boolean>`checked_at IS NULL OR checked_at <= ${getCutoff(CHECK_INTERVAL_MS)}
        OR (error IS NOT NULL AND checked_at <= ${getCutoff(RETRY_INTERVAL_MS)})`,
    )
    .orderBy(sql`checked_at NULLS FIRST, month DESC, kind`)
    .executeTakeFirst();
}

async function refreshFile(
  { db, log, config }: PriceFileContext,
  file: PriceFile & { path: string },
  signal: AbortSignal,
): Promise<void> {
  const url = config.comprasgovUrl + buildPriceFilePath(file);
  const download = await downloadPriceFile(url, {
    outputPath: file.path,
    knownVersion: file.version,
    signal,
  });
  if (!download) return;
  await runHistoryTransaction(db, async (tx) => {
    const counts = await importPriceFile(tx, file, signal);
    await tx
      .updateTable('priceFile')
      .set({ ...counts, version: download.version })
      .where('id', '=', file.id)
      .execute();
    log.info({ url, ...counts }, 'Imported a price file');
  });
}

function describeFailure(error: unknown): string {
  return String(error instanceof Error ? (error.cause ?? error) : error);
}

/** Imports the next file that is due, if it has changed. Returns false when none is due. */
export async function checkNextPriceFile(
  context: PriceFileContext,
  signal: AbortSignal,
): Promise<boolean> {
  const { db, clock, log } = context;
  const file = await findDueFile(context);
  if (!file) return false;

  // A ZIP's directory is at its end, so it cannot be read as it arrives.
  const directory = await mkdtemp(join(tmpdir(), 'price-file-'));
  let error: string | null = null;
  try {
    const path = join(directory, 'prices.zip');
    await refreshFile(context, { ...file, path }, signal);
  } catch (failure) {
    signal.throwIfAborted();
    error = describeFailure(failure);
    log.error(
      { path: buildPriceFilePath(file), reason: error },
      'A price file was not imported; its stored awards are unchanged',
    );
  } finally {
    await rm(directory, { recursive: true });
  }
  await db
    .updateTable('priceFile')
    .set({ checkedAt: clock.now(), error })
    .where('id', '=', file.id)
    .execute();
  return true;
}
