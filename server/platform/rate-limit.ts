import { createHash } from 'node:crypto';
import { commonProblems } from '@tender-finder/domain/api';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from './context';
import { ProblemError } from './http';
import { createJobHandler, defineJob, type JobHandler } from './jobs';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Subjects are e-mail and IP addresses, so only a digest is stored. */
function buildKey({ name }: RateLimit, subject: string): string {
  return `${name}:${createHash('sha256').update(subject).digest('base64url')}`;
}

/** Counts one use in a fixed window that all processes share. Returns false past the limit. */
export async function tryConsumeRateLimit(
  { db, clock }: Context,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  const now = clock.now();
  const { rows } = await sql<{ useCount: number }>`
    INSERT INTO rate_limit AS stored (key, use_count, expires_at)
    VALUES (${buildKey(limit, subject)}, 1, ${new Date(now.getTime() + limit.windowMs)})
    ON CONFLICT (key) DO UPDATE SET
      use_count = CASE WHEN stored.expires_at > ${now} THEN stored.use_count + 1 ELSE 1 END,
      expires_at = CASE WHEN stored.expires_at > ${now} THEN stored.expires_at ELSE excluded.expires_at END
    RETURNING use_count`.execute(db);
  return rows.every(({ useCount }) => useCount <= limit.maxCount);
}

/** Counts one use, and refuses the request past the limit. */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  if (!(await tryConsumeRateLimit(context, limit, subject))) {
    throw new ProblemError(
      commonProblems.rateLimited,
      `Rate limit ${limit.name} allows ${limit.maxCount} uses in ${limit.windowMs} ms`,
    );
  }
}

/** Gives one use back, for limits that only count failures. */
export async function refundRateLimit(
  { db }: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await sql`UPDATE rate_limit SET use_count = use_count - 1 WHERE key = ${buildKey(limit, subject)}`.execute(
    db,
  );
}

const pruneRateLimitsJob = defineJob({
  name: 'prune_rate_limits',
  payloadSchema: z.object({}),
  schedule: '17 * * * *',
});

export function createRateLimitJobHandlers({
  db,
  clock,
}: Context): JobHandler[] {
  return [
    createJobHandler(pruneRateLimitsJob, async () => {
      await sql`DELETE FROM rate_limit WHERE expires_at <= ${clock.now()}`.execute(
        db,
      );
    }),
  ];
}
