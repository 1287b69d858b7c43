import { describe, expect, jest, test } from '@jest/globals';
import {
  getSearchFacetsEndpoint,
  getSuggestionsEndpoint,
  searchBuyersEndpoint,
  searchProblems,
} from '@tender-finder/domain/search';
import { getStatusEndpoint } from '@tender-finder/domain/tenders';
import {
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { BrazilMap } from '../../../app/features/search/brazil-map';
import {
  buildProblemResponse,
  mockEndpoint,
} from '../../support/app/api-server';
import { fillField, pressControl } from '../../support/app/interactions';
import { renderApp, TEST_COMPANY } from '../../support/app/render-app';
import { buildSearchResult, mockSearch } from '../../support/app/search';
import { TEST_NOW } from '../../support/test-clock';

function expectLastQuery(queries: object[], expected: object) {
  return waitFor(() =>
    expect(queries.at(-1)).toEqual({
      sort: 'relevance',
      limit: 20,
      ...expected,
    }),
  );
}

describe('searching', () => {
  test('opens on the company profile, one tap from everything', async () => {
    const queries = mockSearch();
    await renderApp('buscar');
    await expectLastQuery(queries, { companyId: TEST_COMPANY.id });

    await pressControl('Ver todas');

    await expectLastQuery(queries, {});
  });

  test('searches for a chosen suggestion', async () => {
    const queries = mockSearch();
    mockEndpoint(getSuggestionsEndpoint, () => ({ items: ['detergente'] }));
    await renderApp('buscar');

    await fillField('Buscar licitações', 'deter');
    await pressControl('detergente');

    await expectLastQuery(queries, { q: 'detergente' });
  });

  test('shows the item that matched', async () => {
    const segments = [
      { text: 'Detergente', isMatch: true },
      { text: ' neutro', isMatch: false },
    ];
    const matchedItem = { number: 3, segments, otherItemCount: 0 };
    mockSearch(() => ({ items: [buildSearchResult({ matchedItem })] }));

    await renderApp('buscar?q=detergente');

    expect(await screen.findByText('Item 3: Detergente neutro')).toBeTruthy();
  });

  test.each([
    ['Buscar “pneo”', { correctedQuery: 'pneu' }, 'exactSpelling'],
    ['Ver também 4 menções', { mentionCount: 4 }, 'includeMentions'],
    ['Incluir', { unknownValueCount: 2 }, 'includeUnknownValue'],
  ])('offers "%s" for what the search left out', async (label, page, flag) => {
    const queries = mockSearch(() => page);
    await renderApp('buscar?q=pneo');

    await pressControl(label);

    await expectLastQuery(queries, { q: 'pneo', [flag]: true });
  });

  test('ignores the invalid values of a link', async () => {
    const queries = mockSearch();

    await renderApp('buscar?q=pneu&uf=XX&valueMax=abc&view=x&modality=6,8');

    await expectLastQuery(queries, { q: 'pneu', modality: [6, 8] });
  });

  test('loads the next page at the end of the list', async () => {
    mockSearch(({ cursor }) =>
      cursor
        ? { items: [buildSearchResult({ object: 'Cadeiras' })] }
        : { nextCursor: 'second-page' },
    );
    await renderApp('buscar');

    await fireEventAsync(
      await screen.findByText('Material de limpeza'),
      'endReached',
    );

    expect(await screen.findByText('Cadeiras')).toBeTruthy();
  });

  test('falls back to the simplified search after a timeout', async () => {
    mockSearch(({ simplified }) =>
      simplified ? {} : buildProblemResponse(searchProblems.timeout),
    );

    await renderApp('buscar?q=limpeza');

    expect(await screen.findByText(/busca simplificada/)).toBeTruthy();
    expect(await screen.findByText('Material de limpeza')).toBeTruthy();
  });

  test('reports the state of the source', async () => {
    mockSearch(() => ({ total: 1250 }));
    mockEndpoint(getStatusEndpoint, () => ({
      serverTime: TEST_NOW,
      source: { updatedAt: TEST_NOW, loading: true, isOfficial: false },
    }));

    await renderApp('buscar');

    expect(await screen.findByText(/1\.250 licitações até agora/)).toBeTruthy();
    expect(screen.getByText('atualizado às 12:00')).toBeTruthy();
    expect(screen.getByText(/Dados de exemplo/)).toBeTruthy();
  });
});

describe('filters', () => {
  test('applies every filter of the full sheet', async () => {
    const queries = mockSearch();
    const buyer = {
      buyerCnpj: '11222333000181',
      buyerName: 'CAMARA',
      city: '',
      uf: 'MG',
    };
    mockEndpoint(searchBuyersEndpoint, () => ({
      items: [{ ...buyer, tenderCount: 2 }],
    }));
    await renderApp('buscar?q=pneu');

    await pressControl('Todos os filtros');
    await pressControl('Minas Gerais (MG)', 'checkbox');
    await pressControl('Dispensa', 'checkbox');
    await fillField('Valor máximo', 'R$ 50.000');
    await pressControl('Em até 7 dias', 'radio');
    await pressControl(/Só com itens exclusivos/, 'checkbox');
    await pressControl('Produtos', 'tab');
    await fillField('Órgão comprador', 'camara');
    await pressControl(/Câmara · MG/);
    await pressControl('Aplicar');

    await expectLastQuery(queries, {
      q: 'pneu',
      uf: ['MG'],
      modality: [8],
      valueMax: '50000',
      closesTo: '2027-01-15',
      exclusiveOnly: true,
      kind: 'goods',
      buyerCnpj: buyer.buyerCnpj,
    });
  });

  test('refuses a deadline range that ends before it starts', async () => {
    mockSearch();
    await renderApp('buscar?closesFrom=2027-01-20');

    await pressControl('Prazo: A partir de 20 jan');
    await fillField('Encerra até', '10/1/27');
    await pressControl('Aplicar');

    expect(await screen.findByText(/data final não pode/)).toBeTruthy();
  });

  test('offers to drop the filters when nothing is found', async () => {
    const queries = mockSearch(() => ({ items: [] }));
    await renderApp('buscar?q=pneu&uf=AC&valueMax=10');

    await pressControl('Buscar sem filtros');

    await expectLastQuery(queries, { q: 'pneu' });
  });
});

describe('map and calendar', () => {
  async function renderView(view: string) {
    const queries = mockSearch();
    mockEndpoint(getSearchFacetsEndpoint, () => ({
      total: 3,
      countByUf: { SE: 3 },
      countByDay: { '2027-01-22': 3 },
    }));
    await renderApp(`buscar?q=pneu&view=${view}`);
    return queries;
  }

  test('choosing a state filters the list', async () => {
    const queries = await renderView('map');

    await pressControl(/Sergipe/);

    await expectLastQuery(queries, { q: 'pneu', uf: ['SE'] });
  });

  test('choosing a day lists its tenders', async () => {
    const queries = await renderView('calendar');

    await pressControl('22 de janeiro de 2027, 3 licitações encerram');

    await expectLastQuery(queries, {
      q: 'pneu',
      closesFrom: '2027-01-22',
      closesTo: '2027-01-22',
    });
    expect(await screen.findByText('Material de limpeza')).toBeTruthy();
  });

  // Jest cannot run the `import()` that loads this component into the screen.
  test('pressing a state outline selects it', async () => {
    const onSelect = jest.fn();
    await renderAsync(
      <BrazilMap countByUf={{ MG: 1 }} maxCount={1} onSelect={onSelect} />,
    );

    await fireEventAsync.press(screen.getByTestId('map-MG'));

    expect(onSelect).toHaveBeenCalledWith('MG');
  });
});
