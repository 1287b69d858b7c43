export { BillingContext } from './billing-context';
export { type BillingStores, createBillingStores } from './billing-stores';
export { PaidGate } from './paid-gate';
export { ReadOnlyBanner } from './read-only-banner';
export { billingScreens } from './screens';
export { SubscriptionRow } from './subscription-row';
export { useEntitlement } from './use-entitlement';
export { useManagementUrl } from './use-management-url';
export { usePaywallPrompt } from './use-paywall-prompt';
