import type { ServerDependencies } from './dependencies';
import { createAccountJobHandlers } from './features/accounts';
import { createAgendaJobHandlers } from './features/agenda';
import { createAlertJobHandlers } from './features/alerts';
import { createBidJobHandlers } from './features/bids';
import { createBillingJobHandlers } from './features/billing';
import { createChangeWatchJobHandlers } from './features/change-watch';
import { createDigestJobHandlers } from './features/digest';
import { createFunnelJobHandlers } from './features/funnel';
import { createIngestJobHandlers } from './features/ingest';
import { createMarketJobHandlers } from './features/market';
import { createNotificationJobHandlers } from './features/notifications';
import { createPrivacyJobHandlers } from './features/privacy';
import { createProductJobHandlers } from './features/products';
import { createReminderJobHandlers } from './features/reminders';
import { createSearchJobHandlers } from './features/search';
import { createSyncJobHandlers } from './features/sync';
import { createTeamJobHandlers } from './features/teams';
import { createVaultJobHandlers } from './features/vault';
import { createIngestContext } from './ingest-context';
import { createMarketContext } from './market-context';
import { createQueueJobHandlers, type JobHandler } from './platform/jobs';
import { createRateLimitJobHandlers } from './platform/rate-limit';

export function createJobHandlers(
  dependencies: ServerDependencies,
): JobHandler[] {
  return [
    ...createAccountJobHandlers(dependencies),
    ...createAgendaJobHandlers(dependencies),
    ...createAlertJobHandlers(dependencies),
    ...createBidJobHandlers(dependencies),
    ...createBillingJobHandlers(dependencies),
    ...createChangeWatchJobHandlers(dependencies),
    ...createDigestJobHandlers(dependencies),
    ...createFunnelJobHandlers(dependencies),
    ...createIngestJobHandlers(createIngestContext(dependencies)),
    ...createMarketJobHandlers(createMarketContext(dependencies)),
    ...createNotificationJobHandlers(dependencies),
    ...createPrivacyJobHandlers(dependencies),
    ...createProductJobHandlers(dependencies),
    ...createQueueJobHandlers(dependencies),
    ...createRateLimitJobHandlers(dependencies),
    ...createReminderJobHandlers(dependencies),
    ...createSearchJobHandlers(dependencies),
    ...createSyncJobHandlers(dependencies),
    ...createTeamJobHandlers(dependencies),
    ...createVaultJobHandlers(dependencies),
  ];
}
