import { matchAlertsJob } from '../../server/features/alerts';
import type { Context } from '../../server/platform/context';
import { enqueueJob } from '../../server/platform/jobs';

/** Ingest runs are numbered from 1. */
const SAMPLE_BATCH_ID = 0;
const SAMPLE_BATCH_SIZE = 300;

/** The first load raises no alerts, so this matches its newest tenders as one batch. */
export async function createSampleHits({ db }: Context): Promise<void> {
  const earlierHit = await db
    .selectFrom('alertTender')
    .select('tenderId')
    .limit(1)
    .executeTakeFirst();
  if (earlierHit) return;
  const newestTenders = db
    .selectFrom('searchTender')
    .select((eb) => ['tenderId', eb.lit(SAMPLE_BATCH_ID).as('batchId')])
    .orderBy('publishedAt', 'desc')
    .limit(SAMPLE_BATCH_SIZE);
  await db
    .insertInto('alertQueue')
    .columns(['tenderId', 'batchId'])
    .expression(newestTenders)
    .execute();
  await enqueueJob(db, matchAlertsJob, { batchId: SAMPLE_BATCH_ID });
}
