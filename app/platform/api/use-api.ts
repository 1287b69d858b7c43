import type { Endpoint, EndpointInput } from '@tender-finder/domain/api';
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createRequiredContext } from '../required-context';
import type { ApiClient, CallResult } from './api-client';

/** The API as the signed-in user. */
export const [ApiContext, useApi] =
  createRequiredContext<ApiClient>('ApiContext');

/** Reads an endpoint. Invalidate it with the query key `[endpoint.path]`. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: Omit<UseQueryOptions<CallResult<E>>, 'queryKey' | 'queryFn'> = {},
): UseQueryResult<CallResult<E>> {
  const api = useApi();
  return useQuery({
    queryKey: [endpoint.path, input],
    queryFn: ({ signal }) => api.call(endpoint, input, { signal }),
    ...options,
  });
}
