import { UFS } from '@tender-finder/domain/places';
import { FILLER_TERMS, INSTITUTION_TERMS } from '../analysis/query-lexicon';
import { buildPlaceTerm } from '../analysis/place-terms';
import { findRuleAt, KNOWN_TERMS, PHRASE_RULES } from '../analysis/thesaurus';
import type { Token } from '../analysis/tokenize';
import {
  type IndexReader,
  selectOwnNameTerms,
  type TenderCounts,
} from './vocabulary';

/** A buyer, city or state named in a query, and the words that remain. */
export interface PlaceReading {
  placeTerms: string[];
  productWords: Token[];
}

const UF_TERMS = new Set(UFS.map((uf) => uf.toLowerCase()));
const NAME_LENGTHS = [5, 4, 3, 2];

/** The runs of several terms from `start` that may be a city's name, longest first. */
function listNameCandidates(terms: string[], start: number): string[][] {
  return NAME_LENGTHS.filter((length) => start + length <= terms.length).map(
    (length) => terms.slice(start, start + length),
  );
}

/** The terms whose counts `findPlace` needs. */
export function listPlaceCandidates(words: Token[]): string[] {
  const terms = words.map(({ term }) => term);
  return terms
    .flatMap((term, start) => [[term], ...listNameCandidates(terms, start)])
    .map(buildPlaceTerm);
}

/** Campinas and UFMG are proper names. Vassouras is a city, but mostly a product. */
async function selectProperNames(
  reader: IndexReader,
  words: Token[],
  counts: TenderCounts,
): Promise<Set<string>> {
  const candidates = words
    .filter(({ kind }) => kind === 'word')
    .map(({ term }) => term)
    .filter((term) => counts.has(buildPlaceTerm([term])))
    .filter((term) => !FILLER_TERMS.has(term));
  const certain = candidates.filter(
    (term) =>
      UF_TERMS.has(term) || (!counts.has(term) && !KNOWN_TERMS.has(term)),
  );
  const ambiguous = candidates.filter((term) => counts.has(term));
  if (ambiguous.length === 0) return new Set(certain);
  return new Set([
    ...certain,
    ...(await selectOwnNameTerms(reader, ambiguous)),
  ]);
}

export async function findPlace(
  reader: IndexReader,
  words: Token[],
  counts: TenderCounts,
): Promise<PlaceReading | undefined> {
  const terms = words.map(({ term }) => term);
  const properNames = await selectProperNames(reader, words, counts);
  const names: string[][] = [];
  const productWords: Token[] = [];
  // True from "secretaria" up to the city in "secretaria de saúde de Campinas".
  let isInInstitution = false;

  for (let index = 0; index < terms.length;) {
    const term = terms[index] ?? '';
    const phrase = findRuleAt(PHRASE_RULES, terms, index)?.terms;
    let name = listNameCandidates(terms, index).find((candidate) =>
      counts.has(buildPlaceTerm(candidate)),
    );
    if (!name && !phrase && counts.has(buildPlaceTerm([term]))) {
      const isInstitution = INSTITUTION_TERMS.has(term);
      const isProperName = properNames.has(term);
      if (isInstitution || isInInstitution || isProperName) name = [term];
      isInInstitution = isInstitution || (isInInstitution && !isProperName);
    } else {
      isInInstitution = false;
    }
    const { length } = name ?? phrase ?? [term];
    if (name) names.push(name);
    else productWords.push(...words.slice(index, index + length));
    index += length;
  }

  // "Prefeitura" or "câmara" alone names no one.
  const nameTerms = names.flat().filter((term) => !FILLER_TERMS.has(term));
  const isSpecific =
    nameTerms.length > 1 || nameTerms.some((term) => properNames.has(term));
  return isSpecific
    ? { placeTerms: names.map(buildPlaceTerm), productWords }
    : undefined;
}
