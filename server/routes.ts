import type { ServerDependencies } from './dependencies';
import { createAccountRoutes } from './features/accounts';
import { createAlertRoutes } from './features/alerts';
import { createBidRoutes, mapItemWinners } from './features/bids';
import { createBillingRoutes } from './features/billing';
import { createCatalogRoutes } from './features/catalog';
import { createCompanyRoutes } from './features/companies';
import { createDigestRoutes } from './features/digest';
import { createExportRoutes } from './features/exports';
import { createFitRoutes } from './features/fit';
import { createIngestRoutes, requestTenderDetails } from './features/ingest';
import { createMarketRoutes, isHistoryLoading } from './features/market';
import { createHealthRoutes } from './features/monitoring';
import { createNotificationRoutes } from './features/notifications';
import { createPlaceRoutes } from './features/places';
import { createPrivacyRoutes, recordAccess } from './features/privacy';
import { createProductRoutes } from './features/products';
import { createReminderRoutes } from './features/reminders';
import { createSearchRoutes } from './features/search';
import { createSettingsRoutes } from './features/settings';
import { createSyncRoutes } from './features/sync';
import { createTeamRoutes } from './features/teams';
import { createTenderRoutes } from './features/tenders';
import { createVaultRoutes } from './features/vault';
import type { Route } from './platform/http';
import { createSyncRules } from './sync-rules';

export function createRoutes(dependencies: ServerDependencies): Route[] {
  const syncRules = createSyncRules();
  return [
    ...createAccountRoutes(dependencies, (userId, ipAddress) =>
      recordAccess(dependencies, userId, ipAddress),
    ),
    ...createAlertRoutes(dependencies),
    ...createBidRoutes(dependencies),
    ...createBillingRoutes(dependencies),
    ...createCompanyRoutes(dependencies),
    ...createDigestRoutes(dependencies),
    ...createExportRoutes(dependencies),
    ...createFitRoutes(dependencies),
    ...createHealthRoutes(dependencies),
    ...createNotificationRoutes(dependencies),
    ...createPlaceRoutes(),
    ...createPrivacyRoutes({ ...dependencies, handlers: syncRules.handlers }),
    ...createProductRoutes(dependencies),
    ...createReminderRoutes(dependencies),
    ...createSearchRoutes(dependencies),
    ...createSettingsRoutes(dependencies),
    ...createSyncRoutes(dependencies, syncRules),
    ...createTeamRoutes(dependencies),
    ...createTenderRoutes(dependencies, {
      onTenderOpened: (tender, userId) =>
        requestTenderDetails(dependencies, tender, userId),
      mapItemWinners: (controlNumber, userId) =>
        mapItemWinners(dependencies, controlNumber, userId),
    }),
    ...createIngestRoutes(dependencies, [
      () => isHistoryLoading(dependencies.db),
      async () => (await dependencies.isImportRunning?.()) ?? false,
    ]),
    ...createCatalogRoutes(dependencies),
    ...createMarketRoutes(dependencies),
    ...createVaultRoutes(dependencies),
  ];
}
