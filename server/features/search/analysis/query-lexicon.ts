import { parseTerms } from './lexicon';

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
  municipio governo orgao srp eventual tipo tamanho numero`);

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

/** These start the name of a public body. */
export const INSTITUTION_TERMS = parseTerms(`
  prefeitura municipio camara secretaria ministerio governo estado universidade
  instituto fundacao hospital tribunal conselho consorcio comando policia
  assembleia defensoria procuradoria superintendencia departamento companhia
  agencia fundo banco corpo`);
