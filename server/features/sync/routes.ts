import {
  syncCompanyEndpoint,
  type SyncRequest,
  type SyncResponse,
  syncUserEndpoint,
} from '@tender-finder/domain/sync';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import type { SyncRules, WriteContext } from './entity-handler';
import { getLatestCursor, PULL_PAGE_SIZE, pullChanges } from './pull';
import { pushMutations } from './push';

async function exchangeChanges(
  context: WriteContext,
  rules: SyncRules,
  { cursor, mutations }: SyncRequest,
): Promise<SyncResponse> {
  const { db, clock, scope } = context;
  const latest = await getLatestCursor(db, scope.id);
  const isReset =
    cursor?.epoch !== latest.epoch || cursor.version > latest.version;
  const afterVersion = isReset ? 0 : cursor.version;

  // Versions from before a restore say nothing about what the user saw.
  const isAfterRestore = isReset && cursor !== null;
  const results = await pushMutations(
    context,
    rules,
    isAfterRestore
      ? mutations.map((mutation) => ({ ...mutation, baseVersion: 0 }))
      : mutations,
  );

  const isUpToDate = results.length === 0 && afterVersion === latest.version;
  const changes = isUpToDate
    ? []
    : await pullChanges(db, rules.handlers, scope.id, afterVersion);
  const more = changes.length === PULL_PAGE_SIZE;
  const lastPulledVersion = changes.at(-1)?.version ?? 0;
  // A refused mutation leaves its version unused; the last page moves past it.
  const version = more
    ? lastPulledVersion
    : Math.max(lastPulledVersion, latest.version);

  return {
    results,
    changes,
    cursor: { epoch: latest.epoch, version },
    isReset,
    more,
    serverTime: clock.now().toISOString(),
  };
}

export function createSyncRoutes(
  { db, clock, log }: Context,
  rules: SyncRules,
): Route[] {
  return [
    defineRoute(syncCompanyEndpoint, ({ scope: { companyId, userId }, body }) =>
      exchangeChanges(
        { db, clock, log, userId, scope: { kind: 'company', id: companyId } },
        rules,
        body,
      ),
    ),
    defineRoute(syncUserEndpoint, ({ caller: { userId }, body }) =>
      exchangeChanges(
        { db, clock, log, userId, scope: { kind: 'user', id: userId } },
        rules,
        body,
      ),
    ),
  ];
}
