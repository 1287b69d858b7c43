import { foldText } from '@tender-finder/domain/text';
import {
  type CalendarDate,
  MONTH_NAMES,
  parseDate,
} from '@tender-finder/domain/time';

/** `print` and `due` are weaker hints of the issue and of the expiry date. */
export type DateRole = 'issue' | 'expiry' | 'start' | 'print' | 'due' | 'other';

export interface Span {
  start: number;
  end: number;
}
export type DateToken = Span & { date: CalendarDate };
export type LabelToken = Span & { role: DateRole };

const MONTH = MONTH_NAMES.map(foldText)
  .flatMap((name) => [name, name.slice(0, 3)])
  .join('|');

const DATE = new RegExp(
  [
    String.raw`(?<![\d/]|\d[.-])\d{1,2}([/.-])\d{1,2}\1(?:19|20)\d\d(?!\d)`,
    String.raw`(?<![\d/.-])\d{1,2}/\d{1,2}/\d\d(?![\d/])`,
    String.raw`(?<![\d/.-])20\d\d-\d\d-\d\d(?![\d-])`,
    String.raw`(?<!\d)\d{1,2}o?(?: de | ?[/-] ?| )(?:${MONTH})\.?(?: de | ?[/-] ?| )\d{4}(?!\d)`,
  ].join('|'),
  'g',
);

// As in "Portaria Conjunta RFB/PGFN nº 1.751, de 2/10/2014".
const LEGAL_CITATION =
  /\b(?:lei|lc|dec(?:reto)?|port(?:aria)?|instrucao|in|res(?:olucao)?|provimento|ato|ordem de servico|medida provisoria|comunicado|norma)\b[^\d:]{0,50}\d[\d./-]*[a-z/-]{0,10}\d{0,4}(?:,? (?:de|publicad[ao] em)|,| -) $/;

/** The first role whose pattern matches at a position wins. */
const LABEL_PATTERNS: Record<DateRole, RegExp> = {
  other:
    /anteriores a|abertura|constituicao|nascimento|inicio d[aeo]s? atividades?|data d[ae] (?:situacao|inscricao|cadastro)(?: cadastral)?|(?:atualizad|distribuid|ajuizad|inscrit|apurad|vencid|lancad|pag|cadastrad|pesquisad)[ao]s? (?:em|ate)|periodo|desde/,
  start:
    /inicio d[ae] (?:validade|vigencia)|(?:valid[ao] )?a (?:partir|contar) d[eo](?= (?:dia )?\d)/,
  expiry:
    /(?:(?:fim|termino) d[ae] )?(?:validade|vigencia)|valid[ao]|vigente|vigora(?:ra)?|expira(?:ra|cao)?|vence(?:ra)?|(?:efeitos|eficacia|vale|valera|(?:utilizad|usad|aceit)[ao]) ate/,
  issue:
    /emissao|expedicao|geracao|(?:emitid|expedid|gerad|lavrad|passad|extraid|datad|finalizad|fornecid|liberad)[ao]|liberacao|data da certidao|certidao no?\.? [\d./-]+,? de(?= \d)/,
  print:
    /impress(?:ao|[ao])|obtid[ao]|assinad[ao]|data(?: ?(?:e|\/) ?hora)?(?= ?:)/,
  due: /vencimento/,
};

const LABEL = new RegExp(
  Object.entries(LABEL_PATTERNS)
    .map(([role, { source }]) => `(?<![a-z])(?<${role}>${source})(?![a-z])`)
    .join('|'),
  'g',
);

/** Every date except those of laws. */
export function findDateTokens(text: string): DateToken[] {
  return [...text.matchAll(DATE)].flatMap(({ 0: dateText, index: start }) => {
    const date = parseDate(dateText);
    const isCitation = LEGAL_CITATION.test(
      text.slice(Math.max(0, start - 100), start),
    );
    return date && !isCitation
      ? { date, start, end: start + dateText.length }
      : [];
  });
}

export function findLabelTokens(text: string): LabelToken[] {
  const roles = Object.keys(LABEL_PATTERNS) as DateRole[];
  return [...text.matchAll(LABEL)].map(
    ({ 0: label, index: start, groups }) => ({
      role: roles.find((role) => groups?.[role]) ?? 'other',
      start,
      end: start + label.length,
    }),
  );
}
