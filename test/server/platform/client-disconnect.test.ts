import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { defineEndpoint } from '@tender-finder/domain/api';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { callEndpoint } from '../../../dev/call-endpoint';
import { createHttpServer, defineRoute } from '../../../server/platform/http';
import { createMetrics } from '../../../server/platform/metrics';

const endpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/large',
  summary: 'A reply large enough to be compressed',
  access: 'public',
  body: z.object({}),
  response: z.object({ text: z.string() }),
});

test('logs no error when the connection closes before a compressed reply', async () => {
  const writeLog = vi.fn();
  const route = defineRoute(endpoint, async ({ request }) => {
    await once(request.socket.destroy(), 'close');
    return { text: 'x'.repeat(100_000) };
  });
  const http = await createHttpServer(
    {
      log: pino({ level: 'error' }, { write: writeLog }),
      metrics: createMetrics(),
      routes: [route],
    },
    { trustedProxies: [], corsOrigins: [] },
  );
  const streamFailure = new Promise((resolve) => {
    http.addHook('onError', async (_request, _reply, error) => resolve(error));
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => http.close());

  await expect(callEndpoint(url, endpoint, { body: {} })).rejects.toThrow(
    'fetch failed',
  );
  await streamFailure;
  await setImmediate();

  expect(writeLog).not.toHaveBeenCalled();
});
