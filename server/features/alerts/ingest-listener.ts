import { isDeepStrictEqual } from 'node:util';
import type { Clock } from '@tender-finder/domain/time';
import type { Database } from '../../platform/database';
import { enqueueJob } from '../../platform/jobs';
import { getFirstStartInstant, type IngestListener } from '../ingest';
import type { StoredTender } from '../tenders';
import { matchAlertsJob } from './jobs';
import { MAX_TENDER_AGE_MS } from './retention';

function listMatchedFields(tender: StoredTender): unknown[] {
  const { object, estimatedValue, status, proposalCloseAt } = tender;
  return [object, estimatedValue, status, proposalCloseAt];
}

export function createAlertIngestListener(clock: Clock): IngestListener {
  /** The first load and the history backfill hold only tenders published before the first start. */
  async function queueRecentTenders(
    tx: Database,
    tenders: StoredTender[],
  ): Promise<void> {
    if (tenders.length === 0) return;
    const earliestMs = Math.max(
      Date.parse(await getFirstStartInstant(tx)),
      clock.now().getTime() - MAX_TENDER_AGE_MS,
    );
    const rows = tenders
      .filter(({ publishedAt }) => Date.parse(publishedAt) >= earliestMs)
      .map(({ id }) => ({ tenderId: id }));
    if (rows.length > 0)
      await tx.insertInto('alertQueue').values(rows).execute();
  }

  return {
    onTendersStored: queueRecentTenders,
    // A correction can open a tender, or bring it within a profile's criteria.
    onTendersChanged: (tx, changes) =>
      queueRecentTenders(
        tx,
        changes
          .filter(
            ({ before, after }) =>
              !isDeepStrictEqual(
                listMatchedFields(before),
                listMatchedFields(after),
              ),
          )
          .map(({ after }) => after),
      ),
    async onRunEnded(tx, { id: batchId }) {
      const { numUpdatedRows } = await tx
        .updateTable('alertQueue')
        .set({ batchId })
        .where('batchId', 'is', null)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows > 0) await enqueueJob(tx, matchAlertsJob, { batchId });
    },
  };
}
