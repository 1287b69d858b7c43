import { UFS } from '../places';
import { capitalize } from '../text';

const WORD = /[\wÀ-ÿ]+/g;
const CAPITAL_RUN = /(?:^|[^\wÀ-ÿ])[A-ZÀ-Ü\d][^a-zà-ÿ]*(?![\wÀ-ÿ])/g;
const ROMAN_NUMERAL =
  /^(?:I{1,3}|IV|VI{0,3}|IX|X{1,3}(?:I{0,3}|IV|VI{0,3}|IX))$/;
const WITHOUT_VOWELS = /^[B-DF-HJ-NP-TV-XZ]{2,}$/;
const PRODUCT_CODE = /^[A-Z]+\d/;
const MAX_PARENTHESIZED_LENGTH = 4;

/** Acronyms with a vowel, which their spelling alone does not reveal. */
const ACRONYMS = new Set(
  `ABNT ANP ANVISA APAE ARLA CAF CAPS CBUQ CEAF CEI CMED CMEI CPAP CPU CRAS
  CREAS DAE DEMAE DER DETRAN DIU DMAE DNIT DSEI EBSERH EJA EMEB EMEF EMEI EPC EPI
  ESF ETA ETE EUA FNDE FUNDEB HIV IFA INSS IP IPTU LED MEI OPME PAC PEAD PNAE
  REMUME RENAME SAAE SAE SAMAE SAMU SES SINAPI SUS SUV TEA TI TIC UBS UI UPA
  USB USF USP UTI`.split(/\s+/),
);
const ABBREVIATIONS = new Set([
  'CM',
  'KG',
  'KM',
  'MCG',
  'MG',
  'ML',
  'MM',
  'DR',
]);
const CONNECTIVES = new Set(
  'a à ao aos as com da das de do dos e em na nas no nos o os para por'.split(
    ' ',
  ),
);

function isAcronym(word: string, before: string, after: string): boolean {
  const isLastWord = !/^ ?[A-Za-zÀ-ÿ/]/.test(after);
  // `SE`, `MG` and `SUAS` are also ordinary words or units.
  if ((UFS as string[]).includes(word) || word === 'SUAS')
    return isLastWord && /[A-Za-zÀ-ÿ]{3} ?[-–/(] ?$/.test(before.slice(-6));
  if (word.length === 1)
    return (
      /[B-DF-NP-RT-WYZ]/.test(word) ||
      /(tipo|classe|vitamina) $/i.test(before.slice(-9))
    );
  if (ABBREVIATIONS.has(word)) return false;
  const isParenthesized =
    word.length <= MAX_PARENTHESIZED_LENGTH &&
    /\D \($/.test(before.slice(-3)) &&
    after.startsWith(')');
  return (
    isParenthesized ||
    ACRONYMS.has(word) ||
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

/** Among lower-case words, a lone short word in capitals is an acronym, not emphasis. */
function isEmphasis(capitalRun: string): boolean {
  return /[A-Z] [A-Z]{4}|[A-Z]{4},? [A-Z]|[A-Z]{7}|[À-Ü]/.test(capitalRun);
}

/** Lower-cases what is written in capitals, apart from acronyms. */
export function toSentenceCase(text: string): string {
  const isAllCapitals = !/[a-zà-ÿ]/.test(text);
  return capitalize(
    text.replace(CAPITAL_RUN, (run) =>
      isAllCapitals || isEmphasis(run)
        ? convertCapitalWords(run, (word) => word.toLowerCase())
        : run,
    ),
  );
}

/** `FUNDO MUNICIPAL DE SAÚDE` becomes `Fundo Municipal de Saúde`. */
export function toTitleCase(text: string): string {
  return capitalize(
    convertCapitalWords(text, (word) =>
      CONNECTIVES.has(word.toLowerCase())
        ? word.toLowerCase()
        : capitalize(word.toLowerCase()),
    ),
  );
}
