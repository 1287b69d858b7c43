import {
  AutoRenewStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { planSchema } from '@tender-finder/domain/billing';
import {
  type AppStoreEnvironment,
  createAppStoreEnvironment,
} from './app-store-environment';
import type { Store, StoreNotification, StorePurchase } from './store';
import type { AppStoreConfig } from './store-settings';

// Expired, billing retry and revoked grant nothing.
const PAID_STATUSES = new Map<number | undefined, StorePurchase['status']>([
  [Status.ACTIVE, 'active'],
  [Status.BILLING_GRACE_PERIOD, 'grace'],
]);

export interface AppStore extends Store {
  /** Returns undefined unless Apple signed the payload for this app. */
  verifyNotification(
    signedPayload: string,
  ): Promise<StoreNotification | undefined>;
}

/** Transaction ids are unique only within an environment, so a purchase id names both. */
async function readPurchaseId(
  { name, verifier }: AppStoreEnvironment,
  signedTransaction: string,
): Promise<string> {
  const { originalTransactionId } =
    await verifier.verifyAndDecodeTransaction(signedTransaction);
  return `${name}/${originalTransactionId}`;
}

async function verifyInAnyEnvironment<Result>(
  environments: AppStoreEnvironment[],
  verify: (environment: AppStoreEnvironment) => Promise<Result>,
): Promise<Result | undefined> {
  for (const environment of environments) {
    try {
      return await verify(environment);
    } catch (error) {
      const isRejected =
        error instanceof VerificationException &&
        error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
      if (!isRejected) throw error;
    }
  }
  return undefined;
}

function toPurchase(
  statusCode: number | undefined,
  transaction: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
): StorePurchase | undefined {
  const plan = planSchema.safeParse(transaction.productId).data;
  const status = transaction.revocationDate
    ? 'expired'
    : (PAID_STATUSES.get(statusCode) ?? 'expired');
  const expiresAtMs =
    status === 'grace'
      ? renewal.gracePeriodExpiresDate
      : (transaction.revocationDate ?? transaction.expiresDate);
  if (!plan || !expiresAtMs) return undefined;
  return {
    plan,
    status,
    expiresAt: new Date(expiresAtMs),
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    accountId: transaction.appAccountToken,
  };
}

export function createAppStore(config: AppStoreConfig): AppStore {
  const environments = config.environments.map((name) =>
    createAppStoreEnvironment(config, name),
  );
  return {
    listingUrl: `https://apps.apple.com/br/app/id${config.appId}`,

    verifyReceipt: (receipt) =>
      verifyInAnyEnvironment(environments, (environment) =>
        readPurchaseId(environment, receipt),
      ),

    verifyNotification: (signedPayload) =>
      verifyInAnyEnvironment(environments, async (environment) => {
        const { notificationUUID: id, data } =
          await environment.verifier.verifyAndDecodeNotification(signedPayload);
        const purchaseId =
          data?.signedTransactionInfo &&
          (await readPurchaseId(environment, data.signedTransactionInfo));
        return id === undefined ? undefined : { id, purchaseId };
      }),

    async fetchPurchase(purchaseId) {
      const [environmentName, transactionId = ''] = purchaseId.split('/');
      const environment = environments.find(
        ({ name }) => name === environmentName,
      );
      const last = await environment?.fetchLastTransaction(transactionId);
      if (
        !environment ||
        !last?.signedTransactionInfo ||
        !last.signedRenewalInfo
      )
        return undefined;
      const { verifier } = environment;
      return toPurchase(
        last.status,
        await verifier.verifyAndDecodeTransaction(last.signedTransactionInfo),
        await verifier.verifyAndDecodeRenewalInfo(last.signedRenewalInfo),
      );
    },
  };
}
