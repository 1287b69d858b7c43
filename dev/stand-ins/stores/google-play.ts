import { randomUUID } from 'node:crypto';
import { googlePlayNotificationEndpoint } from '@tender-finder/domain/billing';
import { type Clock, HOUR_MS } from '@tender-finder/domain/time';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';
import { registerGoogleOAuth } from '../google-oauth';
import { APPLICATION_ID, type Ledger, type LedgerPurchase } from './ledger';
import type { StoreProtocol } from './store-protocol';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const JWKS_PATH = '/oauth2/v3/certs';
const PUSH_ACCOUNT_EMAIL = 'pubsub@stand-in.test';

type TokenRequest = FastifyRequest<{ Params: { token: string } }>;

const STATES: Record<
  LedgerPurchase['state'],
  { name: string; notificationType: number }
> = {
  pending: { name: 'PENDING', notificationType: 4 },
  active: { name: 'ACTIVE', notificationType: 2 },
  grace: { name: 'IN_GRACE_PERIOD', notificationType: 6 },
  on_hold: { name: 'ON_HOLD', notificationType: 5 },
  expired: { name: 'EXPIRED', notificationType: 13 },
  refunded: { name: 'EXPIRED', notificationType: 12 },
};

/** A `SubscriptionPurchaseV2`. Like every Google API, it omits false values. */
function buildResource(purchase: LedgerPurchase): object {
  const { state, willRenew, accountId } = purchase;
  const stateName =
    state === 'active' && !willRenew ? 'CANCELED' : STATES[state].name;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${stateName}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: purchase.replacedId,
    externalAccountIdentifiers: accountId && {
      obfuscatedExternalAccountId: accountId,
    },
    lineItems: [
      {
        productId: purchase.plan,
        expiryTime:
          state === 'pending' ? undefined : new Date(purchase.expiresAtMs),
        autoRenewingPlan: willRenew ? { autoRenewEnabled: true } : {},
      },
    ],
  };
}

function buildPubSubMessage(purchase: LedgerPurchase): object {
  const notification = {
    version: '1.0',
    packageName: purchase.applicationId,
    subscriptionNotification: {
      version: '1.0',
      notificationType: STATES[purchase.state].notificationType,
      purchaseToken: purchase.id,
    },
  };
  return {
    messageId: randomUUID(),
    data: Buffer.from(JSON.stringify(notification)).toString('base64'),
  };
}

export interface GooglePlayProtocol extends StoreProtocol {
  /** The token that Pub/Sub sends with a push, with `claims` overriding its own. */
  signPushToken(claims?: JWTPayload): Promise<string>;
}

/** Serves the Google Play Developer API's subscription calls, and Google's signing keys. */
export async function registerGooglePlay(
  http: FastifyInstance,
  ledger: Ledger,
  clock: Clock,
): Promise<GooglePlayProtocol> {
  const oauth = await registerGoogleOAuth(http, OAUTH_SCOPE, clock);
  const pushKeys = await generateKeyPair('RS256');

  function createHandler(respond: (purchase: LedgerPurchase) => unknown) {
    return async ({ headers, params }: TokenRequest, reply: FastifyReply) => {
      if (!oauth.isAuthorized(headers.authorization))
        return reply.code(401).send({ error: { code: 401 } });
      const purchase = ledger.findPurchase('google_play', params.token);
      return purchase
        ? respond(purchase)
        : reply.code(400).send({ error: { code: 400 } });
    };
  }

  function signPushToken(claims: JWTPayload = {}): Promise<string> {
    return new SignJWT({
      iss: 'https://accounts.google.com',
      aud: APPLICATION_ID,
      email: PUSH_ACCOUNT_EMAIL,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .setExpirationTime(new Date(clock.now().getTime() + HOUR_MS))
      .sign(pushKeys.privateKey);
  }

  http.get(JWKS_PATH, async () => ({
    keys: [await exportJWK(pushKeys.publicKey)],
  }));
  http.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    createHandler(buildResource),
  );
  http.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token(^\\w+)::acknowledge`,
    createHandler((purchase) => {
      purchase.isAcknowledged = true;
    }),
  );

  return {
    signPushToken,
    createReceipt: ({ id }) => Promise.resolve(id),
    createNotification: async (purchase) => ({
      path: googlePlayNotificationEndpoint.path,
      headers: { authorization: `Bearer ${await signPushToken()}` },
      body: { message: buildPubSubMessage(purchase) },
    }),
    buildSettings: (url) => ({
      GOOGLE_PLAY_PACKAGE_NAME: APPLICATION_ID,
      GOOGLE_PLAY_SERVICE_ACCOUNT: oauth.buildKeyFile(),
      GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL: PUSH_ACCOUNT_EMAIL,
      GOOGLE_PLAY_API_URL: url,
      GOOGLE_PLAY_JWKS_URL: url + JWKS_PATH,
    }),
  };
}
