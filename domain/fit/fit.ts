import { z } from 'zod';
import { instantSchema } from '../time';

export const FIT_PARTS = [
  'products',
  'region',
  'value',
  'modality',
  'documents',
] as const;
export type FitPart = (typeof FIT_PARTS)[number];

export const MAX_FIT_SCORE = 100;

export const fitScoreSchema = z.object({
  controlNumber: z.string(),
  score: z.int().min(0).max(MAX_FIT_SCORE),
  /** Without a match the score stands, and screens add a caption. */
  hasProductMatch: z.boolean(),
});
export type FitScore = z.infer<typeof fitScoreSchema>;

const fitReasonSchema = z.object({
  part: z.enum(FIT_PARTS),
  points: z.int(),
  maxPoints: z.int(),
  text: z.string(),
});
export type FitReason = z.infer<typeof fitReasonSchema>;

export const fitSchema = fitScoreSchema.extend({
  /** One for each of `FIT_PARTS`. Their points add up to `score`. */
  reasons: z.array(fitReasonSchema),
  /** The company's keywords and catalogue names that the tender buys. */
  matchedKeywords: z.array(z.string()),
  itemNumbers: z.array(z.int()),
  computedAt: instantSchema,
});
export type Fit = z.infer<typeof fitSchema>;

export type FitBand = 'green' | 'amber' | 'grey';

export function getFitBand(score: number): FitBand {
  if (score >= 70) return 'green';
  return score >= 40 ? 'amber' : 'grey';
}
