import { type Clock, MINUTE_MS, SECOND_MS } from '@tender-finder/domain/time';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { jsonTextSchema } from '../../platform/setting-schemas';
import { createHttp2Client, type Http2Response } from './http2-client';
import type { PushOutcome, PushSender } from './push-sender';
import type { ApnsConfig } from './push-settings';

// Apple refuses a provider token renewed within 20 minutes or older than 60.
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;
const SERVER_ERROR_DELAY_MS = 15 * MINUTE_MS;
const THROTTLED_DELAY_MS = MINUTE_MS;

const errorBodySchema = jsonTextSchema.pipe(
  z.object({ reason: z.string(), timestamp: z.number().optional() }),
);

function createProviderTokenCache(
  config: ApnsConfig,
): (now: Date) => Promise<string> {
  let cached: { token: Promise<string>; renewAtMs: number } | undefined;
  return (now) => {
    if (!cached || cached.renewAtMs <= now.getTime()) {
      cached = {
        token: new SignJWT()
          .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
          .setIssuer(config.teamId)
          .setIssuedAt(now)
          .sign(config.privateKey),
        renewAtMs: now.getTime() + PROVIDER_TOKEN_LIFETIME_MS,
      };
    }
    return cached.token;
  };
}

function readOutcome(
  { status, body }: Http2Response,
  attemptCount: number,
  sentAt: Date,
): PushOutcome {
  if (status === 200) return { status: 'sent' };
  const error = errorBodySchema.safeParse(body).data;
  const reason = error?.reason ?? `http_${status}`;
  if (status === 410) {
    return {
      status: 'unregistered',
      reason,
      unregisteredAt: new Date(error?.timestamp ?? sentAt),
    };
  }
  if (status === 429)
    return {
      status: 'retry',
      reason,
      delayMs: THROTTLED_DELAY_MS * 2 ** attemptCount,
    };
  // Three such delays outlast the cached provider token.
  if (status >= 500 || reason === 'ExpiredProviderToken')
    return { status: 'retry', reason, delayMs: SERVER_ERROR_DELAY_MS };
  // BadDeviceToken keeps the device: it may only mean the wrong environment.
  return { status: 'rejected', reason };
}

/** `url` is the address of one APNs environment. */
export function createApnsSender(
  config: ApnsConfig,
  url: string,
  clock: Clock,
): PushSender {
  const client = createHttp2Client(url);
  const getProviderToken = createProviderTokenCache(config);
  return {
    async send({ token, notice, expiresAt, attemptCount }) {
      const now = clock.now();
      const response = await client.postJson(
        `/3/device/${token}`,
        {
          authorization: `bearer ${await getProviderToken(now)}`,
          'apns-topic': config.bundleId,
          'apns-push-type': 'alert',
          'apns-collapse-id': notice.id,
          'apns-expiration': Math.floor(expiresAt.getTime() / SECOND_MS),
        },
        {
          aps: {
            alert: { title: notice.title, body: notice.body },
            sound: 'default',
            'thread-id': notice.kind,
          },
          // expo-notifications reads `content.data` from this key alone.
          body: { link: notice.link },
        },
      );
      return readOutcome(response, attemptCount, now);
    },
    close: client.close,
  };
}
