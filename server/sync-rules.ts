import { checkPlanLimits } from './features/billing';
import {
  companyHandler,
  memberHandler,
  requireMembership,
} from './features/companies';
import { cardHandler } from './features/funnel';
import { userSettingsHandler } from './features/settings';
import type { SyncRules } from './features/sync';
import { checklistSwitchHandler, documentHandler } from './features/vault';

export function createSyncRules(): SyncRules {
  return {
    handlers: [
      checklistSwitchHandler,
      documentHandler,
      cardHandler,
      companyHandler,
      memberHandler,
      userSettingsHandler,
    ],
    requireMembership,
    writeGuards: [checkPlanLimits],
  };
}
