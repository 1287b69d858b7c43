import { TENDER_STATUS_NAMES } from '../tenders';
import {
  DAY_MS,
  formatDateTime,
  formatShortDate,
  getDateParts,
  getMonthStart,
  type Instant,
  toBrasiliaDate,
  toBrasiliaTime,
} from '../time';
import type { ChangeEvent, WatchedChange } from './change';

export interface ChangeDescription {
  /** `Adiada de 14 para 21 jan` */
  headline: string;
  /** The values before and after, a line for each, or the attachment's title. */
  detail: string;
  tone: 'primary' | 'warning' | 'danger';
}

/** `de 09:00 para 14:00`, `de 14 para 21 jan` or `de 28 jan para 4 fev`. */
function formatMove(before: Instant, after: Instant, now: Date): string {
  const beforeDate = toBrasiliaDate(before);
  const afterDate = toBrasiliaDate(after);
  if (beforeDate === afterDate)
    return `de ${toBrasiliaTime(before)} para ${toBrasiliaTime(after)}`;
  const today = toBrasiliaDate(now);
  const beforeText =
    getMonthStart(beforeDate) === getMonthStart(afterDate)
      ? getDateParts(beforeDate).day
      : formatShortDate(beforeDate, today);
  return `de ${beforeText} para ${formatShortDate(afterDate, today)}`;
}

function describeClosingChange(
  before: Instant | null,
  after: Instant | null,
  now: Date,
): ChangeDescription {
  const formatClosing = (closing: Instant | null): string =>
    closing ? formatDateTime(closing) : 'sem prazo';
  const detail = `Antes: ${formatClosing(before)}\nAgora: ${formatClosing(after)}`;
  if (!after) return { headline: 'Prazo retirado', detail, tone: 'warning' };
  if (!before) return { headline: 'Prazo definido', detail, tone: 'primary' };
  const move = formatMove(before, after, now);
  return Date.parse(after) > Date.parse(before)
    ? { headline: `Adiada ${move}`, detail, tone: 'warning' }
    : { headline: `Antecipada ${move}`, detail, tone: 'danger' };
}

export function describeChange(
  change: WatchedChange,
  now: Date,
): ChangeDescription {
  switch (change.kind) {
    case 'closing':
      return describeClosingChange(change.before, change.after, now);
    case 'attachments': {
      const { firstTitle, count } = change;
      return count === 1
        ? { headline: 'Novo anexo', detail: firstTitle, tone: 'primary' }
        : {
            headline: `${count} novos anexos`,
            detail: `${firstTitle} e mais ${count - 1}`,
            tone: 'primary',
          };
    }
    case 'status': {
      const statusName = TENDER_STATUS_NAMES[change.after];
      const detail = `Antes: ${TENDER_STATUS_NAMES[change.before]}\nAgora: ${statusName}`;
      if (change.after === 'published')
        return { headline: 'Retomada', detail, tone: 'primary' };
      return {
        headline: statusName,
        detail,
        tone: change.after === 'suspended' ? 'warning' : 'danger',
      };
    }
  }
}

/**
 * The change that a card shows. Buyers attach a notice of each postponement or
 * suspension, so an attachment does not hide another change of the day before it.
 */
export function findMainChange(
  events: readonly ChangeEvent[],
): WatchedChange | undefined {
  const [latestEvent] = events;
  if (!latestEvent) return undefined;
  const earliestMs = Date.parse(latestEvent.detectedAt) - DAY_MS;
  const changes = events
    .filter(({ detectedAt }) => Date.parse(detectedAt) >= earliestMs)
    .flatMap((event) => event.changes);
  return changes.find(({ kind }) => kind !== 'attachments') ?? changes[0];
}
