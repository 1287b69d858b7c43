import { z } from 'zod';
import { instantSchema } from '../time';

/** Each plan's name is also its product id in both stores. */
export const planSchema = z.enum(['m1', 'm3', 'm6', 'm12']);
export type Plan = z.infer<typeof planSchema>;

export const PLAN_MONTH_COUNTS: Record<Plan, number> = {
  m1: 1,
  m3: 3,
  m6: 6,
  m12: 12,
};

export const PLAN_NAMES: Record<Plan, string> = {
  m1: 'Mensal',
  m3: 'Trimestral',
  m6: 'Semestral',
  m12: 'Anual',
};

/** Completes "a cada". */
export function formatPlanPeriod(plan: Plan): string {
  return plan === 'm1' ? 'mês' : `${PLAN_MONTH_COUNTS[plan]} meses`;
}

export const storeNameSchema = z.enum(['app_store', 'google_play']);
export type StoreName = z.infer<typeof storeNameSchema>;

export const STORES: Record<
  StoreName,
  { locationPhrase: string; managementUrl: string }
> = {
  app_store: {
    locationPhrase: 'na App Store',
    managementUrl: 'https://apps.apple.com/account/subscriptions',
  },
  google_play: {
    locationPhrase: 'no Google Play',
    managementUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

/** `grace`: the store is retrying a failed renewal. `none`: the free plan. */
export const planStatusSchema = z.enum(['active', 'grace', 'expired', 'none']);
export type PlanStatus = z.infer<typeof planStatusSchema>;

export const subscriptionSchema = z.object({
  plan: planSchema,
  status: planStatusSchema.exclude(['none']),
  expiresAt: instantSchema,
  store: storeNameSchema,
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;
