import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import {
  billingProblems,
  getEntitlementsEndpoint,
  verifyPurchaseEndpoint,
} from '@tender-finder/domain/billing';
import { HOUR_MS } from '@tender-finder/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { storeBilling } from '../../../app/platform/purchases/store-billing';
import {
  buildProblemResponse,
  mockEndpoint,
} from '../../support/app/api-server';
import { fillField, pressControl } from '../../support/app/interactions';
import {
  renderApp,
  TEST_COMPANY,
  TEST_USER,
} from '../../support/app/render-app';
import { buildEntitlements } from '../../support/builders/billing';
import { createBillingApp } from './billing-app';
import {
  buildNativeError,
  buildNativePurchase,
  createNativeStore,
} from './native-store';

let mockStore: ReturnType<typeof createNativeStore>;
beforeEach(() => {
  mockStore = createNativeStore();
});
jest.mock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  NATIVE_ERROR_CODES: {},
  getNativeModule: () => mockStore.module,
  get default() {
    return mockStore.module;
  },
}));

async function buyQuarterlyPlan() {
  await pressControl(/Trimestral/, 'radio');
  await screen.findByRole('button', {
    name: /plano trimestral/,
    disabled: false,
  });
  await pressControl(/plano trimestral/);
}

async function renameCompany() {
  await fillField('Razão social', 'Novo Nome Ltda');
  await pressControl('Salvar');
}

describe('buying', () => {
  test("offers four plans at the store's renewal prices", async () => {
    await (await createBillingApp('none')).launch('planos');

    expect(await screen.findAllByRole('radio')).toHaveLength(4);
    expect(screen.getByRole('radio', { name: /Trimestral/ })).toHaveTextContent(
      /R\$ 270,00.*Economize 10%/,
    );
  });

  test('has the server verify the purchase, then finishes it', async () => {
    const app = await createBillingApp('none');
    await app.launch('planos');

    await buyQuarterlyPlan();

    await screen.findByText('Assinatura ativa');
    expect(app.server.receipts).toEqual(['receipt-m3']);
    expect(mockStore.finishedReceipts).toEqual(['receipt-m3']);
  });

  test('names the account, and on Android the replaced plan', async () => {
    mockStore.purchases.push(buildNativePurchase('m12'));
    mockStore.finishedReceipts.push('receipt-m12');
    await (await createBillingApp('none')).launch('planos');

    await buyQuarterlyPlan();

    await screen.findByText('Assinatura ativa');
    expect(mockStore.module.requestPurchase.mock.lastCall).toMatchObject([
      Platform.OS === 'ios'
        ? { request: { apple: { sku: 'm3', appAccountToken: TEST_USER.id } } }
        : {
            obfuscatedAccountId: TEST_USER.id,
            subscriptionOffers: [{ sku: 'm3', offerToken: 'base-m3' }],
            purchaseToken: 'receipt-m12',
            subscriptionProductReplacementParams: { oldProductId: 'm12' },
          },
    ]);
  });

  test('treats a cancellation as an outcome, not an error', async () => {
    mockStore.module.requestPurchase.mockRejectedValue(
      buildNativeError('user-cancelled'),
    );

    expect(await storeBilling.purchasePlan('m3', TEST_USER.id)).toBe(
      'cancelled',
    );
  });

  test('reports a failure of the store', async () => {
    mockStore.module.requestPurchase.mockRejectedValue(
      buildNativeError('network-error'),
    );
    await (await createBillingApp('none')).launch('planos');

    await buyQuarterlyPlan();

    expect(await screen.findByText('Sem conexão com a loja.')).toBeTruthy();
  });

  test('waits for a pending payment to clear', async () => {
    mockStore.module.requestPurchase.mockImplementation(async () => {
      if (Platform.OS === 'ios') throw buildNativeError('deferred-payment');
      return [buildNativePurchase('m3', 'pending')];
    });
    await (await createBillingApp('none')).launch('planos');
    await buyQuarterlyPlan();
    await screen.findByText(/Pagamento pendente/);

    await act(async () => mockStore.completePurchase('m3'));

    expect(await screen.findByText('Assinatura ativa')).toBeTruthy();
  });

  test('submits at the next launch a purchase paid for during an API outage', async () => {
    const app = await createBillingApp('none');
    app.server.isAvailable = false;
    await app.launch('planos');
    await buyQuarterlyPlan();
    await screen.findByText(/não compre de novo/);

    app.server.isAvailable = true;
    await app.restart('assinatura');

    expect(await screen.findByText('Ativa')).toBeTruthy();
  });

  test('is unavailable when the server has no store settings', async () => {
    const app = await createBillingApp('none');
    mockEndpoint(getEntitlementsEndpoint, () => ({
      ...buildEntitlements('none', [TEST_COMPANY]),
      availableStores: [],
    }));

    await app.launch('planos');

    await screen.findByText(billingProblems.storeUnavailable.message);
    expect(screen.queryByRole('button', { name: /Assinar/ })).toBeNull();
  });

  test('is left to the phone app where the platform has no store', async () => {
    await renderApp('planos', { planStatus: 'none' });

    expect(await screen.findByText('Baixar no Google Play')).toBeTruthy();
  });
});

describe('restoring', () => {
  beforeEach(() => {
    mockStore.purchases.push(buildNativePurchase('m6'));
    mockStore.finishedReceipts.push('receipt-m6');
  });

  test('activates an earlier purchase', async () => {
    await (await createBillingApp('none')).launch('planos');

    await pressControl('Restaurar compras');

    expect(await screen.findByText('Assinatura ativa')).toBeTruthy();
  });

  test("explains that a purchase is another account's", async () => {
    const problem = billingProblems.purchaseOfOtherAccount;
    await (await createBillingApp('none')).launch('planos');
    mockEndpoint(verifyPurchaseEndpoint, () => buildProblemResponse(problem));

    await pressControl('Restaurar compras');

    expect(await screen.findByText(problem.message)).toBeTruthy();
  });
});

describe('an edit in an expired company', () => {
  async function editExpiredCompany() {
    const app = await createBillingApp('expired');
    await app.launch('empresa');
    await screen.findByText(/somente leitura/);
    await renameCompany();
    await screen.findByText(/Sua alteração ficou guardada/);
    return app;
  }

  test('is neither sent nor reported as saved', async () => {
    const app = await editExpiredCompany();

    expect(app.sync.mutations).toEqual([]);
    expect(screen.queryByText('Perfil salvo')).toBeNull();
  });

  test('is sent after a purchase', async () => {
    const app = await editExpiredCompany();

    await buyQuarterlyPlan();

    await waitFor(() =>
      expect(app.sync.mutations).toMatchObject([
        { fields: { legalName: 'Novo Nome Ltda' } },
      ]),
    );
  });

  test('is sent after choosing the free plan', async () => {
    const app = await editExpiredCompany();

    await pressControl('Continuar no plano gratuito');

    await waitFor(() => expect(app.sync.mutations).toHaveLength(1));
  });

  test('opens the paywall when only the server knew of the expiry', async () => {
    const app = await createBillingApp('active');
    app.sync.decideResult = () => {
      app.server.status = 'expired';
      return { status: 'read_only' };
    };
    await app.launch('empresa');

    await renameCompany();

    expect(await screen.findByText('Continuar no plano gratuito')).toBeTruthy();
  });
});

test.each([
  [71, 'Ativa'],
  [73, 'Plano gratuito'],
])(
  'after %i hours offline the plan shown is "%s"',
  async (hourCount, expected) => {
    const app = await renderApp('mais');
    await screen.findByText('Ativa');
    await app.setConnected(false);
    app.clock.advance(hourCount * HOUR_MS);

    await app.restart('mais');

    expect(await screen.findByText(expected)).toBeTruthy();
  },
);
