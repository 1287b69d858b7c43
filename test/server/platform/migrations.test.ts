import { systemClock } from '@tender-finder/domain/time';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase } from '../../../dev/postgres';
import { readConfig } from '../../../server/config';
import { createDependencies } from '../../../server/dependencies';
import { migrateDatabase } from '../../../server/migrations';
import { buildTestSettings } from '../../support/server/test-settings';

test('four processes can migrate an empty database at once', async () => {
  const databaseName = `tender_finder_migration_${process.pid}`;
  const config = readConfig(
    buildTestSettings({
      DATABASE_URL: await createDatabaseIfAbsent(databaseName),
    }),
  );
  const processes = Array.from({ length: 4 }, () =>
    createDependencies(config, systemClock),
  );
  onTestFinished(async () => {
    await Promise.all(processes.map((dependencies) => dependencies.close()));
    await dropDatabase(databaseName);
  });

  const results = await Promise.allSettled(processes.map(migrateDatabase));

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});
