import { isDatabaseOutage } from '../../platform/database';

/**
 * Stores `rows` together or, if that fails, one by one, so that a row that the
 * index or a listener cannot take never blocks the others. Throws when the
 * cause is not in a row: the database is down, or all of several rows fail.
 */
export async function storeIsolatingFailures<Row>(
  rows: Row[],
  storeRows: (rows: Row[]) => Promise<void>,
  rejectRow: (row: Row, error: unknown) => Promise<void>,
): Promise<void> {
  async function tryStoreRows(
    someRows: Row[],
  ): Promise<{ error: unknown } | undefined> {
    try {
      await storeRows(someRows);
      return undefined;
    } catch (error) {
      if (isDatabaseOutage(error)) throw error;
      return { error };
    }
  }

  if (rows.length === 0) return;
  const batchFailure = await tryStoreRows(rows);
  if (!batchFailure) return;

  let rejectedCount = 0;
  for (const row of rows) {
    const failure = await tryStoreRows([row]);
    if (!failure) continue;
    await rejectRow(row, failure.error);
    rejectedCount++;
  }
  if (rows.length > 1 && rejectedCount === rows.length)
    throw batchFailure.error;
}
