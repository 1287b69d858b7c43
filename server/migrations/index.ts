import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import { createRunnerOptions, type WorkerDependencies } from '../platform/jobs';
import { platformSql } from './001-platform';
import { accountsSql } from './002-accounts';
import { companiesSql } from './003-companies';
import { tendersSql } from './004-tenders';
import { billingSql } from './005-billing';
import { ingestSql } from './006-ingest';
import { searchSql } from './007-search';
import { catalogSql } from './008-catalog';
import { marketSql } from './009-market';
import { syncSql } from './010-sync';
import { settingsSql } from './011-settings';
import { funnelSql } from './012-funnel';
import { vaultSql } from './013-vault';
import { agendaSql } from './014-agenda';
import { declarationsSql } from './015-declarations';
import { calculatorSql } from './016-calculator';
import { teamsSql } from './017-teams';
import { privacySql } from './018-privacy';
import { notificationsSql } from './019-notifications';
import { remindersSql } from './020-reminders';
import { alertsSql } from './021-alerts';
import { changeWatchSql } from './022-change-watch';
import { productsSql } from './023-products';
import { bidsSql } from './024-bids';

/** Applied in name order. A released migration never changes: add a new one. */
const MIGRATION_SQL: Record<string, string> = {
  '001-platform': platformSql,
  '002-accounts': accountsSql,
  '003-companies': companiesSql,
  '004-tenders': tendersSql,
  '005-billing': billingSql,
  '006-ingest': ingestSql,
  '007-search': searchSql,
  '008-catalog': catalogSql,
  '009-market': marketSql,
  '010-sync': syncSql,
  '011-settings': settingsSql,
  '012-funnel': funnelSql,
  '013-vault': vaultSql,
  '014-agenda': agendaSql,
  '015-declarations': declarationsSql,
  '016-calculator': calculatorSql,
  '017-teams': teamsSql,
  '018-privacy': privacySql,
  '019-notifications': notificationsSql,
  '020-reminders': remindersSql,
  '021-alerts': alertsSql,
  '022-change-watch': changeWatchSql,
  '023-products': productsSql,
  '024-bids': bidsSql,
};

function createMigrations(): Record<string, Migration> {
  const migrations: Record<string, Migration> = {};
  for (const [name, statements] of Object.entries(MIGRATION_SQL)) {
    migrations[name] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

async function applyMigrations(
  dependencies: WorkerDependencies,
): Promise<void> {
  await runMigrations(createRunnerOptions(dependencies, []));
  const migrator = new Migrator({
    db: dependencies.db,
    provider: { getMigrations: () => Promise.resolve(createMigrations()) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}

/** Brings the job queue's schema and ours up to date, one process at a time. */
export async function migrateDatabase(
  dependencies: WorkerDependencies,
): Promise<void> {
  await dependencies.db.transaction().execute(async (lockHolder) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('migrations'))`.execute(
      lockHolder,
    );
    await applyMigrations(dependencies);
  });
}
