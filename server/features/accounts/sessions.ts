import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS } from '@tender-finder/domain/time';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import type { Caller } from '../../platform/http';

const SESSION_IDLE_TIMEOUT_MS = 60 * DAY_MS;

export interface IssuedSession extends Caller {
  refreshToken: string;
  lifetimeMs: number;
}

function hashToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

/** The token names its session, so a reused one is recognised without a history. */
function issueSession(caller: Caller): IssuedSession {
  const refreshToken = `${caller.sessionId}.${randomBytes(32).toString('base64url')}`;
  return { ...caller, refreshToken, lifetimeMs: SESSION_IDLE_TIMEOUT_MS };
}

function readSessionId(refreshToken: string): string | undefined {
  return z.uuid().safeParse(refreshToken.split('.')[0]).data;
}

export async function createSession(
  { db, clock }: Context,
  userId: string,
): Promise<IssuedSession> {
  const now = clock.now();
  const session = issueSession({ userId, sessionId: randomUUID() });
  await db
    .insertInto('session')
    .values({
      id: session.sessionId,
      userId,
      tokenHash: hashToken(session.refreshToken),
      createdAt: now,
      expiresAt: new Date(now.getTime() + session.lifetimeMs),
    })
    .execute();
  return session;
}

/**
 * Exchanges the live token, or the spent one before it: its reply may have been
 * lost. Any older token means theft and revokes the session. Returns null when
 * the token is refused.
 */
export async function rotateSession(
  { db, clock }: Context,
  refreshToken: string,
): Promise<IssuedSession | null> {
  const sessionId = readSessionId(refreshToken);
  if (!sessionId) return null;
  const now = clock.now();
  const presentedHash = hashToken(refreshToken);

  return db.transaction().execute(async (transaction) => {
    const stored = await transaction
      .selectFrom('session')
      .selectAll()
      .where('id', '=', sessionId)
      .forUpdate()
      .executeTakeFirst();
    if (!stored) return null;

    const isExchangeable = [
      stored.tokenHash,
      stored.previousTokenHash,
    ].includes(presentedHash);
    if (!isExchangeable || new Date(stored.expiresAt) <= now) {
      await transaction
        .deleteFrom('session')
        .where('id', '=', sessionId)
        .execute();
      return null;
    }

    const session = issueSession({ userId: stored.userId, sessionId });
    await transaction
      .updateTable('session')
      .set({
        tokenHash: hashToken(session.refreshToken),
        previousTokenHash: presentedHash,
        expiresAt: new Date(now.getTime() + session.lifetimeMs),
      })
      .where('id', '=', sessionId)
      .execute();
    return session;
  });
}

/** Any token of the session revokes it, as reusing one would. */
export async function revokeSession(
  db: Database,
  refreshToken: string,
): Promise<void> {
  const sessionId = readSessionId(refreshToken);
  if (sessionId)
    await db.deleteFrom('session').where('id', '=', sessionId).execute();
}

export async function revokeOtherSessions(
  db: Database,
  { userId, sessionId }: Caller,
): Promise<void> {
  await db
    .deleteFrom('session')
    .where('userId', '=', userId)
    .where('id', '!=', sessionId)
    .execute();
}
