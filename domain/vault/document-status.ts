import { type CalendarDate, countDaysBetween } from '../time';
import type { DocumentFields } from './document';

const EXPIRY_WARNING_DAYS = 30;

export type DocumentStatus = 'valid' | 'expiring' | 'expired';

type Expirable = Pick<DocumentFields, 'expiresAt'>;

/** The expiry day itself is valid. */
export function isValidOn(
  { expiresAt }: Expirable,
  date: CalendarDate,
): boolean {
  return expiresAt === null || expiresAt >= date;
}

/** `lastClosingDate` is the latest closing day among the tracked tenders. */
export function getDocumentStatus(
  document: Expirable,
  today: CalendarDate,
  lastClosingDate: CalendarDate = today,
): DocumentStatus {
  if (document.expiresAt === null) return 'valid';
  if (!isValidOn(document, today)) return 'expired';
  const isExpiring =
    countDaysBetween(today, document.expiresAt) <= EXPIRY_WARNING_DAYS ||
    !isValidOn(document, lastClosingDate);
  return isExpiring ? 'expiring' : 'valid';
}

/** Earliest expiry first; documents that never expire come last. */
export function compareByExpiry(left: Expirable, right: Expirable): number {
  if (left.expiresAt === right.expiresAt) return 0;
  if (left.expiresAt === null) return 1;
  if (right.expiresAt === null) return -1;
  return left.expiresAt < right.expiresAt ? -1 : 1;
}
