import type { Endpoint } from '@tender-finder/domain/api';
import { callEndpoint, type CallOptions } from '../../../dev/call-endpoint';
import type { ServerDependencies } from '../../../server/dependencies';

/** A running API and its database, as tests, benchmarks and evaluations see it. */
export function createServerFixture(
  url: string,
  dependencies: ServerDependencies,
) {
  return {
    url,
    dependencies,
    db: dependencies.db,
    clock: dependencies.clock,
    call<E extends Endpoint>(endpoint: E, options: CallOptions<E>) {
      return callEndpoint(url, endpoint, options);
    },
  };
}

export type ServerFixture = ReturnType<typeof createServerFixture>;
