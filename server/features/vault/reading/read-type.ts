import type { DocumentType } from '@tender-finder/domain/vault';

// The issuer and the title. Later text names other documents and authorities.
const HEADING_LENGTH = 700;

type TypePatterns<Type> = [Type, RegExp][];

const TITLES: TypePatterns<DocumentType | 'certificate' | null> = [
  [
    null,
    /\bedital\b|termo de referencia|proposta (?:comercial|de precos)|nota fiscal|certidao simplificada/,
  ],
  ['ccmei', /certificado da condicao de microempreendedor|\bccmei\b/],
  [
    'cnpj_card',
    /cadastro nacional da pessoa juridica(?=.{0,200}comprovante de inscricao)|comprovante de inscricao(?=.{0,200}cadastro nacional)/,
  ],
  [
    'tax_registration',
    /(?:comprovante|cartao|ficha) de inscricao (?:estadual|municipal)|ficha de dados cadastrais|sintegra/,
  ],
  [
    'fgts_crf',
    /(?:certi[a-z]+ de )?regularidade (?:d[eo]|perante o|junto ao) (?:fgts|fundo de garantia)/,
  ],
  ['technical_certificate', /atestado de capacidade tecnica/],
  ['professional_record', /certidao de acervo tecnico/],
  ['council_registration', /conselho regional(?!.{0,200}acervo tecnico)/],
  [
    'activity_licence',
    /\balvara\b|licenca (?:sanitaria|ambiental|de (?:funcionamento|operacao))/,
  ],
  ['balance_sheet', /balanco patrimonial/],
  [
    'articles',
    /(?:contrato|estatuto) social|alteracao contratual|requerimento de empresario/,
  ],
  [
    'certificate',
    /certid(?:ao|oes)|debitos tributarios|certific(?:ado|amos|a|o)\b|(?:declaracao|atestado) de (?:inexistencia de debito|regularidade fiscal)/,
  ],
];

// A purpose above the title names another document: "Finalidade: alvará".
const PURPOSE = /\b(?:finalidade|para fins de)\b.{0,120}?(?=certidao)/;

const COURT =
  /poder judiciario|tribunal de justica|\bcomarca\b|distribui(?:dor\b|cao|coes)|\bforo\b|\btj[a-z]{2,3}\b/;
const BANKRUPTCY =
  /falencia|falimentar|concordata|recuperac(?:ao|oes) (?:extra)?judicia/;
const EXCLUSION =
  /\b(?:nao (?:abrange|inclui|contempla|compreende)|exceto|excluid[ao]s)[^.]*/g;
const LABOUR_DEBTS = /(?:debitos|devedores) trabalhistas|\bcndt\b/;
const OTHER_AUTHORITY =
  /tribunal|poder judiciario|controladoria|conselho nacional de justica|ministerio do trabalho|ibama|protesto/;
const TAX_DEBTS =
  /debito|tribut|divida ativa|fiscal|fiscais|fazend|pendencia|quitacao|negativa|positiva/;

const TAX_AUTHORITIES: TypePatterns<DocumentType> = [
  [
    'federal_cnd',
    /receita federal|fazenda nacional|tributos federais|ativa da uniao/,
  ],
  [
    'municipal_cnd',
    /prefeitura|\bpref\. ?mun|municipio d[aeo] |(?:secretaria|fazenda|publica|receita|ativa|tributario|negativa|certidao) municipal|municipais|geral do municipio|mobiliari/,
  ],
  [
    'state_cnd',
    /secretaria (?:de estado|estadual)|(?:fazenda|publica|receita|ativa|negativa|certidao) estadual|estaduais|(?:geral|fazenda|ativa) do estado|distrito federal|\bicms\b/,
  ],
];
// Towns print their state's name too, so this decides only when nothing else does.
const STATE_HINT = /\b(?:estado|governo) d[aeo] |\bsefaz\b/;

// Below the title, these belong to a note or to the holder's address.
const INCIDENTAL_MENTION = /receita federal|municipio d[aeo] /g;

function findEarliestMatch<Type>(
  text: string,
  patterns: TypePatterns<Type>,
): Type | undefined {
  return patterns
    .map(([type, pattern]) => ({ type, index: text.search(pattern) }))
    .filter(({ index }) => index >= 0)
    .sort((a, b) => a.index - b.index)[0]?.type;
}

function readTaxType(text: string): DocumentType | undefined {
  const titleIndex = text.search(/certid|certific/);
  const essentialText = text.replace(
    INCIDENTAL_MENTION,
    (mention, index: number) => (index < titleIndex ? mention : ''),
  );
  const type = findEarliestMatch(essentialText, TAX_AUTHORITIES);
  if (type) return type;
  return STATE_HINT.test(text.slice(0, HEADING_LENGTH))
    ? 'state_cnd'
    : findEarliestMatch(text, TAX_AUTHORITIES);
}

function readCertificateType(
  text: string,
  heading: string,
): DocumentType | null {
  if (LABOUR_DEBTS.test(heading)) return 'cndt';
  const coveredText = (COURT.test(heading) ? text : heading).replace(
    EXCLUSION,
    '',
  );
  const taxType = readTaxType(text);
  // A company's name may end in "em recuperação judicial".
  if (BANKRUPTCY.test(coveredText) && (COURT.test(heading) || !taxType))
    return 'bankruptcy';
  if (
    OTHER_AUTHORITY.test(heading.split('certid')[0] ?? '') ||
    !TAX_DEBTS.test(text)
  )
    return null;
  return taxType ?? null;
}

export function readType(normalizedText: string): DocumentType | null {
  const heading = normalizedText.slice(0, HEADING_LENGTH);
  const title = findEarliestMatch(heading.replace(PURPOSE, ''), TITLES) ?? null;
  return title === 'certificate'
    ? readCertificateType(normalizedText, heading)
    : title;
}
