import { commonProblems } from '@tender-finder/domain/api';
import {
  chooseFreePlanEndpoint,
  getEntitlementsEndpoint,
  type PlanStatus,
  verifyPurchaseEndpoint,
} from '@tender-finder/domain/billing';
import { storeBilling } from '../../../app/platform/purchases/store-billing';
import {
  buildProblemResponse,
  mockEndpoint,
} from '../../support/app/api-server';
import { createTestApp, TEST_COMPANY } from '../../support/app/render-app';
import { buildEntitlements } from '../../support/builders/billing';

/** The app with its real expo-iap adapter, against an API that accepts every receipt. */
export async function createBillingApp(status: PlanStatus) {
  const server = { status, isAvailable: true, receipts: [] as string[] };
  mockEndpoint(getEntitlementsEndpoint, () =>
    buildEntitlements(server.status, [TEST_COMPANY]),
  );
  mockEndpoint(chooseFreePlanEndpoint, () => {
    server.status = 'none';
  });
  mockEndpoint(verifyPurchaseEndpoint, ({ body }) => {
    if (!server.isAvailable)
      return buildProblemResponse(commonProblems.unavailable);
    server.receipts.push(body.receipt);
    server.status = 'active';
    return { status: server.status };
  });
  const app = await createTestApp({ dependencies: { billing: storeBilling } });
  return { ...app, server };
}
