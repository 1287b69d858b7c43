import { STATE_NAMES, ufSchema } from '@tender-finder/domain/places';
import type { Tender } from '@tender-finder/domain/tenders';
import { WORD_JOINER } from './compounds';
import { readTerms } from './thesaurus';

/** Keeps a word of a buyer's name from matching as a product. */
export const PLACE_PREFIX = '@';

/** The term for one word of a buyer's or a city's name. */
export function buildPlaceWordTerm(term: string): string {
  return PLACE_PREFIX + term;
}

/** The term for the whole name of a city or a state. */
export function buildPlaceNameTerm(terms: string[]): string {
  return `${PLACE_PREFIX}=${terms.join(WORD_JOINER)}`;
}

export function listPlaceTerms(
  tender: Pick<Tender, 'buyerName' | 'buyerUnit' | 'city' | 'uf'>,
): string[] {
  const { buyerName, buyerUnit, city, uf } = tender;
  const knownUf = ufSchema.safeParse(uf).data;
  const words = readTerms([buyerName, buyerUnit, city, uf].join(', '));
  const names = [city, knownUf ? STATE_NAMES[knownUf] : '']
    .map(readTerms)
    .filter((terms) => terms.length > 0);
  return [
    ...new Set([
      ...words.map(buildPlaceWordTerm),
      ...names.map(buildPlaceNameTerm),
    ]),
  ];
}
