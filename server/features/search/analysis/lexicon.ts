import { parseWords } from './parse-words';
import { stemWord } from './stem';

function parseTerms(foldedWords: string): ReadonlySet<string> {
  return new Set([...parseWords(foldedWords)].map(stemWord));
}

/** What follows one of these is what is bought. */
export const PURCHASE_TERMS = parseTerms(`
  aquisicao adquirir compra fornecimento fornecer contratacao contratar
  prestacao prestar execucao executar credenciamento`);

/** The wording of notices and item lists that precedes the subject. */
export const PREAMBLE_TERMS = parseTerms(`
  registro preco srp rp arp ata formacao constituicao futuro futura eventual
  possivel parcelado objeto objetivo objetivando presente licitacao certame
  pregao edital termo referencia processo administrativo licitatorio sei tem
  finalidade visa visando vista trata consiste constitui escolha selecao
  proposta mais vantajosa menor empresa especializada pessoa juridica fisica
  ramo area chamamento chamada publico dispensa inexigibilidade concorrencia
  emergencial realizacao realizar continuo continua continuado comum forma
  sob demanda lote item cota ampla principal reservada exclusivo exclusividade
  participacao me epp mei cod codigo catmat catser br id descricao
  especificacao solicitacao abertura estabelecer condicao interessada
  prestadora prestador qualificada habilitada capacitada diversos diversas
  novo nova outros outras demais seguintes entrega imediata consignacao
  contrato i ii iii iv v vi vii viii ix dois duas tres quatro cinco seis sete
  oito nove dez`);

/**
 * Classes, packs and drug salts. The word after one of these is still what is
 * bought: material de limpeza, par de luvas, cloridrato de metformina.
 */
export const CLASSIFIER_TERMS = parseTerms(`
  material produto insumo artigo genero equipamento aparelho servico sistema
  bem utensilio suprimento consumo uso kit conjunto jogo par grupo unidade
  obra engenharia veiculo maquina instrumento instrumental ferramenta
  mobiliario movel eletrodomestico medicamento fruta legume verdura hortalica
  condimento tempero alimento solucao pacote fardo resma galao garrafao
  botijao carga recarga confeccao posto profissional
  cloridrato sulfato acetato maleato fosfato besilato succinato citrato
  dipropionato brometo mesilato tartarato hemifumarato fumarato oxalato
  valerato decanoato bromidrato dicloridrato`);

/** Work on a product. Its bidders are not those who sell the product. */
export const SERVICE_TERMS = parseTerms(`
  manutencao conserto reparo reparacao recuperacao reforma revisao instalacao
  desinstalacao montagem desmontagem remocao retirada substituicao troca
  locacao aluguel seguro limpeza lavagem higienizacao desinfeccao calibracao
  afericao transporte coleta destinacao gerenciamento gestao rastreamento
  recapagem recauchutagem pintura construcao ampliacao demolicao assentamento
  elaboracao fiscalizacao treinamento operacao assistencia`);

/** Services that come with a sale: fornecimento e instalação de portas. */
export const DELIVERY_TERMS = parseTerms(`
  instalacao montagem assentamento aplicacao implantacao distribuicao
  colocacao plantio`);

/** These start a purpose, a condition or the name of the buyer. */
export const CLAUSE_TERMS = parseTerms(`
  destinado visando objetivando conforme fim afim atender atendendo atraves
  mediante incluindo incluso inclusive compreendendo contendo referente durante
  utilizado necessario pertencente localizado situado compativel junto
  municipio prefeitura acordo sabor`);

export const NEGATION_TERMS = parseTerms('sem nao isento isenta livre exceto');

/** In a catalogue description, the value of these fields names the product. */
export const NAME_FIELD_TERMS = parseTerms('tipo nome ativo especie');

/** Verbs that form a new noun with their object: porta agulha, guarda-roupa. */
export const COMPOUND_VERBS = parseTerms(`
  porta guarda limpa lava saca quebra tira passa corta mata pega salva`);

/** What a product is made of. These qualify a noun as an adjective does. */
const QUALIFIER_TERMS = parseTerms(`
  madeira aluminio aco ferro vidro pvc mdf inox lisa liso interno externo duplo
  simples semi oca pronta completa completo corta pequeno medio grande leve
  zero km automotor civil infantil portatil`);

const ADJECTIVE_SUFFIX = /...(?:ic|iv|ad|os|ori|ari)o$|...(?:al|ar|vel|ente)$/;

export function isQualifier(term: string): boolean {
  return QUALIFIER_TERMS.has(term) || ADJECTIVE_SUFFIX.test(term);
}

/** Words that describe the search rather than the product. */
export const FILLER_TERMS = parseTerms(`
  licitacao licitar licitando licitatorio pregao edital certame dispensa
  concorrencia credenciamento cotacao aviso oportunidade aberto aberta
  andamento aquisicao adquirir adquirindo compra comprar comprando compram
  contratacao contratar contratando contrata contratam contrato fornecimento
  fornecer fornecedor forneco prestacao prestar presto empresa especializada
  venda vender vendo vendemos quero queria quer querendo gostaria preciso
  precisa precisando procuro procura procurar procurando busco busca buscar
  buscando pesquisar encontrar achar ver mostrar mostre quem qual quais onde
  quando tem ha existe existem estao estou algum alguma alguem eu me meu minha
  hoje agora recente perto mim favor participar trabalhamos prefeitura
  municipio governo orgao srp eventual`);

/** Filler only in this sequence: registro alone is a valve. */
export const FILLER_PHRASES = [
  'registro de preços',
  'ata de registro de preços',
  'sistema de registro de preços',
  'tomada de preços',
  'menor preço',
  'pregão eletrônico',
  'pregão presencial',
  'dispensa eletrônica',
  'concorrência pública',
  'concorrência eletrônica',
  'licitação pública',
  'chamada pública',
  'chamamento público',
  'compra pública',
  'órgão público',
  'processo licitatório',
];

/** A query that starts with one of these means the same without it. */
export const OPTIONAL_CLASSIFIER_TERMS = parseTerms('servico aparelho');

/** These start the name of a public body. */
export const INSTITUTION_TERMS = parseTerms(`
  prefeitura municipio camara secretaria ministerio governo estado universidade
  instituto fundacao hospital tribunal conselho consorcio comando policia
  assembleia defensoria procuradoria superintendencia departamento companhia
  agencia fundo banco corpo`);
