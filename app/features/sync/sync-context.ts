import { createRequiredContext } from '../../platform/required-context';
import type { SyncStore } from './sync-store';

export const [SyncContext, useSync] =
  createRequiredContext<SyncStore>('SyncContext');
