import {
  DEFAULT_USER_SETTINGS,
  userSettingsEntity,
} from '@tender-finder/domain/settings';
import type { Scope } from '@tender-finder/domain/sync';
import type { Context } from '../../platform/context';
import { lockScope, publishChange } from '../sync';
import { userSettingsHandler } from './settings-handler';

export function turnDigestOff(context: Context, userId: string): Promise<void> {
  const scope: Scope = { kind: 'user', id: userId };
  const fields = { emailDigest: false };
  return context.db.transaction().execute(async (db) => {
    const writeContext = { ...context, db, scope, userId };
    await lockScope(db, scope);
    const [storedSettings] = await userSettingsHandler.read(db, userId, [
      userId,
    ]);
    if (storedSettings)
      await userSettingsHandler.update(writeContext, userId, fields);
    else
      await userSettingsHandler.create(writeContext, userId, {
        ...DEFAULT_USER_SETTINGS,
        ...fields,
      });
    await publishChange(writeContext, {
      scope,
      entity: userSettingsEntity,
      rowIds: [userId],
    });
  });
}
