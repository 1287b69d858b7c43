import { describe, expect, test } from '@jest/globals';
import {
  bidResultEntity,
  type BidSheet,
  bidSheetEntity,
  downloadDocumentPackEndpoint,
  exportBidEndpoint,
  listItemAwardsEndpoint,
} from '@tender-finder/domain/bids';
import { legalDetailsEntity } from '@tender-finder/domain/declarations';
import { cardEntity } from '@tender-finder/domain/funnel';
import { getReferencePricesEndpoint } from '@tender-finder/domain/market';
import {
  listItemMatchesEndpoint,
  productEntity,
} from '@tender-finder/domain/products';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { mockEndpoint } from '../../support/app/api-server';
import { fillField, pressControl } from '../../support/app/interactions';
import { createTestApp, TEST_COMPANY } from '../../support/app/render-app';
import { mockOpenTender } from '../../support/app/tracked-tender';
import {
  buildBidSheet,
  buildItemAward,
  RIVAL,
} from '../../support/builders/bids';
import { buildLegalDetails } from '../../support/builders/declarations';
import { buildCard } from '../../support/builders/funnel';
import { buildPriceEvidence } from '../../support/builders/market';
import { buildTenderItem } from '../../support/builders/tenders';

const ITEMS = [
  buildTenderItem(),
  buildTenderItem({ number: 2, description: 'Vassoura' }),
];

/** By default, a sheet of two lines of 150.00 each. */
async function createBidApp({
  chosenItems = ITEMS.map(({ number }) => ({ number, unitCost: '1' })),
  ...options
}: Partial<Pick<BidSheet, 'chosenItems'>> &
  Parameters<typeof createTestApp>[0] = {}) {
  const app = await createTestApp(options);
  const tender = mockOpenTender(ITEMS);
  const { controlNumber } = tender;
  const cardId = app.sync.putRow(
    TEST_COMPANY.id,
    cardEntity,
    buildCard(tender),
  );
  app.sync.putRow(
    TEST_COMPANY.id,
    bidSheetEntity,
    buildBidSheet(controlNumber, { chosenItems }),
  );
  return {
    ...app,
    cardId,
    controlNumber,
    sheetPath: `planilha/${encodeURIComponent(controlNumber)}`,
    proposalPath: `proposta/${encodeURIComponent(controlNumber)}`,
  };
}

async function openSheet(options?: Parameters<typeof createBidApp>[0]) {
  const app = await createBidApp(options);
  await app.launch(app.sheetPath);
  return app;
}

async function openSheetOffline() {
  const app = await openSheet();
  await screen.findByTestId('bid-total');
  await app.setConnected(false);
  return app;
}

async function fillAndBlurField(label: string, text: string) {
  await fillField(label, text);
  await fireEventAsync(screen.getByLabelText(label), 'blur');
}

describe('the sheet', () => {
  test('offers a free company the subscription', async () => {
    await openSheet({ planStatus: 'none' });

    expect(
      await screen.findByRole('button', { name: 'Ver planos' }),
    ).toBeTruthy();
  });

  test('is read-only after the subscription ends', async () => {
    await openSheet({ planStatus: 'expired' });

    expect(await screen.findByLabelText('Custo do item 1')).toBeDisabled();
  });

  test("starts with the company's items, and their cost only where the units agree", async () => {
    const app = await createBidApp({ chosenItems: [] });
    const productId = app.sync.putRow(TEST_COMPANY.id, productEntity, {
      name: 'Detergente',
      unit: 'Frasco',
      unitCost: '1.2',
      brand: null,
      code: null,
    });
    const matches = ITEMS.map(({ number }) => ({
      itemNumber: number,
      productId,
      keyword: null,
      hasSameUnit: number === 1,
      estimatedValue: null,
    }));
    mockEndpoint(listItemMatchesEndpoint, () => ({
      items: [{ controlNumber: app.controlNumber, itemCount: 2, matches }],
    }));
    await app.launch(app.sheetPath);

    await pressControl('Precificar 2 itens');

    expect(await screen.findByLabelText('Custo do item 1')).toHaveDisplayValue(
      '1,20',
    );
    expect(screen.getByLabelText('Custo do item 2')).toHaveDisplayValue('');
  });

  test('shows the break-even price, the reference price and the estimate', async () => {
    mockEndpoint(getReferencePricesEndpoint, () => ({
      items: ITEMS.map(() => buildPriceEvidence()),
      coverage: null,
    }));
    await openSheet();

    await waitFor(() =>
      expect(screen.getAllByTestId('bid-line')[0]).toHaveTextContent(
        /MínimoR\$ 1,25ReferênciaR\$ 2,00EstimadoR\$ 2,45/,
      ),
    );
  });

  test('warns while a price above the estimate is being typed', async () => {
    await openSheet();

    await fillField('Preço do item 1', '2,94');

    expect(screen.getByText('20% acima do estimado.')).toBeTruthy();
  });

  test('returns to the calculated price when the typed one is erased', async () => {
    await openSheet();
    await fillAndBlurField('Preço do item 1', '2');

    await fillAndBlurField('Preço do item 1', '');

    expect(screen.getByLabelText('Preço do item 1')).toHaveDisplayValue('1,50');
  });

  test('applies its margin to every line', async () => {
    await openSheet();

    await fillAndBlurField('Margem %', '60');

    expect(screen.getByTestId('bid-total')).toHaveTextContent('R$ 400,00');
  });

  test('keeps an unreadable cost on screen with its error', async () => {
    await openSheet();

    await fillAndBlurField('Custo do item 1', '1,2,3');

    expect(screen.getByLabelText('Custo do item 1')).toHaveDisplayValue(
      '1,2,3',
    );
    expect(screen.getByText('Digite um número, como 1.234,56')).toBeTruthy();
  });

  test('gives its total to the card offline, across a restart', async () => {
    const app = await openSheetOffline();
    await fillAndBlurField('Preço do item 1', '2');

    await app.restart('funil');

    expect(await screen.findByTestId('funnel-card')).toHaveTextContent(
      /R\$ 350,00 proposta/,
    );
  });
});

describe('the pack', () => {
  test('shares a PDF with the price that was still being typed', async () => {
    const app = await createBidApp();
    app.sync.putRow(TEST_COMPANY.id, legalDetailsEntity, {
      id: TEST_COMPANY.id,
      ...buildLegalDetails(),
    });
    await app.launch(app.sheetPath);
    await fillField('Preço do item 1', '2');

    await pressControl('Gerar proposta');
    await pressControl('Compartilhar PDF');

    await waitFor(() =>
      expect(app.printer.sharePdf.mock.lastCall?.[0].html).toContain(
        'trezentos e cinquenta reais',
      ),
    );
  });

  test('exports an edit that is not synced yet', async () => {
    mockEndpoint(exportBidEndpoint, ({ body }) =>
      HttpResponse.text(body.editedItems[0].typedUnitPrice),
    );
    const app = await openSheet();
    app.sync.decideResult = () => ({ status: 'failed' });
    await fillField('Preço do item 1', '2,2');

    await pressControl('Gerar proposta');
    await pressControl(/Baixar proposta em XLSX/);

    await waitFor(() =>
      expect(app.sharedFiles[0]?.content.toString()).toBe('2.2'),
    );
  });

  test('names the missing documents before any download', async () => {
    const app = await createBidApp();
    await app.launch(app.proposalPath);

    expect(
      await screen.findByRole('button', {
        name: /Contrato social/,
      }),
    ).toHaveTextContent(/Falta no cofre/);
  });

  test('shares the ZIP of documents', async () => {
    mockEndpoint(downloadDocumentPackEndpoint, () => HttpResponse.text('zip'));
    const app = await createBidApp();
    await app.launch(app.proposalPath);

    await pressControl(/Baixar documentos em ZIP/);

    await waitFor(() =>
      expect(app.sharedFiles).toMatchObject([
        { fileName: 'Habilitação Pregão eletrônico nº 12-2027.zip' },
      ]),
    );
  });
});

describe('a partial win', () => {
  async function openDecidedCard() {
    const app = await createBidApp();
    app.sync.putRow(TEST_COMPANY.id, bidResultEntity, {
      id: app.cardId,
      wonItemCount: 1,
      lostItemCount: 1,
      pendingItemCount: 0,
      wonValue: '140.00',
    });
    mockEndpoint(listItemAwardsEndpoint, () => ({
      items: [
        buildItemAward({ supplier: { ...RIVAL, id: TEST_COMPANY.cnpj } }),
        buildItemAward({ itemNumber: 2, unitValue: '1.456' }),
      ],
    }));
    await app.launch(`funil?cardId=${app.cardId}`);
  }

  test('shows by how much an item was lost', async () => {
    await openDecidedCard();

    expect(
      await screen.findByText('Perdeu por 3%; seu preço mínimo teria vencido'),
    ).toBeTruthy();
  });

  test("moves to Won in one tap and enters the funnel's summary", async () => {
    await openDecidedCard();

    await pressControl('Mover para Ganha');
    await pressControl('Concluir');

    expect(screen.getByTestId('funnel-summary')).toHaveTextContent(
      '100% de vitórias (1 de 1) · R$ 140,00 ganhos',
    );
  });
});
