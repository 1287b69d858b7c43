import { z } from 'zod';
import type { Context } from '../../platform/context';
import {
  createJobHandler,
  defineJob,
  type JobHandler,
} from '../../platform/jobs';
import { matchBatch } from './matching/match-batch';
import { notifyProfiles, notifyProfilesJob } from './notify-profiles';
import { pruneAlertHits } from './retention';

export const matchAlertsJob = defineJob({
  name: 'match_alerts',
  payloadSchema: z.object({ batchId: z.int() }),
});

const pruneAlertHitsJob = defineJob({
  name: 'prune_alert_hits',
  payloadSchema: z.object({}),
  schedule: '43 6 * * *',
});

export function createAlertJobHandlers(context: Context): JobHandler[] {
  return [
    createJobHandler(matchAlertsJob, ({ batchId }) =>
      matchBatch(context, batchId),
    ),
    createJobHandler(notifyProfilesJob, (page) =>
      notifyProfiles(context, page),
    ),
    createJobHandler(pruneAlertHitsJob, () => pruneAlertHits(context)),
  ];
}
