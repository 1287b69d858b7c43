import {
  itemChoiceEntity,
  productEntity,
} from '@tender-finder/domain/products';
import { createTableHandler, type EntityHandler } from '../sync';

export const productHandler = createTableHandler(productEntity, 'product');

export const itemChoiceHandler: EntityHandler<typeof itemChoiceEntity> = {
  ...createTableHandler(itemChoiceEntity, 'itemChoice'),
  async findDuplicate({ db, scope }, { controlNumber, itemNumber }) {
    const row = await db
      .selectFrom('itemChoice')
      .select('id')
      .where('companyId', '=', scope.id)
      .where('controlNumber', '=', controlNumber)
      .where('itemNumber', '=', itemNumber)
      .executeTakeFirst();
    return row?.id;
  },
};
