import { randomUUID } from 'node:crypto';
import type { SyncRequest, SyncResponse } from '@tender-finder/domain/sync';
import { entities } from '../../app/entities';
import { FunnelStore } from '../../app/features/funnel/funnel-store';
import type { SyncNotice } from '../../app/features/sync/apply-result';
import { synchronizeReplica } from '../../app/features/sync/exchange';
import { Replica } from '../../app/features/sync/replica';
import {
  type ApiClient,
  createApiClient,
} from '../../app/platform/api/api-client';
import { NetworkError } from '../../app/platform/api/errors';
import { createStorageCache } from '../../app/platform/cache/storage-cache';
import { createProcessLocks } from '../../app/platform/locks';
import { Connectivity } from '../../app/platform/network/connectivity';
import { ServerClock } from '../../app/platform/server-clock';
import { createMemoryFiles } from './memory-files';
import { createMemoryStorage } from './memory-storage';
import type { ServerFixture } from './server/server-fixture';

interface DeviceOptions {
  user: { id: string; accessToken: string };
  company: { id: string };
  /** Sees every exchange that the server answered, even if the reply is then lost. */
  onExchange?: (request: SyncRequest, response: SyncResponse) => void;
}

/** The app's replica and exchange against a real server, syncing only when told to. */
export function createSyncDevice(
  server: ServerFixture,
  { user, company, onExchange }: DeviceOptions,
) {
  const storage = createMemoryStorage();
  const localFiles = createMemoryFiles();
  const deviceId = randomUUID();
  const notices: SyncNotice[] = [];
  const client = createApiClient(server.url, new Connectivity(server.clock));
  let clockSkewMs = 0;
  let deliverableReplyCount = Infinity;

  const api: ApiClient = {
    async call(endpoint, input, options) {
      const { accessToken } = user;
      const response = await client.call(endpoint, input, {
        ...options,
        accessToken,
      });
      if (!endpoint.upload) onExchange?.(input.body, response);
      if (deliverableReplyCount-- <= 0) throw new NetworkError(true);
      return response;
    },
  };

  function launch() {
    const deviceClock = {
      now: () => new Date(server.clock.now().getTime() + clockSkewMs),
    };
    const dependencies = {
      api,
      storage,
      localFiles,
      deviceId,
      entities,
      userId: user.id,
      cache: createStorageCache(storage),
      clock: new ServerClock(deviceClock, storage),
      locks: createProcessLocks(),
      generateId: () => randomUUID(),
      onNotice: (notice: SyncNotice) => notices.push(notice),
    };
    const replica = new Replica(
      { kind: 'company', id: company.id },
      dependencies,
    );
    return { dependencies, replica, funnel: new FunnelStore(replica) };
  }

  const device = {
    ...launch(),
    storage,
    notices,
    restart: () => void Object.assign(device, launch()),
    setClockSkew(skewMs: number) {
      clockSkewMs = skewMs;
    },
    synchronize: () =>
      synchronizeReplica(
        device.dependencies,
        device.replica,
        new AbortController().signal,
      ),
    /** The server answers, but only the first `deliveredCount` replies arrive. */
    async synchronizeWithLostReply(deliveredCount = 0) {
      deliverableReplyCount = deliveredCount;
      await device.synchronize().catch((error) => {
        if (!(error instanceof NetworkError)) throw error;
      });
      deliverableReplyCount = Infinity;
    },
  };
  return device;
}

export type SyncDevice = ReturnType<typeof createSyncDevice>;
