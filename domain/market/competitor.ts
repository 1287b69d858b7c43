import { z } from 'zod';
import { decimalSchema } from '../numbers';
import { awardSchema, supplierSchema } from './award';
import { coverageSchema } from './coverage';

/** The sources have no losing bids, so there is no win rate. */
const winTotalsSchema = z.object({
  /** Items won. */
  winCount: z.int(),
  totalValue: decimalSchema,
});

const competitorSchema = winTotalsSchema.extend({
  supplier: supplierSchema,
  /** The buyers' states, the most frequent first. */
  ufs: z.array(z.string()),
  /** Median discount from the buyer's estimate; null with under 3 estimates. */
  typicalDiscountPercent: z.number().nullable(),
  /** Newest first: 3 in a list, 20 on the supplier's page. */
  recentAwards: z.array(awardSchema),
});
export type Competitor = z.infer<typeof competitorSchema>;

/** The totals are those of all matching suppliers, listed or not. */
export const competitorListSchema = winTotalsSchema.extend({
  items: z.array(competitorSchema),
  supplierCount: z.int(),
  coverage: coverageSchema,
});
export type CompetitorList = z.infer<typeof competitorListSchema>;

/** Each breakdown is ordered by `winCount`. */
export const supplierProfileSchema = competitorSchema.extend({
  states: z.array(winTotalsSchema.extend({ uf: z.string() })),
  topBuyers: z.array(
    winTotalsSchema.extend({ name: z.string(), cnpj: z.string().nullable() }),
  ),
  topProducts: z.array(winTotalsSchema.extend({ name: z.string() })),
  coverage: coverageSchema,
});
export type SupplierProfile = z.infer<typeof supplierProfileSchema>;
