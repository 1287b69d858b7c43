import { storeNameSchema } from '@tender-finder/domain/billing';
import { z } from 'zod';
import { defineJob } from '../../platform/jobs';

// Payloads name our own rows: a purchase token is a credential.
const subscriptionPayloadSchema = z.object({ subscriptionId: z.uuid() });

export const processNotificationJob = defineJob({
  name: 'process_store_notification',
  payloadSchema: z.object({ store: storeNameSchema, id: z.string() }),
});

export const acknowledgePurchaseJob = defineJob({
  name: 'acknowledge_purchase',
  payloadSchema: subscriptionPayloadSchema,
});

export const refreshSubscriptionJob = defineJob({
  name: 'refresh_subscription',
  payloadSchema: subscriptionPayloadSchema,
  queueName: 'refresh_subscription',
  maxAttempts: 8,
});

export const maintainSubscriptionsJob = defineJob({
  name: 'maintain_subscriptions',
  payloadSchema: z.object({}),
  schedule: '40 6 * * *',
});
