import { z } from 'zod';
import type { Card } from '../funnel';
import { defineEntity } from '../sync';
import {
  type Tender,
  type TenderAttachment,
  tenderStatusSchema,
} from '../tenders';
import { truncateText } from '../text';
import { instantSchema } from '../time';

const MAX_ATTACHMENT_TITLE_LENGTH = 80;

const watchedChangeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('status'),
    before: tenderStatusSchema,
    after: tenderStatusSchema,
  }),
  z.object({
    kind: z.literal('closing'),
    before: instantSchema.nullable(),
    after: instantSchema.nullable(),
  }),
  z.object({
    kind: z.literal('attachments'),
    firstTitle: z.string(),
    count: z.int(),
  }),
]);
export type WatchedChange = z.infer<typeof watchedChangeSchema>;

/** What one reading of the source found changed in a tender. */
export const changeEventSchema = z.object({
  id: z.uuid(),
  detectedAt: instantSchema,
  /** The most important first. */
  changes: z.array(watchedChangeSchema),
});
export type ChangeEvent = z.infer<typeof changeEventSchema>;

/** What changed in a card's tender, under the card's id. Devices only read it. */
export const changeHistoryEntity = defineEntity({
  name: 'changeHistory',
  scopeKind: 'company',
  fieldsSchema: z.object({
    /** Newest first. */
    events: z.array(changeEventSchema),
  }),
  label: 'Mudanças na licitação',
  fieldLabels: { events: 'mudanças' },
});

type WatchedFields = Pick<Tender, 'status' | 'proposalCloseAt'>;

export function detectChanges({
  before,
  after,
  newAttachments,
}: {
  before: WatchedFields;
  after: WatchedFields;
  newAttachments: readonly Pick<TenderAttachment, 'title'>[];
}): WatchedChange[] {
  const changes: WatchedChange[] = [];
  if (before.status !== after.status)
    changes.push({
      kind: 'status',
      before: before.status,
      after: after.status,
    });
  if (before.proposalCloseAt !== after.proposalCloseAt)
    changes.push({
      kind: 'closing',
      before: before.proposalCloseAt,
      after: after.proposalCloseAt,
    });
  const [firstAttachment] = newAttachments;
  if (firstAttachment) {
    changes.push({
      kind: 'attachments',
      firstTitle: truncateText(
        firstAttachment.title,
        MAX_ATTACHMENT_TITLE_LENGTH,
      ),
      count: newAttachments.length,
    });
  }
  return changes;
}

/** Whether the team is notified of changes. A won tender can still be annulled. */
export function isCardWatched({ placement }: Pick<Card, 'placement'>): boolean {
  return placement.column !== 'lost' && placement.column !== 'dropped';
}
