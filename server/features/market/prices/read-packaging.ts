import { readTokens, type Token } from '../../search';
import { COUNTED_TERMS, isPackClass, UNIT_CLASSES } from './lexicon';
import { type Measure, readMeasures } from './measures';

interface SupplyUnit {
  /** A name in `UNIT_CLASSES`, else the unit's own words. Empty when unknown. */
  unitClass: string;
  /** The content: the 2 ml of `Ampola 2,00 ML`. */
  measures: Measure[];
  packSize: number | undefined;
}

const CONTENT_PREPOSITIONS = ['com', 'c', 'contendo'];
// As a whole unit, the preposition "com" abbreviates "comprimido".
const TABLET_ABBREVIATION = /^com?\.?$/i;

/** The number in `100 unidades`, `caixa com 100` or `CX C100`. */
export function findPackSizeToken(tokens: Token[]): Token | undefined {
  const getTerm = (index: number): string => tokens[index]?.term ?? '';
  const isPack = (index: number): boolean =>
    isPackClass(UNIT_CLASSES.get(getTerm(index)));
  return tokens.find(({ term }, index) => {
    if (/^c\d+$/.test(term)) return isPack(index - 1);
    return (
      /^\d{1,6}$/.test(term) &&
      (COUNTED_TERMS.has(getTerm(index + 1)) ||
        (isPack(index - 2) &&
          CONTENT_PREPOSITIONS.includes(getTerm(index - 1))))
    );
  });
}

export function toPackSize(token: Token | undefined): number | undefined {
  const packSize = Number(token?.term.replace('c', ''));
  return packSize > 1 ? packSize : undefined;
}

/** The most specific word wins: `Frasco-Ampola`, `Unidade 1.0 Comprimido`. */
function classifyUnit(words: string[]): string {
  const classes = words.flatMap((word) => UNIT_CLASSES.get(word) ?? []);
  if (!isPackClass(classes[0]) && classes.includes('ampoule')) return 'ampoule';
  return (
    classes.find((unitClass) => unitClass !== 'piece') ??
    classes[0] ??
    words.join(' ')
  );
}

export function readSupplyUnit(unit: string): SupplyUnit {
  const tokens = readTokens(
    unit
      .replace(/metros?\s*quadrados?/i, 'm2')
      .replace(/metros?\s*c[uú]bicos?/i, 'm3'),
  );
  const words = tokens
    .filter(({ kind }) => kind === 'word')
    .map(({ term }) => term);
  return {
    unitClass: TABLET_ABBREVIATION.test(unit) ? 'tablet' : classifyUnit(words),
    measures: tokens
      .filter((token) => token.measure)
      .flatMap((token) => readMeasures(unit, token)),
    packSize: toPackSize(findPackSizeToken(tokens)),
  };
}
