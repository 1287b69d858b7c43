import { type Clock, MINUTE_MS } from '@tender-finder/domain/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Caller } from '../../platform/http';

const ALGORITHM = 'HS256';
const AUDIENCE = 'tender-finder-api';
const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export interface AccessTokens {
  sign(caller: Caller): Promise<string>;
  /** Returns null for a malformed, forged or expired token. */
  verify(accessToken: string): Promise<Caller | null>;
}

export function createAccessTokens(secret: string, clock: Clock): AccessTokens {
  const key = crypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return {
    async sign({ userId, sessionId }) {
      const now = clock.now();
      return new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(userId)
        .setAudience(AUDIENCE)
        .setIssuedAt(now)
        .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
        .sign(await key);
    },
    async verify(accessToken) {
      try {
        const { payload } = await jwtVerify<{ sub: string; sid: string }>(
          accessToken,
          await key,
          {
            algorithms: [ALGORITHM],
            audience: AUDIENCE,
            requiredClaims: ['sub', 'sid', 'exp'],
            currentDate: clock.now(),
          },
        );
        return { userId: payload.sub, sessionId: payload.sid };
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
