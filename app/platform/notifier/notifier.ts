import type { Notice, PushAddress } from '@tender-finder/domain/notifications';
import type { LinkSource } from '../links';

/** Once `denied`, only the system settings can change it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface LocalNotice extends Notice {
  /** In the future, by the device's clock. */
  fireAt: Date;
}

/** The system's notifications. Each `subscribe` function returns the unsubscriber. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** May not settle while the device is offline. */
  getPushAddress(): Promise<PushAddress>;
  subscribeToTokenChanges(listener: () => void): () => void;
  /** Reports the pushes that arrive while the app is in the foreground. */
  subscribeToPushes(listener: () => void): () => void;
  listScheduledIds(): Promise<string[]>;
  replaceScheduled(notices: readonly LocalNotice[]): Promise<void>;
  /** Removes what is scheduled and what is on display. */
  eraseAll(): Promise<void>;
  /** The links of tapped notifications. */
  links: LinkSource;
}
