export function parseWords(whitespaceSeparatedWords: string): Set<string> {
  return new Set(whitespaceSeparatedWords.trim().split(/\s+/));
}
