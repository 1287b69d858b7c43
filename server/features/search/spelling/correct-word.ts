import { foldText } from '@tender-finder/domain/text';
import { distance } from 'fastest-levenshtein';
import { FILLER_TERMS } from '../analysis/query-lexicon';
import { buildPlaceTerm } from '../analysis/place-terms';
import { KNOWN_TERMS, readWordTerm } from '../analysis/thesaurus';
import type { Token } from '../analysis/tokenize';
import {
  countTenders,
  type IndexReader,
  listTermsWithPrefix,
  type TenderCounts,
} from '../querying/vocabulary';
import { listHomophones, listSingleEdits } from './variants';

// Shorter words are acronyms, or are one edit away from too many others.
const CORRECTABLE_WORD = /^[a-z]{4,30}$/;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const TRUSTED_PREFIX_LENGTH = 3;
// Buyers misspell too, so a typo may be in the index, though rarely.
const MIN_FREQUENCY_RATIO = 3;

/** The folded spelling of `word`, unless it cannot be a typo. */
function readSuspectSpelling(query: string, word: Token): string | undefined {
  if (KNOWN_TERMS.has(word.term) || FILLER_TERMS.has(word.term))
    return undefined;
  const spelling = foldText(query.slice(word.start, word.end));
  return CORRECTABLE_WORD.test(spelling) ? spelling : undefined;
}

/** The terms, other than its own, whose counts `correctWord` needs. */
export function listHomophoneTerms(query: string, word: Token): string[] {
  const spelling = readSuspectSpelling(query, word);
  return spelling ? listHomophones(spelling).map(readWordTerm) : [];
}

function findMostFrequent(
  terms: string[],
  counts: TenderCounts,
  minCount = 1,
): string | undefined {
  const getCount = (term: string): number => counts.get(term) ?? 0;
  return terms
    .filter((term) => getCount(term) >= minCount)
    .sort((left, right) => getCount(right) - getCount(left))[0];
}

async function findNearestTerm(
  reader: IndexReader,
  spelling: string,
): Promise<string | undefined> {
  const singleEdits = listSingleEdits(spelling).map(readWordTerm);
  const nearestTerm = findMostFrequent(
    singleEdits,
    await countTenders(reader, singleEdits),
  );
  if (nearestTerm || spelling.length < MIN_LENGTH_FOR_TWO_EDITS) {
    return nearestTerm;
  }
  const typedTerm = readWordTerm(spelling);
  const prefix = spelling.slice(0, TRUSTED_PREFIX_LENGTH);
  const doubleEdits = [
    ...KNOWN_TERMS,
    ...(await listTermsWithPrefix(reader, prefix)),
  ].filter((term) => distance(term, typedTerm) <= 2);
  return findMostFrequent(doubleEdits, await countTenders(reader, doubleEdits));
}

/** The indexed term that `word` was probably meant to be, if it is a typo. */
export async function correctWord(
  reader: IndexReader,
  { query, word }: { query: string; word: Token },
  counts: TenderCounts,
): Promise<string | undefined> {
  const spelling = readSuspectSpelling(query, word);
  if (!spelling || counts.has(buildPlaceTerm([word.term]))) return undefined;
  const ownCount = counts.get(word.term) ?? 0;
  const homophone = findMostFrequent(
    listHomophoneTerms(query, word),
    counts,
    Math.max(ownCount, 1) * MIN_FREQUENCY_RATIO,
  );
  if (homophone || ownCount > 0) return homophone;
  return findNearestTerm(reader, spelling);
}
