import { reportLocalRemindersEndpoint } from '@tender-finder/domain/notifications';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { listPushedIds, saveReport } from './queries';

export function createReminderRoutes({ db }: Context): Route[] {
  return [
    defineRoute(reportLocalRemindersEndpoint, async ({ caller, body }) => {
      await saveReport(db, caller.sessionId, body.localIds);
      return { pushedIds: await listPushedIds(db, caller.sessionId) };
    }),
  ];
}
