import { commonProblems } from '@tender-finder/domain/api';
import type { Context } from '../../platform/context';
import { type CompanyScope, ProblemError } from '../../platform/http';
import {
  listMembers,
  requireMembership,
  type StoredMember,
} from '../companies';
import { lockScope } from '../sync';

/** Runs `change` under the company's lock, if the caller still has the role that was checked. */
export function changeTeam(
  context: Context,
  scope: CompanyScope,
  change: (
    transactionContext: Context,
    members: StoredMember[],
  ) => Promise<void>,
): Promise<void> {
  return context.db.transaction().execute(async (db) => {
    await lockScope(db, { kind: 'company', id: scope.companyId });
    const { role } = await requireMembership(db, scope.userId, scope.companyId);
    if (scope.role === 'admin' && role !== 'admin') {
      throw new ProblemError(
        commonProblems.adminRequired,
        'The caller was demoted during the request',
      );
    }
    await change({ ...context, db }, await listMembers(db, scope.companyId));
  });
}
