import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';
const PRICES = { m1: 100, m3: 270, m6: 480, m12: 840 };

function buildProduct([id, price]: [string, number]) {
  const pricing = { price, displayPrice: `R$ ${price},00` };
  if (IS_IOS) return { id, platform: 'ios', type: 'subs', ...pricing };
  const trialPricing = { price: 0, displayPrice: 'Grátis' };
  return {
    id,
    platform: 'android',
    type: 'subs',
    ...trialPricing,
    subscriptionOffers: [
      {
        ...trialPricing,
        offerTokenAndroid: `trial-${id}`,
        pricingPhasesAndroid: { pricingPhaseList: [{}, {}] },
      },
      {
        ...pricing,
        offerTokenAndroid: `base-${id}`,
        pricingPhasesAndroid: { pricingPhaseList: [{}] },
      },
    ],
  };
}

export function buildNativePurchase(
  productId: string,
  purchaseState = 'purchased',
) {
  const transactionId = randomUUID();
  return {
    id: transactionId,
    transactionId,
    productId,
    purchaseState,
    purchaseToken: `receipt-${productId}`,
    store: IS_IOS ? 'apple' : 'google',
    transactionDate: 1,
    quantity: 1,
    isAutoRenewing: true,
  };
}

type NativePurchase = ReturnType<typeof buildNativePurchase>;

export function buildNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

/** expo-iap's native module, with the behaviour of the platform under test. */
export function createNativeStore() {
  const purchases: NativePurchase[] = [];
  const finishedReceipts: string[] = [];
  const listeners = new Set<(purchase: NativePurchase) => void>();
  const isFinished = ({ purchaseToken }: NativePurchase) =>
    finishedReceipts.includes(purchaseToken);

  function completePurchase(productId: string) {
    const purchase = buildNativePurchase(productId);
    purchases.push(purchase);
    listeners.forEach((listener) => listener(purchase));
    return purchase;
  }

  const module = {
    initConnection: async () => true,
    syncIOS: async () => true,
    fetchProducts: jest.fn(async () =>
      Object.entries(PRICES).map(buildProduct),
    ),
    requestPurchase: jest.fn(
      async ({
        request,
        skus,
      }: {
        request: { apple: { sku: string } };
        skus: string[];
      }) =>
        IS_IOS
          ? completePurchase(request.apple.sku)
          : [completePurchase(skus[0])],
    ),
    getAvailableItems: async () =>
      purchases.map((purchase) =>
        IS_IOS
          ? purchase
          : { ...purchase, isAcknowledgedAndroid: isFinished(purchase) },
      ),
    getPendingTransactionsIOS: async () =>
      purchases.filter((purchase) => !isFinished(purchase)),
    finishTransaction: async ({ purchaseToken }: NativePurchase) =>
      finishedReceipts.push(purchaseToken),
    acknowledgePurchaseAndroid: async (token: string) =>
      finishedReceipts.push(token),
    addListener(
      _eventName: string,
      listener: (purchase: NativePurchase) => void,
    ) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return { module, purchases, finishedReceipts, completePurchase };
}
