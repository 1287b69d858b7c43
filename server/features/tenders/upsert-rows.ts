import { sql } from 'kysely';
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

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * Sends all rows as one JSON parameter: a `VALUES` list is slower to build and
 * is limited to 65,535 parameters. Rows must have equal fields and distinct keys.
 */
export async function upsertRows<Row extends object>(
  db: Database,
  table: 'tender' | 'tenderItem' | 'tenderAttachment',
  keyFields: (keyof Row & string)[],
  rows: Row[],
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]) as (keyof Row & string)[];
  const columnNames = fields.map(
    (field) => [field, toColumnName(field)] as const,
  );
  const records = rows.map((row) =>
    Object.fromEntries(
      columnNames.map(([field, columnName]) => [columnName, row[field]]),
    ),
  );
  const columns = sql.join(fields.map((field) => sql.ref(field)));
  await sql`
    INSERT INTO ${sql.table(table)} (${columns})
    SELECT ${columns}
    FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)})
    ON CONFLICT (${sql.join(keyFields.map((field) => sql.ref(field)))})
    DO UPDATE SET (${columns}) =
      ROW(${sql.join(fields.map((field) => sql.ref(`excluded.${field}`)))})`.execute(
    db,
  );
}
