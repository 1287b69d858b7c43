import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildTextPdf,
  type TextPdfLayout,
} from '../../../dev/sample-data/text-pdf';
import { extractPdfText } from '../../../server/features/vault/reading/extract-text';
import { parseCertificate } from '../../../server/features/vault/reading/parse-certificate';
import { readCertificateEndpoint } from '@tender-finder/domain/vault';
import { COURT_WORDINGS } from './wordings/courts';
import { MIXED_WORDINGS } from './wordings/mixed';
import { STATE_WORDINGS } from './wordings/states';
import { TOWN_WORDINGS } from './wordings/towns';
import { HOLDER, HOLDER_CNPJ } from './wordings/wording';

const PDF_LAYOUTS: TextPdfLayout[] = [
  {},
  { lineLength: 28 },
  { lineLength: 55, isDrawnBackwards: true },
];

const parseText = (text: string) => parseCertificate(text, HOLDER_CNPJ);

describe.each([
  ['state_cnd', STATE_WORDINGS],
  ['municipal_cnd', TOWN_WORDINGS],
  ['bankruptcy', COURT_WORDINGS],
  ['certificate', MIXED_WORDINGS],
])('a %s PDF', (type, wordings) => {
  it.each(wordings)('is read with $layout', async ({ text, expected }) => {
    for (const layout of PDF_LAYOUTS) {
      const pdfText = await extractPdfText(await buildTextPdf(text, layout));

      expect(parseText(pdfText)).toMatchObject({
        type,
        result: 'negative',
        notValidForTenders: false,
        cnpjRoot: '12ABC345',
        ...expected,
      });
    }
  });
});

describe('the document type', () => {
  it.each([
    ['federal_cnd', 'Receita Federal do Brasil. Certidão negativa de débitos'],
    ['fgts_crf', 'CAIXA. Certificado de Regularidade do FGTS'],
    ['cndt', 'Poder Judiciário. Certidão negativa de débitos trabalhistas'],
    [
      'cnpj_card',
      'Cadastro Nacional da Pessoa Jurídica. Comprovante de inscrição',
    ],
    [
      'ccmei',
      'Certificado da Condição de Microempreendedor Individual, com efeito de alvará',
    ],
    ['activity_licence', 'Prefeitura de Serra Modelo. Alvará de funcionamento'],
    [
      'state_cnd',
      'Certidão de débitos estaduais. Teste Ltda em recuperação judicial',
    ],
    [
      null,
      'Edital de pregão. Apresentar certidão negativa de débitos trabalhistas',
    ],
    [
      null,
      'Tribunal de Contas do Estado do Acre. Certidão negativa de débitos',
    ],
    [
      null,
      'Poder Judiciário. Certidão criminal. Não abrange ações de falência.',
    ],
  ])('is %s for "%s"', (type, text) => {
    expect(parseText(text).type).toBe(type);
  });
});

describe('the holder', () => {
  it.each([
    ['another company', 'Certidão. Contribuinte: 90.021.382/0001-22', true],
    ['another company, unpunctuated', 'Certidão. CNPJ 90021382000122', true],
    [
      'only the issuer',
      'Prefeitura de Serra Modelo, CNPJ 90.021.382/0001-22',
      false,
    ],
    ['the issuer and the company', `CNPJ 90.021.382/0001-22. ${HOLDER}`, false],
    ['a masked number', 'Certidão. CNPJ 90.***.***/0001-22', false],
  ])('of a text that names %s', (_name, text, isOtherCompany) => {
    expect(parseText(text)).toMatchObject({ isOtherCompany });
  });

  it('is the same company when only the branch differs', () => {
    const reading = parseCertificate(
      'CNPJ 90.021.382/0001-22',
      '90021382000203',
    );

    expect(reading.isOtherCompany).toBe(false);
  });
});

it('keeps a positiva that only explains how to get the other kind', () => {
  const text =
    'CERTIDÃO POSITIVA. Para obter certidão com efeitos de negativa, regularize.';

  expect(parseText(text).result).toBe('positive');
});

it('reads a date that a line break splits', () => {
  expect(parseText('Válida até 04/07/\n2027').expiresAt).toBe('2027-07-04');
});

it('ignores a day that does not exist', () => {
  expect(parseText('Válida até 31/02/2027').expiresAt).toBeNull();
});

it('returns a valid reading for any shuffle of certificate words', () => {
  const words = [...STATE_WORDINGS, ...TOWN_WORDINGS].flatMap(({ text }) =>
    text.split(' '),
  );
  const word = fc.oneof(
    fc.constantFrom(...words),
    fc.string({ unit: 'binary' }),
  );

  fc.assert(
    fc.property(fc.array(word, { size: 'large' }), (parts) => {
      const reading = parseText(parts.join(' '));
      expect(readCertificateEndpoint.response.parse(reading)).toEqual(reading);
    }),
    { seed: 14133, numRuns: 200 },
  );
});
