import type { PushAddress } from '@tender-finder/domain/notifications';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Caller } from '../../platform/http';

/** A token belongs to the last session that registered it. The earlier session's queued pushes are dropped. */
export async function registerDevice(
  { db, clock }: Context,
  { userId, sessionId }: Caller,
  { provider, token }: PushAddress,
): Promise<void> {
  const registration = { provider, token, registeredAt: clock.now() };
  await db.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('push_device'), hashtext(${token}))`.execute(
      transaction,
    );
    await transaction
      .deleteFrom('pushDevice')
      .where('token', '=', token)
      .where('sessionId', '!=', sessionId)
      .execute();
    await transaction
      .insertInto('pushDevice')
      .values({ sessionId, userId, ...registration })
      .onConflict((conflict) =>
        conflict.column('sessionId').doUpdateSet(registration),
      )
      .execute();
  });
}
