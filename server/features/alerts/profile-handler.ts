import { alertProfileEntity, hasProducts } from '@tender-finder/domain/alerts';
import { createTableHandler, type EntityHandler } from '../sync';

const tableHandler = createTableHandler(alertProfileEntity, 'alertProfile');

export const alertProfileHandler: EntityHandler<typeof alertProfileEntity> = {
  ...tableHandler,
  async findRefusal({ db, scope }, { op, rowId, fields }) {
    if (op === 'delete') return undefined;
    const [storedProfile] = await tableHandler.read(db, scope.id, [rowId]);
    const profile = {
      keywords: [],
      catalogCodes: [],
      ...storedProfile,
      ...fields,
    };
    return hasProducts(profile) ? undefined : 'invalid';
  },
};
