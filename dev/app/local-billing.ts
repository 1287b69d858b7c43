import { type Plan, planSchema } from '@tender-finder/domain/billing';
import { formatMoney } from '@tender-finder/domain/numbers';
import ky from 'ky';
import { Platform } from 'react-native';
import type { AppDependencies } from '../../app/platform/platform';
import type {
  Billing,
  StorePurchase,
} from '../../app/platform/purchases/billing';
import { type Order, type Sale, STOREFRONT_PATH } from '../storefront/protocol';

const SAMPLE_PRICES: Record<Plan, number> = {
  m1: 79.9,
  m3: 214.9,
  m6: 399.9,
  m12: 699.9,
};

const KEY_PREFIX = 'dev/purchases/';

interface PurchaseRecord {
  purchaseId: string;
  isFinished: boolean;
}

/** Buys from the store stand-ins. The device's storage plays the store account. */
export function createLocalBilling({
  apiUrl,
  storage,
}: AppDependencies): Billing {
  const store = Platform.OS === 'android' ? 'google_play' : 'app_store';
  const storefrontUrl = apiUrl + STOREFRONT_PATH;

  function saveRecord(record: PurchaseRecord): void {
    storage.set(KEY_PREFIX + record.purchaseId, record);
  }

  function listRecords(): PurchaseRecord[] {
    return storage
      .listKeys(KEY_PREFIX)
      .flatMap((key) => storage.get<PurchaseRecord>(key) ?? []);
  }

  function toPurchase({ purchaseId, receipt }: Sale): StorePurchase {
    return {
      receipt,
      finish: async () => saveRecord({ purchaseId, isFinished: true }),
    };
  }

  async function fetchPurchases(
    records: PurchaseRecord[],
  ): Promise<StorePurchase[]> {
    const sales = await Promise.all(
      records.map(({ purchaseId }) =>
        ky
          .get(`${storefrontUrl}/purchases/${store}/${purchaseId}`)
          .json<Sale[]>(),
      ),
    );
    return sales.flat().map(toPurchase);
  }

  return {
    store,
    managementUrl: storefrontUrl,
    listOffers: async () =>
      planSchema.options.map((plan) => ({
        plan,
        price: SAMPLE_PRICES[plan],
        displayPrice: formatMoney(SAMPLE_PRICES[plan]),
      })),
    async purchasePlan(plan, accountId) {
      const order: Order = { store, plan, accountId };
      const sale = await ky
        .post(`${storefrontUrl}/purchases`, { json: order })
        .json<Sale>();
      saveRecord({ purchaseId: sale.purchaseId, isFinished: false });
      return toPurchase(sale);
    },
    restorePurchases: () => fetchPurchases(listRecords()),
    listUnfinishedPurchases: () =>
      fetchPurchases(listRecords().filter(({ isFinished }) => !isFinished)),
    // Every local purchase completes within `purchasePlan`.
    subscribe: () => () => undefined,
  };
}
