import {
  getPriceEvidenceEndpoint,
  getReferencePricesEndpoint,
  type pricedItemSchema,
} from '@tender-finder/domain/market';
import type { Uf } from '@tender-finder/domain/places';
import { beforeEach, describe, expect, test } from 'vitest';
import type { z } from 'zod';
import { marketJobs } from '../../../server/features/market';
import {
  type AwardFields,
  createAwards,
  createSubscriber,
} from '../../support/server/market';
import { startSharedTestServer } from '../../support/server/test-server';
import { resetMarket, runJob } from './market-fixture';

type ItemFields = Partial<z.input<typeof pricedItemSchema>>;

const ITEM = {
  description: 'Detergente neutro 500 ml',
  unit: 'Unidade',
  quantity: 100,
};
const CONTROL_NUMBER = '96291141000180-1-006394/2026';

const server = await startSharedTestServer();
const subscriber = await createSubscriber(server);
beforeEach(() => resetMarket(server));

function createPrices(unitValues: number[], fields: AwardFields = {}) {
  return createAwards(
    server,
    unitValues.map((unitValue) => ({ ...fields, unitValue })),
  );
}

function requestPrices(items: ItemFields[], uf?: Uf) {
  return server.call(getReferencePricesEndpoint, {
    ...subscriber,
    body: { items: items.map((item) => ({ ...ITEM, ...item })), uf },
  });
}

async function getPrice(item: ItemFields = {}, uf?: Uf) {
  return (await requestPrices([item], uf)).body.items[0];
}

async function getEvidence(item: ItemFields = {}) {
  const body = { item: { ...ITEM, ...item } };
  return (await server.call(getPriceEvidenceEndpoint, { ...subscriber, body }))
    .body;
}

describe('the reference price', () => {
  test('is the median and quartiles of three purchases', async () => {
    await createPrices([10, 11, 12]);

    expect(await getPrice()).toMatchObject({
      status: 'ok',
      q1: '10.5',
      median: '11',
      q3: '11.5',
      purchaseCount: 3,
    });
  });

  test('has not enough data with two purchases, however many awards', async () => {
    await createPrices([10, 10, 10], { controlNumber: CONTROL_NUMBER });
    await createPrices([10]);

    expect(await getPrice()).toMatchObject({
      status: 'not_enough_data',
      median: null,
    });
  });

  test('gives forty lots of one purchase a single vote', async () => {
    await createPrices([2.4, 2.45, 2.55, 2.6]);
    await createAwards(
      server,
      Array.from({ length: 40 }, (_, index) => ({
        description: `Lote ${index + 1} - ${ITEM.description}`,
        controlNumber: CONTROL_NUMBER,
        unitValue: 1.2,
      })),
    );

    expect(await getPrice()).toMatchObject({
      status: 'ok',
      median: '2.45',
      purchaseCount: 5,
    });
  });

  test('shows the median as too varied when one of three prices is far off', async () => {
    await createPrices([0.16, 0.18, 7]);

    expect(await getPrice()).toMatchObject({
      status: 'too_varied',
      median: '0.18',
    });
  });

  test.each([
    ['Detergente neutro 500 ml', 'ok'],
    ['Detergente neutro', 'too_varied'],
  ])(
    'with a moderate spread, for "%s", is %s',
    async (description, expectedStatus) => {
      await createPrices([7, 10, 14], { description });

      expect((await getPrice({ description })).status).toBe(expectedStatus);
    },
  );

  test.each([
    [1000, 'ok'],
    [10, 'too_varied'],
  ])(
    'with a moderate spread, for an order of %d, is %s',
    async (quantity, expectedStatus) => {
      await createPrices([6, 10, 15], { quantity });

      expect((await getPrice({ quantity })).status).toBe(expectedStatus);
    },
  );

  test('is too varied when the closest purchase contradicts the others', async () => {
    await createPrices([10, 10, 10, 10], { quantity: 200 });
    await createPrices([40]);

    expect((await getPrice()).status).toBe('too_varied');
  });

  test('prefers purchases that state their unit', async () => {
    await createPrices([10, 10, 10]);
    await createPrices([120, 120, 120, 120], { unit: '' });

    expect((await getPrice()).median).toBe('10');
  });

  test('stays firm when one of five purchases strays', async () => {
    const description = 'Caneta azul';
    await createPrices([1.2, 2.4, 2.45, 2.55, 2.6], { description });

    expect((await getPrice({ description })).status).toBe('ok');
  });

  test('takes no price from another product with a similar description', async () => {
    await createPrices([9, 9.35, 10], {
      description: 'Caderno de papel, capacidade para 100 folhas',
    });

    const price = await getPrice({
      description: 'Perfurador de papel, capacidade para 100 folhas',
    });

    expect(price.status).toBe('not_enough_data');
  });

  test('counts the first day of the 24 months and not the day before', async () => {
    await createPrices([10], { awardedOn: '2025-01-08' });
    await createPrices([10], { awardedOn: '2025-01-07' });

    expect((await getPrice()).purchaseCount).toBe(1);
  });

  test.each([
    ['MG', '10'],
    ['SP', '20'],
  ] as const)('keeps to the state %s', async (uf, expectedMedian) => {
    await createPrices([10, 10, 10], { uf: 'MG' });
    await createPrices([20, 20, 20, 20], { uf: 'SP' });

    expect((await getPrice({}, uf)).median).toBe(expectedMedian);
  });

  test('prefers purchases of a similar quantity', async () => {
    await createPrices([10, 10, 10], { quantity: 100 });
    await createPrices([6, 6, 6, 6], { quantity: 500_000 });

    expect((await getPrice({ quantity: 80 })).median).toBe('10');
  });

  test('converts tablets to a box whose count is stated', async () => {
    await createPrices([0.25, 0.27, 0.3], {
      description: 'Risperidona 3 mg',
      unit: 'Comprimido',
    });

    const price = await getPrice({
      description: 'RISPERIDONA 3 MG COMP CX COM 30',
      unit: 'CX',
      quantity: 3,
    });

    expect(price.median).toBe('8.1');
  });

  test("ignores the buyer's estimate", async () => {
    await createPrices([10, 11, 12]);

    const { expectedPrice, ...reference } = await getPrice({
      estUnitValue: 900,
    });

    expect(await getPrice()).toMatchObject(reference);
  });

  test('states the period of the purchases that voted', async () => {
    await createAwards(server, [
      { awardedOn: '2026-03-02' },
      { awardedOn: '2026-11-20' },
    ]);

    expect((await getPrice()).coverage).toEqual({
      from: '2026-03-02',
      to: '2026-11-20',
      sources: ['pncp'],
    });
  });

  test('is found again after the stored analysis has gone stale', async () => {
    await createPrices([10, 11, 12]);
    await server.db.deleteFrom('productLookup').execute();
    await server.db
      .updateTable('awardedProduct')
      .set({ analysisHash: '' })
      .execute();

    await runJob(server, marketJobs.reanalysis);

    expect((await getPrice()).median).toBe('11');
  });
});

describe('a request', () => {
  test('is answered in the order of its items', async () => {
    await createPrices([10, 11, 12]);

    const { body } = await requestPrices([
      { description: '' },
      {},
      { description: "'; \\ {1}" },
    ]);

    expect(body.items.map(({ median }) => median)).toEqual([null, '11', null]);
  });

  test('is refused past 200 items', async () => {
    expect((await requestPrices(Array(201).fill({}))).status).toBe(400);
  });
});

describe('the expected winning price', () => {
  test('discounts the estimate when there is no history', async () => {
    const { expectedPrice } = await getPrice({ estUnitValue: '100' });

    expect(expectedPrice).toMatchObject({
      value: '87',
      high: '100',
      basis: 'estimate',
    });
  });

  test('moves towards a firm reference price', async () => {
    await createPrices([10, 10, 10]);

    const { expectedPrice } = await getPrice({ estUnitValue: '16' });

    expect(Number(expectedPrice?.value)).toBeCloseTo(10.5, 1);
  });

  test("follows the product's own discounts", async () => {
    await createPrices([10, 10], { estUnitValue: 20 });

    const { expectedPrice } = await getPrice({ estUnitValue: '100' });

    expect(Number(expectedPrice?.value)).toBeLessThan(87);
  });

  test('stays within the estimate when the reference is above it', async () => {
    await createPrices([30, 30, 30]);

    expect((await getPrice({ estUnitValue: '20' })).expectedPrice?.high).toBe(
      '20',
    );
  });

  test('is the reference price when the estimate is secret', async () => {
    await createPrices([10, 11, 12]);

    expect((await getPrice()).expectedPrice).toMatchObject({
      value: '11',
      basis: 'history',
    });
  });

  test('does not use an absurd estimate', async () => {
    const { expectedPrice } = await getPrice({ estUnitValue: '9'.repeat(24) });

    expect(expectedPrice).toBeNull();
  });

  test('does not use prices that are too varied', async () => {
    await createPrices([0.16, 0.18, 7]);

    expect((await getPrice()).expectedPrice).toBeNull();
  });
});

describe('the evidence', () => {
  test('describes each purchase and links to it', async () => {
    await createPrices([10], {
      description: 'DETERGENTE NEUTRO 500ML',
      unit: 'UND',
      controlNumber: CONTROL_NUMBER,
      awardedOn: '2026-10-05',
    });

    expect((await getEvidence()).purchases).toMatchObject([
      {
        description: 'DETERGENTE NEUTRO 500ML',
        unit: 'UND',
        comparableUnitValue: '10',
        buyerName: 'Prefeitura de Vila Exemplo',
        awardedOn: '2026-10-05',
        supplier: { name: 'FORNECEDORA EXEMPLO LTDA' },
        sourceUrl: 'https://pncp.gov.br/app/editais/96291141000180/2026/6394',
      },
    ]);
  });

  test('prices a look-up without a unit in the most usual one', async () => {
    await createPrices([2, 2, 2], { unit: 'Frasco' });
    await createPrices([48], { unit: 'Caixa 24 UN' });

    const evidence = await getEvidence({
      description: 'detergente',
      unit: null,
      quantity: null,
    });

    expect(evidence).toMatchObject({
      median: '2',
      unit: 'Frasco',
      units: ['Frasco', 'Caixa 24 UN'],
    });
  });
});
