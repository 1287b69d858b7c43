import { foldText } from '@tender-finder/domain/text';

const HYPHENATED_LINE_BREAK = /(?<=[a-z])-\s*\n\s*(?=[a-z])/g;
// A line may break after any separator of a date or a CNPJ.
const SPLIT_NUMBER =
  /(?<=\d)(?<!\d{4}) ?(\/)\s{0,2}(?=\d)|(?<=\d)([.-])\n(?=\d)/g;
// Titles are often letter-spaced.
const SPACED_TITLE_WORD = new RegExp(
  ['certidao', 'certifico', 'certifica', 'negativa', 'positiva']
    .map((word) => [...word].join(' '))
    .join('|'),
  'g',
);

/** One line of lower-case text without accents, whatever the original layout. */
export function normalizeText(text: string): string {
  return foldText(text)
    .replace(/[\u00ad\u2010-\u2015\u2212]/g, '-')
    .replaceAll('°', 'o')
    .replace(HYPHENATED_LINE_BREAK, '')
    .replace(SPLIT_NUMBER, '$1$2')
    .replace(/\.{2,}|_+/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(SPACED_TITLE_WORD, (word) => word.replaceAll(' ', ''))
    .trim();
}
