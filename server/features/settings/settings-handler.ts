import { userSettingsEntity } from '@tender-finder/domain/settings';
import { createTableHandler } from '../sync';

export const userSettingsHandler = createTableHandler(
  userSettingsEntity,
  'userSettings',
  ['notifPrefs'],
);
