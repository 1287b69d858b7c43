import type { Clock } from '@tender-finder/domain/time';
import type { Database } from '../../platform/database';
import { enqueueJob } from '../../platform/jobs';
import {
  getFirstStartInstant,
  type IngestListener,
  type TenderChange,
} from '../ingest';
import type { StoredTender } from '../tenders';
import { matchAlertsJob } from './jobs';
import { MAX_TENDER_AGE_MS } from './retention';

const MATCHED_FIELDS = [
  'object',
  'uf',
  'ibgeCityCode',
  'modalityCode',
  'estimatedValue',
  'status',
  'proposalCloseAt',
] as const;

/** A correction can open a tender, or bring it within a profile's criteria. */
function canCauseHit({ before, after, items }: TenderChange): boolean {
  return (
    items.updated.length > 0 ||
    MATCHED_FIELDS.some((field) => before[field] !== after[field])
  );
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
    onTendersChanged: (tx, changes) =>
      queueRecentTenders(
        tx,
        changes.filter(canCauseHit).map(({ after }) => after),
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
