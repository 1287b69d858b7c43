import type { Clock } from '@tender-finder/domain/time';
import { createGoogleAuth } from '../../platform/google-auth';
import {
  createNotificationVerifier,
  type NotificationVerifier,
} from './google-play-notification';
import { parseGooglePlayPurchase } from './google-play-purchase';
import { type Store, STORE_TIMEOUT_MS } from './store';
import type { GooglePlayConfig } from './store-settings';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

// A token becomes a URL path segment, so it cannot start with a dot.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;

// 400: malformed, or another app's. 410: expired more than 60 days ago.
const UNKNOWN_TOKEN_STATUSES = new Set([400, 404, 410]);

/** A purchase's id is its purchase token. */
export interface GooglePlay extends Store {
  verifyNotification: NotificationVerifier;
  /** Google refunds a purchase that is not acknowledged within three days. */
  acknowledgePurchase(purchaseId: string): Promise<void>;
}

function requireSuccess({ ok, status }: Response): void {
  if (!ok) throw new Error(`Google Play answered ${status}`);
}

export function createGooglePlay(
  config: GooglePlayConfig,
  clock: Clock,
): GooglePlay {
  const auth = createGoogleAuth(config.serviceAccount, OAUTH_SCOPE, clock);
  const baseUrl = new URL(
    `/androidpublisher/v3/applications/${config.packageName}/purchases/`,
    config.apiUrl,
  );

  async function sendRequest(method: string, path: string): Promise<Response> {
    return fetch(new URL(path, baseUrl), {
      method,
      headers: { authorization: `Bearer ${await auth.getAccessToken()}` },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
  }

  const fetchPurchase: Store['fetchPurchase'] = async (token) => {
    const response = await sendRequest(
      'GET',
      `subscriptionsv2/tokens/${token}`,
    );
    if (UNKNOWN_TOKEN_STATUSES.has(response.status)) return undefined;
    requireSuccess(response);
    return parseGooglePlayPurchase(await response.json());
  };

  return {
    listingUrl: `https://play.google.com/store/apps/details?id=${config.packageName}`,
    fetchPurchase,
    verifyReceipt: (token) =>
      Promise.resolve(PURCHASE_TOKEN_PATTERN.test(token) ? token : undefined),
    verifyNotification: createNotificationVerifier(config, clock),
    async acknowledgePurchase(token) {
      // The app acknowledges too, and may have been first.
      const purchase = await fetchPurchase(token);
      if (purchase === 'pending' || !purchase?.needsAcknowledgement) return;
      requireSuccess(
        await sendRequest(
          'POST',
          `subscriptions/${purchase.plan}/tokens/${token}:acknowledge`,
        ),
      );
    },
  };
}
