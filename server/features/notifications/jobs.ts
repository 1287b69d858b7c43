import { DAY_MS } from '@tender-finder/domain/time';
import {
  createJobHandler,
  createResumableHandler,
  type JobHandler,
} from '../../platform/jobs';
import {
  defineSendJob,
  prunePushesJob,
  PUSH_PROVIDERS,
} from './job-definitions';
import { type PushContext, sendDuePushes } from './send-pushes';

const EXPIRED_PUSH_RETENTION_MS = 2 * DAY_MS;

export function createNotificationJobHandlers(
  context: PushContext,
): JobHandler[] {
  const { db, clock } = context;
  return [
    ...PUSH_PROVIDERS.map((provider) =>
      createResumableHandler(db, defineSendJob(provider), (signal) =>
        sendDuePushes(context, provider, signal),
      ),
    ),
    createJobHandler(prunePushesJob, async () => {
      const cutoff = new Date(
        clock.now().getTime() - EXPIRED_PUSH_RETENTION_MS,
      );
      await db
        .deleteFrom('push')
        .where('expiresAt', '<', cutoff.toISOString())
        .execute();
    }),
  ];
}
