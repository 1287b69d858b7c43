import {
  chooseFreePlanEndpoint,
  type Entitlements,
  getEntitlementsEndpoint,
} from '@tender-finder/domain/billing';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { chooseFreePlan, getPlanStatus } from './company-plan';
import { findSubscription } from './subscription-queries';

async function getEntitlements(
  context: Context,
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
    availableStores: [],
  };
}

export function createBillingRoutes(context: Context): Route[] {
  return [
    defineRoute(getEntitlementsEndpoint, ({ caller }) =>
      getEntitlements(context, caller.userId),
    ),
    defineRoute(chooseFreePlanEndpoint, ({ scope }) =>
      chooseFreePlan(context, scope),
    ),
  ];
}
