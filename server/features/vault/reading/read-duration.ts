import {
  addDays,
  addMonths,
  type CalendarDate,
} from '@tender-finder/domain/time';

export interface Duration {
  count: number;
  unit: string;
}

// Business days depend on local holidays, so such a period is left unread.
export const DURATION = /\b(\d{1,3})o?\)? ?(dia|mes|ano)(?:e?s)?\b(?! uteis)/g;

const VALIDITY_WORD =
  /valid[ao]\b|validade|valera|\bvale\b|vig[eo]|eficacia|expira|vence|caduca|\bprazo(?: da certidao)? ?:|efeitos? (?:por|pelo|durante|apos)/;
// Periods for checking the certificate online, of a search, or of a payment plan.
const OTHER_PERIOD_WORD =
  /autentici|confirmad|verificad|conferid|consultad|validad[ao]|disponivel|ultim[ao]s|pesquis|busca|parcela|regulariz|recurso/;
const PERIOD_WORD = new RegExp(
  `${OTHER_PERIOD_WORD.source}|(${VALIDITY_WORD.source})`,
  'g',
);
const COUNTED_FROM_ISSUE =
  /^.{0,25}\b(?:contad|contar|partir|apos|da\b).{0,30}(?:emissao|expedicao)/;
// As in "a validade desta certidão, cuja autenticidade pode ser confirmada, é de".
const RELATIVE_CLAUSE = /, (?:cuj[ao]|que|a qual) [^,]*,/g;
const CONTEXT_LENGTH = 120;

/** The period of validity, in text from `simplifyDateText`. */
export function readDuration(text: string): Duration | undefined {
  for (const { 0: match, 1: count, 2: unit = '', index } of text.matchAll(
    DURATION,
  )) {
    const textBefore = text
      .slice(Math.max(0, index - CONTEXT_LENGTH), index)
      .replace(RELATIVE_CLAUSE, '');
    const textAfter = text.slice(index + match.length);
    const nearestWord = [...textBefore.matchAll(PERIOD_WORD)].at(-1);
    const isValidity = nearestWord
      ? nearestWord[1] !== undefined
      : COUNTED_FROM_ISSUE.test(textAfter);
    if (isValidity || textAfter.startsWith(' de validade'))
      return { count: Number(count), unit };
  }
  return undefined;
}

export function addDuration(
  date: CalendarDate,
  { count, unit }: Duration,
): CalendarDate {
  if (unit === 'dia') return addDays(date, count);
  return addMonths(date, unit === 'ano' ? count * 12 : count);
}
