import { z } from 'zod';
import { decimalSchema } from '../numbers';
import { instantSchema } from '../time';

/** PNCP keeps a tender `published` after it closes; see `isTenderOpen`. */
export const tenderStatusSchema = z.enum([
  'published',
  'suspended',
  'revoked',
  'annulled',
  'withdrawn',
]);
export type TenderStatus = z.infer<typeof tenderStatusSchema>;

export const tenderSchema = z.object({
  controlNumber: z.string(),
  /** The official text. Rows show `summarizeObject(object)`. */
  object: z.string(),
  /** The buyer's own number for the notice, such as `12/2027`. */
  noticeNumber: z.string().nullable(),
  processNumber: z.string().nullable(),
  modalityCode: z.int(),
  modalityName: z.string(),
  legalBasis: z.string().nullable(),
  buyerCnpj: z.string(),
  buyerName: z.string(),
  buyerUnit: z.string().nullable(),
  /** `uf` and `city` are empty when the source omits them. */
  uf: z.string(),
  city: z.string(),
  ibgeCityCode: z.string().nullable(),
  /** Null when the source says 0 or nothing. */
  estimatedValue: decimalSchema.nullable(),
  isValueSecret: z.boolean(),
  /** A likely typing error: shown with a warning and left out of sums. */
  isValueAbsurd: z.boolean(),
  publishedAt: instantSchema,
  proposalOpenAt: instantSchema.nullable(),
  proposalCloseAt: instantSchema.nullable(),
  status: tenderStatusSchema,
  /** The tender's page on PNCP. */
  sourceUrl: z.string(),
  /** The portal where bids are placed, when the buyer gave an HTTP(S) link. */
  originUrl: z.string().nullable(),
  /** Null until the items have been loaded from the source. */
  itemCount: z.int().nullable(),
  /** At least one item is exclusive to ME/EPP. */
  hasExclusiveItems: z.boolean(),
});
export type Tender = z.infer<typeof tenderSchema>;

export const tenderItemSchema = z.object({
  /** The source's item number: unique in the tender, but not 1 to n. */
  number: z.int(),
  description: z.string(),
  /** A code of the federal catalogue; buyers' own codes are dropped. */
  catalogCode: z.string().nullable(),
  quantity: decimalSchema,
  unit: z.string(),
  /** Null when the source says 0 or nothing. */
  estUnitValue: decimalSchema.nullable(),
  isValueSecret: z.boolean(),
  kind: z.enum(['goods', 'services']).nullable(),
  /** The ME/EPP benefit of LC 123 art. 48, if any. */
  benefit: z.enum(['exclusive', 'reserved_quota', 'subcontracting']).nullable(),
  status: z.enum(['in_progress', 'awarded', 'cancelled', 'no_bids', 'failed']),
  hasResult: z.boolean(),
});
export type TenderItem = z.infer<typeof tenderItemSchema>;

export const tenderAttachmentSchema = z.object({
  number: z.int(),
  title: z.string(),
  typeName: z.string(),
  url: z.string(),
  publishedAt: instantSchema.nullable(),
});
export type TenderAttachment = z.infer<typeof tenderAttachmentSchema>;

/** An item's lowest award. Null without a result, and for a caller with no subscribed company. */
const itemWinnerSchema = z.object({
  /** Also null when the winner is a person or a foreign supplier. */
  winnerCnpj: z.string().nullish(),
  winnerName: z.string().nullish(),
  awardedUnitValue: decimalSchema.nullish(),
});
export type ItemWinner = z.infer<typeof itemWinnerSchema>;

export const tenderDetailSchema = tenderSchema.extend({
  items: z.array(tenderItemSchema.extend(itemWinnerSchema.shape)),
  attachments: z.array(tenderAttachmentSchema),
});
export type TenderDetail = z.infer<typeof tenderDetailSchema>;

export function isTenderOpen(
  tender: Pick<Tender, 'status' | 'proposalCloseAt'>,
  now: Date,
): boolean {
  return (
    tender.status === 'published' &&
    tender.proposalCloseAt !== null &&
    new Date(tender.proposalCloseAt) > now
  );
}
