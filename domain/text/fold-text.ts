const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lower-cases and strips accents; `²` becomes `2` and `º` becomes `o`. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Whether `text` contains every word of `query`, ignoring case and accents. */
export function containsAllWords(text: string, query: string): boolean {
  if (query === '') return true;
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
