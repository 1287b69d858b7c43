import type { Notice } from '@tender-finder/domain/notifications';

export interface OutgoingPush {
  token: string;
  notice: Notice;
  /** The provider discards the push if the device is offline until then. */
  expiresAt: Date;
  /** The attempts made before this one. */
  attemptCount: number;
}

/** `reason` is the provider's error code, or one of ours. */
export type PushOutcome =
  | { status: 'sent' }
  | { status: 'retry'; reason: string; delayMs: number; error?: unknown }
  | { status: 'rejected'; reason: string }
  | { status: 'unregistered'; reason: string; unregisteredAt: Date };

export interface PushSender {
  /** Rejects when the provider cannot be reached. */
  send(push: OutgoingPush): Promise<PushOutcome>;
  close(): void;
}
