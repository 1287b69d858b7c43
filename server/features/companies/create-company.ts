import {
  type Company,
  companyEntity,
  type CompanyProfile,
  MAX_COMPANY_COUNT,
  tooManyCompaniesProblem,
} from '@tender-finder/domain/companies';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import { ProblemError } from '../../platform/http';
import { lockScope, publishChange } from '../sync';
import { saveMember } from './members';

export async function requireCompanyQuota(
  transaction: Database,
  userId: string,
): Promise<void> {
  await lockScope(transaction, { kind: 'user', id: userId });
  const memberships = await transaction
    .selectFrom('membership')
    .select('companyId')
    .where('userId', '=', userId)
    .execute();
  if (memberships.length >= MAX_COMPANY_COUNT) {
    throw new ProblemError(
      tooManyCompaniesProblem,
      `The caller already has ${memberships.length} companies`,
    );
  }
}

export function createCompany(
  context: Context,
  ownerUserId: string,
  profile: CompanyProfile,
): Promise<Company> {
  return context.db.transaction().execute(async (db) => {
    await requireCompanyQuota(db, ownerUserId);
    const { id } = await db
      .insertInto('company')
      .values({ ...profile, ownerUserId, createdAt: context.clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await publishChange(
      { ...context, db },
      { scope: { kind: 'company', id }, entity: companyEntity, rowIds: [id] },
    );
    await saveMember(
      { ...context, db },
      { companyId: id, userId: ownerUserId },
      'admin',
    );
    return { ...profile, id, ownerUserId, role: 'admin' };
  });
}
