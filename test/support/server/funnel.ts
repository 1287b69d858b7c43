import { randomUUID } from 'node:crypto';
import {
  cardEntity,
  type CardFields,
  FUNNEL_COLUMNS,
} from '@tender-finder/domain/funnel';
import type { Tender } from '@tender-finder/domain/tenders';
import { generateNKeysBetween } from 'fractional-indexing';
import { publishChange } from '../../../server/features/sync';
import { buildCardFields, type CardOverrides } from '../builders/funnel';
import { buildTender } from '../builders/tenders';
import type { ServerFixture } from './server-fixture';

function storeCards(
  server: ServerFixture,
  companyId: string,
  cards: (CardFields & { id: string })[],
) {
  return server.db.transaction().execute(async (db) => {
    await publishChange(
      { ...server.dependencies, db },
      {
        scope: { kind: 'company', id: companyId },
        entity: cardEntity,
        rowIds: cards.map(({ id }) => id),
      },
    );
    const rows = cards.map((card) => ({
      ...card,
      companyId,
      placement: JSON.stringify(card.placement),
    }));
    await db.insertInto('card').values(rows).execute();
  });
}

/** Stores a card for a stored tender, whatever the company's plan. */
export async function createCard(
  server: ServerFixture,
  company: { id: string },
  tender: { controlNumber: string },
  overrides: CardOverrides = {},
) {
  const card = { id: randomUUID(), ...buildCardFields(tender, overrides) };
  await storeCards(server, company.id, [card]);
  return card;
}

/** Stores up to 2,000 cards of new tenders, spread over the columns. Returns their ids. */
export async function createCards(
  server: ServerFixture,
  company: { id: string },
  cardCount: number,
  tenderOverrides: Partial<Tender> = {},
) {
  const ranks = generateNKeysBetween(null, null, cardCount);
  const tenders = ranks.map(() => buildTender(tenderOverrides));
  await server.db
    .insertInto('tender')
    .values(tenders.map(({ sourceUrl, ...columns }) => columns))
    .execute();
  const cards = tenders.map((tender, index) => ({
    id: randomUUID(),
    ...buildCardFields(tender, {
      column: FUNNEL_COLUMNS[index % FUNNEL_COLUMNS.length],
      rank: ranks[index],
    }),
  }));
  await storeCards(server, company.id, cards);
  return cards.map(({ id }) => id);
}
