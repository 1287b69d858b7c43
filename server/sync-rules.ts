import { checkPlanLimits } from './features/billing';
import {
  companyHandler,
  memberHandler,
  requireMembership,
} from './features/companies';
import { cardHandler } from './features/funnel';
import { userSettingsHandler } from './features/settings';
import type { SyncRules } from './features/sync';

export function createSyncRules(): SyncRules {
  return {
    handlers: [cardHandler, companyHandler, memberHandler, userSettingsHandler],
    requireMembership,
    writeGuards: [checkPlanLimits],
  };
}
