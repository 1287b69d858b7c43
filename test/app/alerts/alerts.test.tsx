import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import {
  type AlertCriteria,
  alertProfileEntity,
  getAlertSummaryEndpoint,
  listAlertHitsEndpoint,
  markAlertHitReadEndpoint,
  markAllAlertHitsReadEndpoint,
  previewAlertEndpoint,
} from '@tender-finder/domain/alerts';
import { changeHistoryEntity } from '@tender-finder/domain/change-watch';
import { cardEntity } from '@tender-finder/domain/funnel';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { mockEndpoint } from '../../support/app/api-server';
import {
  fillField,
  pressAlertButton,
  pressControl,
} from '../../support/app/interactions';
import {
  createTestApp,
  renderApp,
  TEST_COMPANY,
} from '../../support/app/render-app';
import { mockSearch } from '../../support/app/search';
import {
  buildAlertHit,
  buildAlertProfileFields,
} from '../../support/builders/alerts';
import { buildCard } from '../../support/builders/funnel';
import { buildTender } from '../../support/builders/tenders';
import { TEST_NOW } from '../../support/test-clock';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

const HIT_REASON = 'Compra “cadeira” · alerta Cadeira – SP';

/** One profile with one unread hit. */
async function createAppWithHit(options?: Parameters<typeof createTestApp>[0]) {
  const app = await createTestApp(options);
  const alertProfileId = app.sync.putRow(
    TEST_COMPANY.id,
    alertProfileEntity,
    buildAlertProfileFields(),
  );
  const hit = buildAlertHit(alertProfileId);
  mockEndpoint(listAlertHitsEndpoint, () => ({
    items: [hit],
    nextCursor: null,
  }));
  mockEndpoint(getAlertSummaryEndpoint, () => ({
    items: [
      {
        companyId: TEST_COMPANY.id,
        unreadCount: hit.read ? 0 : 1,
        unreadCountByProfile: {},
        newestHits: [],
      },
    ],
  }));
  for (const endpoint of [
    markAlertHitReadEndpoint,
    markAllAlertHitsReadEndpoint,
  ]) {
    mockEndpoint(endpoint, () => {
      hit.read = true;
    });
  }
  return { ...app, alertProfileId, hit };
}

function mockPreview(countTenders: (criteria: AlertCriteria) => number) {
  mockEndpoint(previewAlertEndpoint, ({ body }) => ({
    items: [],
    total: countTenders(body),
  }));
}

function waitForMutation(
  { sync }: TestApp,
  expectedMutation: Record<string, unknown>,
) {
  return waitFor(() =>
    expect(sync.mutations).toMatchObject([
      { entity: alertProfileEntity.name, ...expectedMutation },
    ]),
  );
}

describe('the inbox', () => {
  test('the bell counts the unread hits and opens them, each with its reason', async () => {
    await (await createAppWithHit()).launch();

    await pressControl('Alertas, 1 não lida');

    expect(await screen.findByText(HIT_REASON)).toBeTruthy();
  });

  test('opening a hit marks it as read', async () => {
    const { launch, hit } = await createAppWithHit();
    await launch('alertas');

    await pressControl(/Cadeiras giratórias/);

    await waitFor(() => expect(hit.read).toBe(true));
  });

  test('all hits can be marked as read at once', async () => {
    await (await createAppWithHit()).launch('alertas');

    await pressControl('Marcar todas como lidas');

    expect(await screen.findByText('Tudo lido')).toBeTruthy();
  });

  test('shows offline after a restart', async () => {
    const app = await createAppWithHit();
    await app.launch('alertas');
    await screen.findByText(HIT_REASON);

    await app.setConnected(false);
    await app.restart('alertas');

    expect(await screen.findByText(HIT_REASON)).toBeTruthy();
  });
});

describe('profiles', () => {
  test("one tap makes a profile from the company's", async () => {
    const app = await renderApp('alertas?view=profiles');

    await pressControl('Criar com o perfil da empresa');

    await waitForMutation(app, {
      fields: {
        keywords: TEST_COMPANY.keywords,
        ufs: TEST_COMPANY.regionUfs,
        active: true,
      },
    });
  });

  test('one tap makes a profile from the search, with its typo corrected', async () => {
    mockSearch(() => ({ correctedQuery: 'cadeira' }));
    mockPreview(() => 1);
    const app = await renderApp('buscar?q=cadera&uf=SP');

    await pressControl('Criar alerta desta busca');

    await waitForMutation(app, { fields: buildAlertProfileFields() });
  });

  test('a search that finds more than its alert would opens the form', async () => {
    mockSearch();
    mockPreview(() => 0);
    await renderApp('buscar?q=pneus%20campinas');

    await pressControl('Criar alerta desta busca');

    expect(
      await screen.findByText('Nenhuma licitação aberta combina agora'),
    ).toBeTruthy();
  });

  test('the preview follows what is typed', async () => {
    mockPreview(({ excludedWords }) =>
      excludedWords.includes('rodas') ? 9 : 12,
    );
    await renderApp('alertas/editar');

    await fillField('Palavras-chave', 'cadeira');
    await fillField('Palavras excluídas', 'rodas');

    expect(
      await screen.findByText('9 licitações abertas combinam agora'),
    ).toBeTruthy();
  });

  test('a profile needs a keyword or a code', async () => {
    await renderApp('alertas/editar');

    await pressControl('Salvar');

    expect(
      await screen.findByText(/Informe ao menos uma palavra-chave/),
    ).toBeTruthy();
  });

  test('a second profile on the free plan opens the paywall', async () => {
    const app = await createAppWithHit({ planStatus: 'none' });
    await app.launch('alertas?view=profiles');
    await screen.findByText('Cadeira – SP');
    await pressControl('Novo alerta');
    await fillField('Palavras-chave', 'mesa');

    await pressControl('Salvar');

    expect(
      await screen.findByText('O plano gratuito inclui 1 alerta.'),
    ).toBeTruthy();
  });

  test('the switch turns a profile off', async () => {
    const app = await createAppWithHit();
    await app.launch('alertas?view=profiles');

    await fireEventAsync(
      await screen.findByLabelText('Cadeira – SP'),
      'valueChange',
      false,
    );

    await waitForMutation(app, { op: 'update', fields: { active: false } });
  });

  test('a profile is deleted after a confirmation', async () => {
    const app = await createAppWithHit();
    await app.launch(`alertas/editar?alertProfileId=${app.alertProfileId}`);

    await pressControl('Excluir alerta');
    await pressAlertButton('Excluir');

    await waitForMutation(app, { op: 'delete', rowId: app.alertProfileId });
  });
});

describe('a postponed tender', () => {
  async function createAppWithPostponement() {
    const app = await createTestApp();
    const { version, updatedAt, updatedBy, ...card } = buildCard(buildTender());
    const id = app.sync.putRow(TEST_COMPANY.id, cardEntity, card);
    const change = {
      kind: 'closing',
      before: '2027-01-14T12:00:00Z',
      after: '2027-01-21T12:00:00Z',
    } as const;
    app.sync.putRow(TEST_COMPANY.id, changeHistoryEntity, {
      id,
      events: [{ id: randomUUID(), detectedAt: TEST_NOW, changes: [change] }],
    });
    return app;
  }

  test('says so on its card, offline too', async () => {
    const app = await createAppWithPostponement();
    await app.launch('funil');
    await screen.findByTestId('funnel-card');

    await app.setConnected(false);
    await app.restart('funil');

    expect(await screen.findByText('Adiada de 14 para 21 jan')).toBeTruthy();
  });

  test("is listed among the changes, and opens the card's history", async () => {
    await (await createAppWithPostponement()).launch('alertas?view=changes');

    await pressControl(/Adiada de 14 para 21 jan/);

    await screen.findByText('Mudanças na licitação');
    expect(
      screen.getByText('Antes: 14/01/2027 às 09:00 Agora: 21/01/2027 às 09:00'),
    ).toBeTruthy();
  });
});
