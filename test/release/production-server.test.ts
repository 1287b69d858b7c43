import { signInEndpoint } from '@tender-finder/domain/accounts';
import { afterAll, expect, test } from 'vitest';
import { startBenchServer } from '../bench/bench-server';

const server = await startBenchServer();
afterAll(() => server.stop());

test("serves the web app at a screen's URL", async () => {
  const response = await fetch(`${server.url}/empresa/nova`, {
    headers: { accept: 'text/html' },
  });

  expect(await response.text()).toContain('<html lang="pt-BR"');
});

test('has no sample account', async () => {
  const response = await server.call(signInEndpoint, {
    body: { email: 'demo@exemplo.test', password: 'licitar-demo-2027' },
  });

  expect(response.status).toBe(401);
});
