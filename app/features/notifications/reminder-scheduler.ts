import {
  MAX_REPORTED_REMINDER_COUNT,
  type ReminderNotice,
  reportLocalRemindersEndpoint,
} from '@tender-finder/domain/notifications';
import { SECOND_MS } from '@tender-finder/domain/time';
import { compareStructural } from 'mobx';
import type { ApiClient } from '../../platform/api/api-client';
import type { Notifier } from '../../platform/notifier/notifier';
import type { Platform } from '../../platform/platform';
import { getUserKeyPrefix } from '../../platform/storage/storage';

// iOS keeps 64 pending notifications. The server pushes the later reminders.
const MAX_SCHEDULED_COUNT = 60;
// Lets the server answer that a due reminder has been pushed already.
const MIN_DELAY_MS = 20 * SECOND_MS;
const SCHEDULE_LOCK = 'reminders/schedule';
const REPORT_LOCK = 'reminders/report';

export interface SchedulerDependencies extends Pick<
  Platform,
  'clock' | 'locks' | 'storage'
> {
  api: ApiClient;
  notifier: Notifier;
  userId: string;
}

type ReminderRecord = Pick<ReminderNotice, 'id' | 'fireAt' | 'endsAt'>;

interface StoredState {
  /** Those shown by this device, then those scheduled on it. */
  localReminders: ReminderRecord[];
  pushedIds: string[];
}

/** Removes the signed-out user's reminders and notifications from the device. */
export async function eraseReminders({
  locks,
  notifier,
}: Platform): Promise<void> {
  if (notifier)
    await locks.runExclusively(SCHEDULE_LOCK, () => notifier.eraseAll());
}

/** Schedules the nearest reminders on the device, and agrees with the server on who shows each. */
export class ReminderScheduler {
  isEnabled = false;
  private scheduledReminders: ReminderNotice[] | undefined;
  private reportedIds: string[] | undefined;
  private readonly storageKey: string;

  constructor(
    private readonly dependencies: SchedulerDependencies,
    private readonly listReminders: (
      handledIds: string[],
      now: Date,
    ) => ReminderNotice[],
  ) {
    this.storageKey = `${getUserKeyPrefix(dependencies.userId)}reminders`;
  }

  /** Rejects when the server cannot be reached, after the reminders are scheduled. */
  async reschedule(): Promise<void> {
    const { locks } = this.dependencies;
    let hasNewPushes: boolean;
    do {
      await locks.runExclusively(SCHEDULE_LOCK, () => this.scheduleLocally());
      hasNewPushes = await locks.runExclusively(REPORT_LOCK, () =>
        this.sendReport(),
      );
    } while (hasNewPushes);
  }

  private async scheduleLocally(): Promise<void> {
    const { clock, notifier } = this.dependencies;
    const pendingIds = await notifier.listScheduledIds();
    if (!this.isEnabled) return;
    const now = clock.now();
    const { localReminders, pushedIds } = this.readState();
    // Android may delay an alarm, so a reminder that is still pending was not shown.
    const shownReminders = localReminders.filter(
      ({ id, fireAt, endsAt }) =>
        !pendingIds.includes(id) &&
        new Date(fireAt) <= now &&
        now < new Date(endsAt),
    );
    const reminders = this.listReminders(
      [...shownReminders.map(({ id }) => id), ...pushedIds],
      now,
    )
      .sort((left, right) => Date.parse(left.fireAt) - Date.parse(right.fireAt))
      .slice(0, MAX_SCHEDULED_COUNT);
    if (compareStructural(reminders, this.scheduledReminders)) return;

    const earliestMs = now.getTime() + MIN_DELAY_MS;
    await notifier.replaceScheduled(
      reminders.map((reminder) => ({
        ...reminder,
        fireAt: new Date(
          Math.max(Date.parse(reminder.fireAt), earliestMs) - clock.offsetMs,
        ),
      })),
    );
    this.scheduledReminders = reminders;
    this.writeState({
      localReminders: [
        ...shownReminders,
        ...reminders.map(({ id, fireAt, endsAt }) => ({ id, fireAt, endsAt })),
      ],
    });
  }

  /** Returns whether the server has pushed a reminder that the device did not know of. */
  private async sendReport(): Promise<boolean> {
    const state = this.readState();
    const localIds = state.localReminders
      .slice(-MAX_REPORTED_REMINDER_COUNT)
      .map(({ id }) => id);
    if (!this.isEnabled || compareStructural(localIds, this.reportedIds))
      return false;
    // A lost reply leaves the server's list unknown.
    this.reportedIds = undefined;
    const { pushedIds } = await this.dependencies.api.call(
      reportLocalRemindersEndpoint,
      { body: { localIds } },
    );
    this.reportedIds = localIds;
    this.writeState({ pushedIds });
    return pushedIds.some((id) => !state.pushedIds.includes(id));
  }

  private readState(): StoredState {
    return (
      this.dependencies.storage.get(this.storageKey) ?? {
        localReminders: [],
        pushedIds: [],
      }
    );
  }

  private writeState(changes: Partial<StoredState>): void {
    // Work that ends after sign-out must not write to the device.
    if (this.isEnabled)
      this.dependencies.storage.set(this.storageKey, {
        ...this.readState(),
        ...changes,
      });
  }
}
