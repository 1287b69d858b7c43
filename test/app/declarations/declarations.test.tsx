import { expect, test } from '@jest/globals';
import {
  type LegalDetails,
  legalDetailsEntity,
} from '@tender-finder/domain/declarations';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../../support/app/interactions';
import {
  createTestApp,
  renderApp,
  TEST_COMPANY,
} from '../../support/app/render-app';
import { mockOpenTender } from '../../support/app/tracked-tender';
import {
  buildLegalDetails,
  TYPED_LEGAL_DETAILS,
} from '../../support/builders/declarations';

async function openDeclarations(
  details: LegalDetails | null = buildLegalDetails(),
) {
  const app = await createTestApp();
  if (details)
    app.sync.putRow(TEST_COMPANY.id, legalDetailsEntity, {
      id: TEST_COMPANY.id,
      ...details,
    });
  await app.launch(
    `declaracoes?controlNumber=${encodeURIComponent(mockOpenTender().controlNumber)}`,
  );
  await screen.findByText('Material de limpeza');
  return app;
}

async function previewDeclaration(name = /Reserva de cargos/) {
  await pressControl(name, 'checkbox');
  await pressControl('Gerar 1 declaração');
}

test('a free company is offered the subscription', async () => {
  await renderApp('declaracoes', { planStatus: 'none' });

  expect(
    await screen.findByRole('button', { name: 'Ver planos' }),
  ).toBeTruthy();
});

test('changing the tender clears the confirmations', async () => {
  await openDeclarations();
  await pressControl(/Reserva de cargos/, 'checkbox');

  await pressControl(/^Licitação:/);
  await pressControl('Nenhuma', 'radio');

  expect(
    screen.getByRole('button', { name: 'Marque o que vai declarar' }),
  ).toBeDisabled();
});

test('asks for the missing details, then shows them in the preview', async () => {
  await openDeclarations(null);
  await previewDeclaration();

  for (const [label, text] of Object.entries(TYPED_LEGAL_DETAILS))
    await fillField(label, text);
  await pressControl('Salvar');

  expect(
    await screen.findByText(/CEP 30130-010.*CPF nº 111.444.777-35, DECLARA/),
  ).toBeTruthy();
});

test('the site-visit waiver asks for the technical lead', async () => {
  await openDeclarations();

  await previewDeclaration(/Dispensa de vistoria/);

  expect(
    await screen.findByText(/pede também o responsável técnico/),
  ).toBeTruthy();
});

test('the preview shows edited details', async () => {
  await openDeclarations();
  await previewDeclaration();

  await pressControl('Editar dados');
  await fillField('Cargo', 'Procurador');
  await pressControl('Salvar');

  expect(await screen.findByText(/Procurador, CPF nº/)).toBeTruthy();
});

test('shares the PDF while offline', async () => {
  const { printer, setConnected } = await openDeclarations();
  await setConnected(false);

  await previewDeclaration();
  await pressControl('Compartilhar PDF');

  await waitFor(() =>
    expect(printer.sharePdf).toHaveBeenCalledWith({
      fileName: 'Declaração Pregão eletrônico nº 12-2027.pdf',
      html: expect.stringContaining('Prefeitura de Vila Exemplo'),
    }),
  );
});

test('says so when printing fails', async () => {
  const { printer } = await openDeclarations();
  printer.print.mockRejectedValue(new Error('The print job failed'));

  await previewDeclaration();
  await pressControl('Imprimir');

  expect(
    await screen.findByText(/Não foi possível gerar o documento/),
  ).toBeTruthy();
});
