import { sql } from 'kysely';
import { buildInsertSql } from '../../platform/bulk-insert';
import type { Database } from '../../platform/database';
import type { CountedCatalogEntry } from './tables';
import { splitWords } from './words';

/** A `tsvector` in which the name's first word has weight A. */
function buildWordVector({ name, description }: CountedCatalogEntry): string {
  return splitWords(`${name} ${description}`)
    .map((word, index) => `${word}:1${index === 0 ? 'A' : ''}`)
    .join(' ');
}

/**
 * `entries` must have distinct codes. The two catalogues number their entries
 * independently, so the busier of two that share a code keeps it.
 */
export async function storeCatalogEntries(
  db: Database,
  entries: CountedCatalogEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map((entry) => ({
    ...entry,
    words: buildWordVector(entry),
  }));
  await sql`
    ${buildInsertSql('catalogEntry', rows)}
    ON CONFLICT (code) DO UPDATE SET (name, description, kind, monthly_award_count, words) =
      (excluded.name, excluded.description, excluded.kind,
       excluded.monthly_award_count, excluded.words)
    WHERE excluded.monthly_award_count > catalog_entry.monthly_award_count`.execute(
    db,
  );
}
