import { checkPlanLimits } from './features/billing';
import {
  companyHandler,
  memberHandler,
  requireMembership,
} from './features/companies';
import { userSettingsHandler } from './features/settings';
import type { SyncRules } from './features/sync';

export function createSyncRules(): SyncRules {
  return {
    handlers: [companyHandler, memberHandler, userSettingsHandler],
    requireMembership,
    writeGuards: [checkPlanLimits],
  };
}
