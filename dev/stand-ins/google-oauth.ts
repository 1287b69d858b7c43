import { randomUUID } from 'node:crypto';
import type { Clock } from '@tender-finder/domain/time';
import type { FastifyInstance } from 'fastify';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';

const PROJECT_ID = 'stand-in';
const ACCOUNT_EMAIL = 'server@stand-in.test';
const JWT_BEARER_GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';

/** Adds Google's token endpoint to a stand-in, with one service account that may use `scope`. */
export async function registerGoogleOAuth(
  http: FastifyInstance,
  scope: string,
  clock: Clock,
) {
  const keys = await generateKeyPair('RS256', { extractable: true });
  const privateKey = await exportPKCS8(keys.privateKey);
  const accessToken = randomUUID();

  async function isGrantValid(form: URLSearchParams): Promise<boolean> {
    const assertion = await jwtVerify(
      form.get('assertion') ?? '',
      keys.publicKey,
      {
        issuer: ACCOUNT_EMAIL,
        audience: `${http.listeningOrigin}/token`,
        currentDate: clock.now(),
      },
    ).catch(() => undefined);
    return (
      form.get('grant_type') === JWT_BEARER_GRANT &&
      assertion?.payload.scope === scope
    );
  }

  http.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );
  http.post<{ Body: string }>('/token', async ({ body }, reply) =>
    (await isGrantValid(new URLSearchParams(body)))
      ? { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 }
      : reply.code(400).send({ error: 'invalid_grant' }),
  );

  return {
    projectId: PROJECT_ID,
    isAuthorized: (authorization: string | undefined): boolean =>
      authorization === `Bearer ${accessToken}`,
    /** The service account's JSON key file. Call it once `http` is listening. */
    buildKeyFile: (): string =>
      JSON.stringify({
        type: 'service_account',
        project_id: PROJECT_ID,
        client_email: ACCOUNT_EMAIL,
        private_key: privateKey,
        token_uri: `${http.listeningOrigin}/token`,
      }),
  };
}
