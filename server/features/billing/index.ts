export {
  checkPlanLimits,
  isCompanyPaid,
  requireSubscription,
} from './company-plan';
export { createBillingJobHandlers } from './jobs';
export { findPaidCompanyIds } from './paid-companies';
export { createBillingRoutes } from './routes';
export {
  appStoreSettingsSchema,
  googlePlaySettingsSchema,
} from './store-settings';
export { createStores, type Stores } from './stores';
export { findSubscription } from './subscription-queries';
export type * from './tables';
