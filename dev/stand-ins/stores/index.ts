import type { Clock } from '@tender-finder/domain/time';
import Fastify from 'fastify';
import { LOOPBACK_ADDRESS } from '../stand-in';
import { registerAppStore } from './app-store';
import { registerGooglePlay } from './google-play';
import { createLedger, type LedgerPurchase } from './ledger';

export { APP_STORE_ENVIRONMENT } from './app-store';
export {
  type Ledger,
  type LedgerPurchase,
  PURCHASE_EVENTS,
  type PurchaseDraft,
  type PurchaseEvent,
} from './ledger';
export { sendNotification } from './store-protocol';

/** The App Store and Google Play as the API server sees them, over one ledger of purchases. */
export async function startStoresStandIn(clock: Clock) {
  const ledger = createLedger(clock);
  const http = Fastify({ forceCloseConnections: true });
  let isAvailable = true;
  http.addHook('onRequest', async (_request, reply) => {
    if (!isAvailable) await reply.code(503).send();
  });
  const protocols = {
    app_store: await registerAppStore(http, ledger, clock),
    google_play: await registerGooglePlay(http, ledger, clock),
  };
  const url = await http.listen({ host: LOOPBACK_ADDRESS, port: 0 });

  return {
    url,
    settings: {
      ...protocols.app_store.buildSettings(url),
      ...protocols.google_play.buildSettings(url),
    },
    ledger,
    googlePlay: protocols.google_play,
    createReceipt: (purchase: LedgerPurchase) =>
      protocols[purchase.store].createReceipt(purchase),
    createNotification: (purchase: LedgerPurchase) =>
      protocols[purchase.store].createNotification(purchase),
    setAvailable(value: boolean): void {
      isAvailable = value;
    },
    stop: (): Promise<void> => http.close(),
  };
}

export type StoresStandIn = Awaited<ReturnType<typeof startStoresStandIn>>;
