import { type Instant, toBrasiliaDate } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import {
  findTender,
  listTendersByControlNumber,
  markTenderWithdrawn,
  type TenderHeader,
  upsertTenderHeaders,
} from '../tenders';
import type { IngestContext } from './context';
import { queueTenderDetails } from './detail-queue';
import { parseTenderHeader, parseTenderUpdateTime } from './parse-header';
import { parseRecords } from './rejected-records';
import { publishWrites, runIngestTransaction } from './transaction';

interface HeaderVersion {
  header: TenderHeader;
  updatedAt: Instant | null;
}

/** Keyed by control number. */
type UpdateTimes = Map<string, Instant | null>;

function parseHeaderVersion(record: unknown): HeaderVersion {
  return {
    header: parseTenderHeader(record),
    updatedAt: parseTenderUpdateTime(record),
  };
}

/** Notes that the source still has these tenders, and returns their stored update times. */
async function markTendersSeen(
  tx: Database,
  controlNumbers: string[],
  now: Date,
): Promise<UpdateTimes> {
  const rows = await tx
    .updateTable('ingestTender')
    .from('tender')
    .set({ seenOn: toBrasiliaDate(now) })
    .whereRef('tender.id', '=', 'ingestTender.tenderId')
    .where((eb) => eb('controlNumber', '=', eb.fn.any(eb.val(controlNumbers))))
    .returning(['controlNumber', 'sourceUpdatedAt'])
    .execute();
  return new Map(rows.map((row) => [row.controlNumber, row.sourceUpdatedAt]));
}

async function recordNewRevisions(
  context: IngestContext,
  tx: Database,
  updateTimes: UpdateTimes,
): Promise<void> {
  if (updateTimes.size === 0) return;
  const tenders = await listTendersByControlNumber(tx, [...updateTimes.keys()]);
  await tx
    .insertInto('ingestTender')
    .values(
      tenders.map((tender) => ({
        tenderId: tender.id,
        sourceUpdatedAt: updateTimes.get(tender.controlNumber),
        seenOn: toBrasiliaDate(context.clock.now()),
      })),
    )
    .onConflict((conflict) =>
      conflict.column('tenderId').doUpdateSet({
        sourceUpdatedAt: sql`excluded.source_updated_at`,
        revision: sql`ingest_tender.revision + 1`,
        failureCount: 0,
        failedAt: null,
      }),
    )
    .execute();
  await queueTenderDetails(context, tx, tenders);
}

async function storeHeaderVersions(
  context: IngestContext,
  tx: Database,
  versions: HeaderVersion[],
): Promise<void> {
  const storedTimes = await markTendersSeen(
    tx,
    versions.map(({ header }) => header.controlNumber),
    context.clock.now(),
  );
  // A slow reply may carry an older version than one stored in the meantime.
  const currentVersions = versions.filter(({ header, updatedAt }) => {
    const storedTime = storedTimes.get(header.controlNumber);
    return !storedTime || !updatedAt || updatedAt >= storedTime;
  });
  const changes = await upsertTenderHeaders(
    tx,
    currentVersions.map(({ header }) => header),
  );

  // The update time alone moves when only an item, a result or a file changed.
  const changedNumbers = new Set(
    changes.map(({ after }) => after.controlNumber),
  );
  const revisedTimes: UpdateTimes = new Map();
  for (const {
    header: { controlNumber },
    updatedAt,
  } of currentVersions) {
    if (
      changedNumbers.has(controlNumber) ||
      updatedAt !== storedTimes.get(controlNumber)
    ) {
      revisedTimes.set(controlNumber, updatedAt);
    }
  }
  await recordNewRevisions(context, tx, revisedTimes);
  await publishWrites(context, tx, changes);
}

/** Stores PNCP's tender records and queues the details of those that changed. */
export async function storeTenderRecords(
  context: IngestContext,
  records: unknown[],
): Promise<void> {
  const versions = await parseRecords(
    context,
    { kind: 'tender', controlNumber: null },
    records,
    parseHeaderVersion,
  );
  if (versions.length === 0) return;
  await runIngestTransaction(context.db, (tx) =>
    storeHeaderVersions(context, tx, versions),
  );
}

export function withdrawTender(
  context: IngestContext,
  controlNumber: string,
): Promise<void> {
  return runIngestTransaction(context.db, async (tx) => {
    const before = await findTender(tx, controlNumber);
    if (!before || before.status === 'withdrawn') return;
    const after = await markTenderWithdrawn(tx, before);
    await tx
      .updateTable('ingestTender')
      .set({ queuePriority: null })
      .where('tenderId', '=', before.id)
      .execute();
    await publishWrites(context, tx, [{ before, after }]);
  });
}
