import type { CompanyProfile, Role } from '@tender-finder/domain/companies';
import { buildCompanyProfile } from '../builders/companies';
import type { ServerFixture } from './server-fixture';

export async function addMember(
  server: ServerFixture,
  companyId: string,
  user: { id: string },
  role: Role = 'member',
) {
  await server.db
    .insertInto('membership')
    .values({ companyId, userId: user.id, role, createdAt: server.clock.now() })
    .execute();
}

/** A company with `owner` as its admin. */
export async function createCompany(
  server: ServerFixture,
  owner: { id: string },
  overrides: Partial<CompanyProfile> = {},
) {
  const profile = buildCompanyProfile(overrides);
  const { id } = await server.db
    .insertInto('company')
    .values({
      ...profile,
      ownerUserId: owner.id,
      createdAt: server.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addMember(server, id, owner, 'admin');
  return { id, ...profile };
}
