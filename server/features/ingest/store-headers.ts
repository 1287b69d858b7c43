import type { TenderStatus } from '@tender-finder/domain/tenders';
import { type Instant, toBrasiliaDate } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import {
  listTendersByControlNumber,
  type TenderHeader,
  upsertTenderHeaders,
} from '../tenders';
import type { IngestContext } from './context';
import { queueTenderDetails } from './detail-queue';
import { storeIsolatingFailures } from './isolate-failures';
import { parseTenderHeader, parseTenderUpdateTime } from './parse-header';
import { parseRecords, rejectRecord } from './rejected-records';
import { publishWrites, runIngestTransaction } from './transaction';

interface HeaderVersion {
  header: TenderHeader;
  updatedAt: Instant | null;
}

interface StoredVersion {
  status: TenderStatus;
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

/** Notes that the source still lists these tenders, and returns what is stored of them. */
async function markTendersSeen(
  tx: Database,
  controlNumbers: string[],
  now: Date,
): Promise<Map<string, StoredVersion>> {
  const rows = await tx
    .updateTable('ingestTender')
    .from('tender')
    .set({ seenOn: toBrasiliaDate(now) })
    .whereRef('tender.id', '=', 'ingestTender.tenderId')
    .where((eb) => eb('controlNumber', '=', eb.fn.any(eb.val(controlNumbers))))
    .returning(['controlNumber', 'status', 'sourceUpdatedAt as updatedAt'])
    .execute();
  return new Map(rows.map((row) => [row.controlNumber, row]));
}

function isOutdated(
  { updatedAt }: HeaderVersion,
  stored: StoredVersion | undefined,
): boolean {
  if (!stored) return false;
  // Deletion is final, even if a list still shows the tender.
  if (stored.status === 'withdrawn') return true;
  // A slow reply may carry an older version than one stored in the meantime.
  return (
    updatedAt !== null &&
    stored.updatedAt !== null &&
    updatedAt < stored.updatedAt
  );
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
  const controlNumbers = versions.map(({ header }) => header.controlNumber);
  const stored = await markTendersSeen(tx, controlNumbers, context.clock.now());
  const currentVersions = versions.filter(
    (version) => !isOutdated(version, stored.get(version.header.controlNumber)),
  );
  const changes = await upsertTenderHeaders(
    tx,
    currentVersions.map(({ header }) => header),
  );
  const changedKeys = new Set(changes.map(({ after }) => after.controlNumber));

  const revisedTimes: UpdateTimes = new Map();
  for (const { header, updatedAt } of currentVersions) {
    const key = header.controlNumber;
    // The update time alone moves when only an item, a result or a file changed.
    if (changedKeys.has(key) || updatedAt !== stored.get(key)?.updatedAt) {
      revisedTimes.set(key, updatedAt);
    }
  }
  await recordNewRevisions(context, tx, revisedTimes);
  await publishWrites(context, tx, changes);
}

/** Stores PNCP's tender records and queues the details of the new and changed ones. */
export async function storeTenderRecords(
  context: IngestContext,
  records: unknown[],
): Promise<void> {
  const origin = { kind: 'tender', controlNumber: null } as const;
  await storeIsolatingFailures(
    await parseRecords(context, origin, records, parseHeaderVersion),
    (versions) =>
      runIngestTransaction(context.db, (tx) =>
        storeHeaderVersions(context, tx, versions),
      ),
    ({ header }, error) => rejectRecord(context, origin, header, String(error)),
  );
}
