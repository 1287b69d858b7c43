import type { Company } from '@tender-finder/domain/companies';
import type { Database } from '../../platform/database';
import { lockScope } from '../sync';
import { listCompanies } from './company-queries';

/** Locks the user's scope, then their companies in id order, and returns those that they still belong to. */
export async function lockUserCompanies(
  transaction: Database,
  userId: string,
): Promise<Company[]> {
  await lockScope(transaction, { kind: 'user', id: userId });
  const companies = await listCompanies(transaction, userId);
  for (const id of companies.map((company) => company.id).sort())
    await lockScope(transaction, { kind: 'company', id });
  return listCompanies(transaction, userId);
}
