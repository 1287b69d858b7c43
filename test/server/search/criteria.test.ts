import { getSearchFacetsEndpoint } from '@tender-finder/domain/search';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../support/server/accounts';
import { createCompany } from '../../support/server/companies';
import type { TenderOverrides } from '../../support/server/tenders';
import { type Query, startSearchClient } from './search-client';

const { server, user, search, searchObjects, createTenders } =
  await startSearchClient();

const TENDERS: TenderOverrides[] = [
  {
    object: 'Pneus',
    estimatedValue: '100000',
    publishedAt: '2027-01-02T12:00:00.000Z',
    // 23:30 on 20 January in Brasília.
    proposalCloseAt: '2027-01-21T02:30:00.000Z',
    items: [
      {
        description: 'Pneu aro 15',
        benefit: 'exclusive',
        catalogCode: '461652',
      },
    ],
  },
  {
    object: 'Cadeiras',
    estimatedValue: '100000.01',
    modalityCode: 8,
    publishedAt: '2027-01-01T12:00:00.000Z',
    proposalCloseAt: '2027-01-21T12:00:00.000Z',
  },
  {
    object: 'Serviços de vigilância',
    estimatedValue: null,
    uf: 'SP',
    ibgeCityCode: '3509502',
    buyerCnpj: '51885242000140',
    publishedAt: '2027-01-03T12:00:00.000Z',
    proposalCloseAt: '2027-01-22T12:00:00.000Z',
  },
];

describe('filters', () => {
  it.each<[Query, string[]]>([
    [{ uf: ['MG'], valueMax: '100000' }, ['Pneus']],
    [{ valueMin: '100000.01' }, ['Cadeiras']],
    [{ valueMax: '0', includeUnknownValue: true }, ['Serviços de vigilância']],
    [{ city: ['3509502'] }, ['Serviços de vigilância']],
    [{ buyerCnpj: '51885242000140' }, ['Serviços de vigilância']],
    [{ modality: [8, 9] }, ['Cadeiras']],
    [{ closesTo: '2027-01-20' }, ['Pneus']],
    [{ closesFrom: '2027-01-21', closesTo: '2027-01-21' }, ['Cadeiras']],
    [{ exclusiveOnly: true }, ['Pneus']],
    [{ kind: 'goods' }, ['Pneus', 'Cadeiras']],
    [{ kind: 'services' }, ['Serviços de vigilância']],
    [{ q: 'pneu aro 15', uf: ['SP'] }, []],
  ])('applies %j', async (query, expectedObjects) => {
    await createTenders(...TENDERS);

    expect(await searchObjects(query)).toEqual(expectedObjects);
  });

  it('counts the unknown values that a value bound leaves out', async () => {
    await createTenders(...TENDERS);

    const { body } = await search({ valueMax: '100000' });

    expect(body).toMatchObject({ total: 1, unknownValueCount: 1 });
  });

  it.each<TenderOverrides>([
    { status: 'suspended' },
    { status: 'revoked' },
    { proposalCloseAt: null },
    { proposalCloseAt: '2026-12-01T12:00:00.000Z' },
  ])('leaves out a tender with %j', async (overrides) => {
    await createTenders(overrides);

    expect(await searchObjects({})).toEqual([]);
  });
});

describe('paging', () => {
  it.each([
    ['relevance', ['Pneus', 'Cadeiras', 'Serviços de vigilância']],
    ['deadline', ['Pneus', 'Cadeiras', 'Serviços de vigilância']],
    ['value', ['Cadeiras', 'Pneus', 'Serviços de vigilância']],
    ['newest', ['Serviços de vigilância', 'Pneus', 'Cadeiras']],
  ] as const)('walks the pages in %s order', async (sort, expectedObjects) => {
    await createTenders(...TENDERS);

    const objects: string[] = [];
    let cursor: string | undefined;
    do {
      const { body } = await search({ sort, limit: 1, cursor });
      objects.push(...body.items.map(({ object }) => object));
      cursor = body.nextCursor ?? undefined;
    } while (cursor);

    expect(objects).toEqual(expectedObjects);
  });

  it('refuses a malformed cursor', async () => {
    expect((await search({ cursor: 'abc' })).status).toBe(400);
  });
});

describe('facets', () => {
  it('counts by state and by closing day in Brasília', async () => {
    await createTenders(...TENDERS);

    const { body } = await server.call(getSearchFacetsEndpoint, {
      user,
      query: {},
    });

    expect(body).toEqual({
      total: 3,
      countByUf: { MG: 2, SP: 1 },
      countByDay: { '2027-01-20': 1, '2027-01-21': 1, '2027-01-22': 1 },
    });
  });

  it.each<Query>([
    { q: 'pneus' },
    { q: 'pneus', includeMentions: true },
    { q: 'caderas' },
    { valueMax: '100000' },
  ])('agrees with the total of the list for %j', async (query) => {
    await createTenders(...TENDERS, { items: ['Carrinho de mão com pneu'] });

    const facets = await server.call(getSearchFacetsEndpoint, { user, query });

    expect(facets.body.total).toBe((await search(query)).body.total);
  });
});

describe('company default', () => {
  it.each([
    [{ keywords: ['pneu', 'vigilância'] }, ['Pneus', 'Serviços de vigilância']],
    [
      { keywords: ['pneu', 'vigilância'], regionUfs: ['MG' as const] },
      ['Pneus'],
    ],
    [
      { regionUfs: ['BA' as const], regionCities: ['3509502'] },
      ['Serviços de vigilância'],
    ],
    [{ catalogCodes: ['461652'] }, ['Pneus']],
    [{ keywords: ['pneu'], catalogCodes: ['461652'] }, ['Pneus']],
  ])('follows the profile %j', async (profile, expectedObjects) => {
    await createTenders(...TENDERS);
    const company = await createCompany(server, user, {
      keywords: [],
      regionUfs: [],
      ...profile,
    });

    expect(await searchObjects({ companyId: company.id })).toEqual(
      expectedObjects,
    );
  });

  it('highlights only the keyword that the item buys', async () => {
    await createTenders({
      items: ['Vassoura, produto resistente à água, para artigos de papel'],
    });
    const company = await createCompany(server, user, {
      keywords: ['material de limpeza', 'água sanitária', 'papel toalha'],
      regionUfs: [],
    });

    const { body } = await search({ companyId: company.id });

    expect(
      body.items[0].matchedItem?.segments.filter(({ isMatch }) => isMatch),
    ).toEqual([{ text: 'Vassoura', isMatch: true }]);
  });

  it('refuses a company of which the caller is not a member', async () => {
    const company = await createCompany(server, await createUser(server));

    expect((await search({ companyId: company.id })).status).toBe(403);
  });
});

describe('when the index does not answer', () => {
  function runWithLockedIndex<Result>(operation: () => Promise<Result>) {
    return server.db.transaction().execute(async (transaction) => {
      await sql`LOCK TABLE search_posting`.execute(transaction);
      return operation();
    });
  }

  it('reports a timeout', async () => {
    const response = await runWithLockedIndex(() =>
      search({ q: 'pneu aro 15' }),
    );

    expect(response).toMatchObject({
      status: 504,
      body: { code: 'search_timeout' },
    });
  });

  it('still serves the simplified search', async () => {
    await createTenders(...TENDERS);

    const objects = await runWithLockedIndex(() =>
      searchObjects({ q: 'licitacao VIGILANCIA', simplified: true }),
    );

    expect(objects).toEqual(['Serviços de vigilância']);
  });
});
