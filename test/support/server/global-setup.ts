import { systemClock } from '@tender-finder/domain/time';
import type { TestProject } from 'vitest/node';
import { createDatabaseIfAbsent, dropDatabase } from '../../../dev/postgres';
import { readConfig } from '../../../server/config';
import { createDependencies } from '../../../server/dependencies';
import { migrateDatabase } from '../../../server/migrations';
import { buildTestSettings } from './test-settings';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test server clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = `tender_finder_template_${process.pid}`;
  await dropDatabase(databaseName);
  const settings = buildTestSettings({
    DATABASE_URL: await createDatabaseIfAbsent(databaseName),
  });
  const dependencies = createDependencies(readConfig(settings), systemClock);
  await migrateDatabase(dependencies);
  await dependencies.close();
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
