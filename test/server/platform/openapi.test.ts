import { expect, test } from 'vitest';
import { startSharedTestServer } from '../../support/server/test-server';

const server = await startSharedTestServer();

test('docs/openapi.json matches the routes (update it with `npm run openapi`)', async () => {
  const document = JSON.stringify(server.http.swagger(), null, 2);

  await expect(`${document}\n`).toMatchFileSnapshot(
    '../../../docs/openapi.json',
  );
});
