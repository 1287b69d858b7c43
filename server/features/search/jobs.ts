import { z } from 'zod';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import {
  createJobHandler,
  defineJob,
  enqueueJob,
  type JobHandler,
} from '../../platform/jobs';
import { indexTenders } from './indexing/index-tenders';
import { maintainIndex, maintainIndexJob } from './indexing/maintain-index';

const reindexJob = defineJob({
  name: 'reindex_tenders',
  payloadSchema: z.object({ afterTenderId: z.int().default(0) }),
  // Daily too: in a rolling deploy, an old worker may write after the start-up run.
  schedule: '40 6 * * *',
  queueName: maintainIndexJob.queueName,
});

const REINDEX_BATCH_SIZE = 200;
const REINDEX_PRIORITY = 10;

/**
 * Has every open tender analysed again, a batch per transaction. Only those
 * that now read differently are rewritten, so this runs at every start and a
 * change to the analyser or the synonyms needs no version number.
 */
export function requestReindex(db: Database, afterTenderId = 0): Promise<void> {
  return enqueueJob(
    db,
    reindexJob,
    { afterTenderId },
    { key: String(afterTenderId), priority: REINDEX_PRIORITY },
  );
}

async function reindexBatch(
  { db, clock }: Context,
  afterTenderId: number,
): Promise<void> {
  const rows = await db
    .selectFrom('tender')
    .select('id')
    .where('id', '>', afterTenderId)
    .where('proposalCloseAt', '>', clock.now().toISOString())
    .orderBy('id')
    .limit(REINDEX_BATCH_SIZE)
    .execute();
  const tenderIds = rows.map(({ id }) => id);
  await db.transaction().execute(async (transaction) => {
    await indexTenders({ db: transaction, clock }, tenderIds);
    if (tenderIds.length === REINDEX_BATCH_SIZE) {
      await requestReindex(transaction, tenderIds.at(-1));
    }
  });
}

export function createSearchJobHandlers(context: Context): JobHandler[] {
  return [
    createJobHandler(maintainIndexJob, () => maintainIndex(context)),
    createJobHandler(reindexJob, ({ afterTenderId }) =>
      reindexBatch(context, afterTenderId),
    ),
  ];
}
