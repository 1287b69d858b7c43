import { DAY_MS } from '@tender-finder/domain/time';
import { checklistSwitchEntity } from '@tender-finder/domain/vault';
import type { Context } from '../../platform/context';
import {
  createTableHandler,
  type EntityHandler,
  pruneTenderRows,
} from '../sync';

const TENDER_SWITCH_RETENTION_MS = 2 * 365 * DAY_MS;

export const checklistSwitchHandler: EntityHandler<
  typeof checklistSwitchEntity
> = {
  ...createTableHandler(checklistSwitchEntity, 'checklistSwitch'),
  async findDuplicate({ db, scope }, { controlNumber, itemId }) {
    const row = await db
      .selectFrom('checklistSwitch')
      .select('id')
      .where('companyId', '=', scope.id)
      .where('itemId', '=', itemId)
      .where('controlNumber', 'is not distinct from', controlNumber)
      .executeTakeFirst();
    return row?.id;
  },
};

/** Deletes per-tender switches that nobody has changed for two years. */
export function pruneTenderSwitches(context: Context): Promise<void> {
  return pruneTenderRows(context, {
    entity: checklistSwitchEntity,
    table: 'checklistSwitch',
    retentionMs: TENDER_SWITCH_RETENTION_MS,
  });
}
