import { MINUTE_MS, toBrasiliaDate } from '@tender-finder/domain/time';
import { enqueueSingleRun } from '../../platform/jobs';
import type { IngestContext } from './context';
import { queuedDetailsJob } from './job-definitions';
import type { IngestRun } from './listeners';
import {
  finishPartition,
  type Partition,
  planPartitions,
  recordPartitionFailure,
} from './partitions';
import { OUTAGE_FAILURE_COUNT, PncpError } from './pncp-service';
import { readPartition } from './read-partition';
import { runIngestTransaction } from './transaction';

/** No partition starts later, so that a long backlog cannot delay today's tenders. */
const MAX_RUN_DURATION_MS = 25 * MINUTE_MS;

const LAST_ESTABLISHED_MODALITY_CODE = 14;

/** PNCP's lists have refused the newer modality codes with 422. */
function isUnsupportedModality(
  { modalityCode }: Partition,
  error: unknown,
): boolean {
  return (
    error instanceof PncpError &&
    error.status === 422 &&
    (modalityCode ?? 0) > LAST_ESTABLISHED_MODALITY_CODE
  );
}

/** Returns false when the partition failed or ran out of time. */
async function tryReadPartition(
  context: IngestContext,
  partition: Partition,
  signal: AbortSignal,
): Promise<boolean> {
  const { db, log, config } = context;
  const timeout = AbortSignal.timeout(config.ingestPartitionTimeoutMs);
  try {
    await readPartition(context, partition, AbortSignal.any([signal, timeout]));
  } catch (error) {
    signal.throwIfAborted();
    const { route, day, modalityCode } = partition;
    const level =
      timeout.aborted || error instanceof PncpError ? 'warn' : 'error';
    log[level](
      { route, day, modalityCode, err: error },
      'A PNCP list was not read to its end',
    );
    if (!isUnsupportedModality(partition, error)) {
      await recordPartitionFailure(db, partition.id);
      return false;
    }
  }
  await finishPartition(db, partition);
  return true;
}

/** Returns true when every partition was read to its end. */
async function readPartitions(
  context: IngestContext,
  partitions: Partition[],
  signal: AbortSignal,
): Promise<boolean> {
  const deadlineMs = performance.now() + MAX_RUN_DURATION_MS;
  let consecutiveFailureCount = 0;
  let isComplete = true;
  for (const partition of partitions) {
    if (
      consecutiveFailureCount >= OUTAGE_FAILURE_COUNT ||
      performance.now() > deadlineMs
    )
      return false;
    const wasRead = await tryReadPartition(context, partition, signal);
    consecutiveFailureCount = wasRead ? 0 : consecutiveFailureCount + 1;
    isComplete &&= wasRead;
  }
  return isComplete;
}

/** Reads PNCP's lists from their checkpoints, then closes the batch. */
export async function runIngest(
  context: IngestContext,
  signal: AbortSignal,
): Promise<IngestRun> {
  const { db, clock, ingestListeners } = context;
  const startedAt = clock.now();
  const partitions = await planPartitions(db, toBrasiliaDate(startedAt));
  const isComplete = await readPartitions(context, partitions, signal);

  return runIngestTransaction(db, async (tx) => {
    const run = await tx
      .insertInto('ingestRun')
      .values({ startedAt, endedAt: clock.now(), isComplete })
      .returning(['id', 'startedAt', 'endedAt', 'isComplete'])
      .executeTakeFirstOrThrow();
    if (isComplete)
      await tx
        .updateTable('ingestState')
        .set({ updatedAt: run.endedAt })
        .execute();
    for (const listener of ingestListeners)
      await listener.onRunEnded?.(tx, run);
    // That job ends the first load, also when nothing is queued.
    await enqueueSingleRun(tx, queuedDetailsJob);
    return run;
  });
}
