import { planSchema, storeNameSchema } from '@tender-finder/domain/billing';
import { z } from 'zod';

/** On the API's origin, the only one that the exported web app may call. */
export const STOREFRONT_PATH = '/dev/store';

export const orderSchema = z.object({
  store: storeNameSchema,
  plan: planSchema,
  accountId: z.uuid(),
});
export type Order = z.infer<typeof orderSchema>;

export interface Sale {
  purchaseId: string;
  receipt: string;
}
