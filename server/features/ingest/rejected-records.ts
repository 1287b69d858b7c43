import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database';

type RecordOrigin = Pick<
  Tables['ingestRejectedRecord'],
  'kind' | 'controlNumber'
>;

export async function rejectRecord(
  { db, clock, log }: Context,
  origin: RecordOrigin,
  record: unknown,
  reason: string,
): Promise<void> {
  const rejectedAt = clock.now();
  const digest = createHash('sha256')
    .update(JSON.stringify([origin, record]))
    .digest('hex');
  log.warn({ ...origin, digest, reason }, 'Set aside a PNCP record');
  await db
    .insertInto('ingestRejectedRecord')
    .values({
      ...origin,
      digest,
      record: JSON.stringify(record),
      reason,
      rejectedAt,
    })
    .onConflict((conflict) =>
      conflict.column('digest').doUpdateSet({ reason, rejectedAt }),
    )
    .execute();
}

/** Returns what `parseRecord` can read, and keeps the rest for an operator to inspect. */
export async function parseRecords<Parsed>(
  context: Context,
  origin: RecordOrigin,
  records: unknown[],
  parseRecord: (record: unknown) => Parsed,
): Promise<Parsed[]> {
  const parsedRecords: Parsed[] = [];
  for (const record of records) {
    try {
      parsedRecords.push(parseRecord(record));
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error;
      await rejectRecord(context, origin, record, z.prettifyError(error));
    }
  }
  return parsedRecords;
}
