import { memberEntity, type Role } from '@tender-finder/domain/companies';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import { type EntityHandler, publishChange } from '../sync';

export interface MemberKey {
  companyId: string;
  userId: string;
}

export interface StoredMember {
  id: string;
  name: string;
  email: string;
  role: Role;
}

/** The longest-standing member comes first. */
export function listMembers(
  db: Database,
  companyId: string,
): Promise<StoredMember[]> {
  return db
    .selectFrom('membership')
    .innerJoin('userAccount', 'userAccount.id', 'membership.userId')
    .select(['userAccount.id', 'name', 'email', 'role'])
    .where('companyId', '=', companyId)
    .orderBy('membership.createdAt')
    .execute();
}

export const memberHandler: EntityHandler<typeof memberEntity> = {
  entity: memberEntity,
  read: listMembers,
};

function publishMember(
  context: Context,
  { companyId, userId }: MemberKey,
  isDeleted: boolean,
): Promise<void> {
  return publishChange(context, {
    scope: { kind: 'company', id: companyId },
    entity: memberEntity,
    rowIds: [userId],
    isDeleted,
  });
}

/** Passes ownership to the longest-standing admin when the owner is no longer one. */
async function updateOwner(db: Database, companyId: string): Promise<void> {
  const members = await listMembers(db, companyId);
  const adminIds = members
    .filter(({ role }) => role === 'admin')
    .map(({ id }) => id);
  if (adminIds.length === 0) return;
  await db
    .updateTable('company')
    .set({ ownerUserId: adminIds[0] })
    .where('id', '=', companyId)
    .where('ownerUserId', 'not in', adminIds)
    .execute();
}

/** Adds a member or changes the role. `context.db` must be a transaction. */
export async function saveMember(
  context: Context,
  key: MemberKey,
  role: Role,
): Promise<void> {
  const { companyId, userId } = key;
  await publishMember(context, key, false);
  await context.db
    .insertInto('membership')
    .values({ companyId, userId, role, createdAt: context.clock.now() })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'userId']).doUpdateSet({ role }),
    )
    .execute();
  await updateOwner(context.db, companyId);
}

/** `context.db` must be a transaction. */
export async function deleteMember(
  context: Context,
  key: MemberKey,
): Promise<void> {
  await publishMember(context, key, true);
  await context.db
    .deleteFrom('membership')
    .where('companyId', '=', key.companyId)
    .where('userId', '=', key.userId)
    .execute();
  await updateOwner(context.db, key.companyId);
}
