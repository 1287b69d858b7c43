import {
  createJobHandler,
  createResumableHandler,
  type JobHandler,
} from '../../platform/jobs';
import { checkUnlistedTenders } from './check-unlisted';
import type { IngestContext } from './context';
import {
  ingestJob,
  openedDetailsJob,
  pruneJob,
  queuedDetailsJob,
  unlistedTendersJob,
} from './job-definitions';
import { loadOpenedDetails, loadQueuedDetails } from './load-details';
import { pruneIngestData } from './prune';
import { runIngest } from './run-ingest';

export function createIngestJobHandlers(context: IngestContext): JobHandler[] {
  const { db } = context;
  return [
    createResumableHandler(db, ingestJob, async (signal) => {
      const run = await runIngest(context, signal);
      // Failing the job makes the queue resume the run, with backoff.
      if (!run.isComplete) throw new Error(`Ingest run ${run.id} was partial`);
    }),
    createResumableHandler(db, queuedDetailsJob, (signal) =>
      loadQueuedDetails(context, signal),
    ),
    createResumableHandler(db, unlistedTendersJob, (signal) =>
      checkUnlistedTenders(context, signal),
    ),
    createJobHandler(openedDetailsJob, ({ tenderId }, { signal }) =>
      loadOpenedDetails(context, tenderId, signal),
    ),
    createJobHandler(pruneJob, () => pruneIngestData(context)),
  ];
}
