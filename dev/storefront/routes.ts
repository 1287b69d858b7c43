import { storeNameSchema } from '@tender-finder/domain/billing';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Database } from '../../server/platform/database';
import {
  type Ledger,
  type LedgerPurchase,
  PURCHASE_EVENTS,
  sendNotification,
  type StoresStandIn,
} from '../stand-ins/stores';
import { renderManagementPage } from './management-page';
import {
  type Order,
  orderSchema,
  type Sale,
  STOREFRONT_PATH,
} from './protocol';

const purchaseParamsSchema = z.object({
  store: storeNameSchema,
  id: z.string(),
});
const eventParamsSchema = purchaseParamsSchema.extend({
  event: z.enum(PURCHASE_EVENTS),
});

/** On a plan change Apple keeps the purchase's id, and Google issues a linked one. */
function sellPlan(ledger: Ledger, order: Order): LedgerPurchase {
  const previous = ledger
    .listPurchases()
    .findLast(
      ({ store, accountId }) =>
        store === order.store && accountId === order.accountId,
    );
  if (!previous) return ledger.addPurchase(order);

  ledger.applyEvent(previous, 'expire');
  if (order.store === 'google_play')
    return ledger.addPurchase({ ...order, replacedId: previous.id });
  previous.plan = order.plan;
  ledger.applyEvent(previous, 'renew');
  return previous;
}

interface StorefrontDependencies {
  db: Database;
  stores: StoresStandIn;
  apiUrl: string;
}

/** The stores as a buyer sees them: what the dev app's `Billing` calls, and a page to manage purchases. */
export function registerStorefront(
  http: FastifyInstance,
  { db, stores, apiUrl }: StorefrontDependencies,
): void {
  const routes = http.withTypeProvider<ZodTypeProvider>();
  const { ledger } = stores;

  async function createSale(purchase: LedgerPurchase): Promise<Sale> {
    return {
      purchaseId: purchase.id,
      receipt: await stores.createReceipt(purchase),
    };
  }

  routes.get(STOREFRONT_PATH, async (_request, reply) => {
    const users = await db
      .selectFrom('userAccount')
      .select(['id', 'email'])
      .execute();
    return reply
      .type('text/html; charset=utf-8')
      .send(renderManagementPage(ledger.listPurchases(), users));
  });
  routes.post(
    `${STOREFRONT_PATH}/purchases`,
    { schema: { body: orderSchema } },
    ({ body }) => createSale(sellPlan(ledger, body)),
  );
  routes.get(
    `${STOREFRONT_PATH}/purchases/:store/:id`,
    { schema: { params: purchaseParamsSchema } },
    async ({ params }): Promise<Sale[]> => {
      const purchase = ledger.findPurchase(params.store, params.id);
      return purchase ? [await createSale(purchase)] : [];
    },
  );
  routes.post(
    `${STOREFRONT_PATH}/purchases/:store/:id/:event`,
    { schema: { params: eventParamsSchema } },
    async ({ params }, reply) => {
      const purchase = ledger.findPurchase(params.store, params.id);
      if (!purchase) return reply.callNotFound();
      ledger.applyEvent(purchase, params.event);
      await sendNotification(apiUrl, await stores.createNotification(purchase));
      return reply.redirect(STOREFRONT_PATH, 303);
    },
  );
}
