import { commonProblems } from '@tender-finder/domain/api';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { type Caller, ProblemError } from '../../platform/http';
import { PREPARED } from '../../platform/prepared-statements';
import type { AccessTokens } from './access-tokens';

/** The session is looked up on every request, so that revoking it is immediate. */
export async function authenticate(
  { db, accessTokens }: { db: Database; accessTokens: AccessTokens },
  accessToken: string,
): Promise<Caller> {
  const caller = accessTokens.verify(accessToken);
  if (!caller) {
    throw new ProblemError(
      commonProblems.unauthenticated,
      'The access token is invalid or expired',
    );
  }
  const { rows: sessions } = await sql`${PREPARED}
    SELECT id FROM session WHERE id = ${caller.sessionId}`.execute(db);
  if (sessions.length === 0) {
    throw new ProblemError(
      commonProblems.unauthenticated,
      'The session was revoked',
    );
  }
  return caller;
}
