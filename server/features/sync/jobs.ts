import { DAY_MS } from '@tender-finder/domain/time';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import {
  createJobHandler,
  defineJob,
  type JobHandler,
} from '../../platform/jobs';

const RECEIPT_RETENTION_MS = 90 * DAY_MS;

const pruneReceiptsJob = defineJob({
  name: 'prune_sync_receipts',
  payloadSchema: z.object({}),
  schedule: '25 6 * * *',
});

export function createSyncJobHandlers({ db, clock }: Context): JobHandler[] {
  return [
    createJobHandler(pruneReceiptsJob, async () => {
      const cutoff = new Date(clock.now().getTime() - RECEIPT_RETENTION_MS);
      await db
        .deleteFrom('syncReceipt')
        .where('createdAt', '<', cutoff.toISOString())
        .execute();
    }),
  ];
}
