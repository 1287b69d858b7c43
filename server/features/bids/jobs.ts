import { z } from 'zod';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import {
  createJobHandler,
  defineJob,
  enqueueJob,
  type JobHandler,
} from '../../platform/jobs';
import { listTrackingCards } from '../funnel';
import type { IngestListener } from '../ingest';
import type { ResultListener } from '../market';
import { lockScope } from '../sync';
import { notifyResult } from './notify-result';
import { type BidKey, findPricedCard } from './queries';
import { refreshResult } from './refresh-result';
import { refreshTotal } from './refresh-total';

/** A job, so that the transaction that stores the source's change takes no scope lock. */
const refreshBidsJob = defineJob({
  name: 'refresh_bids',
  payloadSchema: z.object({ controlNumber: z.string() }),
});

async function enqueueRefreshes(
  tx: Database,
  controlNumbers: string[],
): Promise<void> {
  if (controlNumbers.length === 0) return;
  const cards = await listTrackingCards(tx, controlNumbers);
  for (const controlNumber of new Set(cards.map((card) => card.controlNumber)))
    await enqueueJob(tx, refreshBidsJob, { controlNumber });
}

export const bidResultListener: ResultListener = (tx, { tender }) =>
  enqueueRefreshes(tx, [tender.controlNumber]);

/** An amended quantity or a cancelled item changes a sheet's total. */
export const bidIngestListener: IngestListener = {
  onTendersChanged: (tx, changes) =>
    enqueueRefreshes(
      tx,
      changes
        .filter(
          ({ items }) =>
            items.added.length + items.updated.length + items.removed.length >
            0,
        )
        .map(({ after }) => after.controlNumber),
    ),
};

function refreshCompanyBid(context: Context, key: BidKey): Promise<void> {
  return context.db.transaction().execute(async (db) => {
    const writeContext = { ...context, db };
    await lockScope(db, { kind: 'company', id: key.companyId });
    const card = await findPricedCard(db, key);
    if (!card) return;
    await refreshTotal(writeContext, card);
    const result = await refreshResult(writeContext, card);
    if (result) await notifyResult(writeContext, card, result);
  });
}

export function createBidJobHandlers(context: Context): JobHandler[] {
  return [
    createJobHandler(refreshBidsJob, async ({ controlNumber }) => {
      for (const card of await listTrackingCards(context.db, [controlNumber]))
        await refreshCompanyBid(context, card);
    }),
  ];
}
