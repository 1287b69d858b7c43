import type { PushProvider } from '@tender-finder/domain/notifications';
import { z } from 'zod';
import { defineJob, type SingletonJob } from '../../platform/jobs';

export const PUSH_PROVIDERS: PushProvider[] = ['apns', 'apns_sandbox', 'fcm'];

/** One queue for each provider: no push is sent by two workers, and one provider's outage delays no other. */
export function defineSendJob(provider: PushProvider): SingletonJob {
  const name = `send_${provider}_pushes`;
  return defineJob({ name, queueName: name, payloadSchema: z.object({}) });
}

export const prunePushesJob = defineJob({
  name: 'prune_pushes',
  payloadSchema: z.object({}),
  schedule: '41 6 * * *',
});
