import type { ServerDependencies } from './dependencies';
import { createAccountJobHandlers } from './features/accounts';
import { createSyncJobHandlers } from './features/sync';
import type { JobHandler } from './platform/jobs';
import { createRateLimitJobHandlers } from './platform/rate-limit';

export function createJobHandlers(
  dependencies: ServerDependencies,
): JobHandler[] {
  return [
    ...createAccountJobHandlers(dependencies),
    ...createRateLimitJobHandlers(dependencies),
    ...createSyncJobHandlers(dependencies),
  ];
}
