import { z } from 'zod';
import { companyParamsSchema, defineEndpoint, defineProblem } from '../api';
import {
  planStatusSchema,
  storeNameSchema,
  subscriptionSchema,
} from './subscription';

export const billingProblems = {
  overFreeLimits: defineProblem(
    'over_free_limits',
    409,
    'Os dados da empresa ainda passam dos limites do plano gratuito.',
  ),
} as const;

const entitlementsSchema = z.object({
  /** The caller's own subscription. Null if they never had one. */
  subscription: subscriptionSchema.nullable(),
  companies: z.array(z.object({ id: z.uuid(), status: planStatusSchema })),
  /** The stores whose purchases this server can verify. */
  availableStores: z.array(storeNameSchema),
});
export type Entitlements = z.infer<typeof entitlementsSchema>;

export const getEntitlementsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/me/entitlements',
  summary:
    "Get the caller's subscription and the plan of each of their companies",
  access: 'user',
  response: entitlementsSchema,
});

export const chooseFreePlanEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies/:companyId/free-plan',
  summary: 'Return an expired company to the free plan',
  access: 'admin',
  params: companyParamsSchema,
  problems: [billingProblems.overFreeLimits],
});
