import { z } from 'zod';
import { serviceAccountSchema } from '../../platform/google-auth';
import {
  httpUrlSchema,
  privateKeySchema,
  requiredText,
} from '../../platform/setting-schemas';

export const apnsSettingsSchema = z
  .object({
    APNS_BUNDLE_ID: requiredText,
    APNS_TEAM_ID: requiredText,
    APNS_KEY_ID: requiredText,
    APNS_PRIVATE_KEY: privateKeySchema,
    APNS_PRODUCTION_URL: httpUrlSchema.default('https://api.push.apple.com'),
    APNS_SANDBOX_URL: httpUrlSchema.default(
      'https://api.sandbox.push.apple.com',
    ),
  })
  .transform((settings) => ({
    bundleId: settings.APNS_BUNDLE_ID,
    teamId: settings.APNS_TEAM_ID,
    keyId: settings.APNS_KEY_ID,
    privateKey: settings.APNS_PRIVATE_KEY,
    productionUrl: settings.APNS_PRODUCTION_URL,
    sandboxUrl: settings.APNS_SANDBOX_URL,
  }));
export type ApnsConfig = z.output<typeof apnsSettingsSchema>;

export const fcmSettingsSchema = z
  .object({
    FCM_SERVICE_ACCOUNT: serviceAccountSchema,
    FCM_API_URL: httpUrlSchema.default('https://fcm.googleapis.com'),
  })
  .transform((settings) => ({
    serviceAccount: settings.FCM_SERVICE_ACCOUNT,
    apiUrl: settings.FCM_API_URL,
  }));
export type FcmConfig = z.output<typeof fcmSettingsSchema>;

export interface PushConfig {
  apns?: ApnsConfig;
  fcm?: FcmConfig;
}
