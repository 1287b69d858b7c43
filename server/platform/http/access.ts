import {
  commonProblems,
  companyParamsSchema,
  type Endpoint,
} from '@tender-finder/domain/api';
import type { Role } from '@tender-finder/domain/companies';
import type { FastifyRequest } from 'fastify';
import { ProblemError } from './problem-error';

export interface Caller {
  userId: string;
  sessionId: string;
}

declare const membershipChecked: unique symbol;

/** Proof of active membership. Only the membership check creates one. */
export interface CompanyScope {
  readonly [membershipChecked]: true;
  readonly companyId: string;
  readonly userId: string;
  readonly role: Role;
}

/** Each check throws a `ProblemError` to refuse. */
export interface AccessChecks {
  authenticate: (accessToken: string) => Promise<Caller>;
  requireMembership: (
    userId: string,
    companyId: string,
  ) => Promise<CompanyScope>;
  requireSubscription: (
    scope: CompanyScope,
    endpoint: Endpoint,
  ) => Promise<void>;
}

export interface GrantedAccess {
  caller?: Caller;
  scope?: CompanyScope;
}

function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token) {
    throw new ProblemError(
      commonProblems.unauthenticated,
      'The Authorization header has no Bearer token',
    );
  }
  return token;
}

export async function checkAccess(
  checks: AccessChecks,
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<GrantedAccess> {
  if (endpoint.access === 'public') return {};

  const caller = await checks.authenticate(readBearerToken(request));
  if (endpoint.access === 'user') return { caller };

  const params = companyParamsSchema.safeParse(request.params);
  if (!params.success) {
    throw new ProblemError(
      commonProblems.invalidRequest,
      'companyId is not a UUID',
    );
  }
  const scope = await checks.requireMembership(
    caller.userId,
    params.data.companyId,
  );
  if (endpoint.access === 'admin' && scope.role !== 'admin') {
    throw new ProblemError(
      commonProblems.adminRequired,
      `Role is ${scope.role}, expected admin`,
    );
  }
  if (endpoint.requiresSubscription)
    await checks.requireSubscription(scope, endpoint);
  return { caller, scope };
}
