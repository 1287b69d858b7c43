import type { Readable } from 'node:stream';
import type {
  Endpoint,
  EndpointResponse,
  ParsedEndpointInput,
} from '@tender-finder/domain/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller, CompanyScope } from './access';

export interface Download {
  content: Readable | Buffer | string;
  contentType: string;
  /** Omit to have the browser display the content instead of saving it. */
  fileName?: string;
}

interface AccessInputs {
  public: unknown;
  user: { caller: Caller };
  member: { caller: Caller; scope: CompanyScope };
  admin: { caller: Caller; scope: CompanyScope };
}

export type RouteInput<E extends Endpoint> = ParsedEndpointInput<E> &
  AccessInputs[E['access']] &
  (E extends { upload: object } ? { upload: Readable } : unknown) & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

type RouteOutput<E extends Endpoint> = E extends { download: true }
  ? Download
  : EndpointResponse<E>;

export interface Route {
  endpoint: Endpoint;
  handle(input: object): unknown;
}

export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handle: (input: RouteInput<E>) => Promise<RouteOutput<E>> | RouteOutput<E>,
): Route {
  return { endpoint, handle };
}
