import { findTender, markTenderWithdrawn } from '../tenders';
import type { IngestContext } from './context';
import { publishWrites, runIngestTransaction } from './transaction';

/** Records that the source has deleted a tender, and stops asking for it. */
export function withdrawTender(
  context: IngestContext,
  controlNumber: string,
): Promise<void> {
  return runIngestTransaction(context.db, async (tx) => {
    const before = await findTender(tx, controlNumber);
    if (!before || before.status === 'withdrawn') return;
    const after = await markTenderWithdrawn(tx, before);
    await tx
      .updateTable('ingestTender')
      .set({ queuePriority: null })
      .where('tenderId', '=', before.id)
      .execute();
    await publishWrites(context, tx, [{ before, after }]);
  });
}
