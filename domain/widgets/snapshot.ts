import { addDays, fromBrasiliaTime, SECOND_MS, toBrasiliaDate } from '../time';
import {
  buildDeadlinesContent,
  buildOpportunitiesContent,
  WIDGET_TITLES,
  type WidgetContent,
  type WidgetData,
  type WidgetName,
} from './content';

const TIMELINE_DAYS = 14;
// iOS gives a widget little memory, and renders every entry in advance.
const MAX_TIMELINE_LENGTH = 40;

interface WidgetTimelineEntry {
  startsAtMs: number;
  content: WidgetContent;
}

/** What each widget shows from now on, so that it stays right while the app is closed. */
export type WidgetSnapshot = Record<WidgetName, WidgetTimelineEntry[]>;

const NOTICES = {
  signedOut: { message: 'Entre no app para ver aqui.', path: '/entrar' },
  noCompany: {
    message: 'Cadastre sua empresa para começar.',
    path: '/empresa/nova',
  },
  freePlan: {
    message: 'Os widgets fazem parte da assinatura. Toque para ver os planos.',
    path: '/planos?reason=widgets',
  },
  outdated: { message: 'Abra o app para atualizar.', path: '/buscar' },
};

export type WidgetNotice = keyof typeof NOTICES;

function buildNoticeEntry(
  name: WidgetName,
  notice: WidgetNotice,
  startsAtMs: number,
): WidgetTimelineEntry {
  return {
    startsAtMs,
    content: {
      title: WIDGET_TITLES[name],
      summary: '',
      rows: [],
      ...NOTICES[notice],
    },
  };
}

/** Now, each coming midnight, and the second after each closing. */
function listChangeTimesMs(
  closingTimes: (string | null)[],
  now: Date,
): number[] {
  const getMidnightMs = (dayOffset: number): number =>
    fromBrasiliaTime(addDays(toBrasiliaDate(now), dayOffset)).getTime();
  const midnightsMs = Array.from({ length: TIMELINE_DAYS }, (_, index) =>
    getMidnightMs(index + 1),
  );
  const endMs = getMidnightMs(TIMELINE_DAYS);
  const closingsMs = closingTimes
    .flatMap((instant) => (instant ? Date.parse(instant) + SECOND_MS : []))
    .filter((timeMs) => timeMs > now.getTime() && timeMs < endMs);
  return [...new Set([now.getTime(), ...midnightsMs, ...closingsMs])]
    .sort((left, right) => left - right)
    .slice(0, MAX_TIMELINE_LENGTH);
}

/** The last entry asks for a refresh, since nothing after it is known. */
function buildTimeline(
  name: WidgetName,
  timesMs: number[],
  buildContent: (time: Date) => WidgetContent,
): WidgetTimelineEntry[] {
  return timesMs.map((startsAtMs, index) =>
    index === timesMs.length - 1
      ? buildNoticeEntry(name, 'outdated', startsAtMs)
      : { startsAtMs, content: buildContent(new Date(startsAtMs)) },
  );
}

export function buildWidgetSnapshot(
  source: WidgetData | WidgetNotice,
  now: Date,
): WidgetSnapshot {
  if (typeof source === 'string') {
    return {
      Deadlines: [buildNoticeEntry('Deadlines', source, now.getTime())],
      Opportunities: [buildNoticeEntry('Opportunities', source, now.getTime())],
    };
  }
  const deadlineTimesMs = listChangeTimesMs(
    source.deadlines.map(({ dueAt }) => dueAt),
    now,
  );
  const hitTimesMs = listChangeTimesMs(
    source.newestHits.map(({ tender }) => tender.proposalCloseAt),
    now,
  );
  return {
    Deadlines: buildTimeline('Deadlines', deadlineTimesMs, (time) =>
      buildDeadlinesContent(source, time),
    ),
    Opportunities: buildTimeline('Opportunities', hitTimesMs, (time) =>
      buildOpportunitiesContent(source, time),
    ),
  };
}

export function getCurrentContent(
  snapshot: WidgetSnapshot | undefined,
  name: WidgetName,
  now: Date,
): WidgetContent {
  const timeline = snapshot?.[name] ?? [];
  const startedEntries = timeline.filter(
    ({ startsAtMs }) => startsAtMs <= now.getTime(),
  );
  return (
    startedEntries.at(-1) ??
    timeline[0] ??
    buildNoticeEntry(name, 'outdated', 0)
  ).content;
}
