export {
  checkPlanLimits,
  getPlanStatus,
  isCompanyPaid,
  requireSubscription,
} from './company-plan';
export { createBillingRoutes } from './routes';
export { findSubscription } from './subscription-queries';
export type * from './tables';
