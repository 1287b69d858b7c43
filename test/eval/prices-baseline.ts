import { foldText } from '@tender-finder/domain/text';

const MIN_SIMILARITY = 0.4;

/** The trigrams of PostgreSQL's `pg_trgm`, after folding accents. */
function listTrigrams(text: string) {
  const trigrams = new Set<string>();
  for (const word of foldText(text).match(/[a-z0-9]+/g) ?? []) {
    const padded = `  ${word} `;
    for (let index = 0; index <= word.length; index++)
      trigrams.add(padded.slice(index, index + 3));
  }
  return trigrams;
}

/** Returns a search for the prices of all awards with a similar description. */
export function createTrigramSearch(
  awards: { description: string; unitValue: string }[],
) {
  const awardIndexesByTrigram = new Map<string, number[]>();
  const trigramCounts = awards.map(({ description }, awardIndex) => {
    const trigrams = listTrigrams(description);
    for (const trigram of trigrams) {
      const awardIndexes = awardIndexesByTrigram.get(trigram);
      if (awardIndexes) awardIndexes.push(awardIndex);
      else awardIndexesByTrigram.set(trigram, [awardIndex]);
    }
    return trigrams.size;
  });

  return (description: string) => {
    const trigrams = listTrigrams(description);
    const sharedCounts = new Uint16Array(awards.length);
    for (const trigram of trigrams) {
      for (const awardIndex of awardIndexesByTrigram.get(trigram) ?? [])
        sharedCounts[awardIndex]++;
    }
    return awards
      .filter((_, index) => {
        const sharedCount = sharedCounts[index];
        const unionCount = trigrams.size + trigramCounts[index] - sharedCount;
        return sharedCount / unionCount >= MIN_SIMILARITY;
      })
      .map(({ unitValue }) => Number(unitValue));
  };
}
