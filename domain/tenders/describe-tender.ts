import { formatMoney } from '../numbers';
import {
  countDaysBetween,
  formatShortDate,
  type Instant,
  toBrasiliaDate,
  toBrasiliaTime,
} from '../time';
import { findModalityName } from './modalities';
import { isTenderOpen, type Tender, type TenderStatus } from './tender';

const COUNTDOWN_DAY_COUNT = 7;

export const TENDER_STATUS_NAMES: Record<TenderStatus, string> = {
  published: 'Divulgada',
  suspended: 'Suspensa',
  revoked: 'Revogada',
  annulled: 'Anulada',
  withdrawn: 'Retirada do PNCP',
};

export interface DeadlineDescription {
  label: string;
  tone: 'neutral' | 'warning' | 'danger';
}

/** `amanhã, 09:00`, `em 6 dias` or `28 jan`. A tender that takes no bids shows its status. */
export function describeDeadline(
  tender: Pick<Tender, 'status' | 'proposalCloseAt'>,
  now: Date,
): DeadlineDescription {
  const { status, proposalCloseAt } = tender;
  if (status !== 'published') {
    const tone = status === 'suspended' ? 'warning' : 'neutral';
    return { label: TENDER_STATUS_NAMES[status], tone };
  }
  if (!proposalCloseAt) return { label: 'Sem prazo', tone: 'neutral' };
  if (!isTenderOpen(tender, now))
    return { label: 'Encerrada', tone: 'neutral' };

  const today = toBrasiliaDate(now);
  const closingDate = toBrasiliaDate(proposalCloseAt);
  const dayCount = countDaysBetween(today, closingDate);
  if (dayCount <= 1) {
    const day = dayCount === 0 ? 'hoje' : 'amanhã';
    return {
      label: `${day}, ${toBrasiliaTime(proposalCloseAt)}`,
      tone: 'danger',
    };
  }
  return dayCount <= COUNTDOWN_DAY_COUNT
    ? { label: `em ${dayCount} dias`, tone: 'warning' }
    : { label: formatShortDate(closingDate, today), tone: 'neutral' };
}

/** An unknown estimate is never shown as R$ 0,00. */
export function formatTenderValue({
  estimatedValue,
  isValueSecret,
}: Pick<Tender, 'estimatedValue' | 'isValueSecret'>): string {
  if (estimatedValue !== null) return formatMoney(estimatedValue);
  return isValueSecret ? 'Valor sigiloso' : 'Valor não informado';
}

export function formatModality({
  modalityCode,
  modalityName,
}: Pick<Tender, 'modalityCode' | 'modalityName'>): string {
  return findModalityName(modalityCode) ?? modalityName;
}

/** `Pregão eletrônico 12/2027` */
export function formatNoticeName(
  tender: Pick<Tender, 'modalityCode' | 'modalityName' | 'noticeNumber'>,
): string {
  return [formatModality(tender), tender.noticeNumber]
    .filter(Boolean)
    .join(' ');
}

/** `atualizado às 09:30`, with the date when it is not today. */
export function formatUpdateTime(updatedAt: Instant, now: Date): string {
  const today = toBrasiliaDate(now);
  const date = toBrasiliaDate(updatedAt);
  const day = date === today ? '' : ` em ${formatShortDate(date, today)}`;
  return `atualizado${day} às ${toBrasiliaTime(updatedAt)}`;
}

/** `Caixa 100,00 UN` gives `caixa 100 un`. */
export function formatUnit(unit: string): string {
  return unit.toLowerCase().replace(/(\d),0{1,2}(?!\d)/g, '$1');
}
