import {
  listCatalogEntriesEndpoint,
  searchCatalogEndpoint,
} from '@tender-finder/domain/catalog';
import { expect, test } from 'vitest';
import { storeCatalogEntries } from '../../../server/features/catalog';
import { createUser } from '../../support/server/accounts';
import { startSharedTestServer } from '../../support/server/test-server';

const server = await startSharedTestServer();
const user = await createUser(server);

function buildEntry(
  code: string,
  description: string,
  monthlyAwardCount: number,
) {
  const [name] = description.split(',');
  return { code, name, description, monthlyAwardCount, kind: 'goods' as const };
}

await storeCatalogEntries(server.db, [
  buildEntry('439626', 'Seringa, capacidade: 10 ml', 5),
  buildEntry('439627', 'Seringa, capacidade: 100 ml', 9),
  buildEntry('397502', 'Agulha, aplicação: seringa', 50),
  buildEntry('224638', 'Papel higiênico, folha dupla', 1),
  buildEntry('150515', 'Colchão, material: espuma', 1),
]);

test.each([
  [
    'a name before a mention, the most bought first',
    'seringa',
    ['439627', '439626', '397502'],
  ],
  ['a word still being typed', 'papel hig', ['224638']],
  ['plurals without accents', 'papeis higienicos', ['224638']],
  ['a name with a preposition', 'colchões de espuma', ['150515']],
  ['a whole measure', 'seringa 10ml', ['439626']],
  ['the start of a code', '4396', ['439626', '439627']],
  ['a code as notices write it', 'BR0439626', ['439626']],
  ['nothing for an empty text', '', []],
  ['nothing for query syntax', "' & :* | \\", []],
])('finds %s', async (_name, q, expectedCodes) => {
  const { body } = await server.call(searchCatalogEndpoint, {
    user,
    query: { q },
  });

  expect(body.items.map(({ code }) => code)).toEqual(expectedCodes);
});

test('names the known ones of the given codes', async () => {
  const { body } = await server.call(listCatalogEntriesEndpoint, {
    user,
    query: { codes: ['224638', '1'] },
  });

  expect(body.items).toMatchObject([
    { code: '224638', name: 'Papel higiênico' },
  ]);
});
