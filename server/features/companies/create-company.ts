import {
  type Company,
  companyEntity,
  type CompanyProfile,
} from '@tender-finder/domain/companies';
import type { Context } from '../../platform/context';
import { publishChange } from '../sync';

export function createCompany(
  context: Context,
  ownerUserId: string,
  profile: CompanyProfile,
): Promise<Company> {
  const createdAt = context.clock.now();
  return context.db.transaction().execute(async (db) => {
    const { id } = await db
      .insertInto('company')
      .values({ ...profile, ownerUserId, createdAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await db
      .insertInto('membership')
      .values({ companyId: id, userId: ownerUserId, role: 'admin', createdAt })
      .execute();
    await publishChange(
      { ...context, db },
      { scope: { kind: 'company', id }, entity: companyEntity, rowIds: [id] },
    );
    return { ...profile, id, ownerUserId, role: 'admin' };
  });
}
