import type { Clock } from '@tender-finder/domain/time';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { jsonTextSchema } from '../../platform/setting-schemas';
import { STORE_TIMEOUT_MS, type StoreNotification } from './store';
import type { GooglePlayConfig } from './store-settings';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const purchaseReferenceSchema = z
  .object({ purchaseToken: z.string() })
  .optional();

const developerNotificationSchema = jsonTextSchema.pipe(
  z.object({
    packageName: z.string(),
    subscriptionNotification: purchaseReferenceSchema,
    voidedPurchaseNotification: purchaseReferenceSchema,
  }),
);

/** Returns undefined unless our Pub/Sub subscription sent the message. */
export type NotificationVerifier = (
  authorization: string | undefined,
  message: { messageId: string; data: string },
) => Promise<StoreNotification | undefined>;

function readPurchaseToken(
  data: string,
  packageName: string,
): string | undefined {
  const notification = developerNotificationSchema.safeParse(
    Buffer.from(data, 'base64').toString(),
  ).data;
  if (notification?.packageName !== packageName) return undefined;
  return (
    notification.subscriptionNotification ??
    notification.voidedPurchaseNotification
  )?.purchaseToken;
}

export function createNotificationVerifier(
  config: GooglePlayConfig,
  clock: Clock,
): NotificationVerifier {
  const keys = createRemoteJWKSet(new URL(config.jwksUrl), {
    timeoutDuration: STORE_TIMEOUT_MS,
  });

  async function isPushToken(token: string): Promise<boolean> {
    try {
      const { payload } = await jwtVerify(token, keys, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: config.packageName,
        currentDate: clock.now(),
      });
      return (
        payload.email === config.pushAccountEmail &&
        payload.email_verified === true
      );
    } catch (error) {
      // Pub/Sub redelivers after any error status, so a key set timeout loses nothing.
      if (error instanceof errors.JOSEError) return false;
      throw error;
    }
  }

  return async (authorization = '', { messageId, data }) =>
    (await isPushToken(authorization.replace(/^Bearer /, '')))
      ? {
          id: messageId,
          purchaseId: readPurchaseToken(data, config.packageName),
        }
      : undefined;
}
