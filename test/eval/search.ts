import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { searchTendersEndpoint } from '@tender-finder/domain/search';
import { loadOpenCorpusTenders } from '../../dev/corpus';
import { createDatabaseIfAbsent, dropDatabase } from '../../dev/postgres';
import { readConfig } from '../../server/config';
import { createServer } from '../../server/create-server';
import { createDependencies } from '../../server/dependencies';
import { migrateDatabase } from '../../server/migrations';
import { createMeasurement } from '../bench/measurement';
import type { GroupOptions } from '../bench/run-groups';
import { requireSuccess } from '../bench/latency';
import { createStockIndex, startStockSearch } from '../bench/search-baseline';
import { storeSourceTenders } from '../bench/search-data';
import { createUser } from '../support/server/accounts';
import {
  createServerFixture,
  type ServerFixture,
} from '../support/server/server-fixture';
import { buildTestSettings } from '../support/server/test-settings';
import { createTestClock } from '../support/test-clock';

interface SearchCase {
  q: string;
  /** Control numbers. */
  relevant: string[];
  unsure: string[];
}

const TARGETS = { 'nDCG@10': 0.9, precision: 0.8, recall: 0.85 };
type Metric = keyof typeof TARGETS;

function getDiscountedGain(isRelevantByRank: boolean[]) {
  return isRelevantByRank
    .slice(0, 10)
    .reduce(
      (gain, isRelevant, index) =>
        gain + Number(isRelevant) / Math.log2(index + 2),
      0,
    );
}

/** Unsure tenders are dropped, and unjudged ones count as wrong. */
function scoreRanking(
  ranking: string[],
  { relevant, unsure }: SearchCase,
): Record<Metric, number> {
  const isRelevantByRank = ranking
    .filter((controlNumber) => !unsure.includes(controlNumber))
    .map((controlNumber) => relevant.includes(controlNumber));
  const foundCount = isRelevantByRank.filter(Boolean).length;
  return {
    'nDCG@10':
      getDiscountedGain(isRelevantByRank) /
      getDiscountedGain(relevant.map(() => true)),
    precision: foundCount / Math.max(isRelevantByRank.length, 1),
    recall: foundCount / relevant.length,
  };
}

async function scoreServer(server: ServerFixture, cases: SearchCase[]) {
  const user = await createUser(server);
  const scores: Record<Metric, number>[] = [];
  for (const searchCase of cases) {
    const query = { q: searchCase.q, limit: 100 };
    const { body } = requireSuccess(
      await server.call(searchTendersEndpoint, { user, query }),
    );
    scores.push(
      scoreRanking(
        body.items.map(({ controlNumber }) => controlNumber),
        searchCase,
      ),
    );
  }
  return scores;
}

function getMean(scores: Record<Metric, number>[], metric: Metric) {
  return scores.reduce((sum, score) => sum + score[metric], 0) / scores.length;
}

export async function* evaluateSearch({
  corpusDirectory,
  casesDirectory,
}: GroupOptions) {
  if (!corpusDirectory || !casesDirectory) {
    throw new Error('The search evaluation needs --corpus and --cases');
  }
  const { now, queries }: { now: string; queries: SearchCase[] } = JSON.parse(
    await readFile(join(casesDirectory, 'search.json'), 'utf8'),
  );
  const databaseName = `tender_finder_eval_search_${process.pid}`;
  const settings = buildTestSettings({
    DATABASE_URL: await createDatabaseIfAbsent(databaseName),
  });
  const dependencies = createDependencies(
    readConfig(settings),
    createTestClock(now),
  );
  const server = await createServer(dependencies);
  try {
    await migrateDatabase(dependencies);
    await storeSourceTenders(
      dependencies,
      await loadOpenCorpusTenders(corpusDirectory, new Date(now)),
    );
    await server.start();
    const ownScores = await scoreServer(
      createServerFixture(server.http.listeningOrigin, dependencies),
      queries,
    );
    await createStockIndex(dependencies.db);
    const stock = await startStockSearch(dependencies);
    const stockScores = await scoreServer(stock, queries).finally(stock.stop);

    for (const metric of Object.keys(TARGETS) as Metric[]) {
      yield createMeasurement(
        `search: ${metric}`,
        getMean(ownScores, metric),
        '',
        { atLeast: TARGETS[metric] },
      );
      yield createMeasurement(
        `search: stock full-text ${metric}`,
        getMean(stockScores, metric),
        '',
      );
    }
  } finally {
    await server.stop();
    await dropDatabase(databaseName);
  }
}
