import { randomUUID } from 'node:crypto';
import {
  MAX_PRODUCT_COUNT,
  planImport,
  productEntity,
  type ProductFields,
  productProblems,
} from '@tender-finder/domain/products';
import type { Scope } from '@tender-finder/domain/sync';
import { sql } from 'kysely';
import { buildInsertSql } from '../../platform/bulk-insert';
import type { Context } from '../../platform/context';
import { ProblemError } from '../../platform/http';
import { lockScope, publishChange } from '../sync';
import { listProducts } from './queries';

/** Saves all of `items` or none. Repeating it changes nothing. */
export function importProducts(
  context: Context,
  companyId: string,
  items: ProductFields[],
): Promise<{ createdCount: number; updatedCount: number }> {
  const scope: Scope = { kind: 'company', id: companyId };
  return context.db.transaction().execute(async (db) => {
    await lockScope(db, scope);
    const savedProducts = await listProducts(db, companyId);
    const steps = planImport(items, savedProducts).filter(
      ({ action }) => action !== 'keep',
    );
    const createdCount = steps.filter(
      ({ action }) => action === 'create',
    ).length;
    if (savedProducts.length + createdCount > MAX_PRODUCT_COUNT) {
      throw new ProblemError(
        productProblems.tooManyProducts,
        `${savedProducts.length} saved and ${createdCount} new products exceed ${MAX_PRODUCT_COUNT}`,
      );
    }

    const rows = steps.map((step) => ({
      companyId,
      id: step.action === 'create' ? randomUUID() : step.saved.id,
      ...step.fields,
    }));
    if (rows.length > 0) {
      await sql`
        ${buildInsertSql('product', rows)}
        ON CONFLICT (company_id, id) DO UPDATE SET
          name = excluded.name, unit = excluded.unit, unit_cost = excluded.unit_cost,
          brand = excluded.brand, code = excluded.code`.execute(db);
      await publishChange(
        { ...context, db },
        { scope, entity: productEntity, rowIds: rows.map(({ id }) => id) },
      );
    }
    return { createdCount, updatedCount: rows.length - createdCount };
  });
}

export function deleteProducts(
  context: Context,
  companyId: string,
): Promise<void> {
  const scope: Scope = { kind: 'company', id: companyId };
  return context.db.transaction().execute(async (db) => {
    await lockScope(db, scope);
    const rows = await db
      .deleteFrom('product')
      .where('companyId', '=', companyId)
      .returning('id')
      .execute();
    const rowIds = rows.map(({ id }) => id);
    await publishChange(
      { ...context, db },
      { scope, entity: productEntity, rowIds, isDeleted: true },
    );
  });
}
