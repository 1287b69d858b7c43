import type { z } from 'zod';
import type { ProblemType } from './problem';

/**
 * Who may call an endpoint. `member` and `admin` refer to the company named
 * by the `:companyId` path parameter.
 */
type AccessLevel = 'public' | 'user' | 'member' | 'admin';

/** The contract of one route, shared by the server, the app and OpenAPI. */
export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path with `:name` parameters, each described in `params`. */
  readonly path: `/${string}`;
  readonly summary: string;
  readonly access: AccessLevel;
  /** The company must have a paid plan. */
  readonly requiresSubscription?: true;
  /** With `requiresSubscription`: a former subscriber can still export the company's own data. */
  readonly allowsExpiredPlan?: true;
  readonly params?: z.ZodObject;
  readonly query?: z.ZodType;
  readonly body?: z.ZodType;
  /** Raises the JSON body's default limit of 1 MiB. */
  readonly maxBodyBytes?: number;
  /** The request body is a file's raw bytes instead of JSON. */
  readonly upload?: {
    readonly maxBytes: number;
    readonly tooLargeProblem: ProblemType;
  };
  /** Absent when the reply is a download or 204 No Content. */
  readonly response?: z.ZodType;
  /** The reply is a file's raw bytes instead of JSON. */
  readonly download?: true;
  readonly problems?: readonly ProblemType[];
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

type SchemaKey = 'params' | 'query' | 'body';

/** What a client sends: one property for each schema that `E` declares. */
export type EndpointInput<E extends Endpoint> = {
  [Key in SchemaKey & keyof E]: z.input<E[Key]>;
};

/** `EndpointInput` after validation, with defaults and transforms applied. */
export type ParsedEndpointInput<E extends Endpoint> = {
  [Key in SchemaKey & keyof E]: z.output<E[Key]>;
};

export type EndpointResponse<E extends Endpoint> = E extends {
  response: z.ZodType;
}
  ? z.output<E['response']>
  : void;
