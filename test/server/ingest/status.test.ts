import { getStatusEndpoint } from '@tender-finder/domain/tenders';
import { afterAll, expect, test } from 'vitest';
import { startIngestTestServer } from '../../support/server/ingest';
import { TEST_NOW } from '../../support/test-clock';

const server = await startIngestTestServer();
afterAll(() => server.stop());

test('reports loading until the first load has ended', async () => {
  server.pncp.publishTender();

  const before = await server.call(getStatusEndpoint, {});
  await server.runIngest();
  const after = await server.call(getStatusEndpoint, {});

  expect(before.body.source).toEqual({
    updatedAt: null,
    loading: true,
    isOfficial: false,
  });
  expect(after.body.source).toEqual({
    updatedAt: TEST_NOW,
    loading: false,
    isOfficial: false,
  });
});
