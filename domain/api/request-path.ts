import type { Endpoint } from './endpoint';

type ParameterValue = string | number | boolean;

/** The untyped view of an `EndpointInput`, for code that serves any endpoint. */
export interface RequestInput {
  params?: Record<string, ParameterValue>;
  query?: Record<string, ParameterValue | ParameterValue[] | undefined>;
  body?: unknown;
}

/** Fills the path parameters and appends the non-empty query parameters. */
export function buildRequestPath(
  endpoint: Endpoint,
  { params = {}, query = {} }: RequestInput,
): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const queryString = Object.entries(query)
    .map(([name, value]) => [name, String(value ?? '')] as const)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}
