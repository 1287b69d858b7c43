import type { Settings } from '../../../server/config';
import type { LedgerPurchase } from './ledger';

/** The HTTP request with which a store reports a change. */
export interface NotificationRequest {
  path: string;
  headers?: Record<string, string>;
  body: object;
}

/** One store's way of presenting the ledger. */
export interface StoreProtocol {
  /** What the store hands to the app after a purchase. */
  createReceipt(purchase: LedgerPurchase): Promise<string>;
  createNotification(purchase: LedgerPurchase): Promise<NotificationRequest>;
  buildSettings(url: string): Settings;
}

/** Returns the status of the API's reply. */
export async function sendNotification(
  apiUrl: string,
  { path, headers, body }: NotificationRequest,
): Promise<number> {
  const response = await fetch(apiUrl + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.status;
}
