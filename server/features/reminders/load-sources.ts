import type { AgendaSources } from '@tender-finder/domain/agenda';
import { toCardTender } from '@tender-finder/domain/funnel';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { listTendersByControlNumber } from '../tenders';

type MutableSources = {
  [Name in keyof AgendaSources]: AgendaSources[Name][number][];
};

/** Reads many companies' agendas at once. Returns the function that gives one company's. */
export async function loadAgendaSources(
  db: Database,
  companyIds: string[],
  now: Date,
): Promise<(companyId: string) => AgendaSources> {
  const isInBatch = sql<boolean>`company_id = ANY (${companyIds})`;
  const cards = await db
    .selectFrom('card')
    .innerJoin('tender', 'tender.controlNumber', 'card.controlNumber')
    .select(['companyId', 'card.id', 'card.controlNumber', 'placement'])
    .where(isInBatch)
    .where('proposalCloseAt', '>', now.toISOString())
    .execute();
  const tenders = await listTendersByControlNumber(
    db,
    cards.map(({ controlNumber }) => controlNumber),
  );
  const documents = await db
    .selectFrom('document')
    .select(['companyId', 'id', 'type', 'title', 'issuer', 'expiresAt'])
    .where(isInBatch)
    .execute();
  const reminders = await db
    .selectFrom('reminder')
    .selectAll()
    .where(isInBatch)
    .where('done', '=', false)
    .execute();

  const sourcesByCompany = new Map<string, MutableSources>();
  function getSources(companyId: string): MutableSources {
    const sources = sourcesByCompany.get(companyId) ?? {
      cards: [],
      documents: [],
      reminders: [],
    };
    sourcesByCompany.set(companyId, sources);
    return sources;
  }
  const cardTenders = new Map(
    tenders.map((tender) => [tender.controlNumber, toCardTender(tender)]),
  );
  for (const card of cards) {
    const tender = cardTenders.get(card.controlNumber);
    if (tender) getSources(card.companyId).cards.push({ ...card, tender });
  }
  for (const row of documents) getSources(row.companyId).documents.push(row);
  for (const row of reminders) getSources(row.companyId).reminders.push(row);
  return getSources;
}
