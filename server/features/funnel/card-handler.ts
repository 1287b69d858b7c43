import { cardEntity } from '@tender-finder/domain/funnel';
import type { Database } from '../../platform/database';
import { listMembers } from '../companies';
import { createTableHandler, type EntityHandler } from '../sync';
import { findTender } from '../tenders';
import { listCompanyCards } from './queries';

async function isMember(
  db: Database,
  companyId: string,
  userId: string,
): Promise<boolean> {
  const members = await listMembers(db, companyId);
  return members.some(({ id }) => id === userId);
}

export const cardHandler: EntityHandler<typeof cardEntity> = {
  ...createTableHandler(cardEntity, 'card', ['placement']),
  read: listCompanyCards,
  async findDuplicate({ db, scope }, { controlNumber }) {
    const card = await db
      .selectFrom('card')
      .select('id')
      .where('companyId', '=', scope.id)
      .where('controlNumber', '=', controlNumber)
      .executeTakeFirst();
    return card?.id;
  },
  async findRefusal({ db, scope }, { fields: { controlNumber, assigneeId } }) {
    if (controlNumber && !(await findTender(db, controlNumber)))
      return 'invalid';
    if (assigneeId && !(await isMember(db, scope.id, assigneeId)))
      return 'invalid';
    return undefined;
  },
};
