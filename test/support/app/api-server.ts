import {
  commonProblems,
  type Endpoint,
  type EndpointResponse,
  type ParsedEndpointInput,
  type ProblemType,
} from '@tender-finder/domain/api';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

export const API_URL = 'http://127.0.0.1';

type Resolver<E extends Endpoint> = (
  input: ParsedEndpointInput<E> & { request: Request },
) => EndpointResponse<E> | Response | Promise<EndpointResponse<E> | Response>;

export function buildProblemResponse({ status, code }: ProblemType) {
  return HttpResponse.json({ status, code, detail: code }, { status });
}

/** An msw handler that validates the request against the endpoint's schemas. */
export function createEndpointHandler<E extends Endpoint>(
  endpoint: E,
  resolve: Resolver<E>,
) {
  return http[endpoint.method.toLowerCase()](
    API_URL + endpoint.path,
    async ({ request, params }) => {
      const output = await resolve({
        request,
        params: endpoint.params?.parse(params),
        query: endpoint.query?.parse(
          Object.fromEntries(new URL(request.url).searchParams),
        ),
        body: endpoint.body?.parse(await request.json()),
      } as never);
      if (output instanceof Response) return output;
      return output === undefined
        ? new HttpResponse(null, { status: 204 })
        : HttpResponse.json(output);
    },
  );
}

/** msw, standing in for the API. An endpoint that no test mocked answers 404. */
export const apiServer = setupServer(
  http.all(`${API_URL}/*`, () => buildProblemResponse(commonProblems.notFound)),
);

/** Answers `endpoint` for the rest of the test, replacing any earlier answer. */
export function mockEndpoint<E extends Endpoint>(
  endpoint: E,
  resolve: Resolver<E>,
) {
  apiServer.use(createEndpointHandler(endpoint, resolve));
}

/** Like `mockEndpoint`, unless the test has already mocked `endpoint`. */
export function mockEndpointByDefault<E extends Endpoint>(
  endpoint: E,
  resolve: Resolver<E>,
) {
  const handler = createEndpointHandler(endpoint, resolve);
  const isMocked = apiServer
    .listHandlers()
    .some(
      (other) => 'info' in other && other.info.header === handler.info.header,
    );
  if (!isMocked) apiServer.use(handler);
}
