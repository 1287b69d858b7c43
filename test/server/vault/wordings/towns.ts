import { HOLDER, type Wording } from './wording';

export const TOWN_WORDINGS: Wording[] = [
  {
    layout: 'dates above their labels',
    text: `MUNICÍPIO DE SERRA MODELO
CERTIDÃO NEGATIVA DE DÉBITOS
${HOLDER}
09/12/2026
DATA DE EMISSÃO
09/03/2027
DATA DE VALIDADE`,
    expected: {
      issuedAt: '2026-12-09',
      expiresAt: '2027-03-09',
      issuer: 'Prefeitura de Serra Modelo',
    },
  },
  {
    layout: "the state's name first, and an opening date",
    text: `ESTADO DO RIO GRANDE DO SUL
PREFEITURA DE SÃO TESTE
C E R T I D Ã O  N E G A T I V A
${HOLDER}
Início das atividades: 03/04/2015
O contribuinte nada deve à Fazenda.
São Teste (RS), 18 de Dezembro de 2026
Validade: 120 dias`,
    expected: {
      issuedAt: '2026-12-18',
      expiresAt: '2027-04-17',
      issuer: 'Prefeitura de São Teste',
    },
  },
  {
    layout: 'a date and a duration wholly in words',
    text: `Prefeitura de Campo Fictício
CERTIDÃO DE QUITAÇÃO
Certifico que ${HOLDER} está quite com os cofres municipais. O prazo de validade é de cento e oitenta dias. Dada e passada aos vinte e três dias do mês de novembro do ano de dois mil e vinte e seis.`,
    expected: { issuedAt: '2026-11-23', expiresAt: '2027-05-22' },
  },
  {
    layout: 'a validity range',
    text: `Secretaria Municipal de Finanças
Certidão Negativa de Tributos Mobiliários
${HOLDER}
Válida de 20/12/2026 até 19/01/2027
Impressa em 06/01/2027`,
    expected: { issuedAt: '2026-12-20', expiresAt: '2027-01-19' },
  },
  {
    layout: 'a longer period for checking authenticity',
    text: `PREFEITURA DA CIDADE DO PORTO INVENTADO
CERTIDÃO NEGATIVA DE DÉBITOS FISCAIS
${HOLDER}
A autenticidade pode ser confirmada no portal por até 365 dias após a emissão. Esta certidão tem validade de 2 (dois) meses.
Expedida em 31 de dezembro de 2026.`,
    expected: { issuedAt: '2026-12-31', expiresAt: '2027-02-28' },
  },
  {
    layout: 'two-digit years and a decree',
    text: `PREFEITURA MUNICIPAL DE LAGOA SUPOSTA
Certidão Negativa nº 0451/2027
${HOLDER}
Inexistem débitos. Emitida com base no Decreto Municipal 77 de 12/05/2019.
Dt. emissão: 06/01/27	Dt. validade: 05/02/27`,
    expected: { issuedAt: '2027-01-06', expiresAt: '2027-02-05' },
  },
  {
    layout: 'an expiry called vencimento',
    text: `Município de Vale Imaginário - SC
CERTIDÃO NEGATIVA DE DÉBITO
${HOLDER}
Data: 02/dez/2026
Vencimento: 02/mar/2027`,
    expected: { issuedAt: '2026-12-02', expiresAt: '2027-03-02' },
  },
  {
    layout: 'a weekday in the closing line',
    text: `PREFEITURA MUNICIPAL DE MONTE AMOSTRA
CERTIDÃO
Certificamos que constam débitos em aberto, vencidos em 10/06/2026, em nome de ${HOLDER}.
Certidão com 30 dias de validade.
Monte Amostra, terça-feira, 5 de janeiro de 2.027.`,
    expected: {
      issuedAt: '2027-01-05',
      expiresAt: '2027-02-04',
      result: 'positive',
    },
  },
  {
    layout: 'a ban on use in tenders',
    text: `PREFEITURA MUNICIPAL DE RIO ENSAIO
CERTIDÃO NEGATIVA DE DÉBITOS IMOBILIÁRIOS
${HOLDER}
Esta certidão não é válida para fins de participação em licitações.
Gerada em 2026-12-11 16:02. Expira em 2027-02-09.`,
    expected: {
      issuedAt: '2026-12-11',
      expiresAt: '2027-02-09',
      notValidForTenders: true,
    },
  },
  {
    layout: 'an expiry printed before a closing line without a comma',
    text: `PREFEITURA MUNICIPAL DE PEDRA HIPOTÉTICA
CERTIDÃO NEGATIVA DE DÉBITOS
${HOLDER}
A validade desta certidão encerra-se em 14 de março de 2027.
Pedra Hipotética/MG 14 de dezembro de 2026`,
    expected: { issuedAt: '2026-12-14', expiresAt: '2027-03-14' },
  },
  {
    layout: 'a release date and a regular situation',
    text: `PREFEITURA DE SÃO PAULO\nFAZENDA\nCertidão Conjunta de Débitos de Tributos Mobiliários\nCertidão Número: 0123456 - 2026\nCPF/CNPJ Raiz: 12.ABC.345/\nLiberação: 10/12/2026\nValidade: 08/06/2027\nCCM 1.234.567-8- Inicio atv :12/03/2019\nA situação fiscal é: REGULAR.\nCertidão expedida com base na Portaria Conjunta SF/PGM nº 4, de 12 de abril de 2017.\nCertidão emitida às 10:11:12 horas do dia 10/12/2026 (hora e data de Brasília).`,
    expected: { issuedAt: '2026-12-10', expiresAt: '2027-06-08' },
  },
  {
    layout: 'its result below a long title',
    text: `Prefeitura de Belo Horizonte\nSecretaria Municipal de Fazenda\nDOCUMENTO AUXILIAR DA CERTIDÃO DE QUITAÇÃO PLENA PESSOA JURÍDICA\nNEGATIVA\nEmissão em: 10/12/2026 Requerimento em: 10:11:12 Validade: 09/01/2027\n${HOLDER}`,
    expected: { issuedAt: '2026-12-10', expiresAt: '2027-01-09' },
  },
  {
    layout: 'a date joined to the label after it',
    text: `PREFEITURA DE TESTE\nCERTIDÃO NEGATIVA DE DÉBITOS\n08/02/2027Válida até:\n${HOLDER}\nTeste, 10 de dezembro de 2026`,
    expected: { issuedAt: '2026-12-10', expiresAt: '2027-02-08' },
  },
  {
    layout: 'a period right after the closing line',
    text: `PREFEITURA DE TESTE\nCERTIDÃO NEGATIVA DE DÉBITOS\n${HOLDER}\nTeste, 10 de dezembro de 2026\nCertidão válida pelo prazo de 60 (sessenta) dias.`,
    expected: { issuedAt: '2026-12-10', expiresAt: '2027-02-08' },
  },
  {
    layout: 'a date and its label after the closing line',
    text: `PREFEITURA DE TESTE\nCERTIDÃO NEGATIVA DE DÉBITOS\n${HOLDER}\nTeste, 10 de dezembro de 2026\n08/02/2027 VALIDADE ATÉ`,
    expected: { issuedAt: '2026-12-10', expiresAt: '2027-02-08' },
  },
  {
    layout: 'a period that starts on a given date',
    text: `PREFEITURA DE TESTE\nCERTIDÃO NEGATIVA\n${HOLDER}\nNada consta. Válida por 60 dias a partir de 10/12/2026.`,
    expected: { issuedAt: '2026-12-10', expiresAt: '2027-02-08' },
  },
  {
    layout: 'an expiry but no issue date',
    text: `Prefeitura de Teste\nCertidão Negativa de Débitos\n${HOLDER}\nCertidão emitida gratuitamente, válida até 08/02/2027.`,
    expected: { issuedAt: null, expiresAt: '2027-02-08' },
  },
  {
    layout: 'the unit in the label',
    text: `Prefeitura Municipal de Teste\nCertidão Negativa de Débitos\n${HOLDER}\nValidade (dias): 90\nEmissão: 27-11-2026`,
    expected: { issuedAt: '2026-11-27', expiresAt: '2027-02-25' },
  },
  {
    layout: 'a limit on its use',
    text: `Prefeitura Municipal de Teste\nCertidão Negativa de Débitos\n${HOLDER}\nEste documento poderá ser utilizado até 31 de dezembro de 2026.\nTeste - SP, 27 de novembro de 2026.`,
    expected: { issuedAt: '2026-11-27', expiresAt: '2026-12-31' },
  },
  {
    layout: 'both labels and both dates on one line',
    text: `Prefeitura Municipal de Teste\nCertidão Negativa de Débitos\n${HOLDER}\nEmissão / Validade: 27/11/2026 / 25/02/2027`,
    expected: { issuedAt: '2026-11-27', expiresAt: '2027-02-25' },
  },
  {
    layout: "a licence's expiry beside its own",
    text: `Prefeitura Municipal de Teste\nCertidão Negativa de Débitos\n${HOLDER}\nAlvará nº 44 válido até 31/12/2027\nEmitida em 27/11/2026. Certidão válida até 25/02/2027.`,
    expected: { issuedAt: '2026-11-27', expiresAt: '2027-02-25' },
  },
  {
    layout: 'a legal note inside the title',
    text: `Prefeitura Municipal de Teste\nCERTIDÃO POSITIVA DE DÉBITOS MUNICIPAIS, NOS TERMOS DO ART. 206 DO CTN, COM EFEITO DE NEGATIVA\n${HOLDER}\nDATA DE EMISSÃO DATA DE VALIDADE\n27/11/2026 25/02/2027`,
    expected: {
      issuedAt: '2026-11-27',
      expiresAt: '2027-02-25',
      result: 'positive_with_negative_effect',
    },
  },
  {
    layout: 'another cell between label and date',
    text: `Prefeitura Municipal de Dois Irmãos\nCertidão Negativa de Débitos\n${HOLDER}\nVALIDADE ATÉ\nCÓDIGO\n25/02/2027\nXYZ\nDois Irmãos, 27 de novembro de 2026`,
    expected: { issuedAt: '2026-11-27', expiresAt: '2027-02-25' },
  },
];
