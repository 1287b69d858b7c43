import type { StoreName, Subscription } from '@tender-finder/domain/billing';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import { enqueueJob } from '../../platform/jobs';
import { acknowledgePurchaseJob } from './job-definitions';
import type { StorePurchase } from './store';
import { getCurrentStatus } from './subscription-queries';

export interface PurchaseKey {
  store: StoreName;
  purchaseId: string;
}

interface PurchaseRead extends PurchaseKey, StorePurchase {
  readNumber: number;
}

export interface SavedPurchase {
  userId: string;
  status: Subscription['status'];
}

function selectPurchase(db: Database, { store, purchaseId }: PurchaseKey) {
  return db
    .selectFrom('subscription')
    .selectAll()
    .where('store', '=', store)
    .where('purchaseId', '=', purchaseId);
}

/** The account that the store names, or else the one that already holds the purchase. */
async function findOwnerId(
  db: Database,
  purchase: PurchaseRead,
): Promise<string | undefined> {
  const accountId = z.uuid().safeParse(purchase.accountId).data;
  const account =
    accountId &&
    (await db
      .selectFrom('userAccount')
      .select('id')
      .where('id', '=', accountId)
      .executeTakeFirst());
  if (account) return account.id;

  const { store, purchaseId, replacedPurchaseId = purchaseId } = purchase;
  const holder =
    (await selectPurchase(db, purchase).executeTakeFirst()) ??
    (await selectPurchase(db, {
      store,
      purchaseId: replacedPurchaseId,
    }).executeTakeFirst());
  return holder?.userId;
}

async function upsertSubscription(
  db: Database,
  userId: string,
  purchase: PurchaseRead,
): Promise<void> {
  const { store, purchaseId, plan, status, expiresAt, willRenew, readNumber } =
    purchase;
  const state = { userId, plan, status, expiresAt, willRenew, readNumber };
  await db
    .insertInto('subscription')
    .values({ store, purchaseId, ...state })
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'purchaseId'])
        .doUpdateSet(state)
        .where('subscription.readNumber', '<', readNumber)
        .where('subscription.status', '!=', 'replaced'),
    )
    .execute();
}

/** Leaves a row even for a purchase never seen here, so that its receipt cannot grant later. */
async function retirePurchase(
  { db, clock }: Context,
  userId: string,
  { store, purchaseId, plan }: PurchaseKey & Pick<StorePurchase, 'plan'>,
): Promise<void> {
  const state = {
    status: 'replaced',
    expiresAt: clock.now(),
    willRenew: false,
  } as const;
  await db
    .insertInto('subscription')
    .values({ store, purchaseId, userId, plan, ...state })
    .onConflict((conflict) =>
      conflict.columns(['store', 'purchaseId']).doUpdateSet(state),
    )
    .execute();
}

/**
 * Records what the store said. `claimantId` receives a purchase that belongs to
 * no account; without one, such a purchase is not recorded.
 */
export function savePurchase(
  context: Context,
  purchase: PurchaseRead,
  claimantId?: string,
): Promise<SavedPurchase | undefined> {
  return context.db.transaction().execute(async (db) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('purchase'), hashtext(${purchase.purchaseId}))`.execute(
      db,
    );
    const userId = (await findOwnerId(db, purchase)) ?? claimantId;
    if (!userId) return undefined;

    await upsertSubscription(db, userId, purchase);
    if (purchase.replacedPurchaseId) {
      await retirePurchase({ ...context, db }, userId, {
        ...purchase,
        purchaseId: purchase.replacedPurchaseId,
      });
    }
    const saved = await selectPurchase(db, purchase).executeTakeFirstOrThrow();
    if (purchase.needsAcknowledgement) {
      await enqueueJob(
        db,
        acknowledgePurchaseJob,
        { subscriptionId: saved.id },
        { key: saved.id },
      );
    }
    return {
      userId: saved.userId,
      status: getCurrentStatus(saved, context.clock.now()),
    };
  });
}
