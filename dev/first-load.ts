import { setTimeout as sleep } from 'node:timers/promises';
import { getStatusEndpoint } from '@tender-finder/domain/tenders';
import { sql } from 'kysely';
import { callEndpoint } from './call-endpoint';
import type { DevServer } from './server';

const POLL_INTERVAL_MS = 250;

export async function waitForFirstLoad(
  { apiUrl }: DevServer,
  signal?: AbortSignal,
): Promise<void> {
  for (;;) {
    const { status, body } = await callEndpoint(apiUrl, getStatusEndpoint, {});
    if (status === 200 && !body.source.loading) return;
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}

export function countOpenTenders({ dependencies: { db, clock } }: DevServer) {
  return db
    .selectFrom('tender')
    .select([
      sql<number>`count(*)`.as('tenderCount'),
      sql<number>`count(item_count)`.as('loadedTenderCount'),
      sql<number>`coalesce(sum(item_count), 0)`.as('itemCount'),
    ])
    .where('status', '=', 'published')
    .where('proposalCloseAt', '>', clock.now().toISOString())
    .executeTakeFirstOrThrow();
}
