import {
  buildRequestPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type RequestInput,
} from '@tender-finder/domain/api';
import { SECOND_MS } from '@tender-finder/domain/time';
import ky, { HTTPError, TimeoutError } from 'ky';
import type { Connectivity } from '../network/connectivity';
import { NetworkError } from './errors';
import { readApiError, readResult } from './read-response';

const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;
const MIN_BODY_TIMEOUT_MS = 60 * SECOND_MS;

const MIN_TRANSFER_BYTES_PER_MS = 16;

/** The timeout for a file of `sizeBytes` on a weak mobile signal. */
export function getTransferTimeoutMs(sizeBytes: number): number {
  return 30 * SECOND_MS + Math.ceil(sizeBytes / MIN_TRANSFER_BYTES_PER_MS);
}

interface CallOptions {
  accessToken?: string;
  /** How long to wait for the reply to start. Raise it for files. */
  timeoutMs?: number;
  signal?: AbortSignal;
  /** The body of an upload endpoint. */
  upload?: Blob | Uint8Array<ArrayBuffer>;
  /** Receives the body of a download endpoint as it arrives. The result is then empty. */
  destination?: WritableStream<Uint8Array>;
}

export type CallResult<E extends Endpoint> = E extends { download: true }
  ? Uint8Array<ArrayBuffer>
  : EndpointResponse<E>;

export interface ApiClient {
  /** Rejects with `ApiError` or `NetworkError`. */
  call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options?: CallOptions,
  ): Promise<CallResult<E>>;
}

export function createApiClient(
  baseUrl: string,
  connectivity: Connectivity,
): ApiClient {
  return {
    async call<E extends Endpoint>(
      endpoint: E,
      input: EndpointInput<E>,
      options: CallOptions = {},
    ) {
      const {
        accessToken,
        timeoutMs = DEFAULT_TIMEOUT_MS,
        signal,
        upload,
      } = options;
      // The caller may have aborted while its access token was being refreshed.
      signal?.throwIfAborted();
      const requestInput = input as RequestInput;

      // ky's timeout ends with the headers, and a stalled body must fail too.
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      signal?.addEventListener('abort', abortRequest);
      const bodyTimer = setTimeout(
        abortRequest,
        timeoutMs + Math.max(timeoutMs, MIN_BODY_TIMEOUT_MS),
      );

      try {
        const response = await ky(
          baseUrl + buildRequestPath(endpoint, requestInput),
          {
            method: endpoint.method,
            headers: {
              authorization: accessToken && `Bearer ${accessToken}`,
              'content-type': upload && 'application/octet-stream',
            },
            // A web app on another origin than the API's needs the refresh cookie too.
            credentials: 'include',
            json: requestInput.body,
            body: upload,
            timeout: timeoutMs,
            retry: { limit: 1, methods: ['get'], statusCodes: [502, 503] },
            signal: controller.signal,
          },
        );
        const result = await readResult(
          endpoint,
          response,
          options.destination,
        );
        connectivity.setApiReached(true);
        return result as CallResult<E>;
      } catch (error) {
        if (signal?.aborted) throw error;
        connectivity.setApiReached(error instanceof HTTPError);
        if (error instanceof HTTPError)
          throw await readApiError(endpoint, error.response);
        throw new NetworkError(
          error instanceof TimeoutError || controller.signal.aborted,
          error,
        );
      } finally {
        clearTimeout(bodyTimer);
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
