import { planSchema, storeNameSchema } from '@tender-finder/domain/billing';
import { z } from 'zod';

/**
 * Among the API's paths: the exported web app may call no other origin, and its
 * service worker answers other pages itself.
 */
export const STOREFRONT_PATH = '/v1/dev/store';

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
