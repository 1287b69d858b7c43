import type { CalendarDate } from '@tender-finder/domain/time';
import type { CertificateReading } from '@tender-finder/domain/vault';
import type { DateRole } from './date-tokens';
import { isAfterPlaceName, labelDates, type LabelledDate } from './label-dates';
import { addDuration, type Duration, readDuration } from './read-duration';
import { simplifyDateText } from './simplify-date-text';

type CertificateDates = Pick<
  CertificateReading,
  'issuedAt' | 'expiresAt' | 'expirySource'
>;

const RANGE_SEPARATOR = /^[ ,]*(?:ao?|ate|e|-)(?: o)?(?: dia| a data de)?:? ?$/;

/** As in "válida somente com o selo". It must not claim a date that stands nearby. */
const LABEL_WITHOUT_DATE =
  /\b(?:validade|valid[ao])(?=:? (?:indetermin|somente|apenas|para|mediante|em todo|condicion|(?:se|com|sem)\b))(?![^.]{0,80}\bate\b)/g;

function findRange(
  text: string,
  dates: LabelledDate[],
): { start: CalendarDate; end: CalendarDate } | undefined {
  for (const [index, first] of dates.entries()) {
    const second = dates[index + 1];
    const isValidity = first.role === 'expiry' || first.role === 'start';
    if (
      isValidity &&
      second &&
      second.date > first.date &&
      RANGE_SEPARATOR.test(text.slice(first.end, second.start))
    )
      return { start: first.date, end: second.date };
  }
  return undefined;
}

/** The date of the closing "place, date" line. */
function findSignatureDate(
  text: string,
  dates: LabelledDate[],
): CalendarDate | undefined {
  const candidates = dates.filter(
    (token) => !token.role && isAfterPlaceName(text, token),
  );
  const isInWords = ({ start, end }: LabelledDate): boolean =>
    text.slice(start, end).includes(' de ');
  return (candidates.findLast(isInWords) ?? candidates.at(-1))?.date;
}

/**
 * In a table, other cells separate the labels from their values. The dates are
 * then the only ones without a role, and the earlier is the issue date.
 */
function inferTableDates(
  text: string,
  dates: LabelledDate[],
  statedIssueDate: CalendarDate | undefined,
  duration: Duration | undefined,
): CalendarDate[] {
  const hasExpiryLabel = /\b(?:validade|valid[ao] ate)\b/.test(text);
  const hasIssueLabel = /\b(?:emissao|expedicao|emitid[ao] em)\b/.test(text);
  const lacksIssueDate =
    !statedIssueDate && (hasIssueLabel || duration !== undefined);
  const expectedCount = Number(hasExpiryLabel) + Number(lacksIssueDate);
  const unusedDates = new Set(
    dates
      .filter(({ role, date }) => !role && date !== statedIssueDate)
      .map(({ date }) => date),
  );
  if (unusedDates.size > expectedCount) return [];
  // An issue date that stands just before the expiry label was paired with it.
  if (lacksIssueDate && unusedDates.size === 1) {
    for (const { role, date } of dates)
      if (role === 'expiry') unusedDates.add(date);
  }
  return [...unusedDates].sort();
}

export function readDates(normalizedText: string): CertificateDates {
  const simplifiedText = simplifyDateText(normalizedText);
  const duration = readDuration(simplifiedText);
  const text = simplifiedText.replace(LABEL_WITHOUT_DATE, 'prazo');
  const dates = labelDates(text);
  const findDate = (role: DateRole, after = ''): CalendarDate | undefined =>
    dates.find((token) => token.role === role && token.date > after)?.date;

  const range = findRange(text, dates);
  if (range)
    return {
      issuedAt: findDate('issue') ?? range.start,
      expiresAt: range.end,
      expirySource: 'range',
    };

  const statedIssueDate =
    findDate('issue') ?? findSignatureDate(text, dates) ?? findDate('start');
  const tableDates = inferTableDates(text, dates, statedIssueDate, duration);
  const issuedAt =
    statedIssueDate ?? tableDates[0] ?? findDate('print') ?? null;

  // The text may also quote a licence's expiry. The earliest date is the safe one.
  const [printedDate] = dates
    .filter(({ role, date }) => role === 'expiry' && date > (issuedAt ?? ''))
    .map(({ date }) => date)
    .sort();
  if (printedDate)
    return { issuedAt, expiresAt: printedDate, expirySource: 'printed' };
  if (issuedAt && duration)
    return {
      issuedAt,
      expiresAt: addDuration(issuedAt, duration),
      expirySource: 'duration',
    };

  const expiresAt =
    issuedAt &&
    (findDate('due', issuedAt) ??
      tableDates.find((date) => date > issuedAt) ??
      null);
  return { issuedAt, expiresAt, expirySource: expiresAt ? 'printed' : 'none' };
}
