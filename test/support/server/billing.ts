import { DAY_MS } from '@tender-finder/domain/time';
import type { ServerFixture } from './server-fixture';

/** Gives the user a subscription. A negative `remainingDays` makes it expired. */
export async function createSubscription(
  server: ServerFixture,
  user: { id: string },
  remainingDays = 365,
) {
  await server.db
    .insertInto('subscription')
    .values({
      userId: user.id,
      expiresAt: new Date(
        server.clock.now().getTime() + remainingDays * DAY_MS,
      ),
    })
    .execute();
}
