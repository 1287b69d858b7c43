import { randomUUID } from 'node:crypto';
import { appStoreNotificationEndpoint } from '@tender-finder/domain/billing';
import type { Clock } from '@tender-finder/domain/time';
import type { FastifyInstance } from 'fastify';
import { exportPKCS8, generateKeyPair, type JWTPayload, jwtVerify } from 'jose';
import { createAppleSigner } from './apple-signer';
import { APPLICATION_ID, type Ledger, type LedgerPurchase } from './ledger';
import type { StoreProtocol } from './store-protocol';

const ISSUER_ID = 'stand-in-issuer';
const APP_ID = 1_234_567_890;
export const APP_STORE_ENVIRONMENT = 'Sandbox';
const TRANSACTION_ID_NOT_FOUND = 4_040_010;

const STATES: Record<
  LedgerPurchase['state'],
  { status: number; notificationType: string }
> = {
  active: { status: 1, notificationType: 'DID_RENEW' },
  expired: { status: 2, notificationType: 'EXPIRED' },
  // Apple has no transaction for a pending purchase. The nearest state is unpaid.
  pending: { status: 3, notificationType: 'DID_FAIL_TO_RENEW' },
  on_hold: { status: 3, notificationType: 'DID_FAIL_TO_RENEW' },
  grace: { status: 4, notificationType: 'DID_FAIL_TO_RENEW' },
  refunded: { status: 5, notificationType: 'REFUND' },
};

function buildTransaction(purchase: LedgerPurchase, nowMs: number): JWTPayload {
  const { id, state, expiresAtMs } = purchase;
  return {
    environment: APP_STORE_ENVIRONMENT,
    signedDate: nowMs,
    transactionId: id,
    originalTransactionId: id,
    bundleId: purchase.applicationId,
    productId: purchase.plan,
    type: 'Auto-Renewable Subscription',
    appAccountToken: purchase.accountId,
    expiresDate: state === 'grace' ? nowMs : expiresAtMs,
    revocationDate: state === 'refunded' ? expiresAtMs : undefined,
  };
}

function buildRenewalInfo(purchase: LedgerPurchase, nowMs: number): JWTPayload {
  return {
    environment: APP_STORE_ENVIRONMENT,
    signedDate: nowMs,
    originalTransactionId: purchase.id,
    productId: purchase.plan,
    autoRenewStatus: Number(purchase.willRenew),
    gracePeriodExpiresDate:
      purchase.state === 'grace' ? purchase.expiresAtMs : undefined,
  };
}

/** Serves "Get All Subscription Statuses" of the App Store Server API. */
export async function registerAppStore(
  http: FastifyInstance,
  ledger: Ledger,
  clock: Clock,
): Promise<StoreProtocol> {
  const { rootCertificate, signPayload } = await createAppleSigner();
  const apiKeys = await generateKeyPair('ES256', { extractable: true });
  const privateKey = await exportPKCS8(apiKeys.privateKey);

  const createReceipt = (purchase: LedgerPurchase): Promise<string> =>
    signPayload(buildTransaction(purchase, clock.now().getTime()));

  async function signStatus(purchase: LedgerPurchase): Promise<object> {
    return {
      status: STATES[purchase.state].status,
      signedTransactionInfo: await createReceipt(purchase),
      signedRenewalInfo: await signPayload(
        buildRenewalInfo(purchase, clock.now().getTime()),
      ),
    };
  }

  async function isAuthorized(authorization = ''): Promise<boolean> {
    const token = await jwtVerify(
      authorization.replace('Bearer ', ''),
      apiKeys.publicKey,
      {
        issuer: ISSUER_ID,
        audience: 'appstoreconnect-v1',
      },
    ).catch(() => undefined);
    return token?.payload.bid === APPLICATION_ID;
  }

  http.get<{ Params: { id: string } }>(
    '/inApps/v1/subscriptions/:id',
    async ({ headers, params: { id } }, reply) => {
      if (!(await isAuthorized(headers.authorization)))
        return reply.code(401).send('Unauthenticated');
      const purchase = ledger.findPurchase('app_store', id);
      if (!purchase)
        return reply.code(404).send({ errorCode: TRANSACTION_ID_NOT_FOUND });
      const lastTransactions = [
        { originalTransactionId: id, ...(await signStatus(purchase)) },
      ];
      return {
        environment: APP_STORE_ENVIRONMENT,
        bundleId: APPLICATION_ID,
        data: [{ subscriptionGroupIdentifier: '1', lastTransactions }],
      };
    },
  );

  return {
    createReceipt,
    createNotification: async (purchase) => ({
      path: appStoreNotificationEndpoint.path,
      body: {
        signedPayload: await signPayload({
          notificationType: STATES[purchase.state].notificationType,
          notificationUUID: randomUUID(),
          version: '2.0',
          signedDate: clock.now().getTime(),
          data: {
            environment: APP_STORE_ENVIRONMENT,
            appAppleId: APP_ID,
            bundleId: purchase.applicationId,
            ...(await signStatus(purchase)),
          },
        }),
      },
    }),
    buildSettings: (url) => ({
      APP_STORE_BUNDLE_ID: APPLICATION_ID,
      APP_STORE_APP_ID: String(APP_ID),
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_KEY_ID: 'STANDINKEY',
      APP_STORE_PRIVATE_KEY: privateKey,
      APP_STORE_ROOT_CERTIFICATES: rootCertificate,
      APP_STORE_REVOCATION_CHECKS: 'false',
      APP_STORE_PRODUCTION_URL: url,
      APP_STORE_SANDBOX_URL: url,
    }),
  };
}
