import { cardEntity } from '@tender-finder/domain/funnel';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import {
  createJobHandler,
  defineJob,
  type JobHandler,
} from '../../platform/jobs';
import { lockScope, publishChange } from '../sync';
import { listTrackingCards } from './queries';

/**
 * Runs after ingest has committed. Inside ingest's transaction it would miss a
 * card created, and pulled with the old tender, just before that commit.
 */
export const republishCardsJob = defineJob({
  name: 'republish_cards',
  payloadSchema: z.object({ controlNumbers: z.array(z.string()) }),
});

function republishCompanyCards(
  context: Context,
  companyId: string,
  controlNumbers: string[],
): Promise<void> {
  const scope = { kind: 'company', id: companyId } as const;
  return context.db.transaction().execute(async (db) => {
    await lockScope(db, scope);
    // Read under the lock, so that a deleted card is never published as live.
    const cards = await db
      .selectFrom('card')
      .select('id')
      .where('companyId', '=', companyId)
      .where('controlNumber', 'in', controlNumbers)
      .execute();
    await publishChange(
      { ...context, db },
      { scope, entity: cardEntity, rowIds: cards.map(({ id }) => id) },
    );
  });
}

export function createFunnelJobHandlers(context: Context): JobHandler[] {
  return [
    createJobHandler(republishCardsJob, async ({ controlNumbers }) => {
      const cards = await listTrackingCards(context.db, controlNumbers);
      for (const companyId of new Set(cards.map((card) => card.companyId)))
        await republishCompanyCards(context, companyId, controlNumbers);
    }),
  ];
}
