import { truncateText } from '../text';
import { toSentenceCase } from './letter-case';

const MAX_SUMMARY_LENGTH = 140;
const MIN_SUBJECT_LENGTH = 3;

const PURCHASE =
  '(?:aquisi[cç](?:[aã]o|[oõ]es)|compras?|contrata[cç](?:[aã]o|[oõ]es)|fornecimentos?)';
const SUPPLIER =
  '(?:(?:micro)?empresas?|pessoas?(?: ?\\(s\\))? (?:f[ií]sicas? (?:e/ou|e|ou) (?:pessoas? )?)?jur[ií]dicas?|fornecedor(?:es)?)';

/** Procedure wording before the subject, removed for as long as one matches. */
const PREFIXES = [
  '\\[[^\\]]*\\]',
  '\\d+(?:\\.\\d+)+\\.?(?= ?(?:constitui|[oa] |registro|aquisi|contrata|-))',
  '\\((?:s|es|is|[oõ]es|srp|arp)\\)',
  '(?:constitui|[eé]) (?:o |como )?objeto d\\S+ (?:presente )?\\S+(?: (?:eletr[oô]nico|licitat[oó]rio|de refer[eê]ncia))?',
  '(?:o )?(?:presente )?objet(?:iv)?o d.{0,140}? (?:[eé]|consiste (?:em|n[ao]))',
  '.{0,80}?tem (?:por|como) (?:objeto|objetivo|finalidade)',
  'objeto(?=:)|trata-se',
  '(?:escolha|sele[cç][aã]o) d[ae]s? (?:melhor(?:es)? )?propostas?(?: mais vantajosas?)?',
  '(?:(?:forma[cç][aã]o|constitui[cç][aã]o|implanta[cç][aã]o|realiza[cç][aã]o) d[eoa] )?(?:(?:sistema|ata) (?:de )?)?registros? (?:formal )?de pre[cç]os?(?: bem consumo)?|srp|rp|arp',
  '(?:abertura de )?(?:preg[aã]o(?: eletr[oô]nico| presencial)?|(?:dispensa|inexigibilidade) de licita[cç][aã]o|(?:processo|procedimento) licitat[oó]rio|licita[cç][aã]o|chamamento p[uú]blico)(?: n[º°o.]* ?[\\d/.-]+)?',
  `(?:na forma de )?credenciamento(?= (?:para ${PURCHASE}|de ${SUPPLIER}))`,
  '(?:com (?:validade|vig[eê]ncia)|pelo (?:prazo|per[ií]odo)) de .{1,20}? meses',
  '(?:futur[ao]s?|eventua(?:l|is)|poss[ií]ve(?:l|is))(?: e(?:/ou)?)?',
  'parcelad[ao]s?|(?:de )?forma parcelada|sob demanda|do tipo menor pre[cç]o(?: por \\S+)?',
  `${PURCHASE}(?!,? (?:e|com|instala\\S+|transporte|montagem) )`,
  `${SUPPLIER}(?: d[eo] (?:ramo(?: pertinente)?|engenharia)(?=,? (?:para|especializada) ))?`,
  'especializad[ao]s?(?: no ramo)?',
  '(?:presta[cç][aã]o|execu[cç][aã]o|prestar)(?= (?:d[eo]s? )?servi[cç]o)|fornecer',
  'visando|objetivando|com vistas|por meio|atrav[eé]s|referente',
  'para|d[eao]s?|n[ao]s?|em|[aàoá]s?|ao',
].map(
  (source) =>
    new RegExp(`^(?:${source})(?:(?<=[\\]).])|(?![\\p{L}\\d]))`, 'iu'),
);

/** Where the subject ends and its purpose, buyer or legal terms begin. */
const SUFFIX = new RegExp(
  `[\\s,.;(–-]+(?:${[
    '(?:destinad[oa]s? (?:a|ao|para)|para|visando|objetivando|a ?fim de|com (?:o|a) \\S+ de|com vistas|em|que)(?: a| ao| o)? (?:atend|supri)\\S+',
    'conforme|de acordo com|em conformidade|nos termos|nas condi[cç][oõ]es|visando|objetivando',
    '(?:pelo|por um|para um|para o|durante o) (?:per[ií]odo|prazo|exerc[ií]cio)',
    '(?:por meio d[eo]|atrav[eé]s d[eo]|via|mediante|pelo|sob o|por|para compor o) (?:sistema de registro|registro de pre|preg[aã]o|ata de|procedimento)\\S*',
    '(?:d[oa]|n[oa]|d?est[ea]|nest[ea]|para [oa]|pel[oa]|junto [aà]o?) (?:munic[ií]pio|prefeitura)',
    'a serem (?:utilizad|adquirid|usad)\\S+|que ser[aã]o? (?:utilizad|usad)\\S+|de interesse d\\S+',
  ].join('|')})(?![\\p{L}\\d]).*$`,
  'iu',
);

const LEADING_PUNCTUATION = /^[\s,.:;"“”'*–—-]+/;
const TRAILING_PUNCTUATION = /[\s,.:;–—-]+$/;

function removePrefixes(text: string): string {
  for (const prefix of PREFIXES) {
    const rest = text.replace(prefix, '').replace(LEADING_PUNCTUATION, '');
    if (rest !== text && rest.length >= MIN_SUBJECT_LENGTH)
      return removePrefixes(rest);
  }
  return text;
}

/** What a tender buys, in sentence case and without the procedure's wording. */
export function summarizeObject(object: string): string {
  const text = object.replace(/\s+/g, ' ').trim();
  const subject = removePrefixes(text)
    .replace(SUFFIX, '')
    .replace(TRAILING_PUNCTUATION, '');
  return toSentenceCase(truncateText(subject || text, MAX_SUMMARY_LENGTH));
}
