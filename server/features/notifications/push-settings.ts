import { z } from 'zod';
import { serviceAccountSchema } from '../../platform/google-auth';
import {
  createOptionalGroupSchema,
  privateKeySchema,
  requiredText,
} from '../../platform/setting-schemas';

const urlSchema = z.url({ protocol: /^https?$/ });

const apnsSchema = z
  .object({
    APNS_BUNDLE_ID: requiredText,
    APNS_TEAM_ID: requiredText,
    APNS_KEY_ID: requiredText,
    APNS_PRIVATE_KEY: privateKeySchema,
    APNS_PRODUCTION_URL: urlSchema.default('https://api.push.apple.com'),
    APNS_SANDBOX_URL: urlSchema.default('https://api.sandbox.push.apple.com'),
  })
  .transform((settings) => ({
    bundleId: settings.APNS_BUNDLE_ID,
    teamId: settings.APNS_TEAM_ID,
    keyId: settings.APNS_KEY_ID,
    privateKey: settings.APNS_PRIVATE_KEY,
    productionUrl: settings.APNS_PRODUCTION_URL,
    sandboxUrl: settings.APNS_SANDBOX_URL,
  }));
export type ApnsConfig = z.output<typeof apnsSchema>;

const fcmSchema = z
  .object({
    FCM_SERVICE_ACCOUNT: serviceAccountSchema,
    FCM_API_URL: urlSchema.default('https://fcm.googleapis.com'),
  })
  .transform((settings) => ({
    serviceAccount: settings.FCM_SERVICE_ACCOUNT,
    apiUrl: settings.FCM_API_URL,
  }));
export type FcmConfig = z.output<typeof fcmSchema>;

export const pushConfigSchema = z.intersection(
  createOptionalGroupSchema('APNS_', apnsSchema).transform((apns) => ({
    apns,
  })),
  createOptionalGroupSchema('FCM_', fcmSchema).transform((fcm) => ({ fcm })),
);
export type PushConfig = z.output<typeof pushConfigSchema>;
