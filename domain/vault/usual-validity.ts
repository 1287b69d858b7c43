import { addDays, type CalendarDate, getDateParts } from '../time';
import type { DocumentType } from './document-types';

const USUAL_VALIDITY_DAYS: Partial<Record<DocumentType, number>> = {
  federal_cnd: 180,
  cndt: 180,
  // Thirty days, counting the first.
  fgts_crf: 29,
  // The law sets none and courts often print none. Notices commonly ask for this.
  bankruptcy: 30,
};

const TYPES_WITHOUT_EXPIRY: DocumentType[] = [
  'articles',
  'ccmei',
  'cnpj_card',
  'technical_certificate',
];

export function isUsuallyPermanent(type: DocumentType): boolean {
  return TYPES_WITHOUT_EXPIRY.includes(type);
}

/** Only a suggestion: the printed date always wins. */
export function suggestExpiryDate(
  type: DocumentType,
  issuedAt: CalendarDate,
): CalendarDate | undefined {
  // Some notices want the next balance sheet from 30 April.
  if (type === 'balance_sheet')
    return `${getDateParts(issuedAt).year + 1}-04-30`;
  const dayCount = USUAL_VALIDITY_DAYS[type];
  return dayCount === undefined ? undefined : addDays(issuedAt, dayCount);
}
