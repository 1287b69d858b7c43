import {
  buildAgendaEntries,
  describeEntry,
  isOverdue,
} from '@tender-finder/domain/agenda';
import {
  describeChange,
  isCardWatched,
} from '@tender-finder/domain/change-watch';
import {
  buildDeadlinePath,
  buildTenderPath,
  getNoticeKind,
} from '@tender-finder/domain/notifications';
import type { UserSettings } from '@tender-finder/domain/settings';
import {
  formatBuyerAndPlace,
  formatTenderValue,
  summarizeObject,
} from '@tender-finder/domain/tenders';
import {
  countDaysBetween,
  formatDateTime,
  type Instant,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import type { Context } from '../../platform/context';
import { countUnreadHits, listHits } from '../alerts';
import { listChangeHistories } from '../change-watch';
import { listCompanyCards } from '../funnel';
import { loadAgendaSources } from '../reminders';

const MAX_ENTRY_COUNT = 10;
const LOOKAHEAD_DAY_COUNT = 7;

export interface DigestEntry {
  title: string;
  details: string[];
  /** In the app. */
  path: string;
}

export interface DigestSection {
  kind: 'changes' | 'deadlines' | 'hits';
  /** Can exceed the length of `entries`. */
  totalCount: number;
  entries: DigestEntry[];
}

export interface DigestQuery {
  companyId: string;
  userId: string;
  notifPrefs: UserSettings['notifPrefs'];
  createdAfter: Instant;
  createdUntil: Instant;
}

function createSection(
  kind: DigestSection['kind'],
  entries: DigestEntry[],
): DigestSection {
  return {
    kind,
    totalCount: entries.length,
    entries: entries.slice(0, MAX_ENTRY_COUNT),
  };
}

async function collectHits(
  context: Context,
  query: DigestQuery,
): Promise<DigestSection> {
  const { unreadCount } = await countUnreadHits(context, query);
  const { items } = await listHits(
    context,
    { ...query, isUnreadOnly: true },
    { limit: MAX_ENTRY_COUNT },
  );
  const entries = items.map(({ tender, reasons }) => ({
    title: summarizeObject(tender.object),
    details: [
      `${formatBuyerAndPlace(tender)} · ${formatTenderValue(tender)}`,
      ...(tender.proposalCloseAt
        ? [`Propostas até ${formatDateTime(tender.proposalCloseAt)}`]
        : []),
      `Alerta: ${reasons.map(({ profileName }) => profileName).join('; ')}`,
    ],
    path: buildTenderPath(tender.controlNumber),
  }));
  return { kind: 'hits', totalCount: unreadCount, entries };
}

async function collectChanges(
  { db, clock }: Context,
  { companyId, createdAfter, createdUntil }: DigestQuery,
): Promise<DigestSection> {
  const histories = await listChangeHistories(db, companyId, createdAfter);
  const eventsByCard = new Map(
    histories.map(({ cardId, events }) => [cardId, events]),
  );
  const cards = await listCompanyCards(db, companyId, [...eventsByCard.keys()]);
  const entries = cards.filter(isCardWatched).map(({ id, tender }) => ({
    title: tender.summary,
    details: (eventsByCard.get(id) ?? [])
      .filter(
        ({ detectedAt }) =>
          detectedAt > createdAfter && detectedAt <= createdUntil,
      )
      .flatMap(({ changes }) =>
        changes.map((change) => describeChange(change, clock.now())),
      )
      .flatMap(({ headline, detail }) => [headline, ...detail.split('\n')]),
    path: `/funil?cardId=${id}`,
  }));
  return createSection(
    'changes',
    entries.filter(({ details }) => details.length > 0),
  );
}

async function collectDeadlines(
  { db, clock }: Context,
  { companyId, notifPrefs }: DigestQuery,
): Promise<DigestSection> {
  const now = clock.now();
  const getSources = await loadAgendaSources(db, [companyId], now);
  const entries = buildAgendaEntries(getSources(companyId), [], now)
    // Challenge dates are estimates, and would displace the closings.
    .filter(({ deadline }) => deadline.kind !== 'challenge')
    .filter(
      ({ deadline }) =>
        notifPrefs[getNoticeKind(deadline)] && !isOverdue(deadline, now),
    )
    .map((entry) => ({
      ...entry,
      daysBefore: countDaysBetween(toBrasiliaDate(now), entry.date),
    }))
    .filter(({ daysBefore }) => daysBefore <= LOOKAHEAD_DAY_COUNT)
    .map((entry) => ({
      title: entry.deadline.title,
      details: [describeEntry(entry, now)],
      path: buildDeadlinePath(entry.deadline),
    }));
  return createSection('deadlines', entries);
}

/** The sections that the user's toggles allow and that are not empty, most urgent first. */
export async function collectSections(
  context: Context,
  query: DigestQuery,
): Promise<DigestSection[]> {
  const sections: DigestSection[] = [];
  if (query.notifPrefs.deadlines)
    sections.push(await collectChanges(context, query));
  sections.push(await collectDeadlines(context, query));
  if (query.notifPrefs.alerts) sections.push(await collectHits(context, query));
  return sections.filter(({ entries }) => entries.length > 0);
}
