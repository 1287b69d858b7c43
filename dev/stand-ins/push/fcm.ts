import type { Clock } from '@tender-finder/domain/time';
import Fastify from 'fastify';
import { z } from 'zod';
import { jsonTextSchema } from '../../../server/platform/setting-schemas';
import { registerGoogleOAuth } from '../google-oauth';
import { LOOPBACK_ADDRESS, type StandIn } from '../stand-in';
import { type Devices, MAX_PAYLOAD_BYTES, type PushFault } from './devices';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const MAX_CONCURRENT_STREAMS = 100;
const INVALID_ARGUMENT: PushFault = { status: 400, reason: 'INVALID_ARGUMENT' };
const UNAUTHENTICATED: PushFault = { status: 401, reason: 'UNAUTHENTICATED' };

const requestSchema = z.object({
  message: z.strictObject({
    token: z.string(),
    notification: z.strictObject({ title: z.string(), body: z.string() }),
    data: z
      .object({ body: jsonTextSchema.pipe(z.object({ link: z.string() })) })
      .catchall(z.string()),
    android: z.strictObject({
      priority: z.enum(['NORMAL', 'HIGH']),
      ttl: z.string().regex(/^\d+s$/),
      notification: z.strictObject({ channel_id: z.string(), tag: z.string() }),
    }),
  }),
});

function deliverMessage(
  devices: Devices,
  body: unknown,
): PushFault | undefined {
  const message = requestSchema.safeParse(body).data?.message;
  if (!message) return INVALID_ARGUMENT;
  const { token, ...payload } = message;
  if (Buffer.byteLength(JSON.stringify(payload)) > MAX_PAYLOAD_BYTES)
    return INVALID_ARGUMENT;
  return devices.deliverPush({
    provider: 'fcm',
    token,
    id: payload.android.notification.tag,
    kind: payload.android.notification.channel_id,
    ...payload.notification,
    link: payload.data.body.link,
  });
}

/** FCM v1 over HTTP/2 without TLS, and Google's token endpoint. */
export async function startFcmStandIn(
  devices: Devices,
  clock: Clock,
): Promise<StandIn> {
  const tokenServer = Fastify({ forceCloseConnections: true });
  const oauth = await registerGoogleOAuth(tokenServer, SCOPE, clock);
  await tokenServer.listen({ host: LOOPBACK_ADDRESS, port: 0 });

  const http = Fastify({ http2: true, forceCloseConnections: true });
  http.server.updateSettings({ maxConcurrentStreams: MAX_CONCURRENT_STREAMS });
  http.post(
    `/v1/projects/${oauth.projectId}/messages::send`,
    ({ headers, body }, reply) => {
      const fault = oauth.isAuthorized(headers.authorization)
        ? deliverMessage(devices, body)
        : UNAUTHENTICATED;
      if (!fault)
        return reply.send({ name: `projects/${oauth.projectId}/messages/0` });
      if (fault.retryAfterSeconds)
        reply.header('retry-after', fault.retryAfterSeconds);
      return reply.code(fault.status).send({
        error: {
          code: fault.status,
          details: [
            {
              '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError',
              errorCode: fault.reason,
            },
          ],
        },
      });
    },
  );
  const url = await http.listen({ host: LOOPBACK_ADDRESS, port: 0 });

  return {
    url,
    settings: { FCM_SERVICE_ACCOUNT: oauth.buildKeyFile(), FCM_API_URL: url },
    async stop() {
      await Promise.all([http.close(), tokenServer.close()]);
    },
  };
}
