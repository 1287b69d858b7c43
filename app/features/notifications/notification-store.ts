import type { AgendaSources } from '@tender-finder/domain/agenda';
import {
  planReminders,
  registerDeviceEndpoint,
  type ReminderInput,
  type ReminderNotice,
} from '@tender-finder/domain/notifications';
import { userSettingsEntity } from '@tender-finder/domain/settings';
import { makeObservable, observable, reaction, runInAction } from 'mobx';
import type { NotificationPermission } from '../../platform/notifier/notifier';
import type { CompaniesStore } from '../companies';
import type { Replica, SyncStore } from '../sync';
import {
  ReminderScheduler,
  type SchedulerDependencies,
} from './reminder-scheduler';

// Lets the screen paint an edit first, and gathers quick edits into one plan.
const RESCHEDULE_DELAY_MS = 300;

interface NotificationDependencies extends SchedulerDependencies {
  sync: SyncStore;
  companies: CompaniesStore;
  readAgendaSources: (replica: Replica) => AgendaSources;
}

/** Keeps the permission, the push token and the local reminders up to date. */
export class NotificationStore {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined = undefined;
  private readonly scheduler: ReminderScheduler;
  private disposers: (() => void)[] = [];

  constructor(private readonly dependencies: NotificationDependencies) {
    this.scheduler = new ReminderScheduler(dependencies, (handledIds, now) =>
      this.listReminders(handledIds, now),
    );
    makeObservable(this, { permission: observable });
  }

  start(): void {
    this.scheduler.isEnabled = true;
    this.disposers = [
      reaction(
        () => this.listReminderInputs(),
        () => void this.rescheduleReminders(),
        { delay: RESCHEDULE_DELAY_MS },
      ),
      this.dependencies.notifier.subscribeToTokenChanges(
        () => void this.registerDevice(),
      ),
    ];
    void this.refresh();
  }

  stop(): void {
    this.scheduler.isEnabled = false;
    for (const dispose of this.disposers) dispose();
  }

  /** Never rejects: the next call repeats what failed. */
  async refresh(): Promise<void> {
    const permission = await this.dependencies.notifier
      .getPermission()
      .catch(() => this.permission);
    runInAction(() => {
      this.permission = permission;
    });
    void this.registerDevice();
    await this.rescheduleReminders();
  }

  /** Shows the system's prompt or, once that is no longer possible, its settings. */
  async requestPermission(): Promise<void> {
    const { notifier } = this.dependencies;
    if (this.permission === 'denied') return notifier.openSettings();
    await notifier.requestPermission();
    await this.refresh();
  }

  /** Never rejects. */
  async rescheduleReminders(): Promise<void> {
    if (this.permission !== undefined)
      await this.scheduler.reschedule().catch(() => undefined);
  }

  private async registerDevice(): Promise<void> {
    if (this.permission !== 'granted') return;
    const { api, notifier } = this.dependencies;
    // Without a token, as on a phone that lacks Google's services, local reminders still work.
    await notifier
      .getPushAddress()
      .then((body) => api.call(registerDeviceEndpoint, { body }))
      .catch(() => undefined);
  }

  private listReminderInputs(): Omit<ReminderInput, 'handledIds'>[] {
    const { sync, readAgendaSources } = this.dependencies;
    const { companies } = this.dependencies.companies;
    const settings = sync.userReplica.getSingleton(userSettingsEntity);
    return companies.flatMap(({ id, legalName }) => {
      const replica = sync.findReplica(id);
      if (!replica) return [];
      return {
        companyId: id,
        companyName: companies.length > 1 ? legalName : undefined,
        sources: readAgendaSources(replica),
        settings,
      };
    });
  }

  private listReminders(handledIds: string[], now: Date): ReminderNotice[] {
    if (this.permission !== 'granted') return [];
    return this.listReminderInputs().flatMap((input) =>
      planReminders({ ...input, handledIds }, now),
    );
  }
}
