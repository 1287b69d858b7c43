import { signInEndpoint } from '@tender-finder/domain/accounts';
import {
  getHealthEndpoint,
  getReadinessEndpoint,
} from '@tender-finder/domain/monitoring';
import { HOUR_MS } from '@tender-finder/domain/time';
import getPort from 'get-port';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { defineJob, enqueueJob } from '../../../server/platform/jobs';
import {
  startSharedTestServer,
  startTestServer,
  type TestServer,
} from '../../support/server/test-server';

const metricsPort = await getPort({ host: '127.0.0.1' });
const server = await startSharedTestServer({
  settings: { METRICS_PORT: String(metricsPort) },
});

async function readMetrics() {
  return (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
}

describe('the metrics', () => {
  test('are not served on the public port', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });

  test('report latency by route', async () => {
    await server.call(getHealthEndpoint, {});

    expect(await readMetrics()).toContain(
      'http_request_duration_seconds_count{method="GET",route="/healthz",status="200"} 1',
    );
  });

  test('report how stale the source is', async () => {
    server.clock.advance(HOUR_MS);

    expect(await readMetrics()).toContain('source_lag_seconds 3600');
  });

  test('report waiting jobs', async () => {
    await enqueueJob(
      server.db,
      defineJob({ name: 'waiting', payloadSchema: z.object({}) }),
      {},
    );

    expect(await readMetrics()).toContain('job_queue_depth{task="waiting"} 1');
  });
});

test('is ready again after PostgreSQL drops its connections', async () => {
  await server.call(getReadinessEndpoint, {});

  await sql`
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()`.execute(
    server.db,
  );

  await expect
    .poll(async () => (await server.call(getReadinessEndpoint, {})).status)
    .toBe(200);
});

describe('X-Forwarded-For', () => {
  async function countThrottledAddresses(target: TestServer) {
    for (const address of ['192.0.2.1', '192.0.2.2']) {
      await target.call(signInEndpoint, {
        body: { email: 'conta@exemplo.test', password: 'senha errada' },
        headers: { 'x-forwarded-for': address },
      });
    }
    const { rows } =
      await sql`SELECT 1 FROM rate_limit WHERE key LIKE 'failed_sign_ins_by_ip:%'`.execute(
        target.db,
      );
    return rows.length;
  }

  test('is ignored by default', async () => {
    expect(await countThrottledAddresses(server)).toBe(1);
  });

  test('names the client behind a trusted proxy', async () => {
    const proxiedServer = await startTestServer({
      settings: { TRUSTED_PROXIES: '127.0.0.1' },
    });
    onTestFinished(() => proxiedServer.stop());

    expect(await countThrottledAddresses(proxiedServer)).toBe(2);
  });
});
