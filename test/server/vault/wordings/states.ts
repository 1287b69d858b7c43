import { HOLDER, type Wording } from './wording';

export const STATE_WORDINGS: Wording[] = [
  {
    layout: 'labels stacked before their values, with months',
    text: `Secretaria da Fazenda e Planejamento do Estado de São Paulo
Débitos Tributários Não Inscritos na Dívida Ativa
${HOLDER}
É certificado que não constam débitos declarados ou apurados.
Certidão nº
Data e hora da emissão
Validade
26080012345-11
31/08/2026 10:11:12
6 (seis) meses, contados da data de sua expedição.`,
    expected: {
      issuedAt: '2026-08-31',
      expiresAt: '2027-02-28',
      issuer: 'SEFAZ/SP',
    },
  },
  {
    layout: 'an attorney general that prints only the CNPJ root',
    text: `PROCURADORIA GERAL DO ESTADO
Certidão Negativa de Débitos Inscritos da Dívida Ativa do Estado de São Paulo
CNPJ Base: 12.ABC.345
Data e hora da emissão	04/01/2027 08:00:01	(hora de Brasília)
Validade 30 (TRINTA) dias, contados da emissão.
Certidão emitida nos termos da Resolução Conjunta SF-PGE nº 2, de 9 de maio de 2013.`,
    expected: {
      issuedAt: '2027-01-04',
      expiresAt: '2027-02-03',
      issuer: 'PGE/SP',
    },
  },
  {
    layout: 'dates in a side box, interleaved with the title',
    text: `SECRETARIA DE ESTADO DE FAZENDA DE MINAS GERAIS
CERTIDÃO DE DÉBITOS TRIBUTÁRIOS			CERTIDÃO EMITIDA EM:
			10/11/2026
Negativa			CERTIDÃO VALIDA ATÉ:
			08/02/2027
${HOLDER}
MUNICÍPIO: SERRA MODELO
Não constam débitos relativos a tributos administrados pela Fazenda Pública Estadual.`,
    expected: { issuedAt: '2026-11-10', expiresAt: '2027-02-08' },
  },
  {
    layout: 'a table with other columns between the dates',
    text: `GOVERNO DO ESTADO DE MATO GROSSO DO SUL
CERTIDÃO NEGATIVA DE TRIBUTOS ESTADUAIS
Número	Emissão	Validade	Controle
8812/2026	15/12/2026	13/02/2027	AB12-CD34
${HOLDER}`,
    expected: {
      issuedAt: '2026-12-15',
      expiresAt: '2027-02-13',
      issuer: 'SEFAZ/MS',
    },
  },
  {
    layout: 'a row of labels above a row of dates, expiry first',
    text: `ESTADO DO PARANÁ
Receita Estadual
Certidão Negativa de Débitos Tributários
${HOLDER}
Válida até	Data de emissão
02/05/2027	02/01/2027`,
    expected: {
      issuedAt: '2027-01-02',
      expiresAt: '2027-05-02',
      issuer: 'SEFAZ/PR',
    },
  },
  {
    layout: 'a law cited inside the validity label',
    text: `ESTADO DE SANTA CATARINA
SECRETARIA DE ESTADO DA FAZENDA
CERTIDÃO NEGATIVA DE DÉBITOS ESTADUAIS
${HOLDER}
Data de emissão: 03/12/2026 14:20:33
Validade (Lei nº 3938/66, Art. 158): 01/06/2027
Impresso em: 06/01/2027 09:00:00`,
    expected: { issuedAt: '2026-12-03', expiresAt: '2027-06-01' },
  },
  {
    layout: 'suspended debts with their own due dates',
    text: `ESTADO DA BAHIA
SECRETARIA DA FAZENDA
Certidão Positiva de Débitos Tributários, com Efeito de Negativa
${HOLDER}
Parcelamento 4410 Vencimento: 20/01/2027
Emitida em 28/12/2026, conforme Portaria nº 918/99, sendo válida por 60 dias, contados a partir da data de sua emissão.`,
    expected: {
      issuedAt: '2026-12-28',
      expiresAt: '2027-02-26',
      result: 'positive_with_negative_effect',
    },
  },
  {
    layout: 'a duration followed by the date that it gives',
    text: `SEFAZ - ESTADO DO CEARÁ
Certidão Negativa de Débitos Estaduais
${HOLDER}
Emitida via Internet no dia 5/1/2027 às 7h45.
Prazo de validade: 60 dias, ou seja, até 5/3/2027.`,
    expected: { issuedAt: '2027-01-05', expiresAt: '2027-03-05' },
  },
  {
    layout: 'dotted dates and a result only in the body',
    text: `ESTADO DE PERNAMBUCO
CERTIDÃO DE REGULARIDADE FISCAL
${HOLDER}
Data de Emissão.....: 21.12.2026
O contribuinte está em situação REGULAR perante a Fazenda Estadual. A presente certidão produz efeitos até 20.03.2027.`,
    expected: { issuedAt: '2026-12-21', expiresAt: '2027-03-20' },
  },
  {
    layout: 'unpaid debts and a note on the other kind of certificate',
    text: `ESTADO DE GOIÁS
SECRETARIA DE ESTADO DA ECONOMIA
CERTIDÃO DE DÉBITO INSCRITO EM DÍVIDA ATIVA - POSITIVA
${HOLDER}
Este documento não tem efeito de negativa.
VÁLIDA POR SESSENTA DIAS.
LOCAL E DATA: GOIÂNIA, 7 JANEIRO DE 2027 HORA: 10:05:11`,
    expected: {
      issuedAt: '2027-01-07',
      expiresAt: '2027-03-08',
      result: 'positive',
    },
  },
  {
    layout: 'an issue date in running text',
    text: `GOVERNO DO ESTADO DO RIO GRANDE DO SUL\nSECRETARIA DA FAZENDA\nRECEITA ESTADUAL\n${HOLDER}\nCertificamos que, aos 10 dias do mês de DEZEMBRO do ano de 2026, revendo os bancos de dados da Secretaria da Fazenda, o titular acima enquadra-se na seguinte situação:\nCERTIDAO NEGATIVA\nEsta certidão NÃO É VÁLIDA para comprovar a quitação de tributos devidos mensalmente no Simples Nacional.\nEsta certidão é válida até 7/2/2027.\nCertidão expedida gratuitamente e com base na IN/DRP n° 45/98`,
    expected: { issuedAt: '2026-12-10', expiresAt: '2027-02-07' },
  },
  {
    layout: 'only date labels stacked before their values',
    text: `Secretaria da Fazenda e Planejamento do Estado de São Paulo\nDébitos Tributários Não Inscritos na Dívida Ativa\n${HOLDER}\nNão constam débitos.\nData e hora da emissão\nValidade\n10/12/2026 10:11:12\n6 (seis) meses, contados da data de sua expedição.`,
    expected: { issuedAt: '2026-12-10', expiresAt: '2027-06-10' },
  },
  {
    layout: 'stacked labels and a period in days',
    text: `PROCURADORIA GERAL DO ESTADO\nProcuradoria da Dívida Ativa\nCertidão Negativa de Débitos Inscritos\nCNPJ Base: 12.ABC.345\nCertidão nº 5555 Folha 1 de 1\nData e hora da emissão\nValidade\n10/12/2026 08:00:01 (hora de Brasília)\n30 (TRINTA) dias, contados da emissão.`,
    expected: { issuedAt: '2026-12-10', expiresAt: '2027-01-09' },
  },
  {
    layout: "a town in the holder's address",
    text: `SECRETARIA DA FAZENDA\nGOVERNO DE SERGIPE\nCertidão Negativa de Débitos\n${HOLDER}\nEndereço: Rua A, Município de Aracaju\nEmissão: 10/12/2026\nValidade: 10/03/2027`,
    expected: { issuedAt: '2026-12-10', expiresAt: '2027-03-10' },
  },
  {
    layout: 'a note that names the federal authority',
    text: `ESTADO DO AMAZONAS\nSECRETARIA DA FAZENDA\nCertidão Negativa de Débitos\n${HOLDER}\nO nome deve ser conferido no cadastro da Receita Federal.\nData: 10/12/2026 Hora: 10:11:12\nVálida até: 10/03/2027`,
    expected: { issuedAt: '2026-12-10', expiresAt: '2027-03-10' },
  },
  {
    layout: 'two laws cited after the word emitida',
    text: `GOVERNO DO ESTADO DO PARÁ\nSECRETARIA DE ESTADO DA FAZENDA\nCERTIDAO NEGATIVA DE NATUREZA TRIBUTÁRIA\n${HOLDER}\nA presente Certidão, emitida nos termos do Decreto n.º 2.473, de 29 de setembro de 2006, e da Instrução Normativa n.º 0019, de 5 de Outubro de 2006, somente produzirá efeitos após a confirmação.\nEmitida às: 10:11:12 do dia 27/11/2026\nVálida até: 26/05/2027`,
    expected: { issuedAt: '2026-11-27', expiresAt: '2027-05-26' },
  },
  {
    layout: 'a print date later than its issue',
    text: `GOVERNO DO ESTADO DO MARANHÃO\nSECRETARIA DE ESTADO DA FAZENDA\nCERTIDÃO NEGATIVA DE DÉBITO\nN° Certidão: 1234/26 Data da Certidão: 27/11/2026 10:00:00\n${HOLDER}\nValidade da Certidão: 120 (cento e vinte) dias: 27/03/2027.\nData Impressão: 05/01/2027`,
    expected: { issuedAt: '2026-11-27', expiresAt: '2027-03-27' },
  },
];
