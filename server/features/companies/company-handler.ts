import { companyEntity } from '@tender-finder/domain/companies';
import type { EntityHandler } from '../sync';
import { PROFILE_COLUMNS } from './company-queries';

export const companyHandler: EntityHandler<typeof companyEntity> = {
  entity: companyEntity,
  read: (db, companyId) =>
    db
      .selectFrom('company')
      .select(['id', ...PROFILE_COLUMNS])
      .where('id', '=', companyId)
      .execute(),
  async update({ db, scope }, _rowId, fields) {
    await db
      .updateTable('company')
      .set(fields)
      .where('id', '=', scope.id)
      .execute();
  },
};
