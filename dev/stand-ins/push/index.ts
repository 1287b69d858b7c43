import type { Clock } from '@tender-finder/domain/time';
import Fastify from 'fastify';
import { exportPKCS8, generateKeyPair } from 'jose';
import { LOOPBACK_ADDRESS } from '../stand-in';
import { APNS_IDENTITY, startApnsStandIn } from './apns';
import { createDevices, type ReceivedPush } from './devices';
import { startFcmStandIn } from './fcm';

export type { PushFault, ReceivedPush } from './devices';

/** APNs, in both environments, and FCM. `GET {url}?token=TOKEN` lists the pushes as JSON, newest first. */
export async function startPushStandIns(
  clock: Clock,
  onPush?: (push: ReceivedPush) => void,
) {
  const devices = createDevices(onPush);
  const { publicKey, privateKey } = await generateKeyPair('ES256', {
    extractable: true,
  });
  const apnsOptions = { publicKey, devices, clock };
  const production = await startApnsStandIn('apns', apnsOptions);
  const sandbox = await startApnsStandIn('apns_sandbox', apnsOptions);
  const fcm = await startFcmStandIn(devices, clock);

  const viewer = Fastify({ forceCloseConnections: true });
  viewer.get<{ Querystring: { token?: string } }>('/', ({ query }) =>
    devices.listPushes(query.token).reverse(),
  );

  return {
    url: await viewer.listen({ host: LOOPBACK_ADDRESS, port: 0 }),
    settings: {
      ...APNS_IDENTITY,
      APNS_PRIVATE_KEY: await exportPKCS8(privateKey),
      APNS_PRODUCTION_URL: production.url,
      APNS_SANDBOX_URL: sandbox.url,
      ...fcm.settings,
    },
    listPushes: devices.listPushes,
    countRequests: devices.countRequests,
    injectFaults: devices.injectFaults,
    countProviderTokens: production.countProviderTokens,
    closeApnsConnections: production.closeConnections,
    async stop(): Promise<void> {
      await Promise.all([
        production.stop(),
        sandbox.stop(),
        fcm.stop(),
        viewer.close(),
      ]);
    },
  };
}
