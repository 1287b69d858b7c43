import { createRequiredContext } from '../../platform/required-context';
import type { BillingStores } from './billing-stores';

export const [BillingContext, useBilling] =
  createRequiredContext<BillingStores>('BillingContext');
