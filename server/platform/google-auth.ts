import { type Clock, MINUTE_MS, SECOND_MS } from '@tender-finder/domain/time';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { jsonTextSchema, privateKeySchema } from './setting-schemas';

const TIMEOUT_MS = 10 * SECOND_MS;
const ASSERTION_LIFETIME_MS = 10 * MINUTE_MS;
const RENEWAL_MARGIN_MS = 5 * MINUTE_MS;

/** A setting that holds the content of a service account's JSON key file. */
export const serviceAccountSchema = jsonTextSchema.pipe(
  z
    .object({
      project_id: z.string(),
      client_email: z.string(),
      private_key: privateKeySchema,
      token_uri: z.url(),
    })
    .transform((key) => ({
      projectId: key.project_id,
      email: key.client_email,
      privateKey: key.private_key,
      tokenUrl: key.token_uri,
    })),
);
export type ServiceAccount = z.output<typeof serviceAccountSchema>;

const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

export interface GoogleAuth {
  getAccessToken(): Promise<string>;
}

/** The OAuth 2.0 JWT bearer grant (RFC 7523). */
async function fetchAccessToken(
  account: ServiceAccount,
  scope: string,
  now: Date,
): Promise<z.output<typeof tokenResponseSchema>> {
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.email)
    .setAudience(account.tokenUrl)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ASSERTION_LIFETIME_MS))
    .sign(account.privateKey);
  const response = await fetch(account.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok)
    throw new Error(`Google's token endpoint answered ${response.status}`);
  return tokenResponseSchema.parse(await response.json());
}

/** Uses only `account`: it never searches the environment or a metadata server for credentials. */
export function createGoogleAuth(
  account: ServiceAccount,
  scope: string,
  clock: Clock,
): GoogleAuth {
  let token: { value: string; renewAtMs: number } | undefined;
  let renewal: Promise<string> | undefined;

  async function renewToken(now: Date): Promise<string> {
    const response = await fetchAccessToken(account, scope, now);
    token = {
      value: response.access_token,
      renewAtMs:
        now.getTime() + response.expires_in * SECOND_MS - RENEWAL_MARGIN_MS,
    };
    return token.value;
  }

  return {
    async getAccessToken() {
      const now = clock.now();
      if (token && now.getTime() < token.renewAtMs) return token.value;
      // Concurrent callers share one request.
      renewal ??= renewToken(now).finally(() => {
        renewal = undefined;
      });
      return renewal;
    },
  };
}
