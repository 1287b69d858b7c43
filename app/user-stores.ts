import { commonProblems } from '@tender-finder/domain/api';
import { formatCount } from '@tender-finder/domain/numbers';
import { when } from 'mobx';
import { createAuthenticatedApi, type SessionStore } from './features/accounts';
import { readAgendaSources } from './features/agenda';
import { type BillingStores, createBillingStores } from './features/billing';
import { CompaniesStore } from './features/companies';
import { NotificationStore } from './features/notifications';
import { describeNotice, SyncStore } from './features/sync';
import { WidgetStore } from './features/widgets';
import { entities } from './entities';
import type { ApiClient } from './platform/api/api-client';
import type { Platform } from './platform/platform';

/** The state that lives from a user's sign-in to their sign-out. */
export interface UserStores {
  api: ApiClient;
  sync: SyncStore;
  companies: CompaniesStore;
  billing: BillingStores;
  notifications: NotificationStore | undefined;
  start(): void;
  /** Catches up with the server. Never rejects. */
  refresh(): Promise<void>;
  stop(): void;
}

function describeLostAccess(companyName: string, unsentCount: number): string {
  const message = `${companyName}: ${commonProblems.notAMember.message}.`;
  if (unsentCount === 0) return message;
  return `${message} ${formatCount(unsentCount, 'alteração não foi enviada', 'alterações não foram enviadas')}.`;
}

export function createUserStores(
  platform: Platform,
  session: SessionStore,
  userId: string,
  showMessage: (message: string) => void,
): UserStores {
  const api = createAuthenticatedApi(platform.publicApi, session, userId);
  const sync: SyncStore = new SyncStore({
    ...platform,
    api,
    userId,
    entities,
    predictRefusal: (replica, mutation) =>
      billing.predictRefusal(replica, mutation),
    onNotice: (notice) => showMessage(describeNotice(entities, notice)),
    onAccessLost(companyId, unsentCount) {
      const company = companies.companies.find(({ id }) => id === companyId);
      companies.forgetCompany(companyId);
      // The copies made for viewing or sharing may hold the company's documents.
      platform.fileSharer.eraseCopies?.();
      if (company)
        showMessage(describeLostAccess(company.legalName, unsentCount));
    },
  });
  const companies = new CompaniesStore({
    api,
    storage: platform.storage,
    sync,
    userId,
  });
  const billing = createBillingStores({ ...platform, api, sync, userId });
  const { notifier } = platform;
  const notifications =
    notifier &&
    new NotificationStore({
      ...platform,
      notifier,
      api,
      sync,
      companies,
      userId,
      readAgendaSources,
    });
  const widgets =
    platform.widgets &&
    new WidgetStore({
      ...platform,
      api,
      sync,
      companies,
      billingStores: billing,
      userId,
    });

  let stopWatchingSession: (() => void) | undefined;
  const stores: UserStores = {
    api,
    sync,
    companies,
    billing,
    notifications,
    start() {
      sync.start();
      companies.start();
      billing.start();
      notifications?.start();
      widgets?.start();
      // A forced sign-out must stop every write to the device at once.
      stopWatchingSession = when(
        () => session.user?.id !== userId,
        () => stores.stop(),
      );
    },
    async refresh() {
      await Promise.all([
        notifications?.refresh(),
        session.refreshUser(api),
        sync.syncNow(),
        companies.refresh(),
        billing.refresh(),
      ]);
      await Promise.all([
        notifications?.rescheduleReminders(),
        widgets?.refresh(),
      ]);
    },
    stop() {
      stopWatchingSession?.();
      widgets?.stop();
      notifications?.stop();
      billing.stop();
      companies.stop();
      sync.stop();
    },
  };
  return stores;
}

/** One refresh in a background launch, where no screen is mounted to show messages. */
export async function refreshWithoutScreens(
  platform: Platform,
  session: SessionStore,
): Promise<void> {
  if (!session.user) return;
  const stores = createUserStores(
    platform,
    session,
    session.user.id,
    () => undefined,
  );
  stores.start();
  await stores.refresh();
  stores.stop();
}
