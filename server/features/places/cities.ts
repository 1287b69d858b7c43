import { getMunicipalities } from '@brazilian-utils/brazilian-utils';
import type { City } from '@tender-finder/domain/places';
import { foldText } from '@tender-finder/domain/text';

const MAX_RESULT_COUNT = 12;

/** ` sao joao del rei`: each word follows a space, so `includes` matches word starts. */
function toSearchKey(text: string): string {
  const words =
    foldText(text)
      .replace(/['’`]/g, '')
      .match(/[a-z]+/g) ?? [];
  return words.map((word) => ` ${word}`).join('');
}

const CITIES = getMunicipalities().map(({ code, name, stateCode }) => ({
  city: { ibgeCode: code, name, uf: stateCode } satisfies City,
  searchKey: toSearchKey(`${name} ${stateCode}`),
}));

const CITIES_BY_CODE = new Map(CITIES.map(({ city }) => [city.ibgeCode, city]));

export function findCity(ibgeCode: string): City | undefined {
  return CITIES_BY_CODE.get(ibgeCode);
}

/** Names that start with `text` come first, then shorter names. */
export function searchCities(text: string): City[] {
  const key = toSearchKey(text);
  if (key === '') return [];
  return CITIES.filter(({ searchKey }) => searchKey.includes(key))
    .sort(
      (left, right) =>
        Number(right.searchKey.startsWith(key)) -
          Number(left.searchKey.startsWith(key)) ||
        left.searchKey.length - right.searchKey.length,
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({ city }) => city);
}
