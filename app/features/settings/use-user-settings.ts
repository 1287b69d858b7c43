import {
  type UserSettings,
  userSettingsEntity,
} from '@tender-finder/domain/settings';
import { useActionRunner } from '../../ui';
import { useSync } from '../sync';

/** The settings and their setter, which reports a failure in a toast. Call it in an `observer`. */
export function useUserSettings(): [
  UserSettings,
  (changes: Partial<UserSettings>) => void,
] {
  const { userReplica } = useSync();
  const runAction = useActionRunner();
  return [
    userReplica.getSingleton(userSettingsEntity),
    (changes) =>
      runAction(() => userReplica.updateSingleton(userSettingsEntity, changes)),
  ];
}
