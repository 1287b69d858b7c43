import {
  type DateRole,
  type DateToken,
  findDateTokens,
  findLabelTokens,
  type LabelToken,
  type Span,
} from './date-tokens';
import { DURATION } from './read-duration';

export type LabelledDate = DateToken & { role?: DateRole };

/** What may stand between the labels and dates of one form or sentence. */
const CONNECTOR =
  /^(?:[ :,;|()=/-]|\b(?:a|as|aos?|o|e|em|n[ao]|d[aeo]|dest[ae]|dia|data|dt|hora|ate|por|pelo|prazo|final|limite|presente|certidao|certificado|documento)\b)*$/;

// As in "emitida gratuitamente pela internet em".
const MAX_CLAUSE_LENGTH = 120;
const CLAUSE_ENDINGS: Partial<Record<DateRole, RegExp>> = {
  issue: /\b(?:em|dia|aos|data de):? ?$/,
  print: /\bem:? ?$/,
  expiry:
    /\b(?:ate|(?:encerra|termina|finda)(?:-?se)? (?:em|no dia))(?: o dia| a data de)?:? ?$/,
};
const SENTENCE_END = /(?<!\b(?:arts?|no?|ltda|dec|res|port|inc|pref|mun))\. /;

// "Vila Exemplo (MG), em " before a date.
const PLACE_PREFIX =
  /[a-z)] ?(?:,| -|\/[a-z]{2}|\([a-z]{2}\))(?: em| aos?| no dia)? $/;

export function isAfterPlaceName(text: string, { start }: Span): boolean {
  return PLACE_PREFIX.test(text.slice(Math.max(0, start - 20), start));
}

/** Splits the tokens into runs that only connectors separate. */
function groupAdjacentTokens(text: string, tokens: Span[]): Span[][] {
  const groups: Span[][] = [];
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    if (!previous || !CONNECTOR.test(text.slice(previous.end, token.start)))
      groups.push([]);
    groups.at(-1)?.push(token);
  });
  return groups;
}

/**
 * Pairs labels and dates in order, which reads "label date label date", a row
 * of labels above a row of dates, and both with the dates first.
 */
function pairInOrder(
  text: string,
  group: Span[],
): [Span, DateRole | undefined][] {
  const labels = group.filter((token): token is LabelToken => 'role' in token);
  const values = group.filter((token) => !('role' in token));
  // A closing "place, date" line, or any surplus date, may precede the fields.
  const [firstValue] = values;
  if (
    firstValue &&
    firstValue === group[0] &&
    (values.length > labels.length || isAfterPlaceName(text, firstValue))
  )
    values.shift();
  if (values.length !== labels.length) return [];
  return values.map((value, index) => [value, labels[index]?.role]);
}

/** The role of the nearest earlier label whose clause runs up to `date`. */
function findClauseRole(
  text: string,
  labels: LabelToken[],
  date: DateToken,
): DateRole | undefined {
  return labels.findLast(({ end, role }) => {
    if (end > date.start || date.start - end > MAX_CLAUSE_LENGTH) return false;
    const clause = text.slice(end, date.start);
    return (
      CONNECTOR.test(clause) ||
      (CLAUSE_ENDINGS[role]?.test(clause) && !SENTENCE_END.test(clause))
    );
  })?.role;
}

export function labelDates(text: string): LabelledDate[] {
  const dates = findDateTokens(text);
  const labels = findLabelTokens(text);
  // A period such as "90 dias" is also a label's value.
  const periods = [...text.matchAll(DURATION)].map(({ 0: period, index }) => ({
    start: index,
    end: index + period.length,
  }));
  const tokens = [...dates, ...labels, ...periods].sort(
    (a, b) => a.start - b.start,
  );
  const pairedRoles = new Map(
    groupAdjacentTokens(text, tokens).flatMap((group) =>
      pairInOrder(text, group),
    ),
  );
  return dates.map((date) => ({
    ...date,
    role: pairedRoles.get(date) ?? findClauseRole(text, labels, date),
  }));
}
