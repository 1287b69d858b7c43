import { describe, expect, jest, test } from '@jest/globals';
import {
  exportFunnelEndpoint,
  exportSearchEndpoint,
} from '@tender-finder/domain/exports';
import { getFitEndpoint } from '@tender-finder/domain/fit';
import {
  importProductsEndpoint,
  listItemMatchesEndpoint,
  productEntity,
  productProblems,
  readProductsEndpoint,
} from '@tender-finder/domain/products';
import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import {
  buildProblemResponse,
  mockEndpoint,
} from '../../support/app/api-server';
import { fillField, pressControl } from '../../support/app/interactions';
import {
  createTestApp,
  renderApp,
  TEST_COMPANY,
} from '../../support/app/render-app';
import { buildSearchResult, mockSearch } from '../../support/app/search';
import {
  mockOpenTender,
  putTrackingCard,
} from '../../support/app/tracked-tender';
import { buildFit } from '../../support/builders/market';
import { buildMatch, buildProduct } from '../../support/builders/products';
import { buildTender, buildTenderItem } from '../../support/builders/tenders';

const SUMMARY = '1 de 3 itens é seu · R$ 38.200';

/** Returns the batches of control numbers received. */
function mockMatches() {
  const batches: string[][] = [];
  mockEndpoint(listItemMatchesEndpoint, ({ body: { controlNumbers } }) => {
    batches.push(controlNumbers);
    return {
      items: controlNumbers.map((controlNumber) => ({
        controlNumber,
        itemCount: 3,
        matches: [buildMatch()],
      })),
    };
  });
  return batches;
}

describe('the product list', () => {
  test('shows a typed product', async () => {
    await renderApp('produtos');
    await pressControl('Adicionar');
    await fillField('Produto', 'Giz branco');
    await fillField('Unidade', 'CX');
    await fillField('Custo', '1.234,5');

    await pressControl('Salvar');

    expect(await screen.findByText('R$ 1.234,50')).toBeTruthy();
  });

  test('is searched without accents', async () => {
    const app = await createTestApp();
    for (const name of ['Sabão', 'Giz'])
      app.sync.putRow(TEST_COMPANY.id, productEntity, buildProduct({ name }));
    await app.launch('produtos');

    await fillField('Buscar produto', 'sabao');

    expect(await screen.findByText('1 produto')).toBeTruthy();
  });

  test('offers the plans to a free company', async () => {
    await renderApp('produtos', { planStatus: 'none' });

    expect(await screen.findByText('Recurso da assinatura')).toBeTruthy();
  });
});

describe('an import', () => {
  async function openPreview() {
    mockEndpoint(readProductsEndpoint, () => ({
      items: [buildProduct({ unitCost: '2' })],
      problems: [{ sheet: null, line: 3, message: 'Linha 3: Falta o custo.' }],
    }));
    const app = await createTestApp();
    app.sync.putRow(TEST_COMPANY.id, productEntity, buildProduct());
    app.filesToPick.push({ name: 'lista.csv', content: new Uint8Array(1) });
    await app.launch('produtos/importar');
    await pressControl('Escolher arquivo');
  }

  test('previews the cost that it would replace', async () => {
    await openPreview();

    expect(await screen.findByText('era R$ 1,85')).toBeTruthy();
  });

  test('names the rows that it leaves out', async () => {
    await openPreview();

    await pressControl('Problemas (1)', 'tab');

    expect(await screen.findByText('Linha 3: Falta o custo.')).toBeTruthy();
  });

  test('keeps its preview when the save is refused', async () => {
    mockEndpoint(importProductsEndpoint, () =>
      buildProblemResponse(productProblems.tooManyProducts),
    );
    await openPreview();

    await pressControl('Salvar 1 produto');

    expect(
      await screen.findByText(productProblems.tooManyProducts.message),
    ).toBeTruthy();
    expect(screen.getByTestId('product-row')).toBeTruthy();
  });
});

describe('the detail', () => {
  async function openDetail() {
    const items = ['Detergente', 'Arroz', 'Feijão'].map((description, index) =>
      buildTenderItem({ number: index + 1, description }),
    );
    const { controlNumber } = mockOpenTender(items);
    mockEndpoint(getFitEndpoint, () => buildFit(controlNumber));
    mockMatches();
    const app = await createTestApp();
    app.sync.putRow(TEST_COMPANY.id, productEntity, buildProduct());
    const path = `licitacao/${encodeURIComponent(controlNumber)}`;
    await app.launch(path);
    await screen.findByText(SUMMARY);
    return { app, path };
  }

  test("lists only the company's items until all are asked for", async () => {
    await openDetail();
    expect(screen.queryByText(/Arroz/)).toBeNull();

    await pressControl('Todos (3)', 'tab');

    expect(await screen.findByText(/Arroz/)).toBeTruthy();
  });

  test('stops counting a dismissed item', async () => {
    await openDetail();
    await pressControl('Alterar');

    await pressControl('Este item não é meu');

    expect(screen.queryByText(SUMMARY)).toBeNull();
  });

  test('shows the cost of a chosen product', async () => {
    await openDetail();
    await pressControl('Alterar');

    await pressControl(/Detergente neutro 500 ml/, 'radio');

    expect(await screen.findByText(/Seu custo: R\$ 1,85/)).toBeTruthy();
  });

  test('keeps its matches while the API is unreachable', async () => {
    const { app, path } = await openDetail();
    mockEndpoint(listItemMatchesEndpoint, () => HttpResponse.error());

    await app.restart(path);

    expect(await screen.findByText(SUMMARY)).toBeTruthy();
  });
});

test('all funnel cards get their own items from one request', async () => {
  const batches = mockMatches();
  const app = await createTestApp();
  for (const tender of [buildTender(), buildTender()])
    putTrackingCard(app, tender);

  await app.launch('funil');

  expect(await screen.findAllByText(SUMMARY)).toHaveLength(2);
  expect(batches).toHaveLength(1);
});

describe('a spreadsheet', () => {
  test('of the funnel is shared on an expired plan', async () => {
    mockEndpoint(exportFunnelEndpoint, () => new HttpResponse('rows'));
    const app = await createTestApp({ planStatus: 'expired' });
    putTrackingCard(app, buildTender());
    await app.launch('funil');

    await pressControl('Exportar o funil para planilha');

    await waitFor(() =>
      expect(app.sharedFiles).toMatchObject([{ fileName: 'Funil.xlsx' }]),
    );
  });

  test('of the results is requested for the search on screen', async () => {
    mockSearch(() => ({ items: [buildSearchResult()] }));
    const sendFile = jest.fn((_input: unknown) => new HttpResponse('rows'));
    mockEndpoint(exportSearchEndpoint, sendFile);
    const app = await renderApp('buscar?q=giz&sort=value');

    await pressControl('Exportar');

    await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
    expect(sendFile.mock.lastCall).toMatchObject([
      { query: { q: 'giz', sort: 'value' } },
    ]);
  });
});
