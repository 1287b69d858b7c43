import { createDatabase, createPool } from '../server/platform/database';
import { createLogger } from '../server/platform/log';
import { loadCorpusTenders } from './corpus';
import { importPastAwards } from './past-awards';

const [directory = '', instant = ''] = process.argv.slice(2);
const log = createLogger('warn');
const pool = createPool(
  { url: process.env.DATABASE_URL ?? '', poolSize: 2 },
  log,
);
const clock = { now: () => new Date(instant) };

await importPastAwards(
  { db: createDatabase(pool), clock, log },
  await loadCorpusTenders(directory, () => true),
);
await pool.end();
