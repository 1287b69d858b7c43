import { z } from 'zod';
import { companyParamsSchema, defineEndpoint } from '../api';
import { matchedItemSchema, searchPageSchema, searchProblems } from '../search';
import { controlNumberSchema, tenderSchema } from '../tenders';
import { instantSchema } from '../time';
import { alertCriteriaSchema } from './alert-profile';

export const HIT_RETENTION_DAYS = 30;

const hitReasonSchema = z.object({
  alertProfileId: z.uuid(),
  profileName: z.string(),
  /** The keywords and catalogue names that the tender buys. Empty if the profile no longer has them. */
  keywords: z.array(z.string()),
});
export type HitReason = z.infer<typeof hitReasonSchema>;

/** An open tender in a company's inbox, listed once however many profiles it hit. */
const alertHitSchema = z.object({
  controlNumber: z.string(),
  /** `matchedItem` is null when only the object matched. */
  tender: tenderSchema.extend({ matchedItem: matchedItemSchema.nullable() }),
  reasons: z.array(hitReasonSchema),
  createdAt: instantSchema,
  /** By the caller: each member has their own read marks. */
  read: z.boolean(),
});
export type AlertHit = z.infer<typeof alertHitSchema>;

const inboxPageSchema = z.object({
  items: z.array(alertHitSchema),
  nextCursor: z.string().nullable(),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;

const alertSummarySchema = z.object({
  companyId: z.uuid(),
  unreadCount: z.int(),
  /** Keyed by profile id. Omits the profiles with no unread hit. */
  unreadCountByProfile: z.record(z.string(), z.int()),
  /** The three newest unread hits. */
  newestHits: z.array(alertHitSchema),
});
export type AlertSummary = z.infer<typeof alertSummarySchema>;

export const listAlertHitsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/companies/:companyId/alert-hits',
  summary: "List the open tenders that hit the company's alerts, newest first",
  access: 'member',
  params: companyParamsSchema,
  query: z.object({
    alertProfileId: z.uuid().optional(),
    limit: z.coerce.number<number>().int().min(1).max(100).default(20),
    cursor: z
      .string()
      .regex(/^\d{1,15}-\d{1,15}$/)
      .optional(),
  }),
  response: inboxPageSchema,
});

export const markAlertHitReadEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies/:companyId/alert-hits/read',
  summary: 'Mark one hit as read by the caller',
  access: 'member',
  params: companyParamsSchema,
  body: z.object({ controlNumber: controlNumberSchema }),
});

export const markAllAlertHitsReadEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies/:companyId/alert-hits/read-all',
  summary: 'Mark the hits created up to an instant as read by the caller',
  access: 'member',
  params: companyParamsSchema,
  body: z.object({
    /** The `createdAt` of the newest hit shown, so that later ones stay unread. */
    createdUntil: instantSchema,
    alertProfileId: z.uuid().optional(),
  }),
});

export const getAlertSummaryEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/me/alert-summary',
  summary: "Get the unread hits of each of the caller's companies",
  access: 'user',
  response: z.object({ items: z.array(alertSummarySchema) }),
});

export const previewAlertEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/alert-preview',
  summary: 'Count the open tenders that meet alert criteria, with the newest',
  access: 'user',
  body: alertCriteriaSchema,
  response: searchPageSchema.pick({ items: true, total: true }),
  problems: [searchProblems.timeout],
});
