import { type RawBuilder, sql } from 'kysely';
import type { Tables } from './database';

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * An `INSERT` that sends all rows as one JSON parameter: a `VALUES` list is
 * slower to build and is limited to 65,535 parameters. `rows` must not be
 * empty, and all must have the same fields.
 */
export function buildInsertSql<Row extends object>(
  table: keyof Tables,
  rows: Row[],
): RawBuilder<unknown> {
  const fields = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const columnNames = fields.map(
    (field) => [field, toColumnName(field)] as const,
  );
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const [field, columnName] of columnNames)
      record[columnName] = row[field];
    return record;
  });
  const columns = sql.join(fields.map((field) => sql.ref(field)));
  return sql`
    INSERT INTO ${sql.table(table)} (${columns})
    SELECT ${columns}
    FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)})`;
}
