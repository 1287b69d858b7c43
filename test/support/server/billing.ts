import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tender-finder/domain/time';
import type { ServerFixture } from './server-fixture';

/**
 * Replaces the user's subscription without involving a store. With a negative
 * `remainingDays` it expires now, which makes the user's companies read-only.
 */
export async function createSubscription(
  server: Pick<ServerFixture, 'db' | 'clock'>,
  user: { id: string },
  remainingDays = 365,
) {
  await server.db
    .deleteFrom('subscription')
    .where('userId', '=', user.id)
    .execute();
  await server.db
    .insertInto('subscription')
    .values({
      userId: user.id,
      store: 'app_store',
      purchaseId: randomUUID(),
      plan: 'm12',
      status: 'active',
      expiresAt: new Date(
        server.clock.now().getTime() + Math.max(remainingDays, 0) * DAY_MS,
      ),
      willRenew: false,
    })
    .execute();
}
