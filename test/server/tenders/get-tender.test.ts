import { getTenderEndpoint } from '@tender-finder/domain/tenders';
import { expect, test } from 'vitest';
import { createUser } from '../../support/server/accounts';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';

const server = await startSharedTestServer();
const user = await createUser(server);

function getTender(controlNumber: string) {
  return server.call(getTenderEndpoint, { user, params: { controlNumber } });
}

test('returns every item of a very large tender', async () => {
  const items = Array.from({ length: 1545 }, (_, index) => `Item ${index}`);
  const tender = await createTender(server, { items });

  const response = await getTender(tender.controlNumber);

  expect(response.body.items).toMatchObject(tender.items);
});

test('links to the PNCP page built from the control number', async () => {
  await createTender(server, { controlNumber: '13880257000127-1-000020/2025' });

  const response = await getTender('13880257000127-1-000020/2025');

  expect(response.body.sourceUrl).toBe(
    'https://pncp.gov.br/app/editais/13880257000127/2025/20',
  );
});

test('answers tender_not_found for an unknown control number', async () => {
  const response = await getTender('00000000000100-1-999999/2027');

  expect(response.body).toMatchObject({
    status: 404,
    code: 'tender_not_found',
  });
});
