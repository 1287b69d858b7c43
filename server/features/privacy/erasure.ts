import { z } from 'zod';
import type { Database } from '../../platform/database';
import { defineJob, enqueueJob } from '../../platform/jobs';
import { eraseAccount } from '../accounts';
import { eraseCompanies } from '../companies';
import { enqueueFileErasure } from '../vault';

/** Each request enqueues a run. The daily one covers a run that used up its attempts. */
export const eraseDeletedDataJob = defineJob({
  name: 'erase_deleted_data',
  payloadSchema: z.object({}),
  schedule: '40 6 * * *',
});

export async function requestErasure(
  transaction: Database,
  target: { companyId: string } | { userId: string },
): Promise<void> {
  await transaction
    .insertInto('pendingErasure')
    .values(target)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await enqueueJob(transaction, eraseDeletedDataJob, {});
}

export async function eraseDeletedData(
  db: Database,
  signal: AbortSignal,
): Promise<void> {
  const targets = await db
    .selectFrom('pendingErasure')
    .select(['companyId', 'userId'])
    .execute();
  for (const { companyId, userId } of targets) {
    signal.throwIfAborted();
    if (companyId) await eraseCompanies(db, 'id', companyId);
    if (userId) {
      // A company that stays has passed to another owner.
      await eraseCompanies(db, 'ownerUserId', userId);
      await eraseAccount(db, userId);
    }
  }
  await enqueueFileErasure(db);
}
