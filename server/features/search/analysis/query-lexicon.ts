import { parseTerms } from './lexicon';

export const BUYING_VERBS = parseTerms(`
  comprando compram comprar contratando contrata contratam contratar adquirindo
  adquire adquirir licitando licita licitar precisa precisam precisando quer
  querem querendo procura procurando buscando cotando vender fornecer`);

export const PURPOSE_TERMS = parseTerms('atender destinado visando conforme');

/** Words that describe the search rather than the product. */
export const FILLER_TERMS: ReadonlySet<string> = new Set([
  ...BUYING_VERBS,
  ...parseTerms(`
    licitacao licitatorio pregao edital certame dispensa inexigibilidade
    concorrencia credenciamento chamamento cotacao orcamento aviso oportunidade
    aberto aberta andamento vigente disponivel publicado aquisicao compra
    contratacao contrato fornecimento fornecedor forneco prestacao prestar presto
    empresa especializada venda vendo vendemos quero queria gostaria preciso
    procuro procurar busco busca buscar pesquisar encontrar achar ver saber
    mostrar mostre quem qual quais onde quando tem ha existe existem estao estou
    vai sou algum alguma alguem todo toda eu me meu minha hoje agora semana
    recente ultimo ultima novo nova urgente emergencial perto mim favor
    participar trabalhamos prefeitura municipio governo orgao pncp comprasnet srp
    eventual futura preco tipo tamanho numero`),
]);

/** Filler only after filler: pregão eletrônico, but not ponto eletrônico. */
export const FILLER_ADJECTIVES = parseTerms(
  'eletronico presencial publico municipal estadual federal direta',
);

/** Filler only in this sequence: registro alone is a valve. */
export const FILLER_PHRASES = [
  'registro de preços',
  'ata de registro de preços',
  'sistema de registro de preços',
  'tomada de preços',
  'menor preço',
  'chamada pública',
  'setor público',
  'poder público',
  'processo licitatório',
  'processo de compra',
];

/** These start the name of a public body. */
export const INSTITUTION_TERMS = parseTerms(`
  prefeitura municipio camara secretaria ministerio governo estado universidade
  instituto fundacao hospital tribunal conselho consorcio comando policia
  assembleia defensoria procuradoria superintendencia departamento companhia
  agencia fundo banco corpo`);
