import { type Clock, MINUTE_MS, SECOND_MS } from '@tender-finder/domain/time';
import { z } from 'zod';
import { createGoogleAuth } from '../../platform/google-auth';
import { jsonTextSchema } from '../../platform/setting-schemas';
import { createHttp2Client, type Http2Response } from './http2-client';
import type { OutgoingPush, PushOutcome, PushSender } from './push-sender';
import type { FcmConfig } from './push-settings';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const THROTTLED_DELAY_MS = MINUTE_MS;
const FIRST_BACKOFF_MS = 10 * SECOND_MS;

/** The cause is the `errorCode` of the `FcmError` among the details. */
const errorCodeSchema = jsonTextSchema
  .pipe(
    z.object({
      error: z.object({
        details: z.array(z.object({ errorCode: z.string().optional() })),
      }),
    }),
  )
  .transform(
    ({ error }) => error.details.find(({ errorCode }) => errorCode)?.errorCode,
  );

function buildMessage(
  { token, notice, expiresAt }: OutgoingPush,
  now: Date,
): object {
  const ttlMs = Math.max(0, expiresAt.getTime() - now.getTime());
  return {
    token,
    notification: { title: notice.title, body: notice.body },
    // expo-notifications reads these keys when the app is in the foreground.
    data: {
      body: JSON.stringify({ link: notice.link }),
      channelId: notice.kind,
      tag: notice.id,
    },
    android: {
      priority: 'HIGH',
      ttl: `${Math.floor(ttlMs / SECOND_MS)}s`,
      notification: { channel_id: notice.kind, tag: notice.id },
    },
  };
}

function readOutcome(
  { status, headers, body }: Http2Response,
  attemptCount: number,
  sentAt: Date,
): PushOutcome {
  if (status === 200) return { status: 'sent' };
  const reason = errorCodeSchema.safeParse(body).data ?? `http_${status}`;
  if (reason === 'UNREGISTERED')
    return { status: 'unregistered', reason, unregisteredAt: sentAt };

  const retryAfterMs = (Number(headers['retry-after']) || 0) * SECOND_MS;
  if (status === 429)
    return {
      status: 'retry',
      reason,
      delayMs: retryAfterMs || THROTTLED_DELAY_MS,
    };
  if (status >= 500) {
    const jitterFactor = 1 + Math.random() / 2;
    const backoffMs = FIRST_BACKOFF_MS * 2 ** attemptCount * jitterFactor;
    return {
      status: 'retry',
      reason,
      delayMs: Math.max(retryAfterMs, backoffMs),
    };
  }
  return { status: 'rejected', reason };
}

export function createFcmSender(
  { serviceAccount, apiUrl }: FcmConfig,
  clock: Clock,
): PushSender {
  const client = createHttp2Client(apiUrl);
  const auth = createGoogleAuth(serviceAccount, SCOPE, clock);
  return {
    async send(push) {
      const now = clock.now();
      const response = await client.postJson(
        `/v1/projects/${serviceAccount.projectId}/messages:send`,
        { authorization: `Bearer ${await auth.getAccessToken()}` },
        { message: buildMessage(push, now) },
      );
      return readOutcome(response, push.attemptCount, now);
    },
    close: client.close,
  };
}
