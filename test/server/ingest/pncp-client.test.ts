import { HOUR_MS, MINUTE_MS } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import { delay, http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import { readConfig } from '../../../server/config';
import { createPncpClient } from '../../../server/features/ingest';
import { createPace } from '../../../server/features/ingest/pace';
import type { PncpOptions } from '../../../server/features/ingest/pncp-service';
import { startSharedTestServer } from '../../support/server/test-server';
import { buildTestSettings } from '../../support/server/test-settings';

const CONTROL_NUMBER = '00000000000100-1-000012/2027';
const call = { priority: 'ingest' } as const;

const { db, dependencies } = await startSharedTestServer();
const source = setupServer();
beforeAll(() => source.listen({ onUnhandledRequest: 'error' }));
afterAll(() => source.close());
beforeEach(async () => {
  await sql`DELETE FROM source_pace`.execute(db);
});

function createClient(
  overrides: Partial<PncpOptions> = {},
  log = dependencies.log,
) {
  return createPncpClient(
    { db, log },
    { ...dependencies.config.pncp, ...overrides },
  );
}

/** Answers each call with the next reply, and repeats the last. */
function mockReplies(...replies: (() => Response | Promise<void>)[]) {
  const urls: string[] = [];
  source.resetHandlers(
    http.get('*', ({ request }) => {
      urls.push(request.url);
      return replies[Math.min(urls.length, replies.length) - 1]();
    }),
  );
  return urls;
}

describe('client', () => {
  test.each([
    [
      'a false 422',
      () => HttpResponse.json({ status: '422' }, { status: 422 }),
    ],
    [
      'a 500 in plain text',
      () => HttpResponse.text('Erro na comunicação', { status: 500 }),
    ],
    ['a 200 that is not JSON', () => HttpResponse.html('<h1>Manutenção</h1>')],
    ['a dropped connection', () => HttpResponse.error()],
  ])('retries after %s', async (_name, failure) => {
    mockReplies(failure, failure, () => HttpResponse.json([{ numeroItem: 1 }]));

    expect(await createClient().fetchItems(CONTROL_NUMBER, call)).toEqual([
      { numeroItem: 1 },
    ]);
  });

  test("reports a 400 with the source's message, without retrying", async () => {
    const urls = mockReplies(() =>
      HttpResponse.json(
        { message: 'Tamanho de página inválido' },
        { status: 400 },
      ),
    );

    await expect(
      createClient().fetchItems(CONTROL_NUMBER, call),
    ).rejects.toThrow('Tamanho de página inválido');
    expect(urls).toHaveLength(1);
  });

  test('times out when the source never answers', async () => {
    mockReplies(() => delay('infinite'));

    await expect(
      createClient({ timeoutMs: 10 }).fetchItems(CONTROL_NUMBER, call),
    ).rejects.toThrow('no reply in 10 ms');
  });

  test('takes a 204 after a full page as the end of the items', async () => {
    mockReplies(
      () => HttpResponse.json(Array(200).fill({})),
      () => new HttpResponse(null, { status: 204 }),
    );

    expect(await createClient().fetchItems(CONTROL_NUMBER, call)).toHaveLength(
      200,
    );
  });

  test("asks once for an item's results, which are not paged", async () => {
    const urls = mockReplies(() => HttpResponse.json(Array(200).fill({})));

    await createClient().fetchItemResults(CONTROL_NUMBER, 1, call);

    expect(urls).toHaveLength(1);
  });

  test('refuses a window of over 365 days before sending it', async () => {
    const query = {
      route: 'published',
      modalityCode: 6,
      startDate: '2025-01-01',
      endDate: '2027-01-01',
      page: 1,
    } as const;

    await expect(createClient().fetchTenderPage(query, call)).rejects.toThrow(
      RangeError,
    );
  });

  test.each([
    ['https://pncp.gov.br', true],
    ['https://pncp.gov.br.exemplo.test', false],
  ])('%s is official: %s', (url, expected) => {
    expect(createClient({ url }).isOfficial).toBe(expected);
  });
});

describe('a 429', () => {
  /** Returns the logged reason, and aborts the call before it waits for its retry. */
  async function receiveThrottledReply(headers: Record<string, string> = {}) {
    mockReplies(() =>
      HttpResponse.html('<p>Limite excedido</p><p>Support ID: 98765</p>', {
        status: 429,
        headers,
      }),
    );
    const controller = new AbortController();
    const log = dependencies.log.child({});
    const warn = vi.fn((_fields: unknown) => controller.abort());
    log.warn = warn;
    const client = createClient({ blockPauseMs: 10 * MINUTE_MS }, log);
    await expect(
      client.fetchTender(CONTROL_NUMBER, {
        ...call,
        signal: controller.signal,
      }),
    ).rejects.toThrow('aborted');
    return warn.mock.calls[0][0];
  }

  test('blocks the callers of other processes', async () => {
    await receiveThrottledReply();

    expect(
      await createPace(db, 'consulta', 0).tryAcquireSlot('user'),
    ).toBeGreaterThan(5 * MINUTE_MS);
  });

  test('blocks for longer when Retry-After asks for it', async () => {
    await receiveThrottledReply({ 'retry-after': '1800' });

    expect(
      await createPace(db, 'consulta', 0).tryAcquireSlot('user'),
    ).toBeGreaterThan(20 * MINUTE_MS);
  });

  test('has its Support ID logged', async () => {
    expect(await receiveThrottledReply()).toMatchObject({
      reason: expect.stringContaining('Support ID: 98765'),
    });
  });
});

describe('pace', () => {
  test('by default, six list calls never fall within 15 seconds', () => {
    const settings = buildTestSettings({
      DATABASE_URL: dependencies.config.database.url,
      PNCP_LIST_PAUSE_MS: '',
    });

    expect(5 * readConfig(settings).pncp.listPauseMs).toBeGreaterThan(15_000);
  });

  test('gives one slot to concurrent callers', async () => {
    const waitsMs = await Promise.all(
      Array.from({ length: 6 }, () =>
        createPace(db, 'consulta', HOUR_MS).tryAcquireSlot('ingest'),
      ),
    );

    expect(waitsMs.filter((waitMs) => waitMs === 0)).toHaveLength(1);
  });

  test('keeps the two services apart', async () => {
    await createPace(db, 'consulta', HOUR_MS).tryAcquireSlot('ingest');

    expect(await createPace(db, 'pncp', HOUR_MS).tryAcquireSlot('ingest')).toBe(
      0,
    );
  });

  test("gives a slot that has just opened to a user's call, although others asked first", async () => {
    const pace = createPace(db, 'pncp', HOUR_MS);
    await sql`INSERT INTO source_pace VALUES ('pncp', now())`.execute(db);

    const backfillWaitMs = await pace.tryAcquireSlot('backfill');
    const ingestWaitMs = await pace.tryAcquireSlot('ingest');

    expect(await pace.tryAcquireSlot('user')).toBe(0);
    expect(ingestWaitMs).toBeGreaterThan(0);
    expect(backfillWaitMs).toBeGreaterThan(ingestWaitMs);
  });
});
