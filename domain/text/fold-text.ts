const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lower-cases and strips accents; `²` becomes `2` and `º` becomes `o`. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
}
