import { MODALITIES } from '@tender-finder/domain/tenders';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
} from '@tender-finder/domain/time';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { Database } from '../../platform/database';
import { enqueueSingleRun } from '../../platform/jobs';
import { unlistedTendersJob } from './job-definitions';
import { getIngestState } from './state';
import type { PartitionTable } from './tables';

/** After a longer stop, the scan of open tenders covers what still matters. */
const MAX_CATCH_UP_DAYS = 31;

export type Partition = Selectable<PartitionTable>;

type Checkpoint = Pick<Partition, 'nextPage' | 'recordCount' | 'lastUpdatedAt'>;

export const FIRST_CHECKPOINT: Checkpoint = {
  nextPage: 1,
  recordCount: 0,
  lastUpdatedAt: null,
};

function buildDayPartitions(day: CalendarDate): Insertable<PartitionTable>[] {
  return MODALITIES.flatMap(({ code }) => [
    { route: 'published', day, modalityCode: code, isFinalPass: false },
    { route: 'updated', day, modalityCode: code, isFinalPass: false },
  ]);
}

function listUnplannedDays(
  plannedOn: CalendarDate | null,
  today: CalendarDate,
): CalendarDate[] {
  const elapsedDays = countDaysBetween(plannedOn ?? today, today);
  const dayCount = Math.min(Math.max(elapsedDays, 1), MAX_CATCH_UP_DAYS);
  return Array.from({ length: dayCount }, (_, age) => addDays(today, -age));
}

/** Returns what a run must read. Partitions that keep failing go last. */
export function planPartitions(
  db: Database,
  today: CalendarDate,
): Promise<Partition[]> {
  return db.transaction().execute(async (tx) => {
    const { plannedOn, reconciledOn } = await getIngestState(tx);
    const partitions = listUnplannedDays(plannedOn, today).flatMap(
      buildDayPartitions,
    );
    if (reconciledOn !== today) {
      partitions.push({
        route: 'open',
        day: today,
        modalityCode: null,
        isFinalPass: true,
      });
    }
    await tx
      .insertInto('ingestPartition')
      .values(partitions)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await tx.updateTable('ingestState').set({ plannedOn: today }).execute();

    // PNCP promises no order, so a day that has ended is read whole, once.
    await tx
      .updateTable('ingestPartition')
      .set({ ...FIRST_CHECKPOINT, isFinalPass: true })
      .where('day', '<', today)
      .where('isFinalPass', '=', false)
      .execute();

    return tx
      .selectFrom('ingestPartition')
      .selectAll()
      .orderBy('failureCount')
      .orderBy('day', 'desc')
      .orderBy('id')
      .execute();
  });
}

export async function saveCheckpoint(
  db: Database,
  partitionId: number,
  checkpoint: Checkpoint,
): Promise<void> {
  await db
    .updateTable('ingestPartition')
    .set(checkpoint)
    .where('id', '=', partitionId)
    .execute();
}

export async function recordPartitionFailure(
  db: Database,
  partitionId: number,
): Promise<void> {
  await db
    .updateTable('ingestPartition')
    .set({ failureCount: sql`failure_count + 1` })
    .where('id', '=', partitionId)
    .execute();
}

export async function finishPartition(
  db: Database,
  partition: Partition,
): Promise<void> {
  if (!partition.isFinalPass) {
    await db
      .updateTable('ingestPartition')
      .set({ failureCount: 0 })
      .where('id', '=', partition.id)
      .where('failureCount', '>', 0)
      .execute();
    return;
  }
  await db.transaction().execute(async (tx) => {
    await tx
      .deleteFrom('ingestPartition')
      .where('id', '=', partition.id)
      .execute();
    if (partition.route === 'open') {
      await tx
        .updateTable('ingestState')
        .set({ reconciledOn: partition.day })
        .execute();
      await enqueueSingleRun(tx, unlistedTendersJob);
    }
  });
}
