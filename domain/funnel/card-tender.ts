import { z } from 'zod';
import {
  formatBuyerName,
  summarizeObject,
  type Tender,
  tenderSchema,
} from '../tenders';
import { truncateText } from '../text';

// These bounds let 5,000 cards fit in a browser's 5 MB of localStorage.
const MAX_SUMMARY_LENGTH = 120;
const MAX_BUYER_NAME_LENGTH = 70;

/**
 * What the funnel, the agenda and the checklist need of a tender while offline.
 * `summary` and `buyerName` are formatted for display.
 */
export const cardTenderSchema = tenderSchema
  .pick({
    buyerName: true,
    uf: true,
    modalityCode: true,
    legalBasis: true,
    estimatedValue: true,
    isValueSecret: true,
    isValueAbsurd: true,
    proposalCloseAt: true,
    status: true,
  })
  .extend({ summary: z.string() });
export type CardTender = z.infer<typeof cardTenderSchema>;

export function toCardTender(tender: Tender): CardTender {
  return {
    summary: truncateText(summarizeObject(tender.object), MAX_SUMMARY_LENGTH),
    buyerName: truncateText(
      formatBuyerName(tender.buyerName, tender.city),
      MAX_BUYER_NAME_LENGTH,
    ),
    uf: tender.uf,
    modalityCode: tender.modalityCode,
    legalBasis: tender.legalBasis,
    estimatedValue: tender.estimatedValue,
    isValueSecret: tender.isValueSecret,
    isValueAbsurd: tender.isValueAbsurd,
    proposalCloseAt: tender.proposalCloseAt,
    status: tender.status,
  };
}
