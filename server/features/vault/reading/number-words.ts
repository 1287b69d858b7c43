const UNITS =
  'zero um dois tres quatro cinco seis sete oito nove dez onze doze treze quatorze quinze dezesseis dezessete dezoito dezenove';
const TENS =
  'vinte trinta quarenta cinquenta sessenta setenta oitenta noventa cem';

const WORD_VALUES = new Map([
  ...UNITS.split(' ').map((word, index) => [word, index] as const),
  ...TENS.split(' ').map((word, index) => [word, 20 + index * 10] as const),
  ...Object.entries({
    primeiro: 1,
    hum: 1,
    catorze: 14,
    cento: 100,
    duzentos: 200,
    trezentos: 300,
    'dois mil': 2000,
  }),
]);

// Longest first, so that "dois mil" is tried before "dois".
const WORD = `\\b(?:${[...WORD_VALUES.keys()].sort((a, b) => b.length - a.length).join('|')})\\b`;
const NUMBER_IN_WORDS = new RegExp(`${WORD}(?: e ${WORD})*`, 'g');

/** Turns `cento e oitenta` into `180`, in folded text. Covers days, durations and years. */
export function replaceNumberWords(text: string): string {
  return text.replace(NUMBER_IN_WORDS, (words) =>
    String(
      words
        .split(' e ')
        .reduce((sum, word) => sum + (WORD_VALUES.get(word) ?? 0), 0),
    ),
  );
}
