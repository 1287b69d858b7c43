import {
  buildDeclarations,
  createLegalDetailsInputSchema,
  listDeclarationTemplates,
  listMissingDetails,
  renderDeclarations,
  type SigningContext,
} from '@tender-finder/domain/declarations';
import { describe, expect, test } from 'vitest';
import { buildCompanyProfile } from '../../support/builders/companies';
import { buildLegalDetails } from '../../support/builders/declarations';
import { buildTender } from '../../support/builders/tenders';

const TEMPLATES = listDeclarationTemplates('ME', false);

const CONTEXT: SigningContext = {
  company: buildCompanyProfile(),
  details: buildLegalDetails({
    technicalLeadName: 'Responsável de Teste',
    technicalLeadRegistration: 'CREA-MG 1',
  }),
  tender: buildTender(),
  date: '2027-02-01',
};

function buildDeclaration(
  templateId: string,
  overrides: Partial<SigningContext> = {},
) {
  const templates = TEMPLATES.filter(({ id }) => id === templateId);
  return buildDeclarations({ ...CONTEXT, ...overrides }, templates)[0]!;
}

describe('wording', () => {
  test('identifies the company and its representative, and cites the article', () => {
    expect(buildDeclaration('qualification').paragraph).toBe(
      'A empresa Limpa Bem Ltda, inscrita no CNPJ sob o nº 12.ABC.345/01DE-35, com sede no endereço Rua Exemplo, 120, Centro, Belo Horizonte/MG, CEP 30130-010, por intermédio de seu representante legal, Representante de Teste, Sócio-administrador, CPF nº 111.444.777-35, DECLARA, sob as penas da lei, que atende aos requisitos de habilitação definidos no edital e responde pela veracidade das informações prestadas, na forma da lei (art. 63, I, da Lei nº 14.133/2021).',
    );
  });

  test('ends with the city and the date in words', () => {
    expect(buildDeclaration('no_minors').placeAndDate).toBe(
      'Belo Horizonte/MG, 1º de fevereiro de 2027.',
    );
  });

  test('omits the tender numbers that the source lacks', () => {
    const tender = buildTender({ noticeNumber: null, processNumber: null });

    expect(
      buildDeclaration('no_minors', { tender }).references.map(
        ({ value }) => value,
      ),
    ).toEqual([
      tender.buyerName,
      'Pregão eletrônico',
      tender.controlNumber,
      tender.object,
    ]);
  });

  test('the technical lead signs the site-visit waiver', () => {
    expect(buildDeclaration('site_visit_waiver').signature.name).toBe(
      'Responsável de Teste',
    );
  });

  test('cites no article of Lei 14.133 to a state-owned buyer', () => {
    const tender = buildTender({ legalBasis: 'Lei 13.303/2016, Art. 32, IV' });

    expect(
      JSON.stringify(buildDeclarations({ ...CONTEXT, tender }, TEMPLATES)),
    ).not.toContain('14.133');
  });

  test('unifying keeps the technical lead’s declaration apart', () => {
    const titles = buildDeclarations(CONTEXT, TEMPLATES, {
      isUnified: true,
    }).map(({ title }) => title);

    expect(titles).toEqual([
      'Declaração unificada',
      'Declaração de dispensa de vistoria',
    ]);
  });
});

describe('templates', () => {
  test('a large company has no ME/EPP declaration', () => {
    expect(
      listDeclarationTemplates('other', false).map(({ id }) => id),
    ).not.toContain('small_business');
  });

  test('the ME/EPP status comes with the contract ceiling', () => {
    expect(buildDeclaration('small_business').clauses).toEqual([
      expect.stringContaining('enquadrada como microempresa (ME)'),
      expect.stringContaining('art. 4º, §§ 2º e 3º'),
    ]);
  });

  test('an employer of apprentices says so', () => {
    const [noMinors] = listDeclarationTemplates('ME', true);

    expect(noMinors?.statements[1]?.text).toMatch(/^emprega menor.*aprendiz$/);
  });
});

describe('the printable document', () => {
  test('keeps markup in the company’s and the source’s text as text', () => {
    const tender = buildTender({
      object: '<img src=x>',
      noticeNumber: '<img src=y>',
    });
    const company = buildCompanyProfile({ legalName: '<img src=z>' });

    const { html } = renderDeclarations(
      buildDeclarations({ ...CONTEXT, company, tender }, TEMPLATES),
      tender,
    );

    expect(html).not.toContain('<img');
  });

  test('is named after the notice', () => {
    const { fileName } = renderDeclarations(
      buildDeclarations(CONTEXT, TEMPLATES),
      CONTEXT.tender,
    );

    expect(fileName).toBe('Declarações Pregão eletrônico nº 12-2027.pdf');
  });
});

describe('legal details', () => {
  test('the technical lead is missing only when one has to sign', () => {
    const details = buildLegalDetails();

    expect(listMissingDetails(details, ['representative'])).toEqual([]);
    expect(listMissingDetails(details, ['technicalLead'])).toEqual([
      'technicalLeadName',
      'technicalLeadRegistration',
    ]);
  });

  test.each([
    ['representativeCpf', '111.444.777-36', 'CPF inválido'],
    ['postalCode', '3013', 'O CEP tem 8 dígitos'],
    ['street', '  ', 'Preencha este campo'],
  ])('rejects %s "%s"', (name, text, message) => {
    const { error } = createLegalDetailsInputSchema([
      'representative',
    ]).safeParse(buildLegalDetails({ [name]: text }));

    expect(error?.issues).toMatchObject([{ path: [name], message }]);
  });
});
