import { z } from 'zod';
import {
  createJobHandler,
  defineJob,
  type JobHandler,
} from '../../platform/jobs';
import { pruneTenderSwitches } from './checklist-switches';
import type { VaultContext } from './context';
import {
  eraseFilesJob,
  eraseReleasedFiles,
  releaseOrphanUploads,
} from './erase-files';

export const pruneVaultJob = defineJob({
  name: 'prune_vault',
  payloadSchema: z.object({}),
  schedule: '35 6 * * *',
});

export function createVaultJobHandlers(context: VaultContext): JobHandler[] {
  return [
    createJobHandler(eraseFilesJob, (_payload, { signal }) =>
      eraseReleasedFiles(context, signal),
    ),
    createJobHandler(pruneVaultJob, async () => {
      await releaseOrphanUploads(context);
      await pruneTenderSwitches(context);
    }),
  ];
}
