import type { PushProvider } from '@tender-finder/domain/notifications';

export const MAX_PAYLOAD_BYTES = 4096;

export interface ReceivedPush {
  provider: PushProvider;
  token: string;
  /** `apns-collapse-id`, or the Android tag. */
  id: string;
  /** The iOS thread, or the Android channel. */
  kind: string;
  title: string;
  body: string;
  link: string;
}

/** A provider's refusal. `reason` is APNs's `reason` or FCM's `errorCode`. */
export interface PushFault {
  status: number;
  reason: string;
  retryAfterSeconds?: number;
  unregisteredAt?: Date;
}

/** The devices behind both providers. Every well-formed token exists. */
export function createDevices(onPush?: (push: ReceivedPush) => void) {
  const pushes: ReceivedPush[] = [];
  const faultsByToken = new Map<string, PushFault[]>();
  const requestCounts = new Map<string, number>();
  return {
    /** Returns the fault with which the provider must answer, if one was injected. */
    deliverPush: (push: ReceivedPush): PushFault | undefined => {
      requestCounts.set(push.token, (requestCounts.get(push.token) ?? 0) + 1);
      const fault = faultsByToken.get(push.token)?.shift();
      if (fault) return fault;
      pushes.push(push);
      onPush?.(push);
      return undefined;
    },
    /** Oldest first, repeats included. */
    listPushes: (token?: string): ReceivedPush[] =>
      pushes.filter((push) => token === undefined || push.token === token),
    countRequests: (token: string): number => requestCounts.get(token) ?? 0,
    /** Each fault answers one request for `token`. */
    injectFaults: (token: string, ...faults: PushFault[]): void => {
      faultsByToken.set(token, faults);
    },
  };
}

export type Devices = ReturnType<typeof createDevices>;
