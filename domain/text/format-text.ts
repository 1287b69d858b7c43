export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `a, b e c`. Hermes has no `Intl.ListFormat`. */
export function formatList(parts: readonly string[]): string {
  if (parts.length < 2) return parts.join('');
  return `${parts.slice(0, -1).join(', ')} e ${parts.slice(-1).join('')}`;
}

/** Cuts at a word boundary so that the result, with `…`, fits `maxLength`. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const lastSpaceIndex = text.lastIndexOf(' ', maxLength - 1);
  const endIndex = lastSpaceIndex > 0 ? lastSpaceIndex : maxLength - 1;
  // The last alternative drops the first half of a split surrogate pair.
  return `${text.slice(0, endIndex).replace(/[\s,;:.-]+$|[\ud800-\udbff]$/, '')}…`;
}
