// These patterns match text without accents, in either letter case.

function buildAlternatives(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|')})`;
}

const PURCHASE = buildAlternatives(
  'aquisic(?:ao|oes) compras? contratac(?:ao|oes) fornecimentos?',
);
const PRICE_REGISTRY = 'registr(?:os?|ar) (?:formal )?(?:de )?precos?';
const SUPPLIER =
  '(?:(?:micro)?empresas?|fornecedor(?:es)?|interessad[ao]s|pessoas?(?: ?\\(s\\))? (?:fisica|juridica)s?)' +
  '(?:(?:\\(s\\))?(?:/| (?:e/ou|ou|e) )(?:pessoas?(?:\\(s\\))? )?(?:fisica|juridica)s?)?';

/** Some also name products (`registro`, `forma`), so they count only before a purchase word. */
const PREAMBLE_WORD = buildAlternatives(`
  \\d+ n um uma doze [aeo]s? aos? d[aeo]s? n[ao] com em para pel[ao] por que sob ser
  abertura administrativo anos? ata atender autarquia chamada chamamento
  comprovado concorrencia consiste necessidade objeto pretende
  condicoes consignad[ao]s? constituicao credenciamento criterio desde destina
  destinad[ao]s? dispensa edital eletronic[ao] escolha estabelecer eventua(?:l|is)
  forma formacao formalizacao futur[ao]s? global igual implantacao inexigibilidade
  intencao item julgamento licitacao licitatorio lote mais menor meses modalidade
  objetiva(?:ndo)? periodo podendo possive(?:l|is) prazo precos? pregao presencial
  presente procedimento processo proposta prorrogado provavel public[ao]
  realizacao referente registro renovacao saldo se selecao sistema solicita(?:cao)?
  srp tipo validade vantajos[ao] vigencia visa(?:ndo)?`);

const PURCHASE_QUALIFIER = buildAlternatives(`
  futur[ao]s? eventua(?:l|is) possive(?:l|is) provavel potencial parcelad[ao]s?
  continu[ao] continuad[ao] emergencial imediat[ao] regular direta`);

/** The procedure's wording before the subject. The first match wins. */
export const PREFIX_PATTERNS = [
  '\\[[^\\]]*\\]',
  '\\d+(?:\\.\\d+)+\\.?(?= ?(?:constitui|[oa] |registro|aquisi|contrata|-))',
  `\\((?:s|es|is|oes|srp|arp|tr)\\)|\\((?=${PURCHASE})`,
  '(?:constitui|e) (?:o |como )?objeto d\\S+ (?:presente )?\\S+(?: (?:eletronico|licitatorio|de referencia))?',
  '(?:o )?(?:presente )?objet(?:iv)?o d.{0,140}? (?:e(?= [ao]s? |:| registro| aquisi| contrata)|consiste (?:em|n[ao]))',
  '(?:[ao] presente|est[ae]) .{0,80}?tem (?:por|como) (?:objeto|objetivo|finalidade)',
  `(?:${PREAMBLE_WORD}\\W+)+?(?=(?:${PURCHASE}|${PRICE_REGISTRY}|${SUPPLIER})\\b)`,
  ...[
    `${PRICE_REGISTRY}(?: bem consumo)?|srp|rp|arp|consignado em ata`,
    '(?:com (?:validade|vigencia)|pelo (?:prazo|periodo)) de .{1,20}? meses',
    '(?:por )?(?:pregao(?: eletronico)?|dispensa de licitacao)',
    `(?:e |e/ou )?(?:(?:forma )?${PURCHASE_QUALIFIER}|sob demanda)`,
    // "Fornecimento e instalação de..." needs its first word.
    `${PURCHASE}(?!,? (?:e|com|instala\\S+|transporte|montagem) )`,
    `${SUPPLIER}|(?:especializad|habilitad|prestador)[ao]s?(?: no ramo)?|(?:ramo(?: pertinente)?|engenharia)(?=,? (?:para|especializada) )`,
    '(?:prestacao|execucao|prestar)(?= (?:\\w+ )?(?:d[eo]s? )?servico)|fornecer',
    'objeto(?=:)|trata-se|corresponde|referente|visando|objetivando|destinad[ao]s?|com vistas|mediante|por meio|atraves',
    'para|d[eao]s?|n[ao]s?|em|[ao]s?(?=[ :])|aos?',
  ].map((words) => `(?:${words})\\b(?!-\\w)`),
].map((source) => new RegExp(`^(?:${source})[\\s,.:;"“”'*–—-]*`, 'i'));

/** Where the subject ends and its purpose, buyer or legal terms begin. */
export const SUFFIX_PATTERN = new RegExp(
  `[\\s,.;(–-]+(?:(?:necessari|destinad|vinculad|pertencent|localizad|situad)[aeo]s? )?(?:${[
    '(?:aos?|a|para|a ?fim de|com [oa] \\S+ de|com vistas|em|que)(?: a| ao| o)? (?:atend|supri)\\w+|atendendo',
    'conforme|de acordo com|em conformidade|nos termos|nas (?:condicoes|quantidades)|visando|objetivando|a ?fim de|devidamente',
    '(?:pelo|por um|para um|para o|durante o) (?:periodo|prazo|exercicio)',
    '(?:por meio d[eo]|atraves d[eo]|via|mediante|pelo|sob o|por|em|no|para compor o) (?:sistema de registro|registro de precos?|pregao|ata de|procedimento)',
    '(?:d[oa]s?|n[oa]|[dn]est[ea]|para [oa]s?|pel[oa]s?|junto ao?|as?|ao) (?:diversas )?(?:municipio|prefeitura|secretarias?|camara municipal)',
    '(?:a ser(?:em)?|que serao?|os quais serao) (?:utiliza|adquiri|usa|realiza)d[ao]s?|de interesse d\\w+',
  ].join('|')})\\b`,
  'i',
);
