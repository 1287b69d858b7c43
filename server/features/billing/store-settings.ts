import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { serviceAccountSchema } from '../../platform/google-auth';
import {
  commaSeparatedListSchema,
  createParsedTextSchema,
  privateKeySchema,
  requiredText,
} from '../../platform/setting-schemas';

const certificateSchema = createParsedTextSchema(
  (text) => new X509Certificate(Buffer.from(text, 'base64')).raw,
  'must be a base64-encoded certificate',
);

// Apple's library skips the signature check in Xcode and LocalTesting.
const environmentSchema = z.enum(
  ['Production', 'Sandbox'],
  'must be Production or Sandbox',
);

export const appStoreSettingsSchema = z
  .object({
    APP_STORE_BUNDLE_ID: requiredText,
    APP_STORE_APP_ID: requiredText.regex(/^\d+$/, 'must be a number'),
    APP_STORE_ISSUER_ID: requiredText,
    APP_STORE_KEY_ID: requiredText,
    APP_STORE_PRIVATE_KEY: privateKeySchema,
    APP_STORE_ROOT_CERTIFICATES: commaSeparatedListSchema.pipe(
      z.array(certificateSchema),
    ),
    // App Review buys in the sandbox against the production server.
    APP_STORE_ENVIRONMENTS: commaSeparatedListSchema
      .pipe(z.array(environmentSchema))
      .default(['Production', 'Sandbox']),
    APP_STORE_REVOCATION_CHECKS: z.stringbool().default(true),
    APP_STORE_PRODUCTION_URL: z.url().default('https://api.storekit.apple.com'),
    APP_STORE_SANDBOX_URL: z
      .url()
      .default('https://api.storekit-sandbox.apple.com'),
  })
  .transform((settings) => ({
    bundleId: settings.APP_STORE_BUNDLE_ID,
    appId: Number(settings.APP_STORE_APP_ID),
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: settings.APP_STORE_PRIVATE_KEY,
    rootCertificates: settings.APP_STORE_ROOT_CERTIFICATES,
    environments: settings.APP_STORE_ENVIRONMENTS,
    hasRevocationChecks: settings.APP_STORE_REVOCATION_CHECKS,
    apiUrls: {
      Production: settings.APP_STORE_PRODUCTION_URL,
      Sandbox: settings.APP_STORE_SANDBOX_URL,
    },
  }));
export type AppStoreConfig = z.output<typeof appStoreSettingsSchema>;

export const googlePlaySettingsSchema = z
  .object({
    GOOGLE_PLAY_PACKAGE_NAME: requiredText,
    GOOGLE_PLAY_SERVICE_ACCOUNT: serviceAccountSchema,
    GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL: requiredText,
    GOOGLE_PLAY_API_URL: z
      .url()
      .default('https://androidpublisher.googleapis.com'),
    GOOGLE_PLAY_JWKS_URL: z
      .url()
      .default('https://www.googleapis.com/oauth2/v3/certs'),
  })
  .transform((settings) => ({
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    serviceAccount: settings.GOOGLE_PLAY_SERVICE_ACCOUNT,
    pushAccountEmail: settings.GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL,
    apiUrl: settings.GOOGLE_PLAY_API_URL,
    jwksUrl: settings.GOOGLE_PLAY_JWKS_URL,
  }));
export type GooglePlayConfig = z.output<typeof googlePlaySettingsSchema>;

export interface StoreConfig {
  appStore?: AppStoreConfig;
  googlePlay?: GooglePlayConfig;
}
