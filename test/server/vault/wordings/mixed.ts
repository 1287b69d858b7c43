import { HOLDER, type Wording } from './wording';

/** Layouts of several issuers, so each `expected` names its type. */
export const MIXED_WORDINGS: Wording[] = [
  {
    layout: 'all labels before all values, and a validity in months',
    text: `Secretaria da Fazenda e Planejamento do Estado de São Paulo
Débitos Tributários Não Inscritos na Dívida Ativa do Estado de São Paulo
${HOLDER}
É certificado que não constam débitos declarados ou apurados pendentes de inscrição.
Certidão nº
Data e hora da emissão
Validade
26080123456-78
31/08/2026 10:22:41
6 (seis) meses, contados da data de sua expedição.`,
    expected: {
      type: 'state_cnd',
      issuedAt: '2026-08-31',
      expiresAt: '2027-02-28',
    },
  },
  {
    layout: 'a weekday between each label and its date',
    text: `PREFEITURA MUNICIPAL DE PORTO INVENTADO
CERTIDÃO NEGATIVA DE TRIBUTOS
${HOLDER}
Emitida em: terça-feira, 5 de janeiro de 2027
Válida até: segunda-feira, 5 de abril de 2027
Inscrição mobiliária ativa, 03/02/2014`,
    expected: {
      type: 'municipal_cnd',
      issuedAt: '2027-01-05',
      expiresAt: '2027-04-05',
    },
  },
  {
    layout: 'a validity that ends on an ordinal day',
    text: `ESTADO DE GOIÁS
SECRETARIA DE ESTADO DA ECONOMIA
CERTIDÃO DE DÉBITO INSCRITO EM DÍVIDA ATIVA - NEGATIVA
${HOLDER}
Esta certidão é válida até o 60º (sexagésimo) dia após a sua emissão.
LOCAL E DATA: GOIÂNIA, 4 JANEIRO DE 2027 HORA: 9:12:30`,
    expected: {
      type: 'state_cnd',
      issuedAt: '2027-01-04',
      expiresAt: '2027-03-05',
    },
  },
  {
    layout: 'a note on authenticity between the validity and its period',
    text: `PODER JUDICIÁRIO DO ESTADO DA BAHIA
CERTIDÃO DE CONCORDATA, FALÊNCIA E RECUPERAÇÃO JUDICIAL
Verifiquei NADA CONSTAR em nome de ${HOLDER}.
A validade desta certidão, cuja autenticidade pode ser confirmada no portal, é de 30 dias.
Salvador, quinta-feira, 7 de janeiro de 2027.`,
    expected: {
      type: 'bankruptcy',
      issuedAt: '2027-01-07',
      expiresAt: '2027-02-06',
    },
  },
  {
    layout: 'the negative effect stated far from the title',
    text: `MUNICÍPIO DE RIO IMAGINÁRIO
CERTIDÃO POSITIVA DE DÉBITOS
${HOLDER}
Constam débitos parcelados. Conforme o art. 206 do CTN, este documento possui o mesmo efeito da certidão negativa.
Emissão: 10/12/2026 Validade: 08/02/2027`,
    expected: {
      type: 'municipal_cnd',
      result: 'positive_with_negative_effect',
      issuedAt: '2026-12-10',
      expiresAt: '2027-02-08',
    },
  },
  {
    layout: 'a range whose days are named',
    text: `GOVERNO DO ESTADO DO PIAUÍ
SECRETARIA DA FAZENDA
CERTIDÃO DE SITUAÇÃO FISCAL E TRIBUTÁRIA
${HOLDER}
SITUAÇÃO FISCAL REGULAR
Válida no período do dia 02/12/2026 até o dia 31/01/2027.`,
    expected: {
      type: 'state_cnd',
      issuedAt: '2026-12-02',
      expiresAt: '2027-01-31',
    },
  },
  {
    layout: 'abbreviated labels',
    text: `PREF. MUN. DE LAGOA FICTÍCIA
ESTADO DO PARANÁ
CND - CERTIDÃO NEGATIVA DE DÉBITOS
${HOLDER}
Dt. Abertura: 11/05/2012 Dt. Emissão: 15/12/2026 Dt. Validade: 15/03/2027`,
    expected: {
      type: 'municipal_cnd',
      issuedAt: '2026-12-15',
      expiresAt: '2027-03-15',
    },
  },
  {
    layout: 'a purpose that names another document above the title',
    text: `PREFEITURA DE MONTE SUPOSTO
Finalidade: participação em edital e renovação de alvará
CERTIDÃO NEGATIVA DE DÉBITOS MUNICIPAIS
${HOLDER}
Monte Suposto - SC, 21 de dezembro de 2026
Prazo: 90 dias`,
    expected: {
      type: 'municipal_cnd',
      issuedAt: '2026-12-21',
      expiresAt: '2027-03-21',
    },
  },
  {
    layout: 'a search period and a request date',
    text: `2º OFÍCIO DO REGISTRO DE DISTRIBUIÇÃO
Pedido recebido em 28/12/2026
CERTIFICA, quanto a falências e recuperações judiciais, no período de 29/12/2006 a 29/12/2026, que NADA CONSTA contra ${HOLDER}.
Certidão finalizada em 30/12/2026. Válida por 90 (noventa) dias corridos.`,
    expected: {
      type: 'bankruptcy',
      issuedAt: '2026-12-30',
      expiresAt: '2027-03-30',
    },
  },
  {
    layout: 'a side box whose labels and dates alternate with the title',
    text: `SECRETARIA DE ESTADO DE FAZENDA DE MINAS GERAIS
CERTIDÃO EMITIDA EM:
CERTIDÃO DE DÉBITOS TRIBUTÁRIOS 06/01/2027
CERTIDÃO VALIDA ATÉ:
Negativa 06/04/2027
${HOLDER}
MUNICÍPIO: SERRA MODELO
Não constam débitos relativos a tributos administrados pela Fazenda Pública Estadual.`,
    expected: {
      type: 'state_cnd',
      issuedAt: '2027-01-06',
      expiresAt: '2027-04-06',
    },
  },
  {
    layout: 'a legal basis inside the validity clause',
    text: `Prefeitura Municipal de Vale Hipotético
Certidão Negativa de Débitos
${HOLDER}
Emitida nos termos do Dec. 4.512 de 03/03/2020 às 14:02:11 de 18/11/2026.
Válida, conforme art. 7º do mesmo decreto, até 16/02/2027.`,
    expected: {
      type: 'municipal_cnd',
      issuedAt: '2026-11-18',
      expiresAt: '2027-02-16',
    },
  },
  {
    layout: 'a period of validity given as two fields',
    text: `Receita Estadual do Paraná
Certidão Negativa de Débitos Tributários e de Dívida Ativa Estadual
${HOLDER}
Validade inicial: 03/11/2026
Validade final: 03/03/2027`,
    expected: {
      type: 'state_cnd',
      issuedAt: '2026-11-03',
      expiresAt: '2027-03-03',
    },
  },
  {
    layout: 'a closing line without a comma',
    text: `Tribunal de Justiça do Estado do Acre
CERTIDÃO JUDICIAL CÍVEL NEGATIVA
Não consta ação falimentar contra ${HOLDER}.
Este documento perde seus efeitos após 60 dias.
Rio Branco (AC) 14 de dezembro de 2026`,
    expected: {
      type: 'bankruptcy',
      issuedAt: '2026-12-14',
      expiresAt: '2027-02-12',
    },
  },
  {
    layout: 'a root CNPJ and a period in capitals',
    text: `PROCURADORIA GERAL DO ESTADO
Procuradoria da Dívida Ativa
Certidão Negativa de Débitos Inscritos da Dívida Ativa do Estado de São Paulo
CNPJ Base: 12.ABC.345
Certidão nº 61234567 Folha 1 de 1
Data e hora da emissão 05/01/2027 08:40:12 (hora de Brasília)
Validade 30 (TRINTA) dias, contados da emissão.
Certidão emitida nos termos da Resolução Conjunta SF-PGE nº 2, de 9 de maio de 2013.`,
    expected: {
      type: 'state_cnd',
      issuedAt: '2027-01-05',
      expiresAt: '2027-02-04',
    },
  },
  {
    layout: 'a declaration instead of a certificate',
    text: `ESTADO DO CEARÁ
MUNICÍPIO DE PRAIA SIMULADA
DECLARAÇÃO DE INEXISTÊNCIA DE DÉBITOS
${HOLDER}
Não há pendências perante a Fazenda Municipal.
Fornecida em 22.12.2026, com prazo de validade de 03 (três) meses.`,
    expected: {
      type: 'municipal_cnd',
      issuedAt: '2026-12-22',
      expiresAt: '2027-03-22',
    },
  },
  {
    layout: 'a result at the end of a long sentence',
    text: `PREFEITURA DE SERRA MODELO
Certidão Conjunta de Débitos de Tributos Mobiliários
${HOLDER}
A situação fiscal do contribuinte, quanto aos créditos inscritos ou não, até a presente data é: REGULAR.`,
    expected: { type: 'municipal_cnd' },
  },
  {
    layout: 'a debt that the title does not state',
    text: `PREFEITURA DE SERRA MODELO
CERTIDÃO DE DÉBITOS
Certificamos que ${HOLDER} ENCONTRA-SE EM DÉBITO com a Fazenda Municipal.`,
    expected: { type: 'municipal_cnd', result: 'positive' },
  },
  {
    layout: 'a validity that ends with the year',
    text: `PREFEITURA DE SERRA MODELO
CERTIDÃO NEGATIVA
${HOLDER}
Válida até o último dia do exercício de 2026.
Serra Modelo, 3 de novembro de 2026`,
    expected: {
      type: 'municipal_cnd',
      issuedAt: '2026-11-03',
      expiresAt: '2026-12-31',
    },
  },
];
