import { describe, expect, test } from '@jest/globals';
import { toCardTender } from '@tender-finder/domain/funnel';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../../support/app/interactions';
import {
  createTestApp,
  renderApp,
  TEST_COMPANY,
} from '../../support/app/render-app';
import {
  mockOpenTender,
  putTrackingCard,
} from '../../support/app/tracked-tender';
import type { CardOverrides } from '../../support/builders/funnel';
import { buildTenderItem } from '../../support/builders/tenders';

/** Opens the calculator on an item of 2,400 units, estimated at R$ 2,45 each. */
async function openItem(card?: CardOverrides) {
  const app = await createTestApp();
  const tender = mockOpenTender([
    buildTenderItem(),
    buildTenderItem({ number: 7, quantity: '2400' }),
  ]);
  if (card) putTrackingCard(app, tender, card);
  app.sync.deriveFields = () => ({ tender: toCardTender(tender) });
  await app.launch(
    `calculadora?controlNumber=${encodeURIComponent(tender.controlNumber)}&itemNumber=7`,
  );
  await screen.findByDisplayValue('2.400');
  return app;
}

describe('without a tender', () => {
  test('shows the price as the user types', async () => {
    await renderApp('calculadora');

    await fillField('Custo unitário', '10');
    await fillField('Quantidade', '100');
    await fillField('Margem', '20');

    expect(screen.getByTestId('total-price')).toHaveTextContent('R$ 1.200,00');
  });

  test('shows a percentage out of range beside its field', async () => {
    await renderApp('calculadora');

    await fillField('Impostos', '100');

    expect(await screen.findByText('Use de 0 a 99%')).toBeTruthy();
  });

  test('starts with the percentages saved as the default', async () => {
    const app = await renderApp('calculadora');
    await fillField('Margem', '17,5');
    await pressControl('Usar como padrão');

    await app.restart('calculadora');

    expect(await screen.findByLabelText('Margem')).toHaveDisplayValue('17,5');
  });

  test('fills the tax with the Simples Nacional rate', async () => {
    await renderApp('calculadora');

    await pressControl('Alíquota do Simples');
    await fillField('Receita bruta de 12 meses', '300.000');
    await pressControl('Usar 5,32%');

    expect(screen.getByLabelText('Impostos')).toHaveDisplayValue('5,32');
  });

  test('suggests no tax to an MEI', async () => {
    await renderApp('calculadora', {
      companies: [{ ...TEST_COMPANY, size: 'MEI' }],
    });

    await pressControl('Alíquota do Simples');

    expect(screen.getByRole('button', { name: 'Usar 0%' })).toBeTruthy();
  });
});

describe('from an item', () => {
  test('warns of a price above the estimate', async () => {
    await openItem();

    await fillField('Custo unitário', '4,90');

    expect(screen.getByText(/^100% acima do valor estimado/)).toBeTruthy();
  });

  test('saves the amount that a portal would register', async () => {
    const { sync } = await openItem({});

    await fillField('Custo unitário', '1,999');
    await pressControl('Salvar a proposta no funil');

    await waitFor(() =>
      expect(sync.mutations).toMatchObject([
        { op: 'update', fields: { bidValue: '4800.00' } },
      ]),
    );
  });

  test('adds to the bid of another item on request', async () => {
    const { sync } = await openItem({ bidValue: '200' });

    await fillField('Custo unitário', '2');
    await pressControl('Salvar a proposta no funil');
    await pressControl('Somar: R$ 5.000,00');

    await waitFor(() =>
      expect(sync.mutations).toMatchObject([
        { fields: { bidValue: '5000.00' } },
      ]),
    );
  });

  test('tracks the tender when it has no card', async () => {
    const { sync } = await openItem();

    await fillField('Custo unitário', '2');
    await pressControl('Acompanhar e salvar a proposta');

    await waitFor(() =>
      expect(sync.mutations.at(-1)).toMatchObject({
        entity: 'card',
        fields: { bidValue: '4800.00' },
      }),
    );
  });
});
