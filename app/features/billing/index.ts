export { BillingContext } from './billing-context';
export { type BillingStores, createBillingStores } from './billing-stores';
export { PaidGate } from './paid-gate';
export { billingScreens } from './screens';
export { useEntitlement } from './use-entitlement';
