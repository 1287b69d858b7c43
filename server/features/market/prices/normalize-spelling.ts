const NUMBER = String.raw`\d+(?:[.,]\d+)*`;
const DOSE_UNIT = '(?:mcg|mg|ui)';
const DENOMINATOR = String.raw`\s*/\s*(?:${NUMBER}\s*)?(?:ml|g)\b`;

/** `20+12,5 mg`, `(15 + 6) mg`, `450/50 mg` or `250 mg + 62,5 mg/5 ml`. */
const COMBINED_DOSES = new RegExp(
  String.raw`(?<![\d.,])((?:${NUMBER}\s*(?:${DOSE_UNIT}\s*)?[+/]\s*){1,3}${NUMBER})\)?\s*(${DOSE_UNIT})\b(${DENOMINATOR})?`,
  'gi',
);

/** Buyers' shorthands, and what the readers of this feature expect instead. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // A stock code: `Código ABC: 6573`.
  [/\bc[oó]d(?:igo)?\b\.?(?: \p{L}+:)?[ :]*\d+/giu, ' '],
  // The federal catalogue numbers its attributes: `material 1: algodão`.
  [
    /\b(tipo|material|gramatura|componentes?|adicionais|aplicação) \d ?:/gi,
    '$1:',
  ],
  [/(?<=\d ?)(?:u\.i\b\.?|u(?= ?\/ ?ml))/gi, 'ui'],
  // Anvisa's presentations: `500 MG COM REV`.
  [/(?<=mc?g) com(?= rev| lib| ct|\.?$)/gi, ' comprimido'],
  [
    /\b(?:lib(?:era[cç][aã]o|\.)? (?:prol|contr|retard|lent|modif|estend)\p{L}*|retard)/giu,
    'xr',
  ],
  // `PCT/12`, and a closing `C/30`.
  [/\b(cx|pct|caixa|pacote) ?\/ ?(?=\d)/gi, '$1 com '],
  [/\bc\/ ?(\d+)\.?$/gi, 'com $1 unidades'],
];

/** Shorter words that sound alike are often different things: cloreto, clorito. */
const MIN_FOLDED_WORD_LENGTH = 8;
const LETTER_FOLDS: Record<string, string> = { e: 'i', y: 'i', z: 's', m: 'n' };

function expandDoses(
  _match: string,
  doses: string,
  unit: string,
  denominator = '',
): string {
  return doses
    .split(/\s*[+/]\s*/)
    .map((dose) => `${dose}${/\d$/.test(dose) ? unit : ''}${denominator}`)
    .join(' + ');
}

export function expandShorthands(description: string): string {
  let text = description.replace(COMBINED_DOSES, expandDoses);
  for (const [pattern, replacement] of REPLACEMENTS)
    text = text.replace(pattern, replacement);
  return text;
}

/** Gives one spelling to "risperidona" and "resperidona", or "diazepam" and "diazepan". */
export function foldSpelling(term: string): string {
  if (term.length < MIN_FOLDED_WORD_LENGTH) return term;
  return term
    .replace(/[aeo]$/, '')
    .replace(/[eyzm]/g, (letter) => LETTER_FOLDS[letter] ?? letter)
    .replace(/(.)\1/g, '$1');
}
