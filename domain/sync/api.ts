import { z } from 'zod';
import { companyParamsSchema, defineEndpoint } from '../api';
import { DAY_MS, instantSchema } from '../time';
import { mutationResultSchema } from './mutation';

export const MAX_MUTATIONS_PER_EXCHANGE = 50;

/** How long the server keeps an upload that no row refers to. */
export const UPLOAD_RETENTION_MS = 2 * DAY_MS;

/** `epoch` changes when the database is restored from a backup. */
const syncCursorSchema = z.object({
  epoch: z.string().max(100),
  version: z.int().min(0),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

const rowChangeSchema = z.object({
  entity: z.string(),
  rowId: z.string(),
  version: z.int(),
  updatedAt: instantSchema,
  updatedBy: z.string().nullable(),
  /** Null for a deleted row. */
  fields: z.record(z.string(), z.unknown()).nullable(),
});
export type RowChange = z.infer<typeof rowChangeSchema>;

const syncRequestSchema = z.object({
  cursor: syncCursorSchema.nullable().default(null),
  /** Each is validated on its own, so that a bad one does not block the rest. */
  mutations: z
    .array(z.looseObject({ id: z.uuid() }))
    .max(MAX_MUTATIONS_PER_EXCHANGE)
    .default([]),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const syncResponseSchema = z.object({
  results: z.array(mutationResultSchema),
  changes: z.array(rowChangeSchema),
  cursor: syncCursorSchema,
  /** The changes start from zero and replace every row that the device holds. */
  isReset: z.boolean(),
  more: z.boolean(),
  serverTime: instantSchema,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const syncCompanyEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies/:companyId/sync',
  summary: "Send queued edits and receive the company's changes",
  access: 'member',
  params: companyParamsSchema,
  body: syncRequestSchema,
  response: syncResponseSchema,
});

export const syncUserEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/me/sync',
  summary: "Send queued edits and receive the user's changes",
  access: 'user',
  body: syncRequestSchema,
  response: syncResponseSchema,
});
