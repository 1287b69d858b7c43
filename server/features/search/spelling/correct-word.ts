import { foldText } from '@tender-finder/domain/text';
import { distance } from 'fastest-levenshtein';
import { buildPlaceWordTerm } from '../analysis/place-terms';
import { FILLER_TERMS } from '../analysis/query-lexicon';
import { KNOWN_SPELLINGS, readWordTerm } from '../analysis/thesaurus';
import type { Token } from '../analysis/tokenize';
import {
  countTenders,
  type IndexReader,
  listTermsWithPrefix,
  MAX_TENDER_COUNT,
  type TenderCounts,
} from '../querying/vocabulary';
import { listHomophones, listSingleEdits } from './variants';

/** A word of the query that few tenders have. Buyers misspell too. */
export interface Suspect {
  word: Token;
  /** As typed, folded. */
  spelling: string;
  tenderCount: number;
}

// Shorter words are acronyms, or are one edit away from too many others.
const CORRECTABLE_WORD = /^[a-z]{4,30}$/;
const MIN_FREQUENCY_RATIO = 3;
// Two real words this long are seldom one edit apart. Caldeira and cadeira are.
const MIN_UNAMBIGUOUS_LENGTH = 11;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const TRUSTED_PREFIX_LENGTH = 3;

export function listSuspects(
  query: string,
  words: Token[],
  counts: TenderCounts,
): Suspect[] {
  return (
    words
      .filter(
        ({ term }) => !KNOWN_SPELLINGS.has(term) && !FILLER_TERMS.has(term),
      )
      .filter(({ term }) => !counts.has(buildPlaceWordTerm(term)))
      .map((word) => ({
        word,
        spelling: foldText(query.slice(word.start, word.end)),
        tenderCount: counts.get(word.term) ?? 0,
      }))
      .filter(({ spelling }) => CORRECTABLE_WORD.test(spelling))
      // A negated word has another term, and its correction would lose the negation.
      .filter(({ word, spelling }) => word.term === readWordTerm(spelling))
      .filter(
        ({ tenderCount }) =>
          tenderCount * MIN_FREQUENCY_RATIO <= MAX_TENDER_COUNT,
      )
  );
}

/** The most frequent of `terms`, if it is far more frequent than `suspect`. */
async function findLikelierTerm(
  reader: IndexReader,
  suspect: Suspect,
  terms: string[],
): Promise<string | undefined> {
  if (terms.length === 0) return undefined;
  const [likeliest] = [...(await countTenders(reader, terms))]
    .filter(([, count]) => count >= suspect.tenderCount * MIN_FREQUENCY_RATIO)
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount);
  return likeliest?.[0];
}

async function listDoubleEdits(
  reader: IndexReader,
  { word, spelling }: Suspect,
): Promise<string[]> {
  const prefix = spelling.slice(0, TRUSTED_PREFIX_LENGTH);
  const terms = [
    ...KNOWN_SPELLINGS.keys(),
    ...(await listTermsWithPrefix(reader, prefix)),
  ];
  // With another first or last letter, two edits make a different word.
  const getEnds = (term: string): string => `${term.at(0)}${term.at(-1)}`;
  return terms.filter(
    (term) =>
      CORRECTABLE_WORD.test(term) &&
      getEnds(term) === getEnds(word.term) &&
      distance(term, word.term) <= 2,
  );
}

/** The indexed term that `suspect` was meant to be. A trusted word needs more evidence. */
export async function correctWord(
  reader: IndexReader,
  suspect: Suspect,
  { isTrusted }: { isTrusted: boolean },
): Promise<string | undefined> {
  const { spelling, tenderCount } = suspect;
  const homophone = await findLikelierTerm(
    reader,
    suspect,
    listHomophones(spelling).map(readWordTerm),
  );
  if (homophone || (isTrusted && spelling.length < MIN_UNAMBIGUOUS_LENGTH))
    return homophone;

  const neighbor = await findLikelierTerm(
    reader,
    suspect,
    listSingleEdits(spelling).map(readWordTerm),
  );
  if (neighbor || tenderCount > 0 || spelling.length < MIN_LENGTH_FOR_TWO_EDITS)
    return neighbor;
  return findLikelierTerm(
    reader,
    suspect,
    await listDoubleEdits(reader, suspect),
  );
}
