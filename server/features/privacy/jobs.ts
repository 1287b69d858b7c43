import { z } from 'zod';
import type { Context } from '../../platform/context';
import {
  createJobHandler,
  defineJob,
  type JobHandler,
} from '../../platform/jobs';
import { pruneAccessRecords } from './access-records';
import { eraseDeletedData, eraseDeletedDataJob } from './erasure';
import { pruneUsage } from './usage';

export const prunePrivacyRecordsJob = defineJob({
  name: 'prune_privacy_records',
  payloadSchema: z.object({}),
  schedule: '42 6 * * *',
});

export function createPrivacyJobHandlers(context: Context): JobHandler[] {
  return [
    createJobHandler(eraseDeletedDataJob, (_payload, { signal }) =>
      eraseDeletedData(context.db, signal),
    ),
    createJobHandler(prunePrivacyRecordsJob, async () => {
      await pruneUsage(context);
      await pruneAccessRecords(context);
    }),
  ];
}
