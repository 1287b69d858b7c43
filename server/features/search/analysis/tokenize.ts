import { foldText } from '@tender-finder/domain/text';
import { normalizeMeasure, normalizeNumber } from './measures';
import { parseWords } from './parse-words';
import { stemWord } from './stem';

export interface Token {
  kind: 'word' | 'number' | 'stopWord' | 'punctuation';
  /** The one spelling that the index and the query share. */
  term: string;
  /** Offsets in the original text. */
  start: number;
  end: number;
  /** The parts of a number with a unit. */
  measure?: { number: string; unit: string };
}

const STOP_WORDS = parseWords(`
  a o as os um uma uns umas de do da dos das d em no na nos nas n ao aos e ou
  para pra por pelo pela pelos pelas com sem sob sobre entre ate que se seu
  sua seus suas este esta estes estas esse essa deste desta neste nesta ser
  sao como nao x`);

// Longer runs are identifiers or text without spaces. They would overflow a B-tree row.
const MAX_TERM_LENGTH = 40;

const TOKEN = new RegExp(
  [
    // A fraction or a number. The tyre size 175/70 is two numbers.
    String.raw`(\d{1,2}/\d+|\d+(?:[.,]\d+)*)`,
    // A4, PFF-2, m³. In 25x7 and R16 the letter is a separator.
    String.raw`((?:mm|pff-?|[a-qs-wyz]-?)[\d²³]{1,3}(?![\d\p{L}]))`,
    // The abbreviations of para, com and sem.
    String.raw`([pcs])/`,
    // The unit of 15cmx1,8m, or a word.
    String.raw`([cm]?m(?=x\s?\d)|[\p{L}\p{M}]+|%)`,
    // The slash of almoço/jantar, but not of mg/ml.
    String.raw`(?<=\p{L}{4})/(?=\p{L}{4})`,
    // A hyphen between two words is not punctuation.
    String.raw`[,;:.()[\]|=•*\n]|(?<=\s)[-–—/]|[-–—/](?=\s)`,
  ].join('|'),
  'giu',
);

const PREPOSITIONS_BY_INITIAL: Record<string, string> = {
  p: 'para',
  c: 'com',
  s: 'sem',
};

const NON_ASCII = /[^ -~]/;

function foldWord(word: string): string {
  return NON_ASCII.test(word)
    ? [...foldText(word)].slice(0, MAX_TERM_LENGTH).join('')
    : word.slice(0, MAX_TERM_LENGTH).toLowerCase();
}

function readToken(match: RegExpExecArray): Token {
  const [text, number, code, initial, word] = match;
  const start = match.index;
  const end = start + text.length;
  const folded = foldWord(text);
  if (number)
    return { kind: 'number', term: normalizeNumber(folded), start, end };
  if (code) return { kind: 'word', term: folded.replace('-', ''), start, end };
  if (initial) {
    const term = PREPOSITIONS_BY_INITIAL[initial.toLowerCase()] ?? folded;
    return { kind: 'stopWord', term, start, end };
  }
  if (!word || !folded) {
    return { kind: 'punctuation', term: text.replace(/[–—]/, '-'), start, end };
  }
  const isStopWord = STOP_WORDS.has(folded) && text.toLowerCase() !== 'pará';
  const kind = isStopWord ? 'stopWord' : 'word';
  return { kind, term: folded, start, end };
}

/** Joins `unit` to `number` when the two form a measure. */
function joinMeasure(
  number: Token | undefined,
  unit: Token,
): Token | undefined {
  if (number?.kind !== 'number' || number.measure) return undefined;
  // "12 mil" is a number, and may still take a unit.
  const thousands = unit.term === 'mil' && Number(number.term);
  if (thousands)
    return {
      ...number,
      term: String(Math.round(thousands * 1000)),
      end: unit.end,
    };
  const measure = normalizeMeasure(number.term, unit.term);
  return (
    measure && {
      kind: 'number',
      term: measure.term,
      start: number.start,
      end: unit.end,
      measure: { number: number.term, unit: measure.unit },
    }
  );
}

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  // `matchAll` would copy the pattern on each call.
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const token = readToken(match);
    const measure = joinMeasure(tokens.at(-1), token);
    if (measure) {
      tokens[tokens.length - 1] = measure;
    } else if (token.term !== '%') {
      if (token.kind === 'word') token.term = stemWord(token.term);
      tokens.push(token);
    }
  }
  return tokens;
}

export function isContentToken({ kind }: Token): boolean {
  return kind === 'word' || kind === 'number';
}
