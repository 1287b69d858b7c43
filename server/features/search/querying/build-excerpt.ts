import type { MatchedItem } from '@tender-finder/domain/search';
import { findSubject } from '../analysis/find-subject';
import { GOODS_CLASSIFIER_TERMS } from '../analysis/lexicon';
import { FILLER_TERMS } from '../analysis/query-lexicon';
import { HEADS } from '../analysis/roles';
import { readTerms, readTokens } from '../analysis/thesaurus';
import type { Token } from '../analysis/tokenize';
import { analyzeTender } from '../matching/analyze-tender';
import type { Keyword } from '../matching/keyword';
import { matchKeyword } from '../matching/match-keyword';

const EXCERPT_LENGTH = 140;
const LEADING_CONTEXT_LENGTH = 30;

function findMatches(text: string, terms: ReadonlySet<string>): Token[] {
  // "Material de limpeza" must not highlight the "material: aço" of an item.
  const isGeneric = (term: string): boolean =>
    FILLER_TERMS.has(term) ||
    (terms.size > 1 && GOODS_CLASSIFIER_TERMS.has(term));
  return readTokens(text).filter(
    ({ term }) => terms.has(term) && !isGeneric(term),
  );
}

/** `EXCERPT_LENGTH` characters from `start`, less a final partial word. */
function cutExcerpt(description: string, start: number): string {
  const text = start > 0 ? `…${description.slice(start)}` : description;
  if (text.length <= EXCERPT_LENGTH) return text;
  return `${text.slice(0, EXCERPT_LENGTH).replace(/\s\S*$/, '')}…`;
}

function splitSegments(
  text: string,
  matches: Token[],
): MatchedItem['segments'] {
  const segments: MatchedItem['segments'] = [];
  let offset = 0;
  for (const { start, end } of matches) {
    segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text);
}

/** The start of `description` or, if the terms come later, the text around them. */
export function buildExcerpt(
  description: string,
  terms: ReadonlySet<string>,
): MatchedItem['segments'] {
  const opening = cutExcerpt(description, 0);
  const openingMatches = findMatches(opening, terms);
  if (openingMatches.length > 0) return splitSegments(opening, openingMatches);

  const [laterMatch] = findMatches(description, terms);
  if (laterMatch) {
    const contextStart = laterMatch.start - LEADING_CONTEXT_LENGTH;
    const text = cutExcerpt(
      description,
      description.lastIndexOf(' ', contextStart) + 1,
    );
    return splitSegments(text, findMatches(text, terms));
  }

  // The item matched through the synonym table, so its own name is the match.
  const heads = [...findSubject(readTokens(opening), 'item')]
    .filter(([, role]) => role & HEADS)
    .map(([token]) => token);
  return splitSegments(opening, heads.slice(0, 1));
}

/** Highlights only the keywords that the item buys: not the "água" of a detergent. */
export function buildKeywordExcerpt(
  description: string,
  keywords: Keyword[],
): MatchedItem['segments'] {
  const item = analyzeTender({ object: '', items: [{ description }] });
  const terms = keywords
    .filter((keyword) => matchKeyword(keyword, item))
    .flatMap(({ label }) => readTerms(label));
  return buildExcerpt(description, new Set(terms));
}
