import { describe, expect, test } from '@jest/globals';
import { getEntitlementsEndpoint } from '@tender-finder/domain/billing';
import {
  type Fit,
  getFitEndpoint,
  listFitScoresEndpoint,
  searchByFitEndpoint,
} from '@tender-finder/domain/fit';
import { cardEntity } from '@tender-finder/domain/funnel';
import { documentEntity } from '@tender-finder/domain/vault';
import { screen, waitFor } from '@testing-library/react-native';
import { mockEndpoint } from '../../support/app/api-server';
import { fillField, pressControl } from '../../support/app/interactions';
import {
  createTestApp,
  renderApp,
  TEST_COMPANY,
} from '../../support/app/render-app';
import { buildSearchResult, mockSearch } from '../../support/app/search';
import { mockTenderDetail } from '../../support/app/tender-detail';
import { buildEntitlements } from '../../support/builders/billing';
import { buildCard } from '../../support/builders/funnel';
import { buildFit } from '../../support/builders/market';
import { buildDocumentFields } from '../../support/builders/vault';

/** Returns the batches of control numbers received, as they arrive. */
function mockFit(overrides: Partial<Fit> = {}) {
  const batches: string[][] = [];
  mockEndpoint(getFitEndpoint, ({ params }) =>
    buildFit(params.controlNumber, overrides),
  );
  mockEndpoint(listFitScoresEndpoint, ({ body: { controlNumbers } }) => {
    batches.push(controlNumbers);
    return {
      items: controlNumbers.map((number) => buildFit(number, overrides)),
    };
  });
  return batches;
}

function findRings(score: number) {
  return screen.findAllByLabelText(`Aderência: ${score} de 100`);
}

describe('the results', () => {
  test('get all their badges from one request', async () => {
    mockSearch(() => ({ items: [buildSearchResult(), buildSearchResult()] }));
    const batches = mockFit();

    await renderApp('buscar');

    expect(await findRings(85)).toHaveLength(2);
    expect(batches).toHaveLength(1);
  });

  test('caption a score that has no product match', async () => {
    mockSearch();
    mockFit({ score: 60, hasProductMatch: false });

    await renderApp('buscar');

    expect(await screen.findByText(/nenhum produto seu/)).toBeTruthy();
  });

  test('take the newer score of a tender that is opened', async () => {
    const { tender } = mockTenderDetail();
    mockSearch(() => ({ items: [buildSearchResult(tender)] }));
    mockFit();
    await renderApp('buscar');
    await findRings(85);
    mockFit({ score: 65 });

    await pressControl(/Material de limpeza/);
    await screen.findByTestId('fit-card');
    await pressControl('Voltar');

    expect(await screen.findByTestId('tender-row')).toHaveTextContent(/65/);
  });

  test('can be sorted by fit', async () => {
    mockSearch();
    mockEndpoint(searchByFitEndpoint, () => ({
      items: [buildSearchResult({ object: 'Saneantes' })],
      total: 1,
      nextCursor: null,
      mentionCount: 0,
      unknownValueCount: 0,
      correctedQuery: null,
    }));
    await renderApp('buscar');

    await pressControl(/^Ordenar por/);
    await pressControl('Maior aderência', 'radio');

    expect(await screen.findByText('Saneantes')).toBeTruthy();
  });
});

describe('a free account', () => {
  test('gets a locked badge that opens the paywall', async () => {
    mockSearch();
    const batches = mockFit();
    await renderApp('buscar', { planStatus: 'none' });

    await pressControl('Assinar para ver a nota de aderência');

    expect(await screen.findByText(/^Veja de 0 a 100/)).toBeTruthy();
    expect(batches).toEqual([]);
  });

  test('gets the default order from a link that sorts by fit', async () => {
    mockSearch();

    await renderApp('buscar?sort=fit', { planStatus: 'none' });

    expect(await screen.findByTestId('tender-row')).toBeTruthy();
  });
});

describe('the detail', () => {
  test('says why points are missing', async () => {
    mockFit();

    await renderApp(mockTenderDetail().path);

    expect(
      await screen.findByLabelText(
        'Faixa de valor: 0 de 15 pontos. Fora da sua faixa',
      ),
    ).toBeTruthy();
  });

  test('follows an edit of the profile', async () => {
    mockFit();
    await renderApp(mockTenderDetail().path);
    await pressControl('Ajustar perfil');
    mockFit({ score: 100 });

    await fillField('Valor máximo', '90.000');
    await pressControl('Salvar');

    expect(await findRings(100)).toHaveLength(1);
  });

  test('follows a document that a teammate adds', async () => {
    mockFit();
    const app = await renderApp(mockTenderDetail().path);
    await findRings(85);
    await app.setConnected(false);
    mockFit({ score: 95 });

    app.sync.putRow(TEST_COMPANY.id, documentEntity, {
      ...buildDocumentFields(),
      contentType: 'application/pdf',
      sizeBytes: 100,
    });
    await app.setConnected(true);

    expect(await findRings(95)).toHaveLength(1);
  });

  test('hides the score once the subscription has expired', async () => {
    mockFit();
    const app = await renderApp(mockTenderDetail().path);
    await findRings(85);
    await app.setConnected(false);

    mockEndpoint(getEntitlementsEndpoint, () =>
      buildEntitlements('expired', [TEST_COMPANY]),
    );
    await app.setConnected(true);

    await waitFor(() => expect(screen.queryByTestId('fit-card')).toBeNull());
  });
});

test('a funnel card keeps its badge after a restart offline', async () => {
  mockFit();
  const app = await createTestApp();
  app.sync.putRow(TEST_COMPANY.id, cardEntity, buildCard());
  await app.launch('funil');
  await findRings(85);

  await app.setConnected(false);
  await app.restart('funil');

  expect(await findRings(85)).toHaveLength(1);
});
