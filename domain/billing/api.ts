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
  invalidReceipt: defineProblem(
    'invalid_receipt',
    422,
    'A loja não confirmou esta compra.',
  ),
  purchaseOfOtherAccount: defineProblem(
    'purchase_of_other_account',
    409,
    'Esta compra pertence a outra conta. Entre com o e-mail que você usou ao assinar.',
  ),
  storeUnavailable: defineProblem(
    'store_unavailable',
    503,
    'As compras estão indisponíveis no momento.',
  ),
} as const;

const entitlementsSchema = z.object({
  /** The caller's own subscription. Null if they never had one. */
  subscription: subscriptionSchema.nullable(),
  companies: z.array(z.object({ id: z.uuid(), status: planStatusSchema })),
  /** The stores whose purchases this server can verify. */
  availableStores: z.array(
    z.object({ name: storeNameSchema, listingUrl: z.string() }),
  ),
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

export const verifyPurchaseEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/me/purchases',
  summary: 'Verify a purchase with its store and record the subscription',
  access: 'user',
  body: z.object({
    store: storeNameSchema,
    /** Apple's signed transaction or Google's purchase token. */
    receipt: z.string().min(1).max(20_000),
  }),
  response: z.object({
    status: z.enum(['active', 'grace', 'expired', 'pending']),
  }),
  problems: [
    billingProblems.invalidReceipt,
    billingProblems.purchaseOfOtherAccount,
    billingProblems.storeUnavailable,
  ],
});

export const appStoreNotificationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/store-notifications/app-store',
  summary: 'Receive an App Store Server Notification V2, signed by Apple',
  access: 'public',
  body: z.object({ signedPayload: z.string().max(100_000) }),
  problems: [billingProblems.storeUnavailable],
});

export const googlePlayNotificationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/store-notifications/google-play',
  summary: "Receive a Google Play notification, with Pub/Sub's Bearer token",
  access: 'public',
  body: z.object({
    message: z.object({
      messageId: z.string().regex(/^[\w-]{1,100}$/),
      data: z.string().max(20_000),
    }),
  }),
  problems: [billingProblems.storeUnavailable],
});
