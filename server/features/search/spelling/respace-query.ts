import { foldText } from '@tender-finder/domain/text';
import { readWordTerm } from '../analysis/thesaurus';
import type { Token } from '../analysis/tokenize';
import { countTenders, type IndexReader } from '../querying/vocabulary';

interface Respacing {
  start: number;
  end: number;
  /** The words that replace the text between the offsets. */
  parts: string[];
}

const MIN_PART_LENGTH = 3;
const MAX_CANDIDATE_COUNT = 3;

function listJoins(query: string, words: Token[]): Respacing[] {
  return words.slice(1).map(({ end }, index) => {
    const start = words[index]?.start ?? 0;
    return {
      start,
      end,
      parts: [query.slice(start, end).replace(/[\s-]/g, '')],
    };
  });
}

function listSplits(query: string, { start, end }: Token): Respacing[] {
  const splits: Respacing[] = [];
  for (let cut = start + MIN_PART_LENGTH; cut <= end - MIN_PART_LENGTH; cut++) {
    splits.push({
      start,
      end,
      parts: [query.slice(start, cut), query.slice(cut, end)],
    });
  }
  return splits;
}

/** `query` with a space removed (auto clave) or added (papelhigienico), in indexed words. */
export async function listRespacedQueries(
  reader: IndexReader,
  query: string,
  { words, rareWords }: { words: Token[]; rareWords: Token[] },
): Promise<string[]> {
  const respacings = [
    ...listJoins(query, words),
    ...rareWords.flatMap((word) => listSplits(query, word)),
  ];
  const listTerms = ({ parts }: Respacing): string[] =>
    parts.map((part) => readWordTerm(foldText(part)));
  const counts = await countTenders(reader, respacings.flatMap(listTerms));
  return respacings
    .filter((respacing) =>
      listTerms(respacing).every((term) => counts.has(term)),
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(
      ({ start, end, parts }) =>
        query.slice(0, start) + parts.join(' ') + query.slice(end),
    );
}
