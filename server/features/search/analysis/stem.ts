import { parseWords } from './parse-words';

const INVARIABLE_WORDS = parseWords(`
  lapis onibus tenis pires virus atlas cais pais mais dois seis tres apos
  simples gratis oculos ferias iris herpes diabetes pancreas atraves`);

// The masculine of each of these names something else.
const FEMININE_NOUNS = parseWords(`
  calcada diaria musica balada estrada bancada vestida torrada cozida
  armaria sacada pescada soldada`);

/** The first rule that applies wins. Words are folded: `-ões` reads `-oes`. */
const PLURAL_RULES: [RegExp, string][] = [
  [/^maes$/, 'mae'],
  [/[oa]es$/, 'ao'],
  [/ais$/, 'al'],
  [/(text|portat|ester|retrat|volat|versat|^ut|^tat|fert|frag)eis$/, '$1il'],
  [/eis$/, 'el'],
  [/coois$/, 'cool'],
  [/ois$/, 'ol'],
  [/zuis$/, 'zul'],
  [/(barr|fun|cant|ref|perf|infant|civ|juven|estudant|fuz|grad)is$/, '$1il'],
  [/ns$/, 'm'],
  [/(^gaze|arvore|marmore|hectare|micropore|ware)s$/, '$1'],
  [/([aeiou][rz]|^gas|^mes)es$/, '$1'],
  [/(?<=..[^s])s$/, ''],
];

const FEMININE_ADJECTIVE =
  /(?<=..(?:ic|iv|ad|id|os|ori|ari)|^(?:pret|branc|vermelh|amarel|liquid|extern|intern|urban|bovin|suin|masculin|feminin|aere|pequen|medi|sec|fin|gross|dupl|human|automotiv))a$/;

function removePlural(word: string): string {
  if (!word.endsWith('s') || INVARIABLE_WORDS.has(word)) return word;

  const rule = PLURAL_RULES.find(([suffix]) => suffix.test(word));
  return rule ? word.replace(...rule) : word;
}

/**
 * Removes number and adjective gender, and nothing else: a stemmer that cuts
 * more joins porta with portaria and bolo with bola.
 */
export function stemWord(foldedWord: string): string {
  const singular = removePlural(foldedWord);
  if (!singular.endsWith('a') || FEMININE_NOUNS.has(singular)) return singular;
  return singular.replace(FEMININE_ADJECTIVE, 'o');
}
