import {
  buildRequestPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type Problem,
  type RequestInput,
} from '@tender-finder/domain/api';

export type CallOptions<E extends Endpoint> = EndpointInput<E> & {
  user?: { accessToken: string };
  upload?: Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
};

export interface CallResult<E extends Endpoint> {
  status: number;
  headers: Headers;
  /** The JSON reply: the endpoint's response, or a problem when refused. */
  body: EndpointResponse<E> & Partial<Omit<Problem, 'status'>>;
  bytes: Buffer;
}

/** Calls the API over HTTP, for tests, benchmarks and sample data. */
export async function callEndpoint<E extends Endpoint>(
  baseUrl: string,
  endpoint: E,
  options: CallOptions<E>,
): Promise<CallResult<E>> {
  const input = options as RequestInput;
  const hasJsonBody = input.body !== undefined;
  const response = await fetch(baseUrl + buildRequestPath(endpoint, input), {
    method: endpoint.method,
    headers: {
      ...(options.user && {
        authorization: `Bearer ${options.user.accessToken}`,
      }),
      ...(hasJsonBody && { 'content-type': 'application/json' }),
      ...(options.upload && { 'content-type': 'application/octet-stream' }),
      ...options.headers,
    },
    body: hasJsonBody ? JSON.stringify(input.body) : options.upload,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.includes('json');
  const body: unknown = isJson ? JSON.parse(bytes.toString()) : undefined;
  return {
    status: response.status,
    headers: response.headers,
    body: body as CallResult<E>['body'],
    bytes,
  };
}
