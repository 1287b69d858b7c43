import { randomUUID } from 'node:crypto';
import { cardEntity } from '@tender-finder/domain/funnel';
import { publishChange } from '../../../server/features/sync';
import { buildCardFields, type CardOverrides } from '../builders/funnel';
import type { ServerFixture } from './server-fixture';

/** Stores a card for a stored tender, whatever the company's plan. */
export async function createCard(
  server: ServerFixture,
  company: { id: string },
  tender: { controlNumber: string },
  overrides: CardOverrides = {},
) {
  const card = { id: randomUUID(), ...buildCardFields(tender, overrides) };
  await server.db.transaction().execute(async (db) => {
    await publishChange(
      { ...server.dependencies, db },
      {
        scope: { kind: 'company', id: company.id },
        entity: cardEntity,
        rowIds: [card.id],
      },
    );
    await db
      .insertInto('card')
      .values({
        ...card,
        companyId: company.id,
        placement: JSON.stringify(card.placement),
      })
      .execute();
  });
  return card;
}
