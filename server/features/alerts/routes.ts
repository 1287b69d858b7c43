import {
  type AlertSummary,
  getAlertSummaryEndpoint,
  listAlertHitsEndpoint,
  markAlertHitReadEndpoint,
  markAllAlertHitsReadEndpoint,
  previewAlertEndpoint,
} from '@tender-finder/domain/alerts';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { listHits } from './list-hits';
import { previewAlert } from './preview';
import { countUnreadHits, markHitsRead } from './read-marks';

const SUMMARY_HIT_COUNT = 3;

async function listSummaries(
  context: Context,
  userId: string,
): Promise<AlertSummary[]> {
  const memberships = await context.db
    .selectFrom('membership')
    .select('companyId')
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  const summaries: AlertSummary[] = [];
  for (const { companyId } of memberships) {
    const filter = { companyId, userId, isUnreadOnly: true };
    const counts = await countUnreadHits(context, filter);
    const page =
      counts.unreadCount > 0
        ? await listHits(context, filter, { limit: SUMMARY_HIT_COUNT })
        : undefined;
    summaries.push({ companyId, ...counts, newestHits: page?.items ?? [] });
  }
  return summaries;
}

export function createAlertRoutes(context: Context): Route[] {
  return [
    defineRoute(
      listAlertHitsEndpoint,
      ({ scope: { companyId }, caller: { userId }, query }) =>
        listHits(
          context,
          { companyId, userId, alertProfileId: query.alertProfileId },
          query,
        ),
    ),
    ...[markAlertHitReadEndpoint, markAllAlertHitsReadEndpoint].map(
      (endpoint) =>
        defineRoute(
          endpoint,
          ({ scope: { companyId }, caller: { userId }, body }) =>
            markHitsRead(context, { ...body, companyId, userId }),
        ),
    ),
    defineRoute(getAlertSummaryEndpoint, async ({ caller }) => ({
      items: await listSummaries(context, caller.userId),
    })),
    defineRoute(previewAlertEndpoint, ({ body }) =>
      previewAlert(context, body),
    ),
  ];
}
