import type { PushProvider } from '@tender-finder/domain/notifications';
import type { Clock } from '@tender-finder/domain/time';
import { createApnsSender } from './apns';
import { createFcmSender } from './fcm';
import type { PushSender } from './push-sender';
import type { PushConfig } from './push-settings';

/** Holds only the providers that have settings. */
export type PushSenders = ReadonlyMap<PushProvider, PushSender>;

export function createPushSenders(
  { apns, fcm }: PushConfig,
  clock: Clock,
): PushSenders {
  const senders = new Map<PushProvider, PushSender>();
  if (apns) {
    senders.set('apns', createApnsSender(apns, apns.productionUrl, clock));
    senders.set('apns_sandbox', createApnsSender(apns, apns.sandboxUrl, clock));
  }
  if (fcm) senders.set('fcm', createFcmSender(fcm, clock));
  return senders;
}
