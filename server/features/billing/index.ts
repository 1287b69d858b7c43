export { requireSubscription } from './require-subscription';
export type * from './tables';
