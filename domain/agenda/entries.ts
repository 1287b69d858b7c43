import { formatCount } from '../numbers';
import {
  addDays,
  type CalendarDate,
  formatShortDate,
  toBrasiliaDate,
  toBrasiliaTime,
} from '../time';
import {
  type AgendaSources,
  type Deadline,
  type DeadlineKind,
  isOverdue,
  listDeadlines,
} from './deadlines';

/** A deadline on its own day, or a warning of it on one of the user's lead days. */
export interface AgendaEntry {
  /** The same on every device and on the server. It changes when the deadline moves. */
  key: string;
  deadline: Deadline;
  /** In Brasília. */
  date: CalendarDate;
  /** 0 on the deadline's own day. */
  daysBefore: number;
}

function listDeadlineEntries(
  deadline: Deadline,
  leadDays: readonly number[],
  today: CalendarDate,
): AgendaEntry[] {
  // A challenge date is already an early warning of its closing.
  const offsets = deadline.kind === 'challenge' ? [0] : [0, ...leadDays];
  const dueTime = deadline.dueAt
    ? new Date(deadline.dueAt).toISOString()
    : deadline.date;
  return [...new Set(offsets)]
    .map((daysBefore) => ({
      key: `${deadline.key}:${dueTime}:${daysBefore}`,
      deadline,
      date: addDays(deadline.date, -daysBefore),
      daysBefore,
    }))
    .filter(({ date, daysBefore }) => daysBefore === 0 || date >= today);
}

/** Within a day: its own deadlines by the hour, then the warnings, nearest first. */
function getSortKey({ key, date, deadline }: AgendaEntry): string {
  return [date, deadline.date, deadline.dueAt ?? '', key].join(' ');
}

/** The agenda in chronological order. `leadDays` is the user's `reminderLeadDays`. */
export function buildAgendaEntries(
  sources: AgendaSources,
  leadDays: readonly number[],
  now: Date,
): AgendaEntry[] {
  const today = toBrasiliaDate(now);
  return listDeadlines(sources, now)
    .flatMap((deadline) => listDeadlineEntries(deadline, leadDays, today))
    .map((entry) => ({ entry, sortKey: getSortKey(entry) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ entry }) => entry);
}

export const DEADLINE_KIND_LABELS: Record<DeadlineKind, string> = {
  closing: 'Propostas encerram',
  challenge: 'Último dia para impugnar',
  expiry: 'Documento vence',
  reminder: 'Lembrete',
};

/** What happens and when, as read on the entry's day: `Documento vence em 7 dias (18 jan)`. */
export function describeEntry(
  { deadline, daysBefore }: AgendaEntry,
  now: Date,
): string {
  const { kind, date, dueAt } = deadline;
  const label = DEADLINE_KIND_LABELS[kind];
  const timeText = dueAt ? ` às ${toBrasiliaTime(dueAt)}` : '';
  const dueText = formatShortDate(date, toBrasiliaDate(now)) + timeText;
  if (isOverdue(deadline, now))
    return `${kind === 'expiry' ? 'Venceu em' : 'Era para'} ${dueText}`;
  if (daysBefore === 0) return label + timeText;
  return `${label} em ${formatCount(daysBefore, 'dia', 'dias')} (${dueText})`;
}
