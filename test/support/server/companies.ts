import type { CompanyProfile, Role } from '@tender-finder/domain/companies';
import {
  createCompany as storeCompany,
  saveMember,
} from '../../../server/features/companies';
import { buildCompanyProfile } from '../builders/companies';
import type { ServerFixture } from './server-fixture';

export async function addMember(
  server: ServerFixture,
  companyId: string,
  user: { id: string },
  role: Role = 'member',
) {
  await server.db
    .transaction()
    .execute((db) =>
      saveMember(
        { ...server.dependencies, db },
        { companyId, userId: user.id },
        role,
      ),
    );
}

/** A company with `owner` as its admin. */
export function createCompany(
  server: ServerFixture,
  owner: { id: string },
  overrides: Partial<CompanyProfile> = {},
) {
  return storeCompany(
    server.dependencies,
    owner.id,
    buildCompanyProfile(overrides),
  );
}
