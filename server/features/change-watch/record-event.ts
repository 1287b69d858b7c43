import {
  type ChangeEvent,
  changeHistoryEntity,
  describeChange,
  isCardWatched,
} from '@tender-finder/domain/change-watch';
import { cardEntity } from '@tender-finder/domain/funnel';
import type { Scope } from '@tender-finder/domain/sync';
import type { Context } from '../../platform/context';
import { listCompanyCards } from '../funnel';
import { notifyCompanies } from '../notifications';
import { lockScope, publishChange } from '../sync';
import { changeHistoryHandler } from './history';

const MAX_EVENT_COUNT = 20;

interface CardKey {
  companyId: string;
  id: string;
}

/** Returns false when the history already has `event`. */
async function appendEvent(
  { db, clock }: Context,
  { companyId, id }: CardKey,
  event: ChangeEvent,
): Promise<boolean> {
  const [history] = await changeHistoryHandler.read(db, companyId, [id]);
  const storedEvents = history?.events ?? [];
  if (storedEvents.some((storedEvent) => storedEvent.id === event.id))
    return false;

  // A retried job can bring an event that is older than a stored one.
  const events = [event, ...storedEvents]
    .sort((left, right) => right.detectedAt.localeCompare(left.detectedAt))
    .slice(0, MAX_EVENT_COUNT);
  const columns = { events: JSON.stringify(events), changedAt: clock.now() };
  await db
    .insertInto('changeHistory')
    .values({ companyId, id, ...columns })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'id']).doUpdateSet(columns),
    )
    .execute();
  return true;
}

/** Adds `event` to a card's history and notifies its company, at most once. */
export function recordChangeEvent(
  poolContext: Context,
  cardKey: CardKey,
  event: ChangeEvent,
): Promise<void> {
  const { companyId, id } = cardKey;
  const scope: Scope = { kind: 'company', id: companyId };
  return poolContext.db.transaction().execute(async (db) => {
    const context = { ...poolContext, db };
    await lockScope(db, scope);
    const [card] = await listCompanyCards(db, companyId, [id]);
    if (!card || !(await appendEvent(context, cardKey, event))) return;

    const rowIds = [id];
    await publishChange(context, {
      scope,
      entity: changeHistoryEntity,
      rowIds,
    });
    // The push starts a sync, which can precede the job that republishes the card.
    if (event.changes.some(({ kind }) => kind !== 'attachments'))
      await publishChange(context, { scope, entity: cardEntity, rowIds });
    if (!isCardWatched(card)) return;

    const descriptions = event.changes.map((change) =>
      describeChange(change, context.clock.now()),
    );
    await notifyCompanies(context, [
      {
        companyId,
        key: `change:${event.id}`,
        kind: 'deadlines',
        title: descriptions.map(({ headline }) => headline).join(' · '),
        body: [
          card.tender.summary,
          ...descriptions.map(({ detail }) => detail),
        ].join('\n'),
        path: `/funil?cardId=${id}`,
      },
    ]);
  });
}
