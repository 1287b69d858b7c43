import {
  type DateRole,
  type DateToken,
  findDateTokens,
  findLabelTokens,
  type LabelToken,
} from './date-tokens';

type Token = DateToken | LabelToken;

export type LabelledDate = DateToken & { role?: DateRole };

/** What may stand between the labels and dates of one form or sentence. */
const CONNECTOR =
  /^(?:[ :,;|()=/-]|\b(?:a|as|aos?|o|e|em|n[ao]|d[aeo]|dest[ae]|dia|data|dt|hora|ate|final|limite|presente|certidao|certificado|documento)\b)*$/;

// As in "emitida gratuitamente pela internet em".
const MAX_CLAUSE_LENGTH = 120;
const CLAUSE_ENDINGS: Partial<Record<DateRole, RegExp>> = {
  issue: /\b(?:em|dia|aos|data de):? ?$/,
  print: /\bem:? ?$/,
  expiry:
    /\b(?:ate|(?:encerra|termina|finda)(?:-?se)? (?:em|no dia))(?: o dia| a data de)?:? ?$/,
};
const SENTENCE_END = /(?<!\b(?:arts?|no?|ltda))\. /;

function isDateToken(token: Token): token is DateToken {
  return 'date' in token;
}

/** Splits the tokens into runs that only connectors separate. */
function groupAdjacentTokens(text: string, tokens: Token[]): Token[][] {
  const groups: Token[][] = [];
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
function pairInOrder(group: Token[]): Map<DateToken, DateRole | undefined> {
  const dates = group.filter(isDateToken);
  const labels = group.filter((token) => 'role' in token);
  if (dates.length !== labels.length) return new Map();
  return new Map(dates.map((date, index) => [date, labels[index]?.role]));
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
  const tokens = [...dates, ...labels].sort((a, b) => a.start - b.start);
  const pairedRoles = new Map(
    groupAdjacentTokens(text, tokens).flatMap((group) => [
      ...pairInOrder(group),
    ]),
  );
  return dates.map((date) => ({
    ...date,
    role: pairedRoles.get(date) ?? findClauseRole(text, labels, date),
  }));
}
