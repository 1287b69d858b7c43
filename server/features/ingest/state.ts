import type { Instant } from '@tender-finder/domain/time';
import type { Selectable } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database, Tables } from '../../platform/database';

/** Call at every start, before anything reads the state. Only the first call writes. */
export async function recordFirstStart({ db, clock }: Context): Promise<void> {
  await db
    .insertInto('ingestState')
    .values({ firstStartedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function getIngestState(
  db: Database,
): Promise<Selectable<Tables['ingestState']>> {
  return db
    .selectFrom('ingestState')
    .select([
      'firstStartedAt',
      'plannedOn',
      'reconciledOn',
      'isFirstLoadDone',
      'updatedAt',
    ])
    .executeTakeFirstOrThrow();
}

/** Tenders published before this instant belong to the first load: they are not news. */
export async function getFirstStartInstant(db: Database): Promise<Instant> {
  return (await getIngestState(db)).firstStartedAt;
}
