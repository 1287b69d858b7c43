import type { AgendaSources } from '@tender-finder/domain/agenda';
import {
  planReminders,
  type ReminderNotice,
} from '@tender-finder/domain/notifications';
import { DEFAULT_USER_SETTINGS } from '@tender-finder/domain/settings';
import { DAY_MS } from '@tender-finder/domain/time';
import type { Context } from '../../platform/context';
import { notifyDevices } from '../notifications';
import { loadAgendaSources } from './load-sources';
import {
  listStalePlans,
  lockRecipients,
  type Plan,
  type Recipient,
  savePlans,
  type StalePlan,
} from './queries';

const BATCH_SIZE = 500;

function planForRecipient(
  recipient: Recipient,
  sources: AgendaSources,
  now: Date,
): { plan: Plan; dueReminders: ReminderNotice[] } {
  const { sessionId, companyId, inputVersion } = recipient;
  const nowInstant = now.toISOString();
  const pushedReminders = (recipient.pushedReminders ?? []).filter(
    ({ endsAt }) => endsAt > nowInstant,
  );
  const reminders = planReminders(
    {
      companyId,
      companyName: recipient.companyCount > 1 ? recipient.legalName : undefined,
      sources,
      settings: {
        notifPrefs: recipient.notifPrefs ?? DEFAULT_USER_SETTINGS.notifPrefs,
        reminderLeadDays:
          recipient.reminderLeadDays ?? DEFAULT_USER_SETTINGS.reminderLeadDays,
      },
      handledIds: [
        ...(recipient.localIds ?? []),
        ...pushedReminders.map(({ id }) => id),
      ],
    },
    now,
  );
  const dueReminders = reminders.filter(({ fireAt }) => fireAt <= nowInstant);
  const [nextFireAt = null] = reminders
    .map(({ fireAt }) => fireAt)
    .filter((fireAt) => fireAt > nowInstant)
    .sort();
  pushedReminders.push(
    ...dueReminders.map(({ id, endsAt }) => ({ id, endsAt })),
  );
  return {
    plan: { sessionId, companyId, inputVersion, nextFireAt, pushedReminders },
    dueReminders,
  };
}

/** `context.db` is a transaction, so that a reminder is marked as pushed only if it is queued. */
async function refreshPlans(
  context: Context,
  stalePlans: StalePlan[],
): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const recipients = await lockRecipients(db, stalePlans);
  if (recipients.length === 0) return;
  const getSources = await loadAgendaSources(
    db,
    recipients.map(({ companyId }) => companyId),
    now,
  );
  const results = recipients.map((recipient) =>
    planForRecipient(recipient, getSources(recipient.companyId), now),
  );
  await savePlans(
    db,
    results.map(({ plan }) => plan),
  );
  await notifyDevices(
    context,
    results.flatMap(({ plan: { sessionId, companyId }, dueReminders }) =>
      dueReminders.map((reminder) => ({
        ...reminder,
        sessionId,
        companyId,
        expiresAt: new Date(
          Math.min(Date.parse(reminder.endsAt), now.getTime() + DAY_MS),
        ).toISOString(),
      })),
    ),
  );
}

/** Queues the reminders that are due, whatever the company's subscription. */
export async function pushDueReminders(
  context: Context,
  signal?: AbortSignal,
): Promise<void> {
  const stalePlans = await listStalePlans(context.db, context.clock.now());
  for (let offset = 0; offset < stalePlans.length; offset += BATCH_SIZE) {
    signal?.throwIfAborted();
    const batch = stalePlans.slice(offset, offset + BATCH_SIZE);
    await context.db
      .transaction()
      .execute((db) => refreshPlans({ ...context, db }, batch));
  }
}
