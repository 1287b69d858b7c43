import { itemChoiceEntity } from '@tender-finder/domain/products';
import { DAY_MS } from '@tender-finder/domain/time';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import {
  createJobHandler,
  defineJob,
  type JobHandler,
} from '../../platform/jobs';
import { pruneTenderRows } from '../sync';

const CHOICE_RETENTION_MS = 2 * 365 * DAY_MS;

const pruneItemChoicesJob = defineJob({
  name: 'prune_item_choices',
  payloadSchema: z.object({}),
  schedule: '50 6 * * *',
});

export function createProductJobHandlers(context: Context): JobHandler[] {
  return [
    createJobHandler(pruneItemChoicesJob, () =>
      pruneTenderRows(context, {
        entity: itemChoiceEntity,
        table: 'itemChoice',
        retentionMs: CHOICE_RETENTION_MS,
      }),
    ),
  ];
}
