import { getFitBand } from '@tender-finder/domain/fit';
import { expect, it } from 'vitest';

it.each([
  [39, 'grey'],
  [40, 'amber'],
  [69, 'amber'],
  [70, 'green'],
])('shows a score of %i in %s', (score, expectedBand) => {
  expect(getFitBand(score)).toBe(expectedBand);
});
