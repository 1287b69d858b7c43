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
];
