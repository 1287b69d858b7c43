import { setTimeout as sleep } from 'node:timers/promises';
import { truncateText } from '@tender-finder/domain/text';
import { HOUR_MS, SECOND_MS } from '@tender-finder/domain/time';
import type { z } from 'zod';
import type { Context } from '../../platform/context';
import { cleanSourceText } from './clean-text';
import { type CallPriority, createPace } from './pace';

/** After this many failed calls in a row, a job takes the service to be down. */
export const OUTAGE_FAILURE_COUNT = 3;

const MAX_ATTEMPTS = 3;
const MAX_RETRY_AFTER_MS = HOUR_MS;
const MAX_REASON_LENGTH = 300;
// PNCP sometimes answers a valid request with 422.
const RETRYABLE_CLIENT_STATUSES = [408, 422, 429];

export interface PncpOptions {
  url: string;
  /** Between calls to `/api/consulta`: lists and headers. */
  listPauseMs: number;
  /** Between calls to `/api/pncp`: items, files and results. */
  detailPauseMs: number;
  /** How long every process stops calling a service after a 429. */
  blockPauseMs: number;
  /** Before the first retry of a call; it doubles for the next. */
  retryPauseMs: number;
  timeoutMs: number;
}

export interface PncpCall {
  priority: CallPriority;
  signal?: AbortSignal;
}

/** The source failed or refused. `status` is absent when it sent no usable reply. */
export class PncpError extends Error {
  override readonly name = 'PncpError';

  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

/** `schema` receives null for an empty reply, which is how PNCP says "no rows". */
export type PncpRequest = <Body>(
  path: string,
  schema: z.ZodType<Body>,
  call: PncpCall,
) => Promise<Body>;

function isRetryable({ status }: PncpError): boolean {
  return (
    status === undefined ||
    status >= 500 ||
    RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}

/** An error body may be HTML or plain text, whatever its content type says. */
function describeErrorBody(body: string): string {
  const text = cleanSourceText(body);
  return (
    /support id\D{0,20}\d+/i.exec(text)?.[0] ??
    truncateText(text, MAX_REASON_LENGTH)
  );
}

function getRetryAfterMs(response: Response): number {
  const seconds = Number(response.headers.get('retry-after')) || 0;
  return Math.min(seconds * SECOND_MS, MAX_RETRY_AFTER_MS);
}

async function fetchText(
  url: string,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<{ response: Response; body: string }> {
  const timeout = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      headers: { accept: 'application/json' },
      redirect: 'manual',
      signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
    });
    return { response, body: await response.text() };
  } catch (error) {
    signal?.throwIfAborted();
    const cause = error instanceof Error ? (error.cause ?? error) : error;
    const reason = timeout.aborted
      ? `no reply in ${timeoutMs} ms`
      : String(cause);
    throw new PncpError(`GET ${url} failed: ${reason}`);
  }
}

/** Calls one of PNCP's two services at the shared pace, with retries. */
export function createPncpService(
  { db, log }: Pick<Context, 'db' | 'log'>,
  options: PncpOptions,
  service: 'consulta' | 'pncp',
): PncpRequest {
  const pace = createPace(
    db,
    service,
    service === 'consulta' ? options.listPauseMs : options.detailPauseMs,
  );

  const requestOnce: PncpRequest = async (
    path,
    schema,
    { priority, signal },
  ) => {
    const url = `${options.url}/api/${service}/v1${path}`;
    await pace.acquireSlot(priority, signal);
    const { response, body } = await fetchText(url, options.timeoutMs, signal);
    if (response.status === 429) {
      await pace.blockCalls(
        Math.max(options.blockPauseMs, getRetryAfterMs(response)),
      );
    }
    if (!response.ok) {
      throw new PncpError(
        `GET ${url} answered ${response.status}: ${describeErrorBody(body)}`,
        response.status,
      );
    }
    try {
      return schema.parse(response.status === 204 ? null : JSON.parse(body));
    } catch {
      throw new PncpError(
        `GET ${url} answered an unexpected body: ${describeErrorBody(body)}`,
      );
    }
  };

  return async (path, schema, call) => {
    for (let attempt = 1; ; attempt++) {
      try {
        return await requestOnce(path, schema, call);
      } catch (error) {
        const canRetry =
          error instanceof PncpError &&
          isRetryable(error) &&
          attempt < MAX_ATTEMPTS;
        if (!canRetry) throw error;
        log.warn({ attempt, reason: error.message }, 'Retrying a PNCP call');
        await sleep(options.retryPauseMs * 2 ** (attempt - 1), undefined, {
          signal: call.signal,
        });
      }
    }
  };
}
