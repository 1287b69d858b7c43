import type { CardFields } from '@tender-finder/domain/funnel';
import type { Mutation, SyncCursor } from '@tender-finder/domain/sync';
import { sql } from 'kysely';
import { listCompanyCards } from '../../../server/features/funnel';
import { buildCardFields } from '../../support/builders/funnel';
import { createUser } from '../../support/server/accounts';
import { createSubscription } from '../../support/server/billing';
import { createCompany } from '../../support/server/companies';
import { createCard } from '../../support/server/funnel';
import type { ServerFixture } from '../../support/server/server-fixture';
import { buildMutation, sendMutations } from '../../support/server/sync';
import { createTender } from '../../support/server/tenders';

/** A company with one card, and functions that sync as its admin. */
export async function createSyncFixture(
  server: ServerFixture,
  { isSubscribed = true } = {},
) {
  const user = await createUser(server);
  if (isSubscribed) await createSubscription(server, user);
  const company = await createCompany(server, user);
  const tender = await createTender(server);
  const card = await createCard(server, company, tender);

  async function exchange(mutations: Mutation[], cursor?: SyncCursor) {
    const caller = { user, company };
    return (await sendMutations(server, caller, mutations, cursor)).body;
  }

  return {
    user,
    company,
    tender,
    card,
    exchange,
    push: async (...mutations: Mutation[]) =>
      (await exchange(mutations)).results,
    listCards: () => listCompanyCards(server.db, company.id),
  };
}

export function buildCreate(
  tender: { controlNumber: string },
  overrides: Partial<Mutation> = {},
) {
  const fields = buildCardFields(tender);
  return buildMutation({ entity: 'card', op: 'create', fields, ...overrides });
}

export function buildUpdate(
  rowId: string,
  fields: Partial<CardFields>,
  overrides: Partial<Mutation> = {},
) {
  return buildMutation({
    entity: 'card',
    op: 'update',
    rowId,
    fields,
    ...overrides,
  });
}

export function buildDelete(rowId: string, overrides: Partial<Mutation> = {}) {
  return buildMutation({ entity: 'card', op: 'delete', rowId, ...overrides });
}

/** What `pg_restore` does to the epoch. */
export async function startNewEpoch(server: ServerFixture) {
  await sql`REFRESH MATERIALIZED VIEW sync_epoch`.execute(server.db);
}

export const FAILING_NOTES = 'P0001';
export const OUTAGE_NOTES = '57P01';

/** Makes PostgreSQL raise those two SQLSTATEs when they are written as notes. */
export async function installFaultTrigger(server: ServerFixture) {
  await sql`
    CREATE FUNCTION raise_fault() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN RAISE USING ERRCODE = NEW.notes; END $$;
    CREATE TRIGGER raise_fault AFTER UPDATE ON card FOR EACH ROW
      WHEN (NEW.notes IN (${sql.lit(FAILING_NOTES)}, ${sql.lit(OUTAGE_NOTES)}))
      EXECUTE FUNCTION raise_fault()`.execute(server.db);
}
