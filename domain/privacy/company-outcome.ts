import { z } from 'zod';
import type { Role } from '../companies';
import { isLastAdmin } from '../teams';

/** `needs_choice`: the user must name a successor or choose to delete the company. */
export const companyOutcomeSchema = z.enum(['deleted', 'kept', 'needs_choice']);
export type CompanyOutcome = z.infer<typeof companyOutcomeSchema>;

/** What deleting the account of `userId` does to a company with these members. */
export function getCompanyOutcome(
  members: readonly { id: string; role: Role }[],
  userId: string,
): CompanyOutcome {
  if (members.every(({ id }) => id === userId)) return 'deleted';
  return isLastAdmin(members, userId) ? 'needs_choice' : 'kept';
}
