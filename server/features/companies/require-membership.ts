import { commonProblems } from '@tender-finder/domain/api';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { type CompanyScope, ProblemError } from '../../platform/http';
import { PREPARED } from '../../platform/prepared-statements';

/** An unknown company is refused like someone else's, so ids cannot be probed. */
export async function requireMembership(
  db: Database,
  userId: string,
  companyId: string,
): Promise<CompanyScope> {
  const { rows } = await sql<CompanyScope>`${PREPARED}
    SELECT company_id, user_id, role FROM membership
    WHERE company_id = ${companyId} AND user_id = ${userId}`.execute(db);
  const [membership] = rows;
  if (!membership) {
    throw new ProblemError(
      commonProblems.notAMember,
      `The caller is not an active member of company ${companyId}`,
    );
  }
  return membership;
}
