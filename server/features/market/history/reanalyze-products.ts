import type { Database } from '../../../platform/database';
import { analyzeProduct } from './analyze-product';
import { type AnalyzedProduct, insertLookups } from './store-products';
import { runHistoryTransaction } from './transaction';

const BATCH_SIZE = 500;

async function rewriteProducts(
  tx: Database,
  products: AnalyzedProduct[],
): Promise<void> {
  for (const product of products) {
    const { id, columns } = product;
    const { numUpdatedRows } = await tx
      .updateTable('awardedProduct')
      .set(columns)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await tx.deleteFrom('productLookup').where('productId', '=', id).execute();
    // The product may have been pruned since it was read.
    if (numUpdatedRows > 0) await insertLookups(tx, [product]);
  }
}

/** Rewrites the products that the analyser now reads differently. */
export async function reanalyzeProducts(
  db: Database,
  signal: AbortSignal,
): Promise<void> {
  let afterId: number | undefined = 0;
  while (afterId !== undefined) {
    signal.throwIfAborted();
    const rows = await db
      .selectFrom('awardedProduct')
      .select(['id', 'analysisHash'])
      .select(['description', 'unit', 'catalogCode'])
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    const changedProducts = rows.flatMap(({ id, analysisHash, ...product }) => {
      const analysis = analyzeProduct(product);
      const isCurrent = analysis.columns.analysisHash === analysisHash;
      return isCurrent ? [] : { ...analysis, id };
    });
    if (changedProducts.length > 0) {
      await runHistoryTransaction(db, (tx) =>
        rewriteProducts(tx, changedProducts),
      );
    }
    afterId = rows.at(-1)?.id;
  }
}
