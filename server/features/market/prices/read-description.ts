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
  PRESENTATION_TERMS,
  SALT_TERMS,
  SIZE_TERMS,
} from './lexicon';
import { type Measure, readMeasure } from './measures';
import { findPackSizeToken, toPackSize } from './read-packaging';

export interface Description {
  words: string[];
  isCompound: boolean;
  measures: Measure[];
  form: DosageForm | undefined;
  packSize: number | undefined;
}

// Deep in a specification, a number or a form describes a part of the product,
// a standard or the shipping box. Offsets count the words read so far.
const MAX_OFFSETS = { measure: 20, form: 14, size: 12, bareNumber: 8 };
// Longer numbers are the buyer's stock codes.
const MAX_BARE_NUMBER_LENGTH = 4;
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

function isProductWord(term: string, offset: number): boolean {
  if (LABEL_TERMS.has(term) || SALT_TERMS.has(term)) return false;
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

export function readDescription(text: string): Description {
  const tokens = readTokensFromSubject(text);
  const packSizeToken = findPackSizeToken(tokens);
  const words = new Set<string>();
  const measures: Measure[] = [];
  let form: DosageForm | undefined;

  for (const token of tokens) {
    const { kind, term } = token;
    const offset = words.size;
    if (offset > MAX_OFFSETS.measure) break;
    if (kind === 'number' && token !== packSizeToken) {
      if (isMeasure(token, offset)) measures.push(readMeasure(text, token));
    } else if (kind === 'word') {
      if (offset < MAX_OFFSETS.form) form ??= DOSAGE_FORMS.get(term);
      if (offset < MAX_OFFSETS.size && SIZE_TERMS.has(term))
        measures.push(['size', term, term]);
      if (isProductWord(term, offset)) words.add(term);
    }
  }
  const packSize = toPackSize(packSizeToken);
  const isCompound = startsWithCompound(text, tokens);
  return { words: [...words], isCompound, measures, form, packSize };
}
