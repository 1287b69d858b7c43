import {
  DEFAULT_USER_SETTINGS,
  type UserSettings,
} from '@tender-finder/domain/settings';
import type { Database } from '../../platform/database';
import { userSettingsHandler } from './settings-handler';

export async function getUserSettings(
  db: Database,
  userId: string,
): Promise<UserSettings> {
  const [settings] = await userSettingsHandler.read(db, userId, [userId]);
  return settings ?? DEFAULT_USER_SETTINGS;
}
