import { STATE_NAMES, ufSchema } from '@tender-finder/domain/places';
import type { Tender } from '@tender-finder/domain/tenders';
import { WORD_JOINER } from './compounds';
import { readTerms } from './thesaurus';

/** Keeps a word of a buyer's name from matching as a product. */
export const PLACE_PREFIX = '@';

export function buildPlaceTerm(terms: string[]): string {
  return PLACE_PREFIX + terms.join(WORD_JOINER);
}

/** Each word of the buyer and the city, and the city's and state's whole names. */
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
    ...new Set([...words.map((word) => [word]), ...names].map(buildPlaceTerm)),
  ];
}
