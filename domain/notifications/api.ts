import { z } from 'zod';
import { defineEndpoint } from '../api';
import { MAX_NOTICE_ID_LENGTH } from './notice';

export const MAX_REPORTED_REMINDER_COUNT = 1000;

const pushAddressSchema = z.discriminatedUnion('provider', [
  z.object({
    // A token is valid only in the APNs environment that issued it.
    provider: z.enum(['apns', 'apns_sandbox']),
    token: z
      .string()
      .regex(/^[0-9a-fA-F]{32,400}$/)
      .toLowerCase(),
  }),
  z.object({
    provider: z.literal('fcm'),
    token: z.string().regex(/^[!-~]{32,2000}$/),
  }),
]);
export type PushAddress = z.infer<typeof pushAddressSchema>;
export type PushProvider = PushAddress['provider'];

export const registerDeviceEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/me/device',
  summary: 'Send pushes to this device for as long as the session lasts',
  access: 'user',
  body: pushAddressSchema,
});

export const reportLocalRemindersEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/me/device/reminders',
  summary:
    'Report the reminders that this device shows by itself, so that they are not pushed to it',
  access: 'user',
  body: z.object({
    localIds: z
      .array(
        z
          .string()
          .max(MAX_NOTICE_ID_LENGTH)
          .regex(/^[\w:-]+$/),
      )
      .max(MAX_REPORTED_REMINDER_COUNT),
  }),
  response: z.object({ pushedIds: z.array(z.string()) }),
});
