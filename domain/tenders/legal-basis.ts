import type { Tender } from './tender';

/** State-owned companies buy under Lei 13.303, so Lei 14.133 does not apply to them (its art. 1 §1). */
export function isStateOwnedBuyer({
  legalBasis,
}: Pick<Tender, 'legalBasis'>): boolean {
  return /\b13\.?303\b/.test(legalBasis ?? '');
}
