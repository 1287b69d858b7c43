import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  getReferencePricesEndpoint,
  MAX_PRICED_ITEM_COUNT,
  type ReferencePrice,
} from '@tender-finder/domain/market';
import { waitForFirstLoad } from '../../dev/first-load';
import { dropDatabase } from '../../dev/postgres';
import { startDevServer } from '../../dev/server';
import { buildHistoryFilterSql } from '../../server/features/market/history/period';
import { calculateQuantile } from '../../server/features/market/prices/statistics';
import { requireSuccess } from '../bench/latency';
import { createMeasurement, type Target } from '../bench/measurement';
import type { GroupOptions } from '../bench/run-groups';
import { createSubscriber } from '../support/server/market';
import {
  createServerFixture,
  type ServerFixture,
} from '../support/server/server-fixture';
import { createTrigramSearch } from './prices-baseline';

const CLOCK_START = new Date('2026-06-01T12:00:00-03:00');
/** The median ratio of the corpus's awards, and the one that the product starts from. */
const FLAT_ESTIMATE_RATIOS = [0.818, 0.87];

/** A real award from a tender that is absent from the history. */
interface PriceCase {
  description: string;
  unit: string;
  catalogCode: string | null;
  quantity: number;
  awardedUnitValue: number;
  estimatedUnitValue: number;
}

async function requestPrices(
  server: ServerFixture,
  cases: PriceCase[],
  { sendsEstimate }: { sendsEstimate: boolean },
) {
  const subscriber = await createSubscriber(server);
  const prices: ReferencePrice[] = [];
  while (prices.length < cases.length) {
    const items = cases
      .slice(prices.length, prices.length + MAX_PRICED_ITEM_COUNT)
      .map(({ description, unit, catalogCode, quantity, ...values }) => ({
        description,
        unit,
        catalogCode,
        quantity,
        estUnitValue: sendsEstimate ? values.estimatedUnitValue : null,
      }));
    const response = await server.call(getReferencePricesEndpoint, {
      ...subscriber,
      body: { items },
    });
    prices.push(...requireSuccess(response).body.items);
  }
  return prices;
}

async function predictByTrigrams(server: ServerFixture, cases: PriceCase[]) {
  const awards = await server.db
    .selectFrom('award')
    .innerJoin('awardedProduct', 'awardedProduct.id', 'award.productId')
    .select(['description', 'unitValue'])
    .where(buildHistoryFilterSql(server.clock))
    .execute();
  const findSimilarPrices = createTrigramSearch(awards);
  return cases.map(({ description }) => {
    const prices = findSimilarPrices(description);
    return prices.length >= 3 ? calculateQuantile(prices, 0.5) : null;
  });
}

/** A null prediction is a refusal. Errors are those of the answered cases. */
function* scorePredictions(
  name: string,
  cases: PriceCase[],
  predictions: (number | null)[],
  targets: Record<string, Target> = {},
) {
  const ratios = predictions.flatMap((prediction, index) =>
    prediction === null ? [] : prediction / cases[index].awardedUnitValue,
  );
  const errors = ratios.map((ratio) => Math.abs(ratio - 1));
  const grossRatios = ratios.filter((ratio) => ratio > 3 || ratio < 1 / 3);
  const shares = {
    answered: ratios.length / cases.length,
    'median error': calculateQuantile(errors, 0.5),
    'within 25%':
      errors.filter((error) => error <= 0.25).length / ratios.length,
    'off by more than 3x': grossRatios.length / ratios.length,
  };
  for (const [figure, share] of Object.entries(shares))
    yield createMeasurement(
      `${name}: ${figure}`,
      100 * share,
      '%',
      targets[figure],
    );
}

async function* scoreServer(server: ServerFixture, cases: PriceCase[]) {
  const references = await requestPrices(server, cases, {
    sendsEstimate: false,
  });
  yield* scorePredictions(
    'reference price',
    cases,
    references.map(({ status, median }) =>
      status === 'ok' ? Number(median) : null,
    ),
    {
      answered: { atLeast: 40 },
      'median error': { atMost: 18 },
      'off by more than 3x': { atMost: 4 },
    },
  );
  yield* scorePredictions(
    'trigram baseline',
    cases,
    await predictByTrigrams(server, cases),
  );

  const prices = await requestPrices(server, cases, { sendsEstimate: true });
  yield* scorePredictions(
    'expected winning price',
    cases,
    prices.map(
      ({ expectedPrice }) => expectedPrice && Number(expectedPrice.value),
    ),
    { 'median error': { atMost: 15 } },
  );
  for (const ratio of FLAT_ESTIMATE_RATIOS) {
    yield* scorePredictions(
      `estimate x ${ratio}`,
      cases,
      cases.map(({ estimatedUnitValue }) => estimatedUnitValue * ratio),
    );
  }
}

export async function* evaluatePrices({
  corpusDirectory,
  casesDirectory,
}: GroupOptions) {
  if (!corpusDirectory || !casesDirectory)
    throw new Error('The prices evaluation needs --corpus DIR and --cases DIR');
  const { cases } = JSON.parse(
    await readFile(join(casesDirectory, 'prices.json'), 'utf8'),
  ) as { cases: PriceCase[] };

  const databaseName = `tender_finder_eval_prices_${process.pid}`;
  const devServer = await startDevServer({
    databaseName,
    source: { kind: 'corpus', directory: corpusDirectory },
    startInstant: CLOCK_START,
    settings: { LOG_LEVEL: 'error' },
  });
  try {
    await waitForFirstLoad(devServer);
    yield* scoreServer(
      createServerFixture(devServer.apiUrl, devServer.dependencies),
      cases,
    );
  } finally {
    await devServer.stop();
    await dropDatabase(databaseName);
  }
}
