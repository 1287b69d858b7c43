import { type Card, isCardActive } from '../funnel';
import { isTenderOpen } from '../tenders';
import {
  addDays,
  type CalendarDate,
  fromBrasiliaTime,
  type Instant,
  toBrasiliaDate,
} from '../time';
import { isValidOn, type VaultDocument } from '../vault';
import { findChallengeDeadline } from './challenge-dates';
import type { ReminderFields } from './reminder';

/** After this, an expired document is left to the vault and the checklist. */
const EXPIRED_DOCUMENT_VISIBLE_DAYS = 30;

export type DeadlineKind = 'closing' | 'challenge' | 'expiry' | 'reminder';

export interface Deadline {
  /** The same on every device and on the server, and kept when the date moves. */
  key: string;
  kind: DeadlineKind;
  /** The id of the card, document or reminder. */
  sourceId: string;
  title: string;
  description: string;
  /** In Brasília. */
  date: CalendarDate;
  /** Null when the deadline lasts the whole day. */
  dueAt: Instant | null;
  controlNumber: string | null;
}

type SourceCard = Pick<Card, 'id' | 'controlNumber' | 'placement' | 'tender'>;
type SourceDocument = Pick<
  VaultDocument,
  'id' | 'type' | 'title' | 'issuer' | 'expiresAt'
>;
type SourceReminder = ReminderFields & { id: string };

export interface AgendaSources {
  cards: readonly SourceCard[];
  documents: readonly SourceDocument[];
  reminders: readonly SourceReminder[];
}

function createDeadline(fields: Omit<Deadline, 'key'>): Deadline {
  return { key: `${fields.kind}:${fields.sourceId}`, ...fields };
}

function listCardDeadlines(card: SourceCard, now: Date): Deadline[] {
  const { id, controlNumber, tender } = card;
  if (
    !tender.proposalCloseAt ||
    !isCardActive(card) ||
    !isTenderOpen(tender, now)
  )
    return [];
  const source = { sourceId: id, title: tender.summary, controlNumber };
  const closing = createDeadline({
    ...source,
    kind: 'closing',
    description: tender.buyerName,
    date: toBrasiliaDate(tender.proposalCloseAt),
    dueAt: tender.proposalCloseAt,
  });
  const challenge = findChallengeDeadline(tender, toBrasiliaDate(now));
  if (!challenge) return [closing];
  return [
    closing,
    createDeadline({
      ...source,
      kind: 'challenge',
      description: `${tender.buyerName} · ${challenge.description}`,
      date: challenge.date,
      dueAt: null,
    }),
  ];
}

function hasValidReplacement(
  document: SourceDocument,
  documents: readonly SourceDocument[],
  today: CalendarDate,
): boolean {
  return documents.some(
    (other) =>
      isValidOn(other, today) &&
      other.type === document.type &&
      other.title === document.title &&
      other.issuer === document.issuer,
  );
}

function listExpiries(
  documents: readonly SourceDocument[],
  today: CalendarDate,
): Deadline[] {
  const earliestDate = addDays(today, -EXPIRED_DOCUMENT_VISIBLE_DAYS);
  return documents.flatMap((document) => {
    const { id, title, issuer, expiresAt } = document;
    if (expiresAt === null || expiresAt < earliestDate) return [];
    if (expiresAt < today && hasValidReplacement(document, documents, today))
      return [];
    return createDeadline({
      kind: 'expiry',
      sourceId: id,
      title,
      description: issuer,
      date: expiresAt,
      dueAt: null,
      controlNumber: null,
    });
  });
}

function listReminderDeadlines({
  reminders,
  cards,
}: AgendaSources): Deadline[] {
  const summaries = new Map<string | null, string>(
    cards.map(({ controlNumber, tender }) => [controlNumber, tender.summary]),
  );
  return reminders
    .filter(({ done }) => !done)
    .map(({ id, title, dueAt, linkedControlNumber }) =>
      createDeadline({
        kind: 'reminder',
        sourceId: id,
        title,
        description: summaries.get(linkedControlNumber) ?? '',
        date: toBrasiliaDate(dueAt),
        dueAt,
        controlNumber: linkedControlNumber,
      }),
    );
}

/** Everything that is ahead or overdue at `now`, in no particular order. */
export function listDeadlines(sources: AgendaSources, now: Date): Deadline[] {
  return [
    ...sources.cards.flatMap((card) => listCardDeadlines(card, now)),
    ...listExpiries(sources.documents, toBrasiliaDate(now)),
    ...listReminderDeadlines(sources),
  ];
}

export function isOverdue({ date, dueAt }: Deadline, now: Date): boolean {
  return dueAt ? new Date(dueAt) < now : date < toBrasiliaDate(now);
}

/** Chronological order. A deadline that lasts all day ends after that day's others. */
export function compareDeadlines(left: Deadline, right: Deadline): number {
  const getEndMs = ({ date, dueAt }: Deadline): number =>
    dueAt ? Date.parse(dueAt) : fromBrasiliaTime(date, '23:59:59').getTime();
  return getEndMs(left) - getEndMs(right);
}
