import {
  appStoreNotificationEndpoint,
  chooseFreePlanEndpoint,
  type Entitlements,
  getEntitlementsEndpoint,
  googlePlayNotificationEndpoint,
  storeNameSchema,
  verifyPurchaseEndpoint,
} from '@tender-finder/domain/billing';
import { defineRoute, type Route } from '../../platform/http';
import { chooseFreePlan, getPlanStatus } from './company-plan';
import { receiveNotification } from './notifications';
import { type BillingContext, callStore } from './stores';
import { findSubscription } from './subscription-queries';
import { verifyPurchase } from './verify-purchase';

async function getEntitlements(
  context: BillingContext,
  userId: string,
): Promise<Entitlements> {
  const memberships = await context.db
    .selectFrom('membership')
    .select('companyId')
    .where('userId', '=', userId)
    .execute();
  const companies: Entitlements['companies'] = [];
  for (const { companyId } of memberships)
    companies.push({
      id: companyId,
      status: await getPlanStatus(context, companyId),
    });
  return {
    subscription: (await findSubscription(context, userId)) ?? null,
    companies,
    availableStores: storeNameSchema.options.flatMap((name) => {
      const store = context.stores[name];
      return store ? { name, listingUrl: store.listingUrl } : [];
    }),
  };
}

export function createBillingRoutes(context: BillingContext): Route[] {
  return [
    defineRoute(getEntitlementsEndpoint, ({ caller }) =>
      getEntitlements(context, caller.userId),
    ),
    defineRoute(chooseFreePlanEndpoint, ({ scope }) =>
      chooseFreePlan(context, scope),
    ),
    defineRoute(verifyPurchaseEndpoint, async ({ caller, body }) => ({
      status: await verifyPurchase(context, caller.userId, body),
    })),
    defineRoute(appStoreNotificationEndpoint, async ({ body }) => {
      const notification = await callStore(context, 'app_store', (store) =>
        store.verifyNotification(body.signedPayload),
      );
      await receiveNotification(context, 'app_store', notification);
    }),
    defineRoute(googlePlayNotificationEndpoint, async ({ request, body }) => {
      const notification = await callStore(context, 'google_play', (store) =>
        store.verifyNotification(request.headers.authorization, body.message),
      );
      await receiveNotification(context, 'google_play', notification);
    }),
  ];
}
