import type { ServerDependencies } from '../server/dependencies';
import { createSampleAccount } from './sample-data/account';

/** Fills a new database. Later starts keep what the developer has changed. */
export async function seedDatabase(
  dependencies: ServerDependencies,
): Promise<void> {
  await createSampleAccount(dependencies);
}
