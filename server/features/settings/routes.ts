import { renameUserEndpoint } from '@tender-finder/domain/settings';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { getUser, saveUserName } from '../accounts';
import { lockUserCompanies, saveMember } from '../companies';

export function createSettingsRoutes(context: Context): Route[] {
  return [
    defineRoute(renameUserEndpoint, ({ caller: { userId }, body }) =>
      context.db.transaction().execute(async (db) => {
        const companies = await lockUserCompanies(db, userId);
        await saveUserName(db, userId, body.name);
        // Saving each membership again has the team's devices pull the name.
        for (const { id, role } of companies)
          await saveMember({ ...context, db }, { companyId: id, userId }, role);
        return getUser(db, userId);
      }),
    ),
  ];
}
