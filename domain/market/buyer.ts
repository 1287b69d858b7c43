import { z } from 'zod';
import { decimalSchema } from '../numbers';
import { coverageSchema } from './coverage';

/** Source records are never rejected for their check digits. */
export const buyerCnpjSchema = z.string().regex(/^[0-9A-Z]{14}$/);

/** A public body and the tenders that it published in the last 12 months. */
const buyerSchema = z.object({
  cnpj: z.string(),
  name: z.string(),
  /** Where it buys most often. */
  uf: z.string(),
  city: z.string(),
  tenderCount: z.int(),
  /** Sum of the estimates, without the unknown and the absurd ones. */
  totalValue: decimalSchema,
});
export type Buyer = z.infer<typeof buyerSchema>;

export const buyerRankingSchema = z.object({
  items: z.array(buyerSchema),
  coverage: coverageSchema,
});
export type BuyerRanking = z.infer<typeof buyerRankingSchema>;

export const buyerProfileSchema = buyerSchema.extend({
  coverage: coverageSchema,
});
export type BuyerProfile = z.infer<typeof buyerProfileSchema>;
