import { sql } from 'kysely';
import { buildInsertSql } from '../../platform/bulk-insert';
import type { Database } from '../../platform/database';

/** Tells whether `storedRow` exists and has every value of `row`. */
export function hasSameFields<Row extends object>(
  storedRow: NoInfer<Row> | undefined,
  row: Row,
): boolean {
  const fields = Object.keys(row) as (keyof Row)[];
  return (
    storedRow !== undefined &&
    fields.every((field) => storedRow[field] === row[field])
  );
}

/** Rows must have equal fields and distinct keys. */
export async function upsertRows<Row extends object>(
  db: Database,
  table: 'tender' | 'tenderItem' | 'tenderAttachment',
  keyFields: (keyof Row & string)[],
  rows: Row[],
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]);
  await sql`
    ${buildInsertSql(table, rows)}
    ON CONFLICT (${sql.join(keyFields.map((field) => sql.ref(field)))})
    DO UPDATE SET (${sql.join(fields.map((field) => sql.ref(field)))}) =
      ROW(${sql.join(fields.map((field) => sql.ref(`excluded.${field}`)))})`.execute(
    db,
  );
}
