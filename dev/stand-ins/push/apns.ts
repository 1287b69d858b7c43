import { once } from 'node:events';
import type { Http2Session } from 'node:http2';
import { type Clock, HOUR_MS, SECOND_MS } from '@tender-finder/domain/time';
import Fastify from 'fastify';
import { type CryptoKey, jwtVerify } from 'jose';
import { z } from 'zod';
import { LOOPBACK_ADDRESS } from '../stand-in';
import { type Devices, MAX_PAYLOAD_BYTES, type PushFault } from './devices';

export const APNS_IDENTITY = {
  APNS_BUNDLE_ID: 'test.exemplo.app',
  APNS_TEAM_ID: 'TEAM000001',
  APNS_KEY_ID: 'KEY0000001',
};

/** Each message is the `reason` of Apple's 400 answer. */
const requestSchema = z.object({
  params: z.object({
    token: z.string().regex(/^([0-9a-f]{2})+$/, 'BadDeviceToken'),
  }),
  headers: z.object({
    'apns-topic': z.literal(APNS_IDENTITY.APNS_BUNDLE_ID, 'BadTopic'),
    'apns-push-type': z.literal('alert', 'InvalidPushType'),
    'apns-collapse-id': z.string('BadCollapseId').max(64, 'BadCollapseId'),
    'apns-expiration': z
      .string()
      .regex(/^\d+$/, 'BadExpirationDate')
      .optional(),
  }),
  body: z.object({
    aps: z.object({
      alert: z.object({ title: z.string(), body: z.string() }),
      'thread-id': z.string(),
    }),
    body: z.object({ link: z.string() }),
  }),
});

/** Returns the token's issue time in milliseconds, or undefined when it is invalid. */
async function verifyProviderToken(
  authorization: string,
  publicKey: CryptoKey,
): Promise<number | undefined> {
  const token = await jwtVerify(
    authorization.replace(/^bearer /, ''),
    publicKey,
    {
      algorithms: ['ES256'],
      issuer: APNS_IDENTITY.APNS_TEAM_ID,
    },
  ).catch(() => undefined);
  return token?.payload.iat &&
    token.protectedHeader.kid === APNS_IDENTITY.APNS_KEY_ID
    ? token.payload.iat * SECOND_MS
    : undefined;
}

/** One APNs environment, over HTTP/2 without TLS. */
export async function startApnsStandIn(
  provider: 'apns' | 'apns_sandbox',
  {
    publicKey,
    devices,
    clock,
  }: { publicKey: CryptoKey; devices: Devices; clock: Clock },
) {
  const verifications = new Map<string, Promise<number | undefined>>();

  async function findAuthorizationFault(
    authorization = '',
  ): Promise<PushFault | undefined> {
    if (!verifications.has(authorization))
      verifications.set(
        authorization,
        verifyProviderToken(authorization, publicKey),
      );
    const issuedAtMs = await verifications.get(authorization);
    if (!issuedAtMs) return { status: 403, reason: 'InvalidProviderToken' };
    if (clock.now().getTime() - issuedAtMs > HOUR_MS)
      return { status: 403, reason: 'ExpiredProviderToken' };
    return undefined;
  }

  function deliverRequest(request: { body: unknown }): PushFault | undefined {
    if (Buffer.byteLength(JSON.stringify(request.body)) > MAX_PAYLOAD_BYTES)
      return { status: 413, reason: 'PayloadTooLarge' };
    const { data, error } = requestSchema.safeParse(request);
    if (error) return { status: 400, reason: error.issues[0]?.message ?? '' };
    return devices.deliverPush({
      provider,
      token: data.params.token,
      id: data.headers['apns-collapse-id'],
      kind: data.body.aps['thread-id'],
      ...data.body.aps.alert,
      link: data.body.body.link,
    });
  }

  const http = Fastify({
    http2: true,
    forceCloseConnections: true,
    routerOptions: { maxParamLength: 400 },
  });
  const sessions = new Set<Http2Session>();
  http.server.on('session', (session) => {
    sessions.add(session);
    session.on('close', () => sessions.delete(session));
  });
  http.post('/3/device/:token', async (request, reply) => {
    const fault =
      (await findAuthorizationFault(request.headers.authorization)) ??
      deliverRequest(request);
    if (!fault) return reply.send();
    return reply.code(fault.status).send({
      reason: fault.reason,
      timestamp: fault.unregisteredAt?.getTime(),
    });
  });
  return {
    url: await http.listen({ host: LOOPBACK_ADDRESS, port: 0 }),
    countProviderTokens: (): number => verifications.size,
    /** Sends GOAWAY on every connection. */
    closeConnections: async (): Promise<void> => {
      for (const session of sessions) {
        session.close();
        await once(session, 'close');
      }
    },
    stop: () => http.close(),
  };
}
