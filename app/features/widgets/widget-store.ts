import { compareDeadlines, listDeadlines } from '@tender-finder/domain/agenda';
import {
  type AlertSummary,
  getAlertSummaryEndpoint,
} from '@tender-finder/domain/alerts';
import { isPaidStatus } from '@tender-finder/domain/billing';
import { userSettingsEntity } from '@tender-finder/domain/settings';
import {
  buildWidgetSnapshot,
  type WidgetData,
  type WidgetNotice,
} from '@tender-finder/domain/widgets';
import { compareStructural, reaction } from 'mobx';
import { AppState } from 'react-native';
import type { ApiClient } from '../../platform/api/api-client';
import type { Platform } from '../../platform/platform';
import { getUserKeyPrefix } from '../../platform/storage/storage';
import { WIDGET_SNAPSHOT_KEY } from '../../platform/widgets';
import { readAgendaSources } from '../agenda';
import type { BillingStores } from '../billing';
import type { CompaniesStore } from '../companies';
import type { SyncStore } from '../sync';

// Lets the screen paint an edit first, and gathers quick edits into one update.
const UPDATE_DELAY_MS = 500;

interface WidgetDependencies extends Platform {
  api: ApiClient;
  sync: SyncStore;
  companies: CompaniesStore;
  billingStores: BillingStores;
  userId: string;
}

export function updateWidgets(
  { widgets, storage, clock }: Platform,
  source: WidgetData | WidgetNotice,
): void {
  if (!widgets) return;
  const snapshot = buildWidgetSnapshot(source, clock.now());
  storage.set(WIDGET_SNAPSHOT_KEY, snapshot);
  widgets.show(snapshot);
}

/** Keeps the widgets on the data of the company that was last on screen. */
export class WidgetStore {
  private readonly summariesKey: string;
  private disposers: (() => void)[] = [];

  constructor(private readonly dependencies: WidgetDependencies) {
    this.summariesKey = `${getUserKeyPrefix(dependencies.userId)}alertSummaries`;
  }

  start(): void {
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => {
        // Hits that were just read must leave the widget.
        if (state === 'background') void this.refresh();
      },
    );
    this.disposers = [
      () => appStateSubscription.remove(),
      reaction(
        () => this.readSource(),
        (source) => updateWidgets(this.dependencies, source),
        { delay: UPDATE_DELAY_MS, equals: compareStructural },
      ),
    ];
    void this.refresh();
  }

  stop(): void {
    for (const dispose of this.disposers.splice(0)) dispose();
  }

  /** Offline, the widgets keep the last hits that were fetched. */
  async refresh(): Promise<void> {
    const { api, storage } = this.dependencies;
    const summaries = await api
      .call(getAlertSummaryEndpoint, {})
      .catch(() => undefined);
    const isStopped = this.disposers.length === 0;
    if (isStopped) return;
    if (summaries) storage.set(this.summariesKey, summaries.items);
    updateWidgets(this.dependencies, this.readSource());
  }

  private readSource(): WidgetData | WidgetNotice {
    const { sync, companies, billingStores, storage, clock } =
      this.dependencies;
    const companyId = companies.current?.id;
    if (!companyId) return companies.isLoaded ? 'noCompany' : 'outdated';

    const replica = sync.findReplica(companyId);
    const planStatus = billingStores.entitlementStore.findStatus(companyId);
    // Until the settings arrive, it is unknown whether titles may be shown.
    if (!replica?.isLoaded || !sync.userReplica.isLoaded || !planStatus)
      return 'outdated';
    if (!isPaidStatus(planStatus)) return 'freePlan';

    const summary = storage
      .get<AlertSummary[]>(this.summariesKey)
      ?.find((item) => item.companyId === companyId);
    return {
      companyId,
      isLocked: sync.userReplica.getSingleton(userSettingsEntity).biometricLock,
      deadlines: listDeadlines(readAgendaSources(replica), clock.now()).sort(
        compareDeadlines,
      ),
      unreadCount: summary?.unreadCount ?? 0,
      newestHits: summary?.newestHits ?? [],
    };
  }
}
