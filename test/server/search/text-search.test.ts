import { describe, expect, it } from 'vitest';
import { createTender } from '../../support/server/tenders';
import { startSearchClient } from './search-client';

const { server, search, searchObjects, createTenders } =
  await startSearchClient();

describe('ranking', () => {
  it('lists object matches above item matches for "licitacao limpeza"', async () => {
    await createTenders(
      {
        object: 'Serviços comuns',
        items: ['Limpeza de fossa'],
        proposalCloseAt: '2027-01-20T12:00:00.000Z',
      },
      { object: 'Aquisição de material de limpeza' },
      { object: 'Contratação de serviços de limpeza' },
      { object: 'Licitação de pneus' },
    );

    expect(await searchObjects({ q: 'licitacao limpeza' })).toEqual([
      'Aquisição de material de limpeza',
      'Contratação de serviços de limpeza',
      'Serviços comuns',
    ]);
  });

  it('breaks ties by closing date', async () => {
    await createTenders(
      {
        object: 'Pneus de trator',
        proposalCloseAt: '2027-02-20T12:00:00.000Z',
      },
      {
        object: 'Pneus de ônibus',
        proposalCloseAt: '2027-01-20T12:00:00.000Z',
      },
    );

    expect(await searchObjects({ q: 'pneu' })).toEqual([
      'Pneus de ônibus',
      'Pneus de trator',
    ]);
  });

  it('needs the words to meet in one item', async () => {
    await createTenders({ items: ['Água destilada', 'Óleo mineral'] });

    const { body } = await search({ q: 'agua mineral' });

    expect(body).toMatchObject({ total: 0, mentionCount: 0 });
  });

  it('shows the item that matched', async () => {
    await createTenders({
      items: [
        'Gaze',
        { number: 4051, description: 'SERINGA descartável 10 ML' },
        { number: 4052, description: 'Seringa 10ml' },
      ],
    });

    const { body } = await search({ q: 'seringas 10ml' });

    expect(body.items[0].matchedItem).toEqual({
      number: 4051,
      segments: [
        { text: 'SERINGA', isMatch: true },
        { text: ' descartável ', isMatch: false },
        { text: '10 ML', isMatch: true },
      ],
      otherItemCount: 1,
    });
  });

  it('highlights the name of an item that matched through a category', async () => {
    await createTenders({ items: ['Vassoura, material: nylon'] });

    const { body } = await search({ q: 'material de limpeza' });

    expect(body.items[0].matchedItem?.segments).toEqual([
      { text: 'Vassoura', isMatch: true },
      { text: ', material: nylon', isMatch: false },
    ]);
  });

  it('finds the last item of a 1,545-item tender', async () => {
    await createTenders({
      items: [...Array(1544).fill('Parafuso'), 'Martelo'],
    });

    const { body } = await search({ q: 'martelo' });

    expect(body.items[0].matchedItem?.number).toBe(1545);
  });

  it('indexes the first 4,500 items of a larger tender', async () => {
    await createTenders({
      items: [...Array(4499).fill('Parafuso'), 'Martelo', 'Martelo'],
    });

    const { body } = await search({ q: 'martelo' });

    expect(body.items[0].matchedItem).toMatchObject({
      number: 4500,
      otherItemCount: 0,
    });
  });
});

describe('mentions', () => {
  const tenders = [
    {
      object: 'Peças',
      items: ['Fio de nylon para roçadeira'],
      estimatedValue: '900',
    },
    {
      object: 'Ferramentas',
      items: ['Roçadeira lateral'],
      estimatedValue: '100',
    },
  ];

  it('counts them without listing them', async () => {
    await createTenders(...tenders);

    const { body } = await search({ q: 'roçadeiras' });

    expect(body).toMatchObject({
      total: 1,
      mentionCount: 1,
      items: [{ object: 'Ferramentas' }],
    });
  });

  it('appends them on request, whatever the sort', async () => {
    await createTenders(...tenders);

    const { body } = await search({
      q: 'roçadeiras',
      includeMentions: true,
      sort: 'value',
    });

    expect(body).toMatchObject({
      total: 2,
      items: [{ isMention: false }, { isMention: true }],
    });
  });
});

describe('operators', () => {
  it('excludes only the items that have a -word', async () => {
    await createTenders(
      { object: 'Só plástica', items: ['Cadeira plástica'] },
      { object: 'Ambas', items: ['Cadeira plástica', 'Cadeira fixa'] },
    );

    expect(await searchObjects({ q: 'cadeira -plásticas' })).toEqual(['Ambas']);
  });

  it('excludes the whole tender when its object has a -word', async () => {
    await createTenders({
      object: 'Limpeza hospitalar',
      items: ['Serviço de limpeza'],
    });

    expect(await searchObjects({ q: 'limpeza -hospitalar' })).toEqual([]);
  });

  it('applies a lone -word to every open tender', async () => {
    await createTenders({ object: 'Pneus' }, { object: 'Cadeiras' });

    expect(await searchObjects({ q: '-pneu' })).toEqual(['Cadeiras']);
  });

  it('keeps the order of quoted words', async () => {
    await createTenders(
      { object: 'Em ordem', items: ['Gaze', 'LUVA NITRILICA azul'] },
      { object: 'Separadas', items: ['Luva azul nitrílica'] },
    );

    expect(await searchObjects({ q: '“luva nitrílica”' })).toEqual([
      'Em ordem',
    ]);
  });
});

describe('typos', () => {
  it.each([
    ['papel higenico', 'papel higiênico'],
    ['nobreack', 'nobreak'],
    ['papelhigiênico', 'papel higiênico'],
    ['paralele pípedo', 'paralelepípedo'],
    ['cadera jiratoria', 'cadeira giratória'],
    ['paralelipipido', 'paralelepípedo'],
  ])('corrects %s to %s', async (q, correctedQuery) => {
    await createTenders({
      items: [
        'Papel higiênico',
        'Nobreak',
        'Cadeira giratória',
        'Paralelepípedo',
      ],
    });

    expect((await search({ q })).body).toMatchObject({
      total: 1,
      correctedQuery,
    });
  });

  it('searches the typed spelling on request', async () => {
    await createTenders({ items: ['Nobreak'] });

    const { body } = await search({ q: 'nobreack', exactSpelling: true });

    expect(body).toMatchObject({ total: 0, correctedQuery: null });
  });

  it('keeps the tenders that share the typo', async () => {
    await createTenders(
      ...['Toner', 'Toner', 'Toner', 'Tonner'].map((item) => ({
        items: [item],
      })),
    );

    expect((await search({ q: 'tonner' })).body).toMatchObject({
      total: 4,
      correctedQuery: 'toner',
    });
  });

  it('leaves a rare word that resembles a common one', async () => {
    await createTenders(
      ...['Ferro', 'Ferro', 'Ferro', 'Forro'].map((item) => ({
        items: [item],
      })),
    );

    expect((await search({ q: 'forro' })).body).toMatchObject({
      total: 1,
      correctedQuery: null,
    });
  });
});

describe('buyers and places', () => {
  it.each([
    ['limpeza Campinas', ['Limpeza de escolas']],
    ['pneus em são paulo', ['Pneus de ônibus', 'Pneus de trator']],
    ['limpeza MG', ['Limpeza de praças']],
    ['prefeitura de campinas', ['Limpeza de escolas', 'Pneus de ônibus']],
    ['sabesp', ['Pneus de trator']],
    ['Santos comprando pneus', ['Pneus de trator']],
  ])('finds "%s"', async (q, expectedObjects) => {
    const campinas = {
      city: 'Campinas',
      uf: 'SP',
      buyerName: 'MUNICIPIO DE CAMPINAS',
    };
    await createTenders(
      { ...campinas, object: 'Limpeza de escolas' },
      { ...campinas, object: 'Pneus de ônibus' },
      { object: 'Limpeza de praças' },
      {
        object: 'Pneus de trator',
        city: 'Santos',
        uf: 'SP',
        buyerName: 'SABESP',
      },
    );

    expect(await searchObjects({ q })).toEqual(expectedObjects);
  });

  it('does not take a word of a place for a product', async () => {
    await createTenders(
      {
        object: 'Pneus',
        city: 'Vassouras',
        buyerName: 'Município de Vassouras',
      },
      { object: 'Vassouras de piaçava' },
    );

    expect(await searchObjects({ q: 'vassouras' })).toEqual([
      'Vassouras de piaçava',
    ]);
  });

  it.each([
    '18715383000140-1-000123/2027',
    'Id contratação PNCP: 18715383000140-1-000123/2027',
    'https://pncp.gov.br/app/editais/18715383000140/2027/123',
    '18.715.383/0001-40',
  ])('finds the tender of %s', async (q) => {
    await createTenders(
      {
        object: 'Pneus',
        controlNumber: '18715383000140-1-000123/2027',
        buyerCnpj: '18715383000140',
      },
      { object: 'Cadeiras' },
    );

    expect(await searchObjects({ q })).toEqual(['Pneus']);
  });

  it('finds a suspended tender by its control number', async () => {
    const tender = await createTender(server, { status: 'suspended' });

    const { body } = await search({ q: tender.controlNumber });

    expect(body.items).toMatchObject([{ status: 'suspended' }]);
  });
});

describe('odd queries', () => {
  it.each([
    '😀🚜',
    "'; DROP TABLE tender; --",
    '%_\\',
    '"(a|b)*+[z"',
    '½ ﷺ 日本語',
    'z'.repeat(300),
    '9'.repeat(300),
    'constructor __proto__',
  ])('answers %s with no results', async (q) => {
    await createTenders({});

    expect(await searchObjects({ q })).toEqual([]);
  });

  it.each(['', '   ', 'licitações abertas'])(
    'lists everything for "%s"',
    async (q) => {
      await createTenders({ object: 'Pneus' });

      expect(await searchObjects({ q })).toEqual(['Pneus']);
    },
  );

  it('refuses too many words', async () => {
    const q = Array.from({ length: 40 }, (_, index) => `${index}ml`).join(' ');

    expect(await search({ q })).toMatchObject({
      status: 400,
      body: { code: 'too_many_words' },
    });
  });

  it.each(['a'.repeat(5000), 'pneu\0'])(
    'refuses text that is too long or unstorable',
    async (q) => {
      expect((await search({ q })).status).toBe(400);
    },
  );
});
