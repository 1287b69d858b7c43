const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Spellings of one sound. Words are folded, so `ç` reads `c`. */
const SOUND_SUBSTITUTIONS: [RegExp, string[]][] = [
  [/([^rsaeiou])\1/g, ['$1']],
  [/(?<=[aeiou])(?:ss|sc|xc|[sz])(?=[aeiou])/g, ['s', 'ss', 'z', 'sc']],
  [/(?:ss|sc|[sc])(?=[ei])/g, ['s', 'ss', 'c', 'sc']],
  [/[sz]$/g, ['s', 'z']],
  [/ch|sh|x/g, ['ch', 'x']],
  [/[gj](?=[ei])/g, ['g', 'j']],
  [/ck|k/g, ['k', 'c', 'qu']],
  [/[mn](?=[bp])/g, ['m']],
  [/(?<=[aeiou])rr?(?=[aeiou]...)/g, ['r', 'rr']],
  [/(?<=[aeo])[lu](?![aeiouh])/g, ['l', 'u']],
  // Vowels that speech drops or raises: geladera, bebedoro, higenico, disinfetante.
  [/(?<=...)[eo](?=r[ao]s?$)/g, ['ei', 'ou']],
  [/(?<=.)[ei](?=[^aeiou].{3})/g, ['e', 'i', 'ie']],
  [/y/g, ['i']],
  [/ph/g, ['f']],
  [/^h?(?=[aeiou])/g, ['', 'h']],
];

/** Other spellings that sound the same as `word`: tonner, toner. */
export function listHomophones(word: string): string[] {
  const homophones = SOUND_SUBSTITUTIONS.flatMap(([sound, spellings]) =>
    [...word.matchAll(sound)].flatMap(({ 0: text, 1: letter = '', index }) =>
      spellings.map(
        (spelling) =>
          word.slice(0, index) +
          spelling.replace('$1', letter) +
          word.slice(index + text.length),
      ),
    ),
  );
  return [...new Set(homophones)].filter((homophone) => homophone !== word);
}

/** The strings one deletion, transposition, substitution or insertion from `word`. */
export function listSingleEdits(word: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const [prefix, suffix] = [word.slice(0, index), word.slice(index)];
    edits.add(prefix + suffix.slice(1));
    edits.add(prefix + suffix.charAt(1) + suffix.charAt(0) + suffix.slice(2));
    for (const letter of ALPHABET) {
      edits.add(prefix + letter + suffix.slice(1));
      edits.add(prefix + letter + suffix);
    }
  }
  edits.delete(word);
  return [...edits];
}
