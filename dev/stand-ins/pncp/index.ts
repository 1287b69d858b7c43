import type { AddressInfo } from 'node:net';
import type { Clock } from '@tender-finder/domain/time';
import Fastify from 'fastify';
import type { SourceTender } from '../../source-records';
import { LOOPBACK_ADDRESS } from '../stand-in';
import { registerDetailRoutes } from './detail-routes';
import { registerFaults } from './faults';
import { registerListRoutes } from './list-routes';
import { buildPncpSettings } from './settings';
import { createTenderStore } from './tender-store';

export { faultSchema } from './faults';
export { tenderChangeSchema } from './tender-changes';
export type { TenderDraft } from './tender-draft';

export interface PncpStandInOptions {
  clock: Clock;
  tenders?: SourceTender[];
  /** A LAN address lets a phone open the attachments. */
  host?: string;
  /** Receives each request's path and query before it is answered. */
  onRequest?: (url: string) => void;
}

/** Speaks PNCP's protocol and refuses what PNCP refuses. */
export async function startPncpStandIn({
  clock,
  tenders = [],
  host = LOOPBACK_ADDRESS,
  onRequest,
}: PncpStandInOptions) {
  const store = createTenderStore(clock, tenders);
  const http = Fastify({ forceCloseConnections: true });
  const getUrl = (): string =>
    `http://${host}:${(http.server.address() as AddressInfo).port}`;

  http.addHook('onRequest', async ({ url }) => onRequest?.(url));
  const faults = registerFaults(http);
  registerListRoutes(http, store, clock);
  registerDetailRoutes(http, store, getUrl);
  await http.listen({ host, port: 0 });

  return {
    ...faults,
    url: getUrl(),
    settings: buildPncpSettings(getUrl()),
    publishTender: store.publishTender,
    changeTender: store.changeTender,
    stop: (): Promise<void> => http.close(),
  };
}

export type PncpStandIn = Awaited<ReturnType<typeof startPncpStandIn>>;
