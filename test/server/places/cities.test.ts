import { formatCity } from '@tender-finder/domain/places';
import { expect, test } from 'vitest';
import { searchCities } from '../../../server/features/places/cities';

test.each([
  ['sao paulo', 'São Paulo/SP'],
  ['CAMPINAS', 'Campinas/SP'],
  ['Bom Jesus - PI', 'Bom Jesus/PI'],
  ['santa barbara doeste', "Santa Bárbara d'Oeste/SP"],
  ['belo hor', 'Belo Horizonte/MG'],
])('"%s" suggests %s first', (text, expected) => {
  expect(formatCity(searchCities(text)[0])).toBe(expected);
});

test('suggests nothing for text without letters', () => {
  expect(searchCities(' %_ ')).toEqual([]);
});
