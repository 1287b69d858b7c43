import { replaceNumberWords } from './number-words';

// "dez" is also the number ten.
const DECEMBER_ABBREVIATION =
  /(?<=\d(?:[/ -]| de ))dez(?=\.?(?:[/ -]| de )\d{4})/g;

// "as 09:14:07" and "7h45"
const TIME =
  /\b(?:as )?\d{1,2}(?::\d\d(?::\d\d)?|h ?\d\d(?:m(?:in)?(?:\d\ds?)?)?)(?: ?(?:horas|hrs?|hs?)\b)?/g;
const WEEKDAY =
  /\b(?:(?:segunda|terca|quarta|quinta|sexta)[ -]?feira|sabado|domingo)\b,?/g;

/** Applied in order, after numbers in words have become digits. */
const REPLACEMENTS: [RegExp, string][] = [
  // "90 (90) dias" and "90 (90 dias)"
  [/(?<=\do?) ?\( ?\d+( dias| meses)? ?\)/g, '$1'],
  // "60o (sexagesimo) dia"
  [/(?<=\do?) ?\([a-z\d ]{1,40}\)(?= ?(?:dia|mes|ano))/g, ''],
  // "validade (dias): 90"
  [/(?:\((?:em )?|\bem )(dias|meses)\)?:? (\d{1,3})\b/g, '$2 $1'],
  // "ate o ultimo dia do exercicio de 2026"
  [/(?:ultimo dia|fim|final) do (?:exercicio|ano) de (?=\d{4})/g, 'dia 31/12/'],
  // "23 dias do mes de novembro do ano de 2.026"
  [/(?<=\do?)(?: dias?| dia\(s\))? do mes de | do ano de /g, ' de '],
  [/(?<= de 2)\.(?=0\d\d\b)/g, ''],
  // "as 14:02 de 18/11/2026"
  [new RegExp(`${TIME.source} de (?=\\d)`, 'g'), ' em '],
  [TIME, ' '],
  [WEEKDAY, ' '],
  [
    /[(<]?(?:data e hora|hora e data|hora|horario)(?: oficial)? de brasilia[)>]?/g,
    ' ',
  ],
  // "validade (lei no 3938/66, art. 158):"
  [/\((?:conforme|nos termos|lei|decreto|portaria|art)\b[^)]{0,80}\)/g, ' '],
  [/ +/g, ' '],
];

/** Writes numbers as digits and drops times and notes, so that a label stands next to its date. */
export function simplifyDateText(normalizedText: string): string {
  let text = replaceNumberWords(
    normalizedText.replace(DECEMBER_ABBREVIATION, 'dezembro'),
  );
  for (const [pattern, replacement] of REPLACEMENTS)
    text = text.replace(pattern, replacement);
  return text;
}
