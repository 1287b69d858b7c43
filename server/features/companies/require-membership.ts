import { commonProblems } from '@tender-finder/domain/api';
import type { Database } from '../../platform/database';
import { type CompanyScope, ProblemError } from '../../platform/http';

/** An unknown company is refused like someone else's, so ids cannot be probed. */
export async function requireMembership(
  db: Database,
  userId: string,
  companyId: string,
): Promise<CompanyScope> {
  const membership = await db
    .selectFrom('membership')
    .select(['companyId', 'userId', 'role'])
    .where('companyId', '=', companyId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!membership) {
    throw new ProblemError(
      commonProblems.notAMember,
      `The caller is not an active member of company ${companyId}`,
    );
  }
  return membership as CompanyScope;
}
