import { z } from 'zod';
import { instantSchema } from '../time';
import type { FieldValues, UntypedRow } from './entity';

export const mutationSchema = z.object({
  id: z.uuid(),
  deviceId: z.uuid(),
  entity: z.string(),
  rowId: z.uuid().toLowerCase(),
  op: z.enum(['create', 'update', 'delete']),
  /** Every field for a create; only the changed ones for an update. */
  fields: z.record(z.string(), z.unknown()).default({}),
  /** The row version that the user saw. */
  baseVersion: z.int().min(0),
  editedAt: instantSchema,
});
export type Mutation = z.infer<typeof mutationSchema>;

const refusalSchema = z.enum([
  'invalid',
  'forbidden',
  /** The row was deleted. */
  'gone',
  /** The row was merged into another, where these fields were already edited. */
  'conflict',
  'limit_reached',
  'subscription_required',
  'read_only',
  /** The entity's limit on any plan. */
  'cap_reached',
  /** An unexpected error. No receipt was stored, so the mutation can be resent. */
  'failed',
]);
export type Refusal = z.infer<typeof refusalSchema>;

export const mutationResultSchema = z.object({
  id: z.string(),
  /** `merged`: the create duplicated the row `survivorId`. */
  status: z.enum(['applied', 'merged', ...refusalSchema.options]),
  /** Fields that kept another edit's value. */
  lostFields: z.array(z.string()).optional(),
  survivorId: z.string().optional(),
});
export type MutationResult = z.infer<typeof mutationResultSchema>;

/** Applies an unconfirmed mutation to `rows`, as the server is expected to. */
export function replayMutation(
  rows: Map<string, UntypedRow>,
  mutation: Mutation,
  userId: string,
): void {
  const { op, rowId, fields, editedAt } = mutation;
  const row = rows.get(rowId);
  const edit = {
    ...fields,
    updatedAt: editedAt,
    updatedBy: userId,
    isPending: true,
  } as const;

  if (op === 'delete') rows.delete(rowId);
  if (op === 'create' && !row)
    rows.set(rowId, { ...edit, id: rowId, version: 0 });
  if (op === 'update' && row) rows.set(rowId, { ...row, ...edit });
}

/**
 * The fields that differ from `original`. A form passes the values it opened
 * with, so that saving cannot undo what a teammate changed in the meantime.
 */
export function pickChangedFields<Values extends FieldValues>(
  fields: Values,
  original: FieldValues,
): Partial<Values> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(original[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
