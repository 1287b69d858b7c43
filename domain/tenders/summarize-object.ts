import { foldText, truncateText } from '../text';
import { toSentenceCase } from './letter-case';
import { PREFIX_PATTERNS, SUFFIX_PATTERN } from './object-boilerplate';

const MAX_READ_LENGTH = 800;
const MAX_SUMMARY_LENGTH = 140;
const MIN_SUBJECT_LENGTH = 3;
const TRAILING_SEPARATORS = /(?:[\s,.:;–—-]| (?:e|para|de)$)+$/i;
const UNOPENED_BRACKET = /^([^("“]*)[)"”]$/;

function findSubjectStart(folded: string, startIndex = 0): number {
  const rest = folded.slice(startIndex);
  for (const pattern of PREFIX_PATTERNS) {
    const length = pattern.exec(rest)?.[0].length;
    if (length && rest.length - length >= MIN_SUBJECT_LENGTH)
      return findSubjectStart(folded, startIndex + length);
  }
  return startIndex;
}

/** What a tender buys, in sentence case and without the procedure's wording. */
export function summarizeObject(object: string): string {
  const text = object
    .slice(0, MAX_READ_LENGTH)
    .normalize()
    .replace(/\s+/g, ' ')
    .trim();
  // Folding only these letters keeps every index valid in `text`.
  const folded = text.replace(/[À-ÿ]/g, foldText);
  const startIndex = findSubjectStart(folded);
  const subjectLength = folded.slice(startIndex).search(SUFFIX_PATTERN);
  const subject = text
    .slice(
      startIndex,
      subjectLength > 0 ? startIndex + subjectLength : undefined,
    )
    .replace(TRAILING_SEPARATORS, '')
    .replace(UNOPENED_BRACKET, '$1');
  return toSentenceCase(truncateText(subject || text, MAX_SUMMARY_LENGTH));
}
