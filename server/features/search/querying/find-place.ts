import { ufSchema } from '@tender-finder/domain/places';
import {
  buildPlaceNameTerm,
  buildPlaceWordTerm,
} from '../analysis/place-terms';
import {
  FILLER_ADJECTIVES,
  FILLER_TERMS,
  INSTITUTION_TERMS,
} from '../analysis/query-lexicon';
import {
  findRuleAt,
  KNOWN_SPELLINGS,
  PHRASE_RULES,
} from '../analysis/thesaurus';
import type { Token } from '../analysis/tokenize';
import { type IndexReader, sampleUsage, type TenderCounts } from './vocabulary';

/** A buyer, city or state named in a query, and the words that remain. */
export interface PlaceReading {
  placeTerms: string[];
  productWords: Token[];
}

interface QueryWords {
  query: string;
  words: Token[];
}

const NAME_LENGTHS = [5, 4, 3, 2, 1];

/** The runs of terms from `start` that may be a city's name, longest first. */
function listNameCandidates(terms: string[], start: number): string[][] {
  return NAME_LENGTHS.filter((length) => start + length <= terms.length).map(
    (length) => terms.slice(start, start + length),
  );
}

/** The terms whose counts `findPlace` needs. */
export function listPlaceCandidates(terms: string[]): string[] {
  return terms.flatMap((term, start) => [
    buildPlaceWordTerm(term),
    ...listNameCandidates(terms, start).map(buildPlaceNameTerm),
  ]);
}

/** "Prefeitura municipal" names no one in particular. */
function isGeneric(term: string): boolean {
  return (
    FILLER_TERMS.has(term) ||
    FILLER_ADJECTIVES.has(term) ||
    INSTITUTION_TERMS.has(term)
  );
}

/** "pneu pa" and "PA" name the state. "pá" and "pa de lixo" do not. */
function listUfTerms({ query, words }: QueryWords): string[] {
  return words
    .filter(({ start, end }, index) => {
      const text = query.slice(start, end);
      return ufSchema.safeParse(index > 0 ? text.toUpperCase() : text).success;
    })
    .map(({ term }) => term);
}

/** Campinas and UFMG are proper names. Vassouras is a city, but mostly a product. */
async function listProperNames(
  reader: IndexReader,
  words: Token[],
  counts: TenderCounts,
): Promise<string[]> {
  const isCity = (term: string): boolean =>
    counts.has(buildPlaceNameTerm([term]));
  const candidates = words
    .filter(
      ({ kind, term }) =>
        kind === 'word' && term.length > 2 && !isGeneric(term),
    )
    .map(({ term }) => term)
    .filter(
      (term) =>
        isCity(term) ||
        (counts.has(buildPlaceWordTerm(term)) && !KNOWN_SPELLINGS.has(term)),
    );
  const usages = await sampleUsage(
    reader,
    candidates.filter((term) => counts.has(term)),
  );
  return candidates.filter((term) => {
    const usage = usages.find((sampled) => sampled.term === term);
    return !usage || (!usage.isProduct && (usage.isOwnName || isCity(term)));
  });
}

export async function findPlace(
  reader: IndexReader,
  { query, words }: QueryWords,
  counts: TenderCounts,
): Promise<PlaceReading | undefined> {
  const terms = words.map(({ term }) => term);
  const properNames = new Set([
    ...listUfTerms({ query, words }),
    ...(await listProperNames(reader, words, counts)),
  ]);
  const reading: PlaceReading = { placeTerms: [], productWords: [] };
  let isSpecific = false;
  // True from "secretaria" up to the city in "secretaria de saúde de Campinas".
  let isInInstitution = false;

  for (let index = 0; index < terms.length;) {
    const term = terms[index] ?? '';
    const phrase = findRuleAt(PHRASE_RULES, terms, index)?.terms;
    const isProperName = !phrase && properNames.has(term);
    const name = listNameCandidates(terms, index).find(
      (run) =>
        (run.length > 1 || isProperName) && counts.has(buildPlaceNameTerm(run)),
    );
    const isPlaceWord =
      !name && !phrase && counts.has(buildPlaceWordTerm(term));
    isInInstitution =
      isPlaceWord &&
      !isProperName &&
      (isInInstitution || INSTITUTION_TERMS.has(term));
    const { length } = name ?? phrase ?? [term];
    if (name || isProperName || isInInstitution) {
      reading.placeTerms.push(
        name ? buildPlaceNameTerm(name) : buildPlaceWordTerm(term),
      );
      isSpecific ||= name !== undefined || !isGeneric(term);
    } else {
      reading.productWords.push(...words.slice(index, index + length));
    }
    index += length;
  }
  // Alone, "universidade federal" can only ask for buyers.
  const isOnlyBuyer = terms.length > 1 && reading.productWords.length === 0;
  return isSpecific || isOnlyBuyer ? reading : undefined;
}
