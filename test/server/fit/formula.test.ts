import { describe, expect, it } from 'vitest';
import { buildTender } from '../../support/builders/tenders';
import { buildRequiredDocuments } from '../../support/builders/vault';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';
import { createFitClient } from './fit-client';

const server = await startSharedTestServer();
const NEUTRAL_OBJECT = 'Aquisição de itens diversos';

it('gives 85 when everything fits but the value', async () => {
  const client = await createFitClient(server, {
    regionUfs: ['MG'],
    modalities: [6],
    valueMax: '10000',
  });
  await client.createDocuments();

  const { body } = await client.requestFit(await createTender(server));

  expect(body.score).toBe(85);
  expect(body.reasons.map(({ points }) => points)).toEqual([40, 25, 0, 10, 10]);
});

it('gives empty preferences their points even without a product match', async () => {
  const client = await createFitClient(server, { keywords: ['pneu'] });
  await client.createDocuments();

  const { body } = await client.requestFit(await createTender(server));

  expect(body).toMatchObject({ score: 60, hasProductMatch: false });
});

it('follows a change of profile on the next read', async () => {
  const client = await createFitClient(server);
  const tender = await createTender(server);
  expect(await client.listScores([tender])).toEqual([90]);

  await client.updateProfile({ regionUfs: ['SP'] });

  expect(await client.listScores([tender])).toEqual([65]);
});

it('answers 404 for an unknown tender', async () => {
  const client = await createFitClient(server);

  expect((await client.requestFit(buildTender())).status).toBe(404);
});

describe.each(['published', 'suspended'] as const)(
  'the products of a %s tender',
  (status) => {
    it.each([
      {
        keywords: ['detergente', 'pneu', 'cadeira', 'cimento'],
        items: ['Detergente neutro'],
        points: 40,
        text: 'O único item tem palavra-chave sua',
      },
      {
        keywords: ['detergente', 'pneu', 'cadeira', 'cimento'],
        items: ['Detergente neutro', 'Detergente de coco', 'Arroz'],
        points: 27,
        text: 'Palavras-chave em 2 de 3 itens',
      },
      {
        keywords: ['detergente', 'pneu'],
        items: ['Arroz', 'Feijão', 'Açúcar', 'Detergente neutro'],
        points: 20,
        text: 'Pede 1 dos seus 2 produtos',
      },
      {
        keywords: ['detergente', 'pneu'],
        object: 'Aquisição de pneus',
        items: ['Lote 01', 'Lote 02'],
        points: 40,
        text: 'O objeto pede o que você vende',
      },
      {
        keywords: ['detergente', 'pneu'],
        object: 'Aquisição de pneus',
        items: [],
        points: 40,
        text: 'O objeto pede o que você vende',
      },
      {
        keywords: ['pneu'],
        items: ['Carrinho de mão com pneu'],
        points: 0,
        text: 'Nem o objeto nem os itens pedem o que você vende',
      },
      {
        keywords: ['detergente -neutro', 'pneu', 'cadeira'],
        items: ['Detergente neutro', 'Detergente de coco'],
        points: 20,
        text: 'Palavras-chave em 1 de 2 itens',
      },
      {
        keywords: ['"luva azul"', 'pneu', 'cadeira'],
        items: ['Luva azul', 'Luva nitrílica azul'],
        points: 20,
        text: 'Palavras-chave em 1 de 2 itens',
      },
      {
        keywords: [],
        items: ['Arroz'],
        points: 0,
        text: 'Seu perfil ainda não diz o que você vende',
      },
    ])(
      'earn $points for $items',
      async ({ keywords, object = NEUTRAL_OBJECT, items, points, text }) => {
        const client = await createFitClient(server, { keywords });
        const tender = await createTender(server, { status, object, items });

        expect(await client.getReason(tender, 'products')).toMatchObject({
          points,
          text,
        });
      },
    );

    it('include the items that carry a catalogue code', async () => {
      const client = await createFitClient(server, {
        keywords: ['detergente', 'pneu'],
        catalogCodes: ['226698'],
      });
      const tender = await createTender(server, {
        status,
        object: NEUTRAL_OBJECT,
        items: [
          { number: 30, description: 'Conforme anexo', catalogCode: '226698' },
          { number: 20, description: 'Arroz' },
          { number: 10, description: 'Detergente' },
        ],
      });

      expect((await client.requestFit(tender)).body).toMatchObject({
        matchedKeywords: ['detergente', '226698'],
        itemNumbers: [10, 30],
      });
    });
  },
);

it('gives the region to a city of interest outside the states of interest', async () => {
  const client = await createFitClient(server, {
    regionUfs: ['SP'],
    regionCities: ['3106200'],
  });

  const reason = await client.getReason(await createTender(server), 'region');

  expect(reason?.points).toBe(25);
});

it.each([
  ['999.99', 0],
  ['1000', 15],
  ['5000', 15],
  ['5000.01', 0],
  [null, 0],
])(
  'gives an estimate of %s against 1000 to 5000 %i points',
  async (estimatedValue, expectedPoints) => {
    const client = await createFitClient(server, {
      valueMin: '1000',
      valueMax: '5000',
    });
    const tender = await createTender(server, { estimatedValue });

    expect((await client.getReason(tender, 'value'))?.points).toBe(
      expectedPoints,
    );
  },
);

it('gives no points to a modality that is not preferred', async () => {
  const client = await createFitClient(server, { modalities: [8] });

  const reason = await client.getReason(await createTender(server), 'modality');

  expect(reason?.points).toBe(0);
});

describe('the documents', () => {
  it.each([
    ['2027-01-15', 10],
    ['2026-12-31', 0],
  ])(
    'expiring on %s, before the closing, earn %i',
    async (expiresAt, expectedPoints) => {
      const client = await createFitClient(server);
      await client.createDocuments(
        buildRequiredDocuments().map((document) => ({
          ...document,
          expiresAt,
        })),
      );
      const tender = await createTender(server);

      expect((await client.getReason(tender, 'documents'))?.points).toBe(
        expectedPoints,
      );
    },
  );

  it.each([
    { isRequired: false, expectedScores: [100, 90] },
    { isRequired: true, expectedScores: [90, 100] },
  ])(
    "follow a tender's own switch with isRequired $isRequired",
    async ({ isRequired, expectedScores }) => {
      const client = await createFitClient(server);
      await client.createDocuments(
        buildRequiredDocuments().filter(({ type }) => type !== 'cndt'),
      );
      const tenders = [await createTender(server), await createTender(server)];

      await client.createSwitch({
        controlNumber: null,
        itemId: 'cndt',
        isRequired: !isRequired,
      });
      await client.createSwitch({
        controlNumber: tenders[0].controlNumber,
        itemId: 'cndt',
        isRequired,
      });

      expect(await client.listScores(tenders)).toEqual(expectedScores);
    },
  );
});
