import { UFS } from '../places';
import { capitalize, foldText } from '../text';

const WORD = /[\p{L}\d]+/gu;
const ROMAN_NUMERAL =
  /^(?:I{1,3}|IV|VI{0,3}|IX|X{1,3}(?:I{0,3}|IV|VI{0,3}|IX))$/;
const WITHOUT_VOWELS = /^[B-DF-HJ-NP-TV-XZ]{2,}$/;
const PRODUCT_CODE = /^[A-Z]+\d/;

/** Acronyms with a vowel, which their spelling alone does not reveal. */
const ACRONYMS = new Set(
  `ABNT ANP ANVISA APAE ARLA CAF CAPS CBUQ CEAF CEI CMED CMEI CPAP CPU CRAS
  CREAS DAE DEMAE DER DETRAN DIU DMAE DNIT DSEI EBSERH EJA EMEB EMEF EMEI EPC EPI
  ESF ETA ETE EUA FNDE FUNDEB HIV IFA INSS IP IPTU LED MEI OPME PAC PEAD PNAE
  REMUME RENAME SAAE SAE SAMAE SAMU SES SINAPI SUAS SUS SUV TEA TI TIC UBS UPA
  USB USF USP UTI`.split(/\s+/),
);
const UNITS = new Set(['CM', 'KG', 'KM', 'MCG', 'MG', 'ML', 'MM', 'DR']);
const CONNECTIVES = new Set(
  'a ao aos as com d da das de do dos e em na nas no nos o os para por'.split(
    ' ',
  ),
);

function isAcronym(word: string, before: string, after: string): boolean {
  if ((UFS as string[]).includes(word))
    return /\p{L}{3}\s*[-–/]\s*$/u.test(before) && !/^\s?[\p{L}/]/u.test(after);
  if (UNITS.has(word)) return false;
  const isSetApart =
    word.length <= 5 && before.endsWith('(') && after.startsWith(')');
  const isTypeLetter = word.length === 1 && /(?:tipo|classe) $/i.test(before);
  return (
    isSetApart ||
    isTypeLetter ||
    (ACRONYMS.has(word) && !(word === 'SUAS' && /^ \p{L}/u.test(after))) ||
    [ROMAN_NUMERAL, WITHOUT_VOWELS, PRODUCT_CODE].some((pattern) =>
      pattern.test(word),
    )
  );
}

/** Applies `convert` to each word in capitals that is not an acronym. */
function convertCapitalWords(
  text: string,
  convert: (word: string) => string,
): string {
  return text.replace(WORD, (word, index: number) => {
    if (word !== word.toUpperCase()) return word;
    if (isAcronym(word, text.slice(0, index), text.slice(index + word.length)))
      return word;
    const isPluralAcronym =
      word.endsWith('S') && ACRONYMS.has(word.slice(0, -1));
    return isPluralAcronym ? `${word.slice(0, -1)}s` : convert(word);
  });
}

const CAPITAL_RUN = /(?:^|[^\p{L}\d])\p{Lu}[^\p{Ll}]*(?![\p{L}\d])/gu;
const MAX_ACRONYM_LENGTH = 7;

/** Lower-cases what is written in capitals, apart from acronyms. */
export function toSentenceCase(text: string): string {
  const isAllCapitals = text === text.toUpperCase();
  const converted = text.replace(CAPITAL_RUN, (run) => {
    // Among lower-case words, one short word in capitals is an acronym.
    const words = run.match(/\p{L}+/gu) ?? [];
    const isEmphasis =
      /\p{L} \p{L}.*\p{L}{4}|\p{L}{4}.* \p{L}|[À-Ü]/u.test(run) ||
      words.some((word) => word.length > MAX_ACRONYM_LENGTH);
    return isAllCapitals || isEmphasis
      ? convertCapitalWords(run, (word) => word.toLowerCase())
      : run;
  });
  return capitalize(converted);
}

/** `FUNDO MUNICIPAL DE SAÚDE` becomes `Fundo Municipal de Saúde`. */
export function toTitleCase(text: string): string {
  return capitalize(
    convertCapitalWords(text, (word) =>
      CONNECTIVES.has(foldText(word))
        ? word.toLowerCase()
        : capitalize(word.toLowerCase()),
    ),
  );
}
