import { setTimeout as sleep } from 'node:timers/promises';
import type { Endpoint } from '@tender-finder/domain/api';
import { callEndpoint, type CallOptions } from '../../dev/call-endpoint';

const RETRY_DELAY_MS = 250;
const MAX_ATTEMPTS = 240;

/** Alternates between the APIs, and repeats a request after a 503 or no reply, as a device does. */
export function createRetryingClient(urls: string[]) {
  const attempts: { status: number | undefined; durationMs: number }[] = [];
  let requestCount = 0;

  async function call<E extends Endpoint>(
    endpoint: E,
    options: CallOptions<E>,
  ) {
    const firstUrlIndex = requestCount++;
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const url = urls[(firstUrlIndex + attempt) % urls.length]!;
      const startMs = performance.now();
      const reply = await callEndpoint(url, endpoint, options).catch(
        () => undefined,
      );
      attempts.push({
        status: reply?.status,
        durationMs: performance.now() - startMs,
      });
      if (reply && reply.status !== 503) return reply;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${endpoint.path} failed ${MAX_ATTEMPTS} times`);
  }

  return { call, attempts };
}
