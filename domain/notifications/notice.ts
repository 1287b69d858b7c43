import type { UserSettings } from '../settings';

/** Names both the user's toggle and the Android channel. */
export type NoticeKind = keyof UserSettings['notifPrefs'];

/** The limit of `apns-collapse-id`. */
export const MAX_NOTICE_ID_LENGTH = 64;

/** What a device shows, whether it was pushed or scheduled locally. */
export interface Notice {
  /** On a device, a notice replaces an earlier one with the same id. */
  id: string;
  kind: NoticeKind;
  title: string;
  body: string;
  /** The result of `buildCompanyLink`. */
  link: string;
}
