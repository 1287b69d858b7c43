import { type Plan, planSchema, STORES } from '@tender-finder/domain/billing';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type ProductSubscription,
  type Purchase,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestSubscriptionAndroidProps,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import { UserFacingError } from '../api/errors';
import type {
  Billing,
  PlanOffer,
  PurchaseResult,
  StorePurchase,
} from './billing';

const ERROR_MESSAGES = new Map<unknown, string>([
  [
    ErrorCode.AlreadyOwned,
    'Sua conta da loja já tem este plano. Toque em Restaurar compras.',
  ],
  [ErrorCode.NetworkError, 'Sem conexão com a loja.'],
]);

interface StoreOffer extends PlanOffer {
  offerToken?: string;
}

function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

/** Connects before each call, because Google Play drops idle connections. */
async function callStore<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    await initConnection();
    return await call();
  } catch (error) {
    const code = getErrorCode(error);
    throw new UserFacingError(
      `The store call failed with code ${String(code)}`,
      ERROR_MESSAGES.get(code) ??
        'A loja não concluiu a operação. Tente de novo.',
      { cause: error },
    );
  }
}

function toOffers(product: ProductSubscription): StoreOffer[] {
  const plan = planSchema.parse(product.id);
  if (product.platform === 'ios')
    return [
      {
        plan,
        displayPrice: product.displayPrice,
        price: product.price ?? undefined,
      },
    ];

  // Promotions have several pricing phases. The base plan has one: the renewal price.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) return [];
  const { displayPrice, price, offerTokenAndroid: offerToken } = basePlan;
  return [{ plan, displayPrice, price, offerToken }];
}

async function fetchOffers(plans: Plan[]): Promise<StoreOffer[]> {
  const products = await fetchProducts({ skus: plans, type: 'subs' });
  return (products as ProductSubscription[]).flatMap(toOffers);
}

function toPaidPurchases(purchases: Purchase[]): StorePurchase[] {
  return purchases.flatMap((purchase) =>
    purchase.purchaseState === 'purchased' && purchase.purchaseToken
      ? {
          receipt: purchase.purchaseToken,
          finish: () => callStore(() => finishTransaction({ purchase })),
        }
      : [],
  );
}

/** Google bills two plans side by side unless the new one names the one it replaces. */
async function buildGoogleRequest(
  plan: Plan,
  accountId: string,
): Promise<RequestSubscriptionAndroidProps> {
  const [offer] = await fetchOffers([plan]);
  if (!offer?.offerToken) throw new Error(`Product ${plan} has no base plan`);
  const replaced = (await getAvailablePurchases()).find(
    ({ productId, purchaseState }) =>
      purchaseState === 'purchased' && productId !== plan,
  );
  return {
    skus: [plan],
    obfuscatedAccountId: accountId,
    subscriptionOffers: [{ sku: plan, offerToken: offer.offerToken }],
    purchaseToken: replaced?.purchaseToken,
    subscriptionProductReplacementParams: replaced && {
      oldProductId: replaced.productId,
      replacementMode: 'with-time-proration',
    },
  };
}

async function purchasePlan(
  plan: Plan,
  accountId: string,
): Promise<PurchaseResult> {
  const request =
    Platform.OS === 'ios'
      ? { apple: { sku: plan, appAccountToken: accountId } }
      : { google: await buildGoogleRequest(plan, accountId) };
  try {
    const result = await requestPurchase({ type: 'subs', request });
    const purchases = [result ?? []].flat();
    if (purchases.length === 0) return 'cancelled';
    return toPaidPurchases(purchases)[0] ?? 'pending';
  } catch (error) {
    const code = getErrorCode(error);
    if (code === ErrorCode.UserCancelled) return 'cancelled';
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending)
      return 'pending';
    throw error;
  }
}

async function listRestoredPurchases(): Promise<StorePurchase[] | 'cancelled'> {
  try {
    await restorePurchases();
  } catch (error) {
    if (getErrorCode(error) === ErrorCode.UserCancelled) return 'cancelled';
    throw error;
  }
  return toPaidPurchases(await getAvailablePurchases());
}

async function listUnfinishedPurchases(): Promise<StorePurchase[]> {
  if (Platform.OS === 'ios')
    return toPaidPurchases(await getPendingTransactionsIOS());
  const purchases = await getAvailablePurchases();
  return toPaidPurchases(
    purchases.filter(
      (purchase) =>
        !(
          'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid
        ),
    ),
  );
}

const store = Platform.OS === 'ios' ? 'app_store' : 'google_play';

/** StoreKit 2 on iOS, and Google Play Billing on Android. */
export const storeBilling: Billing = {
  store,
  managementUrl: STORES[store].managementUrl,
  listOffers: () => callStore(() => fetchOffers(planSchema.options)),
  purchasePlan: (plan, accountId) =>
    callStore(() => purchasePlan(plan, accountId)),
  restorePurchases: () => callStore(listRestoredPurchases),
  listUnfinishedPurchases: () => callStore(listUnfinishedPurchases),
  subscribe(listener) {
    const subscription = purchaseUpdatedListener(listener);
    return () => subscription.remove();
  },
};
