import { HOLDER, type Wording } from './wording';

export const COURT_WORDINGS: Wording[] = [
  {
    layout: 'a search period in years',
    text: `PODER JUDICIÁRIO DO ESTADO DO PARANÁ
Ofício Distribuidor da Comarca de Serra Modelo
CERTIDÃO
Revendo os livros de FALÊNCIA e RECUPERAÇÃO JUDICIAL dos últimos 20 (vinte) anos, NADA CONSTA contra ${HOLDER}.
Serra Modelo/PR, 16 de dezembro de 2026.`,
    expected: { issuedAt: '2026-12-16', expiresAt: null, issuer: 'TJPR' },
  },
  {
    layout: 'validity in months',
    text: `Tribunal de Justiça do Estado de Minas Gerais
CERTIDÃO CÍVEL DE FALÊNCIA E CONCORDATA NEGATIVA
${HOLDER}
a) Expedida nos termos da Resolução 121/2010 do Conselho Nacional de Justiça;
b) válida por 3 (três) meses a partir da sua expedição.
Serra Modelo, 30 de Novembro de 2026 às 15:41`,
    expected: { issuedAt: '2026-11-30', expiresAt: '2027-02-28' },
  },
  {
    layout: 'a searched range of dates',
    text: `TJDFT - Tribunal de Justiça do Distrito Federal e dos Territórios
CERTIDÃO NEGATIVA DE DISTRIBUIÇÃO (AÇÕES DE FALÊNCIAS E RECUPERAÇÕES JUDICIAIS)
Consultados os registros no período de 01/01/2007 a 03/01/2027, nada consta contra ${HOLDER}.
A certidão é válida por 30 (trinta) dias.
Emitida gratuitamente pela internet em: 04/01/2027`,
    expected: {
      issuedAt: '2027-01-04',
      expiresAt: '2027-02-03',
      issuer: 'TJDFT',
    },
  },
  {
    layout: 'a pending case with its filing date',
    text: `PODER JUDICIÁRIO DO ESTADO DO PARÁ
CERTIDÃO JUDICIAL CÍVEL POSITIVA
${HOLDER}
Processo 0801234-55.2025.8.14.0301, Pedido de Falência, distribuído em 12/09/2025.
Certidão expedida gratuitamente em : 22/12/2026 11:10:09
Válida até 22/03/2027 00:00:00`,
    expected: {
      issuedAt: '2026-12-22',
      expiresAt: '2027-03-22',
      result: 'positive',
      issuer: 'TJPA',
    },
  },
  {
    layout: 'a condition on validity and a period for verification',
    text: `Poder Judiciário de Santa Catarina
CERTIDÃO DE FALÊNCIA, CONCORDATA E RECUPERAÇÃO
Não foram encontrados processos em nome de ${HOLDER}.
Vale Imaginário, 6 de janeiro de 2027
Válida somente com o selo, que poderá ser conferido em até 90 dias.`,
    expected: { issuedAt: '2027-01-06', expiresAt: null },
  },
  {
    layout: 'the date beside its number',
    text: `TRIBUNAL DE JUSTIÇA DO ESTADO DE GOIÁS\nCERTIDÃO NEGATIVA DE FALÊNCIA\n${HOLDER}\nPesquisa realizada até 08/12/2026.\nCertidão nº 998/2026 de 10/12/2026. Prazo de validade: noventa dias.`,
    expected: { issuedAt: '2026-12-10', expiresAt: '2027-03-10' },
  },
  {
    layout: 'a print date and two cut-off dates',
    text: `TRIBUNAL DE JUSTIÇA DO ESTADO DE SÃO PAULO\n10/12/2026 0081234567\nCERTIDÃO ESTADUAL DE DISTRIBUIÇÕES CÍVEIS\nPEDIDOS DE FALÊNCIA, anteriores a 09/12/2026, verificou NADA CONSTAR ${HOLDER}\nNão aponta processos em que a pessoa foi cadastrada antes de 01/01/1994. Esta certidão só tem validade mediante assinatura digital.\nSão Paulo, 10 de dezembro de 2026.`,
    expected: { issuedAt: '2026-12-10', expiresAt: null },
  },
  {
    layout: 'a case listed without the word positiva',
    text: `Tribunal de Justiça do Ceará\nCERTIDÃO DE FALÊNCIA (LEI 14.133/21)\nCERTIFICA que verificou CONSTAR, contra ${HOLDER}, o processo abaixo:\n0001-22.2024 Recuperação Judicial Data: 03/04/2024\nEsta certidão terá validade de 30 dias.\nFORTALEZA\nSexta-feira, 27 de Novembro de 2026 às 10:11:12`,
    expected: {
      issuedAt: '2026-11-27',
      expiresAt: '2026-12-27',
      result: 'positive',
    },
  },
  {
    layout: 'only an electronic signature date',
    text: `Poder Judiciário\nCertidão Negativa de Falência\n${HOLDER}\nA pesquisa abrange 10 (dez) anos contados da data de emissão.\nDocumento assinado eletronicamente por Diretor de Secretaria, em 27/11/2026, conforme Lei 11.419/2006.`,
    expected: { issuedAt: '2026-11-27', expiresAt: null },
  },
  {
    layout: 'an abbreviated month',
    text: `Poder Judiciário\nCertidão Negativa de Falência\n${HOLDER}\nA certidão deve ser conferida no site e vale 90 dias.\nCertidão emitida em 27 nov. 2026`,
    expected: { issuedAt: '2026-11-27', expiresAt: '2027-02-25' },
  },
];
