import { z } from 'zod';
import {
  createJobHandler,
  defineJob,
  enqueueJob,
  type JobHandler,
} from '../../platform/jobs';
import { listDueRecipients } from './recipients';
import { type DigestContext, sendDigest } from './send-digest';

/** After alerts, pushes and sign-in codes. */
const DIGEST_PRIORITY = 10;

export const queueDigestsJob = defineJob({
  name: 'queue_digests',
  payloadSchema: z.object({}),
  // 07:15 in Brasília. The later runs reach those whom an outage left out.
  schedule: '15 10,13,16 * * *',
});

const sendDigestJob = defineJob({
  name: 'send_digest',
  payloadSchema: z.object({ userId: z.uuid() }),
  maxAttempts: 5,
});

export function createDigestJobHandlers(context: DigestContext): JobHandler[] {
  return [
    createJobHandler(queueDigestsJob, async () => {
      for (const { userId } of await listDueRecipients(context))
        await enqueueJob(
          context.db,
          sendDigestJob,
          { userId },
          { key: userId, priority: DIGEST_PRIORITY },
        );
    }),
    createJobHandler(sendDigestJob, ({ userId }) =>
      sendDigest(context, userId),
    ),
  ];
}
