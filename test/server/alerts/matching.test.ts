import {
  alertProfileEntity,
  type AlertProfileFields,
  previewAlertEndpoint,
} from '@tender-finder/domain/alerts';
import { getTenderEndpoint } from '@tender-finder/domain/tenders';
import { MINUTE_MS } from '@tender-finder/domain/time';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { matchBatch } from '../../../server/features/alerts/matching/match-batch';
import { notifyProfiles } from '../../../server/features/alerts/notify-profiles';
import { storeCatalogEntries } from '../../../server/features/catalog';
import { buildAlertProfileFields } from '../../support/builders/alerts';
import { createSubscription } from '../../support/server/billing';
import { sendMutations } from '../../support/server/sync';
import { CHAIRS, type Header, startAlertFixture } from './alert-fixture';

const SEED = 20270108;
const IN_BELO_HORIZONTE = {
  unidadeOrgao: {
    ufSigla: 'MG',
    municipioNome: 'Belo Horizonte',
    codigoIbge: '3106200',
  },
};

const {
  server,
  createAccount,
  createAlertAccount,
  createProfile,
  queueBatch,
  runBatch,
  getInbox,
  listHitObjects,
} = await startAlertFixture();

describe('a batch', () => {
  test('sends one push for each profile, with its count', async () => {
    const account = await createAlertAccount();
    await createSubscription(server, account.user);
    await createProfile(account, { name: 'Pneus', keywords: ['pneu'] });

    await runBatch([
      CHAIRS,
      CHAIRS,
      CHAIRS,
      { objetoCompra: 'Aquisição de pneus' },
    ]);

    expect(
      account
        .listPushes()
        .map(({ title }) => title)
        .sort(),
    ).toEqual([
      '1 nova licitação para Pneus',
      '3 novas licitações para Cadeira – SP',
    ]);
  });

  test('links its push to the profile in its company', async () => {
    const { listPushes, alertProfileId, company } = await createAlertAccount();

    await runBatch([CHAIRS]);

    expect(listPushes()[0].link).toBe(
      `/alertas?alertProfileId=${alertProfileId}&empresa=${company.id}`,
    );
  });

  test('takes the hits of items that arrived after the previous batch', async () => {
    const account = await createAlertAccount();
    const [header] = await runBatch([{ objetoCompra: 'Aquisição de bens' }]);
    const controlNumber = server.pncp.publishTender({
      header,
      items: [{ descricao: 'Mesa redonda' }, { descricao: 'Cadeira fixa' }],
    });
    // Opening a tender loads its items.
    await server.call(getTenderEndpoint, {
      user: account.user,
      params: { controlNumber },
    });
    await server.runJobs();
    expect(account.listPushes()).toEqual([]);

    await runBatch([]);

    expect(account.listPushes()).toHaveLength(1);
    expect((await getInbox(account)).items).toMatchObject([
      {
        reasons: [{ keywords: ['cadeira'] }],
        tender: {
          matchedItem: {
            number: 2,
            segments: [{ text: 'Cadeira', isMatch: true }, {}],
          },
        },
      },
    ]);
  });

  test('does not repeat a tender whose items match after its object did', async () => {
    const account = await createAlertAccount();
    server.pncp.publishTender({
      header: CHAIRS,
      items: [{ descricao: 'Cadeira fixa' }],
    });

    await server.runIngest();
    await server.runIngest();

    expect(account.listPushes()).toHaveLength(1);
  });

  test('takes a tender that was first seen suspended, once it is resumed', async () => {
    const account = await createAlertAccount();
    const [record] = await runBatch([{ ...CHAIRS, situacaoCompraId: 4 }]);

    await runBatch([{ ...record, situacaoCompraId: 1 }]);

    expect(account.listPushes()).toHaveLength(1);
  });

  test('takes a tender whose place was corrected', async () => {
    const account = await createAlertAccount({ ufs: ['MG'] });
    const [record] = await runBatch([CHAIRS]);

    await runBatch([{ ...record, ...IN_BELO_HORIZONTE }]);

    expect(account.listPushes()).toHaveLength(1);
  });

  test('takes a tender whose item was corrected', async () => {
    const account = await createAlertAccount({ keywords: ['geladeira'] });
    const controlNumber = server.pncp.publishTender({
      items: [{ descricao: 'Conforme edital' }],
    });
    await server.runIngest();
    await server.runIngest();
    server.clock.advance(MINUTE_MS);

    server.pncp.changeTender(controlNumber, {
      type: 'put_item',
      item: { numeroItem: 1, descricao: 'Geladeira duplex' },
    });
    await server.runIngest();
    await server.runIngest();

    expect(account.listPushes()).toHaveLength(1);
  });

  test('matches a catalogue code by its name', async () => {
    await storeCatalogEntries(server.db, [
      {
        code: '150001',
        name: 'CADEIRA',
        description: 'CADEIRA',
        kind: 'goods',
        monthlyAwardCount: 1,
      },
    ]);
    const account = await createAlertAccount({
      keywords: [],
      catalogCodes: ['150001'],
    });

    await runBatch([CHAIRS]);

    expect(account.listPushes()).toHaveLength(1);
  });

  test('serves only the oldest profile of a company whose subscription has expired', async () => {
    const account = await createAlertAccount({ name: 'Primeiro' });
    await createSubscription(server, account.user);
    await createProfile(account, { name: 'Segundo' });
    await createSubscription(server, account.user, -1);

    await runBatch([CHAIRS]);

    expect(account.listPushes()).toMatchObject([
      { title: '1 nova licitação para Primeiro' },
    ]);
  });
});

describe('criteria', () => {
  test.each<[string, Partial<AlertProfileFields>, Header, number]>([
    [
      'a synonym',
      { keywords: ['notebook'] },
      { objetoCompra: 'Aquisição de computadores portáteis' },
      1,
    ],
    [
      'a city outside the chosen states',
      { cities: ['3106200'] },
      IN_BELO_HORIZONTE,
      1,
    ],
    [
      'an unknown value against a range',
      { valueMin: '100000' },
      { valorTotalEstimado: 0 },
      1,
    ],
    ['a value equal to a bound', { valueMax: '48500' }, {}, 1],
    ['a value above the range', { valueMax: '48499.99' }, {}, 0],
    ['another state', {}, IN_BELO_HORIZONTE, 0],
    ['another modality', { modalities: [8] }, {}, 0],
    [
      'an excluded word',
      { excludedWords: ['plástico'] },
      { objetoCompra: 'Aquisição de cadeiras plásticas' },
      0,
    ],
    ['a profile that is off', { active: false }, {}, 0],
    [
      'a closed tender',
      {},
      { dataEncerramentoProposta: '2027-01-08T09:00:00' },
      0,
    ],
    ['a revoked tender', {}, { situacaoCompraId: 2 }, 0],
    [
      'a tender published before the first start',
      {},
      { dataPublicacaoPncp: '2027-01-08T11:59:59' },
      0,
    ],
  ])('%s', async (_name, profile, header, expectedPushCount) => {
    const account = await createAlertAccount(profile);

    await runBatch([{ ...CHAIRS, ...header }]);

    expect(account.listPushes()).toHaveLength(expectedPushCount);
  });

  test('an edit that leaves no keyword or code is refused', async () => {
    const account = await createAlertAccount();

    const { body } = await sendMutations(server, account, [
      {
        entity: alertProfileEntity.name,
        op: 'update',
        rowId: account.alertProfileId,
        fields: { keywords: [] },
      },
    ]);

    expect(body.results).toMatchObject([{ status: 'invalid' }]);
  });

  test('the preview counts the same tenders as the matcher', async () => {
    const products = [
      'armário',
      'armário de aço',
      'bebedouro',
      'ventilador de teto',
      'manutenção de bebedouros',
    ];
    const headerArbitrary = fc.record({
      objetoCompra: fc.constantFrom(...products),
      modalidadeId: fc.constantFrom(6, 8),
      valorTotalEstimado: fc.constantFrom(0, 1000, 5000),
      unidadeOrgao: fc.constantFrom(
        IN_BELO_HORIZONTE.unidadeOrgao,
        { ufSigla: 'SP' },
        { ufSigla: 'MG' },
      ),
    });
    const profileArbitrary = fc.record({
      keywords: fc.subarray(products, { minLength: 1 }),
      excludedWords: fc.subarray(['aço', 'teto']),
      ufs: fc.subarray<'SP' | 'MG'>(['SP', 'MG']),
      cities: fc.subarray(['3106200']),
      modalities: fc.subarray([6, 8]),
      valueMin: fc.constantFrom(null, '0', '1000', '2000'),
      valueMax: fc.constantFrom(null, '0', '4000', '5000'),
    });
    const account = await createAccount();
    await createSubscription(server, account.user);
    const profilesById = new Map<string, AlertProfileFields>();
    for (const fields of fc.sample(profileArbitrary, {
      seed: SEED,
      numRuns: 25,
    }))
      profilesById.set(
        await createProfile(account, fields),
        buildAlertProfileFields(fields),
      );

    await runBatch(fc.sample(headerArbitrary, { seed: SEED, numRuns: 40 }));

    for (const [alertProfileId, body] of profilesById) {
      const preview = await server.call(previewAlertEndpoint, {
        user: account.user,
        body,
      });
      expect(
        (await getInbox(account, { alertProfileId, limit: 100 })).items,
      ).toHaveLength(preview.body.total);
    }
  });
});

describe('recovery', () => {
  /** Blocks the batch on `tableName`, then terminates its connection from the server's side. */
  async function killBatchAtTable(batchId: number, tableName: string) {
    await server.db.transaction().execute(async (blocker) => {
      await sql`LOCK TABLE ${sql.table(tableName)} IN SHARE MODE`.execute(
        blocker,
      );
      await Promise.all([
        expect(matchBatch(server.dependencies, batchId)).rejects.toThrow(),
        vi.waitUntil(
          async () => {
            const { rows } = await sql`
            SELECT pg_terminate_backend(pid) FROM pg_locks
            WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`.execute(
              blocker,
            );
            return rows.length > 0;
          },
          { timeout: 20_000 },
        ),
      ]);
    });
  }

  test.each(['alert_queue', 'alert_hit_group', 'alert_tender'])(
    'a batch killed while writing %s loses no hit and repeats none',
    async (tableName) => {
      const account = await createAlertAccount();
      const { batchId } = await queueBatch([CHAIRS, CHAIRS]);
      await killBatchAtTable(batchId, tableName);

      await server.runJobs();

      expect(await listHitObjects(account)).toHaveLength(2);
      expect(account.listPushes()).toMatchObject([
        { title: '2 novas licitações para Cadeira – SP' },
      ]);
    },
  );

  test('a repeated notification job sends one push', async () => {
    const account = await createAlertAccount();
    const { batchId } = await queueBatch([CHAIRS]);
    await server.runJobs();
    const profiles = await server.db
      .selectFrom('alertProfile')
      .select('number')
      .execute();

    await notifyProfiles(server.dependencies, {
      batchId,
      profileNumbers: profiles.map(({ number }) => number),
    });
    await server.runJobs();

    expect(account.listPushes()).toHaveLength(1);
  });

  test('two workers and a later retry of one batch send one push', async () => {
    const account = await createAlertAccount();
    const { batchId } = await queueBatch([CHAIRS]);

    await Promise.all([
      matchBatch(server.dependencies, batchId),
      matchBatch(server.dependencies, batchId),
    ]);
    await server.runJobs();

    expect(account.listPushes()).toHaveLength(1);
  });

  test('two concurrent batches with the same tender send one push', async () => {
    const account = await createAlertAccount();
    const first = await queueBatch([CHAIRS]);
    const second = await queueBatch([
      { ...first.records[0], valorTotalEstimado: 1 },
    ]);

    await Promise.all(
      [first, second].map(({ batchId }) =>
        matchBatch(server.dependencies, batchId),
      ),
    );
    await server.runJobs();

    expect(account.listPushes()).toHaveLength(1);
  });
});
