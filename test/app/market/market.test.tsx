import { describe, expect, jest, test } from '@jest/globals';
import { listCatalogEntriesEndpoint } from '@tender-finder/domain/catalog';
import {
  getSupplierEndpoint,
  marketProblems,
} from '@tender-finder/domain/market';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildProblemResponse,
  mockEndpoint,
} from '../../support/app/api-server';
import { fillField, pressControl } from '../../support/app/interactions';
import { renderApp, TEST_COMPANY } from '../../support/app/render-app';
import { mockSearch } from '../../support/app/search';
import { mockTenderDetail } from '../../support/app/tender-detail';
import { COVERAGE_TEXT } from '../../support/builders/market';
import { mockMarket } from './market-api';

const PAID_TEXT = /^Já pagaram R\$\s2,00$/;

async function searchProduct(text: string) {
  await fillField('Produto ou código de catálogo', text);
  await pressControl('Consultar');
}

async function chooseState(name: string) {
  await pressControl(/^Local das compras/);
  await pressControl(name, 'radio');
}

describe("an item's price", () => {
  test('shows the median with its period, apart from our estimate', async () => {
    mockMarket();

    await renderApp(mockTenderDetail().path);

    expect(await screen.findByText(PAID_TEXT)).toBeTruthy();
    expect(screen.getByText(COVERAGE_TEXT)).toBeTruthy();
    expect(screen.getByText(/^Nossa estimativa/)).toBeTruthy();
  });

  test.each([
    ['Preços muito variados', { status: 'too_varied' }],
    ['Dados insuficientes', { status: 'not_enough_data', median: null }],
  ] as const)('says "%s" instead of a price', async (label, price) => {
    mockMarket(price);

    await renderApp(mockTenderDetail().path);

    expect(await screen.findByText(label)).toBeTruthy();
    expect(screen.queryByText(PAID_TEXT)).toBeNull();
  });

  test('is requested only for the batches on screen among 1,545 items', async () => {
    const { prices } = mockMarket();
    await renderApp(mockTenderDetail(Array(1545).fill({})).path);
    await screen.findAllByText(PAID_TEXT);

    await fillField('Filtrar itens', '1545');

    await waitFor(() =>
      expect(prices.map(({ items }) => items.length)).toEqual([200, 145]),
    );
  });

  test('can be limited to a state', async () => {
    const { prices } = mockMarket();
    await renderApp(mockTenderDetail().path);

    await chooseState('Bahia');

    await waitFor(() => expect(prices.at(-1)?.uf).toBe('BA'));
  });

  test('is readable after a restart offline', async () => {
    mockMarket();
    const { path } = mockTenderDetail();
    const app = await renderApp(path);
    await screen.findByText(PAID_TEXT);

    await app.setConnected(false);
    await app.restart(path);

    expect(await screen.findByText(PAID_TEXT)).toBeTruthy();
  });

  test('is an offer to subscribe for a free account', async () => {
    const { prices } = mockMarket();
    await renderApp(mockTenderDetail().path, { planStatus: 'none' });

    await pressControl('Ver quanto já pagaram');

    expect(await screen.findByText(/^Saiba quanto o governo/)).toBeTruthy();
    expect(prices).toEqual([]);
  });

  test("leads to each purchase's public page", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    mockMarket();
    await renderApp(mockTenderDetail().path);

    await pressControl('ver as 5 compras');
    await pressControl('Ver na fonte');

    expect(openUrl).toHaveBeenCalledWith('https://exemplo.test/compra');
  });
});

describe('the look-up', () => {
  test('shows a converted pack with the price that was paid for it', async () => {
    mockMarket();
    await renderApp('precos');

    await searchProduct('detergente');

    expect(await screen.findByTestId('award-row')).toHaveTextContent(
      /1,90Convertido.*50 × caixa com 10 a R\$\s19,00/,
    );
  });

  test('lists similar purchases when too few are comparable', async () => {
    mockMarket({ status: 'not_enough_data', median: null, purchases: [] });

    await renderApp('precos?q=detergente');

    await screen.findByText('Compras parecidas');
    expect(screen.getByText('Detergente neutro em caixa')).toBeTruthy();
  });

  test('prices a code with its catalogue description', async () => {
    const { evidence } = mockMarket();
    const description = 'Detergente neutro';
    mockEndpoint(listCatalogEntriesEndpoint, () => ({
      items: [
        {
          code: '226698',
          name: 'Detergente',
          description,
          kind: 'goods' as const,
        },
      ],
    }));

    await renderApp('precos?q=226698');

    await screen.findByText(PAID_TEXT);
    expect(evidence).toEqual([{ catalogCode: '226698', description }]);
  });

  test('prices the chosen unit', async () => {
    const { evidence } = mockMarket();
    await renderApp('precos?q=detergente');

    await pressControl('por galão', 'radio');

    await waitFor(() => expect(evidence.at(-1)?.unit).toBe('Galão'));
  });
});

describe('the calculator', () => {
  test("compares its price with the item's median", async () => {
    mockMarket();
    await renderApp(mockTenderDetail().path);
    await pressControl('Calcular preço');

    await fillField('Custo unitário', '10');

    expect(
      await screen.findByText(/acima do preço de referência/),
    ).toBeTruthy();
  });

  test('compares with any product when there is no item', async () => {
    mockMarket();
    await renderApp('calculadora');
    await fillField('Custo unitário', '0,10');
    await fillField('Quantidade', '1');

    await searchProduct('detergente');

    expect(
      await screen.findByText(/abaixo do preço de referência/),
    ).toBeTruthy();
  });
});

describe('competitors', () => {
  test.each([
    ['broca 10', { q: 'broca 10' }],
    ['CATMAT 0226698', { catalogCode: '226698' }],
  ])('are searched for "%s"', async (text, expectedQuery) => {
    const { competitors } = mockMarket();
    await renderApp('concorrentes');

    await searchProduct(text);

    await screen.findByText(COVERAGE_TEXT);
    expect(competitors).toMatchObject([expectedQuery]);
  });

  test("of a tender lead to a supplier's page", async () => {
    mockMarket();
    await renderApp(mockTenderDetail().path);

    await pressControl('Concorrentes');
    await pressControl(/Fornecedora Exemplo/);
    await pressControl('Estados', 'tab');

    expect(screen.getByTestId('ranking-row')).toHaveTextContent(
      /Minas Gerais12 vitórias/,
    );
  });

  test('an unknown supplier offers no retry', async () => {
    mockEndpoint(getSupplierEndpoint, () =>
      buildProblemResponse(marketProblems.supplierNotFound),
    );

    await renderApp('fornecedor/11222333000181');

    await screen.findByText(marketProblems.supplierNotFound.message);
    expect(screen.queryByText('Tentar de novo')).toBeNull();
  });
});

describe('buyers', () => {
  test("are ranked by value, in a state, for the company's products", async () => {
    const { buyers } = mockMarket();
    await renderApp('compradores');

    await pressControl('Maior valor', 'tab');
    await pressControl('Só meus produtos', 'checkbox');
    await chooseState('Bahia');

    await screen.findByTestId('ranking-row');
    expect(buyers.at(-1)).toMatchObject({
      sort: 'value',
      uf: 'BA',
      companyId: TEST_COMPANY.id,
    });
  });

  test('have a page with their open tenders', async () => {
    mockMarket();
    const queries = mockSearch();
    await renderApp('compradores');

    await pressControl(/Prefeitura de Vila Exemplo/);

    await screen.findByTestId('tender-row');
    expect(queries.at(-1)?.buyerCnpj).toBe('00000000000100');
  });

  test('are linked from a tender, and show who wins there', async () => {
    mockMarket();
    await renderApp(mockTenderDetail().path);

    await pressControl(/^Prefeitura de Vila Exemplo/);
    await pressControl('Quem vence aqui', 'tab');

    expect(await screen.findByText('Fornecedora Exemplo')).toBeTruthy();
  });
});
