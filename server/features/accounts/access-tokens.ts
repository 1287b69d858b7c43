import { createSecretKey } from 'node:crypto';
import { type Clock, SECOND_MS } from '@tender-finder/domain/time';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import type { Caller } from '../../platform/http';

const ALGORITHM = 'HS256';
const AUDIENCE = 'tender-finder-api';
const ACCESS_TOKEN_LIFETIME = '15m';

const claimsSchema = z.object({
  sub: z.string(),
  sid: z.string(),
  exp: z.number(),
});

export interface AccessTokens {
  sign(caller: Caller): string;
  /** Returns null for a malformed, forged or expired token. */
  verify(accessToken: string): Caller | null;
}

/**
 * Synchronous, because WebCrypto would queue every request's check in the
 * thread pool, behind password hashes and compression.
 */
export function createAccessTokens(secret: string, clock: Clock): AccessTokens {
  const key = createSecretKey(secret, 'utf8');
  const getEpochSeconds = (): number =>
    Math.floor(clock.now().getTime() / SECOND_MS);
  return {
    sign({ userId, sessionId }) {
      return jwt.sign({ sid: sessionId, iat: getEpochSeconds() }, key, {
        algorithm: ALGORITHM,
        subject: userId,
        audience: AUDIENCE,
        expiresIn: ACCESS_TOKEN_LIFETIME,
      });
    },
    verify(accessToken) {
      try {
        const { sub, sid } = claimsSchema.parse(
          jwt.verify(accessToken, key, {
            algorithms: [ALGORITHM],
            audience: AUDIENCE,
            clockTimestamp: getEpochSeconds(),
          }),
        );
        return { userId: sub, sessionId: sid };
      } catch {
        return null;
      }
    },
  };
}
