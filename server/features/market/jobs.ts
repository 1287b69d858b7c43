import { SECOND_MS } from '@tender-finder/domain/time';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import {
  createResumableHandler,
  defineJob,
  enqueueSingleRun,
  type JobHandler,
  type SingletonJob,
} from '../../platform/jobs';
import { getIngestState, type IngestListener } from '../ingest';
import { backfillHeaderWindow } from './buyers/backfill-headers';
import {
  queueStaleTenders,
  queueTendersForRanking,
} from './buyers/ranking-queue';
import { refreshRanking } from './buyers/refresh-ranking';
import { checkNextPriceFile, planPriceFiles } from './comprasgov/check-files';
import type { MarketContext } from './context';
import { pruneHistory } from './history/prune-history';
import { reanalyzeProducts } from './history/reanalyze-products';
import { vacuumHistory } from './history/transaction';
import {
  loadProductResults,
  loadTrackedResults,
} from './results/result-batches';
import { reopenSkippedChecks } from './results/result-checks';

const FIRST_LOAD_POLL_MS = 3 * SECOND_MS;

/** At most one run of such a job is in progress, and one pending. */
function defineSerialJob(name: string, schedule: string): SingletonJob {
  const payloadSchema = z.object({});
  return defineJob({ name, schedule, payloadSchema, queueName: name });
}

export const marketJobs = {
  priceFiles: defineSerialJob('market_price_files', '10 * * * *'),
  trackedResults: defineSerialJob('market_tracked_results', '*/5 * * * *'),
  productResults: defineSerialJob('market_product_results', '25,55 * * * *'),
  backfill: defineSerialJob('market_backfill', '50 * * * *'),
  ranking: defineSerialJob('market_ranking', '20,50 * * * *'),
  // At each start, and weekly for what an old worker wrote during a deploy.
  reanalysis: defineSerialJob('market_reanalysis', '0 5 * * 0'),
  prune: defineSerialJob('market_prune', '0 7 * * *'),
};

/** Starts the history loading without waiting for the schedule. */
export async function startMarketJobs(context: Context): Promise<void> {
  await planPriceFiles(context);
  const { priceFiles, backfill, ranking, reanalysis } = marketJobs;
  for (const job of [priceFiles, backfill, ranking, reanalysis])
    await enqueueSingleRun(context.db, job);
}

export const marketIngestListener: IngestListener = {
  onTendersStored: (tx, tenders) =>
    queueTendersForRanking(
      tx,
      tenders.map(({ id }) => id),
    ),
  async onTendersChanged(tx, changes) {
    await queueTendersForRanking(
      tx,
      changes.map(({ after }) => after.id),
    );
    if (changes.some(({ items }) => items.updated.length > 0))
      await enqueueSingleRun(tx, marketJobs.trackedResults);
  },
};

export function createMarketJobHandlers(context: MarketContext): JobHandler[] {
  const { db, listTrackedTenderIds } = context;

  /** Each step is a job of its own, since the queue frees a lock after four hours. */
  function createStepHandler(
    job: SingletonJob,
    runStep: (signal: AbortSignal) => Promise<boolean>,
  ): JobHandler {
    return createResumableHandler(db, job, async (signal) => {
      if (await runStep(signal)) await enqueueSingleRun(db, job);
    });
  }

  return [
    createStepHandler(marketJobs.priceFiles, async (signal) => {
      await planPriceFiles(context);
      return checkNextPriceFile(context, signal);
    }),
    createStepHandler(marketJobs.trackedResults, (signal) =>
      loadTrackedResults(context, signal),
    ),
    createStepHandler(marketJobs.productResults, (signal) =>
      loadProductResults(context, signal),
    ),
    createStepHandler(marketJobs.backfill, async (signal) => {
      if (!(await getIngestState(db)).isFirstLoadDone) {
        await enqueueSingleRun(db, marketJobs.backfill, FIRST_LOAD_POLL_MS);
        return false;
      }
      if (!(await backfillHeaderWindow(context, signal))) return false;
      await enqueueSingleRun(db, marketJobs.ranking);
      await enqueueSingleRun(db, marketJobs.productResults);
      return true;
    }),
    createResumableHandler(db, marketJobs.ranking, (signal) =>
      refreshRanking(context, signal),
    ),
    createResumableHandler(db, marketJobs.reanalysis, async (signal) => {
      await reanalyzeProducts(db, signal);
      await queueStaleTenders(db, signal);
    }),
    createResumableHandler(db, marketJobs.prune, async () => {
      await pruneHistory(context, await listTrackedTenderIds(db));
      await reopenSkippedChecks(context);
      await vacuumHistory(db);
    }),
  ];
}
