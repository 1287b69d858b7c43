import { expect, test } from 'vitest';
import { buildTextPdf } from '../../../dev/sample-data/text-pdf';
import { createUser } from '../../support/server/accounts';
import { createSubscription } from '../../support/server/billing';
import { createCompany } from '../../support/server/companies';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';

const server = await startSharedTestServer();
const user = await createUser(server);
await createSubscription(server, user);
const companyPath = `/v1/companies/${(await createCompany(server, user)).id}`;

/** Calls the API as a program without the typed client does. */
async function fetchJson(
  path: string,
  content?: { type: string; body: string | Uint8Array<ArrayBuffer> },
): Promise<unknown> {
  const response = await fetch(server.url + path, {
    method: content ? 'POST' : 'GET',
    headers: {
      authorization: `Bearer ${user.accessToken}`,
      ...(content && { 'content-type': content.type }),
    },
    body: content?.body,
  });
  return response.json();
}

test('blank query parameters count as absent', async () => {
  await createTender(server);

  expect(
    await fetchJson('/v1/tenders?q=&uf=&valueMin=&valueMax=&limit=&cursor='),
  ).toMatchObject({ total: 1, nextCursor: null });
});

test('a certificate is read from an application/pdf body', async () => {
  const body = new Uint8Array(await buildTextPdf('Válida até 04/07/2027'));

  expect(
    await fetchJson(`${companyPath}/documents/read`, {
      type: 'application/pdf',
      body,
    }),
  ).toMatchObject({ type: null, issuedAt: null, expiresAt: '2027-07-04' });
});

test.each(['text/csv', 'text/plain; charset=utf-8'])(
  'products are read from a %s body',
  async (type) => {
    const body = 'Produto;Unidade;Custo\nSabão;UN;1,50';

    expect(
      await fetchJson(`${companyPath}/products/read`, { type, body }),
    ).toMatchObject({
      items: [{ name: 'Sabão', unit: 'UN', unitCost: '1.5' }],
      problems: [],
    });
  },
);

test.each([
  { unit: 'UN', quantity: 2.5 },
  { unit: 'UN', quantity: '2.5', catalogCode: null },
  { unit: null, quantity: null, catalogCode: '302869' },
])('a reference price is looked up for %j', async (fields) => {
  const body = JSON.stringify({ items: [{ description: 'Cera', ...fields }] });

  expect(
    await fetchJson(`${companyPath}/reference-prices`, {
      type: 'application/json',
      body,
    }),
  ).toMatchObject({
    items: [{ status: 'not_enough_data', median: null, q1: null, q3: null }],
  });
});
