import {
  type AgendaSources,
  type Deadline,
  DEADLINE_KIND_LABELS,
  listDeadlines,
} from '../agenda';
import type { UserSettings } from '../settings';
import {
  countDaysBetween,
  formatShortDate,
  type Instant,
  MINUTE_MS,
  toBrasiliaDate,
  toBrasiliaTime,
} from '../time';
import { buildCompanyLink, buildTenderPath } from './company-link';
import type { Notice, NoticeKind } from './notice';
import { getDueTime, getEndTime, listReminderTimes } from './reminder-times';

export interface ReminderNotice extends Notice {
  /** At or before now when the reminder is due. */
  fireAt: Instant;
  /** Until then, `id` must stay in `handledIds` once it has been shown. */
  endsAt: Instant;
}

export interface ReminderInput {
  companyId: string;
  /** Shown to a user who has several companies. */
  companyName: string | undefined;
  sources: AgendaSources;
  settings: Pick<UserSettings, 'notifPrefs' | 'reminderLeadDays'>;
  /** The reminders that the device has shown, or gets by the other route. */
  handledIds: readonly string[];
}

export function getNoticeKind({ kind }: Deadline): NoticeKind {
  return kind === 'expiry' ? 'documents' : 'deadlines';
}

/** Includes the due time, so that a moved deadline gets new reminders. */
function buildIdPrefix(deadline: Deadline): string {
  return `${deadline.key}:${Math.floor(getDueTime(deadline).getTime() / MINUTE_MS)}:`;
}

function readIdPrefix(id: string): string {
  return id.slice(0, id.lastIndexOf(':') + 1);
}

/** The in-app path of the tender, document or reminder behind a deadline. */
export function buildDeadlinePath({
  kind,
  sourceId,
  controlNumber,
}: Deadline): string {
  if (kind === 'reminder') return `/agenda/lembrete?reminderId=${sourceId}`;
  if (controlNumber) return buildTenderPath(controlNumber);
  return `/cofre/documento/${sourceId}`;
}

/** `Propostas encerram amanhã às 09:00`, as read at `fireAt`. */
function buildTitle({ kind, date, dueAt }: Deadline, fireAt: Date): string {
  const label = DEADLINE_KIND_LABELS[kind];
  const timeText = dueAt ? ` às ${toBrasiliaTime(dueAt)}` : '';
  const fireDate = toBrasiliaDate(fireAt);
  const dayCount = countDaysBetween(fireDate, date);
  if (dayCount <= 1)
    return `${label} ${dayCount === 0 ? 'hoje' : 'amanhã'}${timeText}`;
  return `${label} em ${dayCount} dias (${formatShortDate(date, fireDate)})`;
}

/** One company's reminders that are ahead or due, for one device. The device and the server both use it. */
export function planReminders(
  { companyId, companyName, sources, settings, handledIds }: ReminderInput,
  now: Date,
): ReminderNotice[] {
  const handledIdSet = new Set(handledIds);
  const handledPrefixes = new Set(handledIds.map(readIdPrefix));

  function listNotices(deadline: Deadline): ReminderNotice[] {
    const idPrefix = buildIdPrefix(deadline);
    return listReminderTimes(
      deadline,
      {
        leadDays: settings.reminderLeadDays,
        wasReminded: handledPrefixes.has(idPrefix),
      },
      now,
    ).map(({ suffix, fireAt }) => ({
      id: idPrefix + suffix,
      kind: getNoticeKind(deadline),
      title: buildTitle(deadline, fireAt),
      body: [deadline.title, deadline.description, companyName]
        .filter(Boolean)
        .join('\n'),
      link: buildCompanyLink(buildDeadlinePath(deadline), companyId),
      fireAt: fireAt.toISOString(),
      endsAt: getEndTime(deadline).toISOString(),
    }));
  }

  return (
    listDeadlines(sources, now)
      // A challenge date is an estimate, and its closing has reminders of its own.
      .filter(
        (deadline) =>
          deadline.kind !== 'challenge' &&
          settings.notifPrefs[getNoticeKind(deadline)],
      )
      .flatMap(listNotices)
      .filter(({ id }) => !handledIdSet.has(id))
  );
}
