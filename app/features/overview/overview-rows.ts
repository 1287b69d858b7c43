import {
  type AgendaSources,
  compareDeadlines,
  type Deadline,
  DEADLINE_KIND_LABELS,
  isOverdue,
  listDeadlines,
} from '@tender-finder/domain/agenda';
import type { AlertSummary } from '@tender-finder/domain/alerts';
import type { Company } from '@tender-finder/domain/companies';
import {
  buildCompanyLink,
  buildDeadlinePath,
} from '@tender-finder/domain/notifications';
import { formatCount } from '@tender-finder/domain/numbers';
import { summarizeObject } from '@tender-finder/domain/tenders';
import {
  addDays,
  formatShortDate,
  toBrasiliaDate,
  toBrasiliaTime,
} from '@tender-finder/domain/time';
import type { Tone } from '../../ui';
import type { OverviewRow } from './overview-section';

export const OVERVIEW_DAYS = 30;

function describeDeadlineStatus(deadline: Deadline, now: Date): string {
  const { kind, date, dueAt } = deadline;
  const dueText =
    formatShortDate(date, toBrasiliaDate(now)) +
    (dueAt ? `, ${toBrasiliaTime(dueAt)}` : '');
  const label =
    kind === 'expiry' && isOverdue(deadline, now)
      ? 'Documento venceu'
      : DEADLINE_KIND_LABELS[kind];
  return `${label}: ${dueText}`;
}

function getDeadlineTone({ date }: Deadline, now: Date): Tone {
  const today = toBrasiliaDate(now);
  if (date <= addDays(today, 1)) return 'danger';
  return date <= addDays(today, 7) ? 'warning' : 'neutral';
}

/** The deadlines of all companies up to `OVERVIEW_DAYS` ahead, the nearest first. */
export function listDeadlineRows(
  agendas: { company: Company; sources: AgendaSources }[],
  now: Date,
): (OverviewRow & { isExpiry: boolean })[] {
  const lastDate = addDays(toBrasiliaDate(now), OVERVIEW_DAYS);
  return agendas
    .flatMap(({ company, sources }) =>
      listDeadlines(sources, now).map((deadline) => ({ company, deadline })),
    )
    .filter(({ deadline }) => deadline.date <= lastDate)
    .sort((left, right) => compareDeadlines(left.deadline, right.deadline))
    .map(({ company, deadline }) => ({
      link: buildCompanyLink(buildDeadlinePath(deadline), company.id),
      companyName: company.legalName,
      title: deadline.title,
      description: deadline.description,
      status: describeDeadlineStatus(deadline, now),
      tone: getDeadlineTone(deadline, now),
      isExpiry: deadline.kind === 'expiry',
    }));
}

/** One row for each company with unread hits, titled with the newest. */
export function listHitRows(
  companies: Company[],
  summaries: AlertSummary[],
): OverviewRow[] {
  return companies.flatMap(({ id, legalName }) => {
    const summary = summaries.find(({ companyId }) => companyId === id);
    const newestHit = summary?.newestHits[0];
    if (!summary || !newestHit) return [];
    return {
      link: buildCompanyLink('/alertas', id),
      companyName: legalName,
      title: summarizeObject(newestHit.tender.object),
      description: newestHit.tender.buyerName,
      status: formatCount(
        summary.unreadCount,
        'licitação nova',
        'licitações novas',
      ),
      tone: 'primary',
    };
  });
}
