import type { CalendarDate } from '@tender-finder/domain/time';
import type { CertificateReading } from '@tender-finder/domain/vault';
import type { DateRole } from './date-tokens';
import { labelDates, type LabelledDate } from './label-dates';
import { addDuration, readDuration } from './read-duration';
import { simplifyDateText } from './simplify-date-text';

type CertificateDates = Pick<
  CertificateReading,
  'issuedAt' | 'expiresAt' | 'expirySource'
>;

const RANGE_SEPARATOR = /^ ?(?:a|ate|e|ao dia|-):? ?$/;
// "Vila Exemplo (MG), em " before a date.
const PLACE_PREFIX = /[a-z)] ?(?:,| -|\/[a-z]{2})(?: em| aos?| no dia)? $/;

const NON_DATE_VALUE =
  /(?:de |por |ate )?\d+ ?(?:dia|mes|ano)|indetermin|somente|apenas|para|mediante|em todo|condicion|(?:se|com|sem)\b/;
const END_DATE_CLAUSE = /[^.]{0,80}\bate\b[a-z :]{0,12}\d+(?:[/.-]|o? de )/;
/** As in "Validade: 90 dias". It must not claim a date that happens to stand nearby. */
const LABEL_WITHOUT_DATE = new RegExp(
  `\\b(?:validade|valid[ao])\\b(?= ?(?:(?:d[ao]|dest[ae]) [a-z]+ ?)?:? ?(?:${NON_DATE_VALUE.source}))(?!${END_DATE_CLAUSE.source})`,
  'g',
);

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
    ({ role, start }) =>
      !role && PLACE_PREFIX.test(text.slice(Math.max(0, start - 20), start)),
  );
  const isInWords = ({ start, end }: LabelledDate): boolean =>
    text.slice(start, end).includes(' de ');
  return (candidates.findLast(isInWords) ?? candidates.at(-1))?.date;
}

/**
 * In a table, other cells separate the labels from their values. The dates are
 * then the only ones without a role, and the earlier is the issue date.
 */
function inferTableDates(text: string, dates: LabelledDate[]): CalendarDate[] {
  const hasExpiryLabel = /\b(?:validade|valid[ao] ate)\b/.test(text);
  const hasIssueLabel =
    /\b(?:emissao|expedicao|emitid[ao] em)\b/.test(text) &&
    !dates.some(({ role }) => role === 'issue');
  const labelCount = Number(hasExpiryLabel) + Number(hasIssueLabel);
  const unlabelledDates = new Set(
    dates.filter(({ role }) => !role).map(({ date }) => date),
  );
  return unlabelledDates.size <= labelCount ? [...unlabelledDates].sort() : [];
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

  const tableDates = inferTableDates(text, dates);
  const issuedAt =
    findDate('issue') ??
    findSignatureDate(text, dates) ??
    findDate('start') ??
    tableDates[0] ??
    findDate('print') ??
    null;

  const printedDate = findDate('expiry', issuedAt ?? '');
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
