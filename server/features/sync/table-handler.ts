import type { Entity, FieldValues } from '@tender-finder/domain/sync';
import { type Kysely, sql } from 'kysely';
import type { Database, Tables } from '../../platform/database';
import type { EntityHandler } from './entity-handler';

type TableHandler<E extends Entity> = Required<
  Pick<EntityHandler<E>, 'entity' | 'read' | 'create' | 'update' | 'delete'>
>;

type UntypedDatabase = Kysely<Record<string, FieldValues>>;

/** The table is chosen at run time, so the entity's schema stands in for column types. */
function eraseTableTypes(db: Database): UntypedDatabase {
  return db as unknown as UntypedDatabase;
}

/**
 * The handler for a table with one column per field and the primary key
 * `(company_id, id)` or `(user_id, id)`. `jsonFields` names its jsonb columns.
 */
export function createTableHandler<E extends Entity>(
  entity: E,
  table: keyof Tables,
  jsonFields: string[] = [],
): TableHandler<E> {
  const tableName: string = table;
  const scopeColumn = entity.scopeKind === 'company' ? 'companyId' : 'userId';
  const fieldNames = Object.keys({
    ...entity.fieldsSchema.shape,
    ...entity.derivedSchema?.shape,
  });

  function toColumns(fields: FieldValues): FieldValues {
    return Object.fromEntries(
      Object.entries(fields).map(([name, value]) => [
        name,
        jsonFields.includes(name) ? JSON.stringify(value) : value,
      ]),
    );
  }

  return {
    entity,
    read: (db, scopeId, rowIds) =>
      eraseTableTypes(db)
        .selectFrom(tableName)
        .select(['id', ...fieldNames])
        .where(scopeColumn, '=', scopeId)
        .where('id', '=', sql`ANY(${rowIds})`)
        .execute() as ReturnType<TableHandler<E>['read']>,
    async create({ db, scope }, rowId, fields) {
      await eraseTableTypes(db)
        .insertInto(tableName)
        .values({ ...toColumns(fields), id: rowId, [scopeColumn]: scope.id })
        .execute();
    },
    async update({ db, scope }, rowId, fields) {
      await eraseTableTypes(db)
        .updateTable(tableName)
        .set(toColumns(fields))
        .where(scopeColumn, '=', scope.id)
        .where('id', '=', rowId)
        .execute();
    },
    async delete({ db, scope }, rowId) {
      await eraseTableTypes(db)
        .deleteFrom(tableName)
        .where(scopeColumn, '=', scope.id)
        .where('id', '=', rowId)
        .execute();
    },
  };
}
