import type { ServerDependencies } from '../server/dependencies';
import { createSampleAccount } from './sample-data/account';
import { createSampleProducts } from './sample-data/company-products';
import { createSampleCompanyRows } from './sample-data/company-rows';
import { createSampleDevices } from './sample-data/devices';
import { createSampleDocuments } from './sample-data/documents';

/** Fills a new database. Later starts keep what the developer has changed. */
export async function seedDatabase(
  dependencies: ServerDependencies,
): Promise<void> {
  const account = await createSampleAccount(dependencies);
  if (!account) return;
  await createSampleCompanyRows(dependencies, account);
  await createSampleProducts(dependencies, account.companyId);
  await createSampleDevices(dependencies, account.userId);
  await createSampleDocuments(dependencies, account.companyId);
}
