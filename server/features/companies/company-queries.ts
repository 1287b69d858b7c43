import {
  type Company,
  type CompanyProfile,
  companyProfileSchema,
} from '@tender-finder/domain/companies';
import type { Database } from '../../platform/database';
import type { CompanyScope } from '../../platform/http';

export const PROFILE_COLUMNS = companyProfileSchema.keyof().options;

export function listCompanies(
  db: Database,
  userId: string,
): Promise<Company[]> {
  return db
    .selectFrom('membership')
    .innerJoin('company', 'company.id', 'membership.companyId')
    .select(['company.id', 'ownerUserId', 'role', ...PROFILE_COLUMNS])
    .where('userId', '=', userId)
    .orderBy('membership.createdAt')
    .orderBy('company.id')
    .execute();
}

export function getCompanyProfile(
  db: Database,
  scope: CompanyScope,
): Promise<CompanyProfile> {
  return db
    .selectFrom('company')
    .select(PROFILE_COLUMNS)
    .where('id', '=', scope.companyId)
    .executeTakeFirstOrThrow();
}
