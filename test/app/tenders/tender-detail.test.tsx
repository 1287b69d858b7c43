import { describe, expect, jest, test } from '@jest/globals';
import { cardEntity } from '@tender-finder/domain/funnel';
import {
  getTenderEndpoint,
  type TenderDetail,
  tenderNotFoundProblem,
} from '@tender-finder/domain/tenders';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTenderCache } from '../../../app/features/tenders/tender-cache';
import {
  buildProblemResponse,
  mockEndpoint,
} from '../../support/app/api-server';
import { fillField, pressControl } from '../../support/app/interactions';
import {
  createTestApp,
  renderApp,
  TEST_COMPANY,
  TEST_USER,
} from '../../support/app/render-app';
import { createTestDevice } from '../../support/app/test-device';
import { buildCard } from '../../support/builders/funnel';
import { buildTender, buildTenderItem } from '../../support/builders/tenders';

function buildDetail(overrides: Partial<TenderDetail> = {}): TenderDetail {
  return {
    ...buildTender(),
    items: [buildTenderItem()],
    attachments: [],
    ...overrides,
  };
}

function buildPath({ controlNumber }: TenderDetail) {
  return `licitacao/${encodeURIComponent(controlNumber)}`;
}

async function renderDetail(tender: TenderDetail) {
  mockEndpoint(getTenderEndpoint, () => tender);
  const app = await renderApp(buildPath(tender));
  await screen.findByText(tender.object);
  return app;
}

describe('the tender detail', () => {
  test('labels the official dates as Brasília time', async () => {
    await renderDetail(buildDetail());

    await pressControl(/Ver texto completo/);

    expect(screen.getByText('22/01/2027 às 09:00 (Brasília)')).toBeTruthy();
  });

  test('finds the last of 1,545 items without rendering them all', async () => {
    const items = Array.from({ length: 1545 }, (_, index) =>
      buildTenderItem({ number: index + 1 }),
    );
    await renderDetail(buildDetail({ items }));
    expect(screen.getAllByTestId('tender-item').length).toBeLessThan(50);

    await fillField('Filtrar itens', '1545');

    expect(await screen.findByText(/^1545 · Detergente/)).toBeTruthy();
  });

  test('expands a long item description', async () => {
    const description = `${'Luva nitrílica, '.repeat(30)}tamanho G`;
    await renderDetail(
      buildDetail({ items: [buildTenderItem({ description })] }),
    );
    expect(screen.queryByText(/tamanho G/)).toBeNull();

    await pressControl('Ver descrição completa');

    expect(screen.getByText(/tamanho G/)).toBeTruthy();
  });

  test('polls until the items arrive from the source', async () => {
    const tender = buildDetail();
    await renderDetail({ ...tender, itemCount: null, items: [] });
    expect(screen.getByText(/Buscando os itens/)).toBeTruthy();

    mockEndpoint(getTenderEndpoint, () => tender);

    expect(await screen.findByText(/Detergente neutro/)).toBeTruthy();
  });

  test('opens an attachment in the browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const url = 'https://exemplo.test/edital.pdf';
    const attachment = {
      number: 1,
      title: 'edital.pdf',
      typeName: 'Edital',
      url,
      publishedAt: null,
    };
    await renderDetail(buildDetail({ attachments: [attachment] }));

    await pressControl('Anexos (1)', 'tab');
    await pressControl(/edital\.pdf/);

    expect(openUrl).toHaveBeenCalledWith(url);
  });

  test('says so when the tender does not exist', async () => {
    mockEndpoint(getTenderEndpoint, () =>
      buildProblemResponse(tenderNotFoundProblem),
    );

    await renderApp(buildPath(buildDetail()));

    expect(await screen.findByText(tenderNotFoundProblem.message)).toBeTruthy();
  });
});

describe('offline', () => {
  test('Find lists an opened tender, whose items are still readable', async () => {
    const app = await renderDetail(buildDetail());
    await app.setConnected(false);
    await app.restart('buscar');
    await screen.findByText('Sem conexão');

    await pressControl(/Material de limpeza/);

    expect(await screen.findByText(/Detergente neutro/)).toBeTruthy();
  });

  test('a tracked tender is downloaded again after it is suspended', async () => {
    const tender = buildDetail({ status: 'suspended' });
    mockEndpoint(getTenderEndpoint, () => tender);
    const app = await createTestApp();
    const cache = createTenderCache(app.dependencies, TEST_USER.id);
    await cache.savePinnedTender({ ...tender, status: 'published' });
    app.sync.putRow(TEST_COMPANY.id, cardEntity, buildCard(tender));

    await app.launch('mais');

    await waitFor(async () =>
      expect(await cache.findTender(tender.controlNumber)).toEqual(tender),
    );
  });

  test('opening 50 more tenders evicts an older one, unless it is pinned', async () => {
    const cache = createTenderCache(
      createTestDevice().dependencies,
      TEST_USER.id,
    );
    const [pinned, unpinned] = [buildDetail(), buildDetail()];
    cache.pinTenders(TEST_COMPANY.id, [pinned.controlNumber]);

    for (const tender of [
      pinned,
      unpinned,
      ...Array.from({ length: 50 }, () => buildDetail()),
    ])
      await cache.saveOpenedTender(tender);

    expect(await cache.findTender(pinned.controlNumber)).toEqual(pinned);
    expect(await cache.findTender(unpinned.controlNumber)).toBeUndefined();
  });
});
