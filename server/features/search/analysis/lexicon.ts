import { parseWords } from './parse-words';
import { stemWord } from './stem';

export function parseTerms(foldedWords: string): ReadonlySet<string> {
  return new Set([...parseWords(foldedWords)].map(stemWord));
}

/** What follows one of these is what is bought. */
export const PURCHASE_TERMS = parseTerms(`
  aquisicao adquirir compra fornecimento fornecer contratacao contratar
  prestacao prestar execucao executar credenciamento`);

/** These may be followed by who is hired before what is bought. */
export const HIRING_TERMS = parseTerms('contratacao contratar credenciamento');

/** What precedes the product in an item. */
export const LABEL_TERMS = parseTerms(`
  lote item cota ampla concorrencia principal reservada exclusivo exclusividade
  participacao me epp mei cod codigo catmat catser br id descricao
  especificacao detalhe detalhamento ii iii iv vi vii viii ix`);

/** What precedes the subject in an object. */
export const NOTICE_TERMS = parseTerms(`
  preco srp rp arp ata formacao formalizacao constituicao registrar futuro
  futura eventual possivel provavel gradual parcelado objeto objetivo presente
  licitacao certame pregao modalidade edital termo referencia processo
  licitatorio sei tem finalidade visa vista trata refere consiste constitui
  escolha selecao proposta mais vantajosa menor empresa especializada pessoa
  juridica ramo area chamamento chamada publico dispensa inexigibilidade
  emergencial realizacao realizar continuo continua continuado comum forma meio
  demanda despesa solicitacao pedido abertura reabertura estabelecer condicao
  interessada prestadora prestador fornecedora fornecedor qualificada habilitada
  capacitada apta diversos diversas novo nova outros outras demais seguintes
  tais bem contempla estimada entrega imediata consignacao contrato disponibilizacao dois duas tres
  quatro cinco seis sete oito nove dez`);

/** Supplies for an activity: material de limpeza, equipamentos de cozinha. */
export const GOODS_CLASSIFIER_TERMS = parseTerms(
  'material equipamento genero utensilio kit',
);

/** Indexed for a text that buys such supplies. No word has this spelling. */
export const SUPPLIES_TERM = '+supplies';

/** Classifiers only without a preposition: máquina fragmentadora, not máquina de gelo. */
export const APPOSITIVE_TERMS = parseTerms(`
  veiculo maquina instrumento instrumental ferramenta mobiliario movel
  eletrodomestico fruta legume verdura hortalica leguminosa condimento tempero
  alimento embutido frios anestesico dispositivo conexao`);

/**
 * Classes, packs and drug salts. The word after one of these is still what is
 * bought: serviço de limpeza, par de luvas, cloridrato de metformina.
 */
export const CLASSIFIER_TERMS: ReadonlySet<string> = new Set([
  ...GOODS_CLASSIFIER_TERMS,
  ...APPOSITIVE_TERMS,
  ...parseTerms(`
    aparelho servico sistema consumo uso conjunto jogo par grupo obra engenharia
    medicamento solucao pacote fardo resma galao garrafao botijao carga recarga
    confeccao profissional exame sessao assinatura mini
    cloridrato sulfato acetato maleato fosfato
    besilato succinato citrato dipropionato brometo butilbrometo mesilato
    tartarato hemitartarato hemifumarato fumarato oxalato valerato decanoato
    bromidrato dicloridrato mononitrato dinitrato digliconato gluconato`),
]);

/** A subject made only of these has yet to say which service it buys. */
export const VAGUE_TERMS = parseTerms(
  'servico engenharia obra confeccao profissional tecnico terceirizacao mao',
);

/** Work on a product. Its bidders are not those who sell the product. */
export const SERVICE_TERMS = parseTerms(`
  manutencao conserto reparo reparacao recuperacao reforma revisao instalacao
  desinstalacao montagem desmontagem remocao retirada substituicao troca
  locacao aluguel seguro limpeza lavagem higienizacao desinfeccao calibracao
  afericao transporte coleta destinacao gerenciamento gestao rastreamento
  recapagem recauchutagem pintura construcao ampliacao demolicao assentamento
  elaboracao fiscalizacao treinamento operacao assistencia hospedagem fretamento`);

/** Services that come with a sale: fornecimento e instalação de portas. */
export const DELIVERY_TERMS = parseTerms(`
  instalacao montagem assentamento aplicacao implantacao distribuicao
  colocacao plantio`);

/** These start a purpose, a condition or the name of the buyer. */
export const CLAUSE_TERMS = parseTerms(`
  destinado visando objetivando conforme fim afim atender atendendo atraves
  mediante incluindo incluso inclusive contendo referente durante
  utilizado necessario pertencente localizado situado compativel junto
  municipio acordo sabor buscando acompanhado acondicionado voltado`);

/** In an object, these start the buyer's name. */
export const BUYER_TERMS = parseTerms(`
  secretaria municipio fundo departamento ministerio fundacao superintendencia
  diretoria coordenadoria`);

/** Cited with a number, these are regulations. */
export const LEGAL_ACT_TERMS = parseTerms(
  'portaria lei decreto resolucao emenda convenio',
);

/** These mark a contract for staff. */
export const STAFFING_TERMS = parseTerms(
  'posto dedicacao terceirizacao alocacao',
);

export const OCCUPATION_TERMS = parseTerms(`
  portaria vigilante recepcionista telefonista copeiragem cozinheira cozinheiro
  merendeira garcom zeladoria jardinagem motorista almoxarife brigadista
  eletricista encanador pedreiro cuidador maqueiro ascensorista`);

/** In a catalogue description, the value of these fields names the product. */
export const NAME_FIELD_TERMS = parseTerms('tipo nome ativo especie');

/** Verbs that form a new noun with their object: porta agulha, guarda-roupa. */
export const COMPOUND_VERBS = parseTerms(`
  porta guarda limpa lava saca quebra tira passa corta mata pega salva`);

/** What a product is made of. These qualify a noun as an adjective does. */
const QUALIFIER_TERMS = parseTerms(`
  madeira aluminio aco ferro vidro pvc mdf inox lisa liso interno externo duplo
  simples semi oca pronta completa completo corta pequeno medio grande leve
  zero km automotor civil infantil portatil adulto bovino suino quente`);

const ADJECTIVE_SUFFIX =
  /...(?:ic|iv|ad|os|ori|ari)o$|....(?:al|ar)$|...(?:vel|ente)$/;

/** These end as "escolar" does. The catalogue omits the "de" of "máquina de cortar grama". */
const INFINITIVES = parseWords(`
  cortar fabricar costurar soldar embalar plastificar encadernar grampear
  descascar triturar fatiar passar limpar raspar pintar aparar dobrar perfurar
  calcular etiquetar pulverizar amassar misturar`);

export function isQualifier(term: string): boolean {
  if (INFINITIVES.has(term)) return false;
  return QUALIFIER_TERMS.has(term) || ADJECTIVE_SUFFIX.test(term);
}

/** "Lavanderia para o hospital" is a "lavanderia hospitalar". */
export const ADJECTIVES_BY_NOUN: ReadonlyMap<string, string> = new Map(
  Object.entries({
    hospital: 'hospitalar',
    escola: 'escolar',
    predio: 'predial',
    cirurgia: 'cirurgico',
    crianca: 'infantil',
    esporte: 'esportivo',
    natal: 'natalino',
    metal: 'metalico',
  }),
);
