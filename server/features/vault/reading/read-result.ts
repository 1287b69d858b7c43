import type { CertificateReading } from '@tender-finder/domain/vault';

// Only these words may separate "certidão" from its result, because a company's
// name may contain "positiva".
const TITLE_WORD = [
  'd[aeo]s?|e|a|aos?|em|no|[\\d./]+|emitida|relativ[ao]s?',
  'conjunta|quitacao|plena|pessoa|juridica|especial|eletronica|(?:estadu|municip|feder|fisc)a(?:l|is)',
  'debitos?|tribut[a-z]+|i?mobiliari[ao]s?|situacao|regularidade|inscrit[ao]s?|divida|ativa',
  '(?:extra)?judicial|civel|trabalhistas|acoes|distribuicao|falencias?|concordatas?|recuperacao',
].join('|');
const STATED_RESULT = new RegExp(
  `\\b(?:certidao(?:[ ,:-]+(?:${TITLE_WORD})){0,12}|resultado|situacao|tipo)[ :-]+(positiva|negativa)\\b`,
);

const NEGATIVE_EFFECT =
  /\b(?:com|c\/|tem|mesmos?|produz|possui|surte) ?(?:os? )?(?:efeito(?:s|\(s\))?|forca) (?:d[ae] )?(?:uma )?(?:certidao )?negativ/;
/** The effect is denied, or belongs to another certificate that could be requested. */
const DENIED_EFFECT =
  /\b(?:nao (?:tem|produz|possui|surte)|obter|obtencao|requerer|solicitar|impede[m]?)\b[^.]{0,60}?(?:efeito|forca)/g;
const NO_DEBTS =
  /\bnada deve|\b(?:nao|nada) (?:consta|exist|possui|ha\b|(?:foi|foram) (?:encontrad|localizad|constatad|identificad))|inexist|situacao(?: fiscal)?(?: do contribuinte)?(?: e)?:? regular|situacao fiscal[^.]{0,200}: regular\b|(?<!nao (?:se )?)\b(?:encontra(?:-?se)?|esta) (?:regular|em dia)\b|nao (?:se encontra|esta) em debito|\bquites?\b/;
const DEBTS =
  /verifi(?:cou|quei) constar|(?<!nao |nada )\b(?:consta(?:m|r|rem)?|existe(?:m)?|possui) (?:[ao]s? seguintes? )?(?:debito|pendencia|como inadimplente|processo|aco?[ae]|distribuic)|(?<!nao (?:se )?)\b(?:encontra(?:-?se)?|esta) (?:em debito|inadimplente|(?:em situacao )?irregular)/;
const SUSPENDED_DEBTS =
  /(?<!sem |nao [a-z ]{0,20})exigibilidade (?:esta )?suspensa/;

const NOT_FOR_TENDERS =
  /\b(?:nao (?:tem|tera|possui) (?:validade|valor)|nao (?:(?:e|sera|sendo) )?valid[ao]|nao (?:serve|vale|se presta|se destina)|nao pode(?:ra)? ser (?:usad|utilizad)[ao]|sem (?:validade|valor)|vedad[ao] (?:o seu|a sua|seu|sua|o|a) (?:uso|utilizacao)) (?:para|em|a)\b[^.]{0,120}\blicita/;

export function readResult(
  normalizedText: string,
): CertificateReading['result'] {
  const text = normalizedText.replace(DENIED_EFFECT, '');
  const statedResult = STATED_RESULT.exec(text)?.[1];
  if (statedResult === 'negativa') return 'negative';
  if (statedResult === 'positiva')
    return NEGATIVE_EFFECT.test(text)
      ? 'positive_with_negative_effect'
      : 'positive';

  if (NEGATIVE_EFFECT.test(text)) return 'positive_with_negative_effect';
  if (DEBTS.test(text))
    return SUSPENDED_DEBTS.test(text)
      ? 'positive_with_negative_effect'
      : 'positive';
  return NO_DEBTS.test(text) ? 'negative' : null;
}

export function isNotValidForTenders(normalizedText: string): boolean {
  return NOT_FOR_TENDERS.test(normalizedText);
}
