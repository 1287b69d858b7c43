import { type Deadline, isOverdue } from '../agenda';
import type { AlertHit } from '../alerts';
import {
  buildCompanyLink,
  buildDeadlinePath,
  buildTenderPath,
} from '../notifications';
import { formatCount } from '../numbers';
import { formatTenderValue, isTenderOpen, summarizeObject } from '../tenders';
import {
  countDaysBetween,
  formatShortDate,
  toBrasiliaDate,
  toBrasiliaTime,
} from '../time';

const MAX_ROW_COUNT = 3;

export const WIDGET_TITLES = {
  Deadlines: 'Prazos',
  Opportunities: 'Oportunidades',
};
export type WidgetName = keyof typeof WIDGET_TITLES;
export const WIDGET_NAMES = Object.keys(WIDGET_TITLES) as WidgetName[];

interface WidgetRow {
  title: string;
  detail: string;
  isUrgent: boolean;
  /** The screen that a tap opens. */
  path: string;
}

/** What one widget draws. It holds no null, which iOS's shared store refuses. */
export interface WidgetContent {
  title: string;
  /** Shown beside the title. */
  summary: string;
  rows: WidgetRow[];
  /** Shown when there are no rows. */
  message: string;
  path: string;
}

export interface WidgetData {
  companyId: string;
  /** The app's lock is on: dates and counts only, without titles. */
  isLocked: boolean;
  /** In chronological order. */
  deadlines: Deadline[];
  unreadCount: number;
  newestHits: AlertHit[];
}

const RELATIVE_DAY_NAMES = ['hoje', 'amanhã'];

function buildDeadlineRow(
  deadline: Deadline,
  data: WidgetData,
  now: Date,
): WidgetRow {
  const today = toBrasiliaDate(now);
  const relativeDay =
    RELATIVE_DAY_NAMES[countDaysBetween(today, deadline.date)];
  const day = relativeDay ?? formatShortDate(deadline.date, today);
  const genericTitle = deadline.kind === 'expiry' ? 'Documento' : 'Licitação';
  return {
    title: data.isLocked ? genericTitle : deadline.title,
    detail: deadline.dueAt
      ? `${day}, ${toBrasiliaTime(deadline.dueAt)}`
      : `vence ${day}`,
    isUrgent: relativeDay !== undefined,
    path: buildCompanyLink(buildDeadlinePath(deadline), data.companyId),
  };
}

export function buildDeadlinesContent(
  data: WidgetData,
  now: Date,
): WidgetContent {
  const rows = data.deadlines
    .filter(
      (deadline) =>
        ['closing', 'expiry'].includes(deadline.kind) &&
        !isOverdue(deadline, now),
    )
    .slice(0, MAX_ROW_COUNT)
    .map((deadline) => buildDeadlineRow(deadline, data, now));
  return {
    title: WIDGET_TITLES.Deadlines,
    summary: rows.length > 0 ? 'horário de Brasília' : '',
    rows,
    message: 'Nenhum prazo à vista. Acompanhe uma licitação para vê-la aqui.',
    path: buildCompanyLink('/agenda', data.companyId),
  };
}

export function buildOpportunitiesContent(
  data: WidgetData,
  now: Date,
): WidgetContent {
  const openHits = data.newestHits.filter(({ tender }) =>
    isTenderOpen(tender, now),
  );
  const unreadCount =
    data.unreadCount - (data.newestHits.length - openHits.length);
  const rows = openHits
    .slice(0, MAX_ROW_COUNT)
    .map(({ controlNumber, tender }) => ({
      title: summarizeObject(tender.object),
      detail: formatTenderValue(tender),
      isUrgent: false,
      path: buildCompanyLink(buildTenderPath(controlNumber), data.companyId),
    }));
  return {
    title: WIDGET_TITLES.Opportunities,
    summary: unreadCount > 0 ? formatCount(unreadCount, 'nova', 'novas') : '',
    rows: data.isLocked ? [] : rows,
    message:
      unreadCount > 0
        ? 'Abra o app para ver as licitações.'
        : 'Nenhuma licitação nova nos seus alertas.',
    path: buildCompanyLink('/alertas', data.companyId),
  };
}
