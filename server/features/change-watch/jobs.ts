import { changeEventSchema } from '@tender-finder/domain/change-watch';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import {
  createJobHandler,
  defineJob,
  type JobHandler,
} from '../../platform/jobs';
import { listTrackingCards } from '../funnel';
import { pruneChangeHistories } from './history';
import { recordChangeEvent } from './record-event';

/** Runs after ingest has committed, so that ingest never waits for a company's lock. */
export const announceChangeJob = defineJob({
  name: 'announce_tender_change',
  payloadSchema: z.object({
    controlNumber: z.string(),
    event: changeEventSchema,
  }),
});

const pruneHistoriesJob = defineJob({
  name: 'prune_change_histories',
  payloadSchema: z.object({}),
  schedule: '44 6 * * *',
});

export function createChangeWatchJobHandlers(context: Context): JobHandler[] {
  return [
    createJobHandler(announceChangeJob, async ({ controlNumber, event }) => {
      for (const card of await listTrackingCards(context.db, [controlNumber]))
        await recordChangeEvent(context, card, event);
    }),
    createJobHandler(pruneHistoriesJob, () => pruneChangeHistories(context)),
  ];
}
