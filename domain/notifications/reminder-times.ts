import type { Deadline } from '../agenda';
import {
  addDays,
  type CalendarDate,
  fromBrasiliaTime,
  HOUR_MS,
  toBrasiliaDate,
  toBrasiliaTime,
} from '../time';

const MORNING_TIME = '08:00';
const EVENING_TIME = '18:00';
const NIGHT_TIME = '21:00';
/** A morning reminder must leave this long to act. */
const MIN_WARNING_MS = HOUR_MS;
/** A reminder that missed its time, as in an outage, is still shown for this long. */
const MAX_DELAY_MS = 3 * HOUR_MS;

export interface ReminderTime {
  /** Tells the reminders of one deadline apart. */
  suffix: string;
  fireAt: Date;
}

export function getDueTime({ date, dueAt }: Deadline): Date {
  return dueAt ? new Date(dueAt) : fromBrasiliaTime(addDays(date, 1));
}

/** From this time on, the deadline has no reminder. */
export function getEndTime(deadline: Deadline): Date {
  const delayMs = deadline.kind === 'reminder' ? MAX_DELAY_MS : 0;
  return new Date(getDueTime(deadline).getTime() + delayMs);
}

function findMorningTime(
  date: CalendarDate,
  deadline: Deadline,
): Date | undefined {
  const morning = fromBrasiliaTime(date, MORNING_TIME);
  const warningMs = getDueTime(deadline).getTime() - morning.getTime();
  return warningMs >= MIN_WARNING_MS ? morning : undefined;
}

/** The morning of the deadline, or the evening before an early one. Once that has passed, as soon as is civil. */
function getFinalTime(deadline: Deadline, now: Date): Date {
  const usualTime =
    findMorningTime(deadline.date, deadline) ??
    fromBrasiliaTime(addDays(deadline.date, -1), EVENING_TIME);
  if (usualTime >= now) return usualTime;

  const time = toBrasiliaTime(now);
  if (time >= MORNING_TIME && time < NIGHT_TIME) return now;
  const nextDate = addDays(toBrasiliaDate(now), time < MORNING_TIME ? 0 : 1);
  return findMorningTime(nextDate, deadline) ?? now;
}

/** The times that are ahead or due. `wasReminded` says that the device already has a reminder of `deadline`. */
export function listReminderTimes(
  deadline: Deadline,
  {
    leadDays,
    wasReminded,
  }: { leadDays: readonly number[]; wasReminded: boolean },
  now: Date,
): ReminderTime[] {
  if (getEndTime(deadline) <= now) return [];
  const dueTime = getDueTime(deadline);
  const times = [...new Set(leadDays)]
    .filter((dayCount) => dayCount > 0)
    .map((dayCount) => ({
      suffix: String(dayCount),
      fireAt: fromBrasiliaTime(addDays(deadline.date, -dayCount), MORNING_TIME),
    }))
    .filter(({ fireAt }) => now.getTime() - fireAt.getTime() < MAX_DELAY_MS);
  if (deadline.kind === 'reminder')
    times.push({ suffix: 'due', fireAt: dueTime });

  const hasNoReminder = times.length === 0 && !wasReminded;
  if ((leadDays.includes(0) || hasNoReminder) && now < dueTime)
    times.push({ suffix: '0', fireAt: getFinalTime(deadline, now) });
  return times;
}
