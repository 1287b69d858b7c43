import { getSuggestionsEndpoint } from '@tender-finder/domain/search';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  analyzeTender,
  buildKeywordMatchesSql,
  compileKeyword,
  indexTenders,
  matchKeyword,
  requestReindex,
} from '../../../server/features/search';
import { createTender } from '../../support/server/tenders';
import { TEST_NOW } from '../../support/test-clock';
import { startSearchClient } from './search-client';

const { server, user, searchObjects, createTenders } =
  await startSearchClient();

const SEED = 20270108;

async function runMaintenance() {
  await server.skipJobDelays();
  await server.runJobs();
}

function listPostingVersions() {
  return server.db
    .selectFrom('searchPosting')
    .select(sql`xmin`.as('version'))
    .execute();
}

describe('agreement with the in-memory matcher', () => {
  const word = fc.constantFrom(
    'cadeira',
    'rodas',
    'água',
    'papel',
    'limpeza',
    'material',
    'serviço',
    'porta',
    '10 ml',
    'notebook',
    'laptop',
  );
  const separator = fc.constantFrom(
    ' ',
    ' de ',
    ' para ',
    ', ',
    ' e ',
    ' sem ',
    ' - ',
  );
  const text = fc
    .array(fc.tuple(word, separator), { minLength: 1, maxLength: 5 })
    .map((pairs) => pairs.flat().join(''));
  const phrase = fc
    .array(word, { minLength: 1, maxLength: 3 })
    .map((words) => words.join(' '));
  const query = fc.oneof(
    phrase,
    phrase.map((words) => `"${words}"`),
    fc
      .tuple(phrase, phrase)
      .map(([words, excluded]) => `${words} -"${excluded}"`),
  );

  async function createRandomTenders() {
    const samples = fc.sample(
      fc.record({ object: text, items: fc.array(text, { maxLength: 10 }) }),
      { seed: SEED, numRuns: 40 },
    );
    const tenders = [];
    for (const sample of samples)
      tenders.push(await createTender(server, sample));
    return tenders.map((tender) => ({
      ...tender,
      analyzed: analyzeTender(tender),
    }));
  }

  it('marks the same objects and items', async () => {
    const tenders = await createRandomTenders();

    const property = fc.asyncProperty(query, async (q) => {
      const keyword = compileKeyword(q);
      const expectedRows = tenders.flatMap(({ id, items, analyzed }) => {
        const match = matchKeyword(keyword, analyzed);
        if (!match) return [];
        const bits = [
          match.isObjectMatch,
          ...items.map((_, index) => match.itemIndexes.includes(index)),
        ];
        return { tenderId: id, matched: bits.map(Number).join('') };
      });
      const { rows } = await sql`
        SELECT tender_id, matched FROM (${buildKeywordMatchesSql([keyword], sql`true`)}) found
        ORDER BY tender_id`.execute(server.db);
      expect(rows).toEqual(expectedRows);
    });
    await fc.assert(property, { seed: SEED, numRuns: 200 });
  });

  it('lists the same tenders through the API', async () => {
    const tenders = await createRandomTenders();

    const property = fc.asyncProperty(query, async (q) => {
      const expectedObjects = tenders
        .filter(({ analyzed }) => matchKeyword(compileKeyword(q), analyzed))
        .map(({ object }) => object);
      const objects = await searchObjects({ q, limit: 100 });
      expect(objects.sort()).toEqual(expectedObjects.sort());
    });
    await fc.assert(property, { seed: SEED, numRuns: 60 });
  });
});

describe('updates', () => {
  it('indexes any text', async () => {
    const texts = fc.sample(
      fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }),
      { seed: SEED, numRuns: 50 },
    );

    await createTenders({
      object: 'Pneus',
      items: [...texts, `a${'𠀀'.repeat(3000)}`, '9'.repeat(3000)],
    });

    expect(await searchObjects({ q: 'pneu' })).toEqual(['Pneus']);
  });

  it('replaces the terms of an amended tender', async () => {
    const { id } = await createTender(server, { object: 'Pneus' });
    await server.db.updateTable('tender').set({ object: 'Cadeiras' }).execute();

    await indexTenders(server, [id]);

    expect(await searchObjects({ q: 'pneu' })).toEqual([]);
    expect(await searchObjects({ q: 'cadeira' })).toEqual(['Cadeiras']);
  });

  it('removes a tender that is suspended', async () => {
    const { id } = await createTender(server);
    await server.db
      .updateTable('tender')
      .set({ status: 'suspended' })
      .execute();

    await indexTenders(server, [id]);

    expect(await listPostingVersions()).toEqual([]);
  });

  it('does not rewrite an unchanged tender', async () => {
    const { id } = await createTender(server);
    const versions = await listPostingVersions();

    await indexTenders(server, [id]);

    expect(await listPostingVersions()).toEqual(versions);
  });

  it('rewrites what another version of the analyser indexed', async () => {
    await createTenders({ object: 'Pneus' });
    await server.db
      .updateTable('searchPosting')
      .set({ term: 'outdated' })
      .execute();
    await server.db
      .updateTable('searchTender')
      .set({ digest: 'outdated' })
      .execute();

    await requestReindex(server.db);
    await server.runJobs();

    expect(await searchObjects({ q: 'pneu' })).toEqual(['Pneus']);
  });

  it('prunes tenders that have closed', async () => {
    await createTenders({ proposalCloseAt: '2027-01-09T12:00:00.000Z' });
    server.clock.set('2027-01-09T12:00:00.000Z');
    onTestFinished(() => server.clock.set(TEST_NOW));

    await runMaintenance();

    expect(await listPostingVersions()).toEqual([]);
  });
});

describe('suggestions', () => {
  it.each([
    ['PAP', ['papel', 'papel higiênico', 'papel toalha']],
    ['licitação de papel hig', ['papel higiênico']],
    ['material de hig', ['material de higiene']],
    ['p', []],
    ['%%', []],
  ])('completes "%s" with the most bought names', async (q, expectedItems) => {
    await createTenders(
      { items: ['PAPEL HIGIENICO, 30 m', 'Papel toalha'] },
      { items: ['Lote 2 - Papel higiênico'] },
    );
    await runMaintenance();

    const { body } = await server.call(getSuggestionsEndpoint, {
      user,
      query: { q },
    });

    expect(body.items).toEqual(expectedItems);
  });
});
