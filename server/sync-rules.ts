import { reminderHandler } from './features/agenda';
import { alertProfileHandler } from './features/alerts';
import { attachBidRows, bidHandlers } from './features/bids';
import { checkPlanLimits } from './features/billing';
import { pricingRatesHandler } from './features/calculator';
import { changeHistoryHandler } from './features/change-watch';
import {
  companyHandler,
  memberHandler,
  requireMembership,
} from './features/companies';
import { legalDetailsHandler } from './features/declarations';
import { cardHandler } from './features/funnel';
import { itemChoiceHandler, productHandler } from './features/products';
import { userSettingsHandler } from './features/settings';
import type { SyncRules } from './features/sync';
import { checklistSwitchHandler, documentHandler } from './features/vault';

export function createSyncRules(): SyncRules {
  return {
    handlers: [
      alertProfileHandler,
      changeHistoryHandler,
      checklistSwitchHandler,
      documentHandler,
      attachBidRows(cardHandler),
      ...bidHandlers,
      companyHandler,
      memberHandler,
      reminderHandler,
      legalDetailsHandler,
      pricingRatesHandler,
      productHandler,
      itemChoiceHandler,
      userSettingsHandler,
    ],
    requireMembership,
    writeGuards: [checkPlanLimits],
  };
}
