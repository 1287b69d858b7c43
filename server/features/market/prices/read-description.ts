import {
  analyzeText,
  findSubject,
  HEADS,
  readTokens,
  type Token,
} from '../../search';
import {
  DOSAGE_FORMS,
  type DosageForm,
  LABEL_TERMS,
  MINERAL_TERMS,
  PRESENTATION_TERMS,
  SALT_TERMS,
  SIZE_TERMS,
} from './lexicon';
import { isDose, type Measure, readMeasures } from './measures';
import { expandShorthands } from './normalize-spelling';
import { findPackSizeToken, toPackSize } from './read-packaging';

export interface Description {
  words: string[];
  /**
   * A `single` name is one word and then a dose. The first word of a `compound`
   * alone is another product: a "cadeira de rodas" is no "cadeira".
   */
  nameKind: 'single' | 'compound' | undefined;
  measures: Measure[];
  form: DosageForm | undefined;
  packSize: number | undefined;
}

// Deep in a specification, a number or a form describes a part of the product,
// a standard or the shipping box. Offsets count the words read so far.
const MAX_OFFSETS = { measure: 20, form: 14, size: 12, bareNumber: 8 };
// Longer numbers are the buyer's stock codes.
const MAX_BARE_NUMBER_LENGTH = 4;
// Measures are compared pairwise, and a table of numbers has few words to end the reading.
const MAX_MEASURE_COUNT = 40;
const MAX_COMPOUND_TOKEN_COUNT = 4;

/** Skips prefixes such as `Lote 1 -` and `0012781 -`. */
function readTokensFromSubject(text: string): Token[] {
  const tokens = readTokens(text);
  const [firstToken] = findSubject(tokens, 'item').keys();
  return firstToken ? tokens.slice(tokens.indexOf(firstToken)) : [];
}

function isMeasure({ term, measure }: Token, offset: number): boolean {
  return (
    measure !== undefined ||
    (offset < MAX_OFFSETS.bareNumber && term.length <= MAX_BARE_NUMBER_LENGTH)
  );
}

function isOptionalSalt(tokens: Token[], index: number): boolean {
  return (
    SALT_TERMS.has(tokens[index]?.term ?? '') &&
    !tokens.slice(index, index + 4).some(({ term }) => MINERAL_TERMS.has(term))
  );
}

function isProductWord(term: string, offset: number): boolean {
  if (LABEL_TERMS.has(term)) return false;
  return (
    offset === 0 ||
    !(
      PRESENTATION_TERMS.has(term) ||
      DOSAGE_FORMS.has(term) ||
      SIZE_TERMS.has(term)
    )
  );
}

/** The analyser takes the head role from the "água" of "água sanitária". */
function startsWithCompound(text: string, tokens: Token[]): boolean {
  const nameTokens = tokens.slice(0, MAX_COMPOUND_TOKEN_COUNT);
  const name = text.slice(nameTokens[0]?.start, nameTokens.at(-1)?.end);
  const role = analyzeText(name).get(tokens[0]?.term ?? '');
  return role !== undefined && !(role & HEADS);
}

/** The `g` of `20 mg/g` and the `p` of `21% p/p` are not sizes. */
function isSize(text: string, { term, start }: Token): boolean {
  return (
    SIZE_TERMS.has(term) && !/(mg|ui|%.*p) ?\/ ?$/i.test(text.slice(0, start))
  );
}

export function readDescription(description: string): Description {
  const text = expandShorthands(description);
  const tokens = readTokensFromSubject(text);
  const packSizeToken = findPackSizeToken(tokens);
  const words = new Set<string>();
  const measures: Measure[] = [];
  let form: DosageForm | undefined;
  let nameKind: Description['nameKind'];

  for (const [index, token] of tokens.entries()) {
    const { kind, term } = token;
    const offset = words.size;
    if (offset > MAX_OFFSETS.measure || measures.length >= MAX_MEASURE_COUNT)
      break;
    if (kind === 'number' && token !== packSizeToken) {
      if (isMeasure(token, offset)) measures.push(...readMeasures(text, token));
      if (offset === 1 && measures.some(isDose)) nameKind = 'single';
    } else if (kind === 'word') {
      if (offset < MAX_OFFSETS.form) form ??= DOSAGE_FORMS.get(term);
      if (offset < MAX_OFFSETS.size && isSize(text, token))
        measures.push(['size', term, term]);
      if (isProductWord(term, offset) && !isOptionalSalt(tokens, index))
        words.add(term);
    }
  }
  const packSize = toPackSize(packSizeToken);
  if (startsWithCompound(text, tokens)) nameKind ??= 'compound';
  return { words: [...words], nameKind, measures, form, packSize };
}
