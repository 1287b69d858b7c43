import { formatCount, formatNumber } from '@tender-finder/domain/numbers';
import {
  type CalendarDate,
  countDaysBetween,
  formatShortDate,
} from '@tender-finder/domain/time';
import {
  type DocumentFields,
  type DocumentStatus,
  FILE_EXTENSIONS,
  type FileDetails,
  type Restriction,
} from '@tender-finder/domain/vault';
import type { Tone } from '../../ui';

const RESTRICTION_LABELS: Record<Restriction, string> = {
  positive: 'positiva',
  not_for_tenders: 'com restrição',
};

export const RESTRICTION_WARNINGS: Record<Restriction, string> = {
  positive:
    'Esta certidão é positiva: ela aponta pendências e não costuma ser aceita. Regularize e emita outra.',
  not_for_tenders:
    'Esta certidão diz que não vale para licitações. Emita a versão própria para licitar.',
};

function describeExpiry(expiresAt: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, expiresAt);
  if (dayCount === -1) return 'venceu ontem';
  if (dayCount === 0) return 'vence hoje';
  if (dayCount === 1) return 'vence amanhã';
  const days = formatCount(Math.abs(dayCount), 'dia', 'dias');
  return dayCount < 0 ? `venceu há ${days}` : `em ${days}`;
}

export function describeStatus(
  { expiresAt, restriction }: DocumentFields,
  status: DocumentStatus,
  today: CalendarDate,
): { label: string; tone: Tone } {
  if (restriction && status !== 'expired')
    return { label: RESTRICTION_LABELS[restriction], tone: 'danger' };
  if (expiresAt === null) return { label: 'não vence', tone: 'neutral' };
  if (status === 'valid')
    return { label: formatShortDate(expiresAt, today), tone: 'success' };
  return {
    label: describeExpiry(expiresAt, today),
    tone: status === 'expired' ? 'danger' : 'warning',
  };
}

/** `PDF · 1,5 MB` */
export function describeFile({ contentType, sizeBytes }: FileDetails): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  const size =
    kilobytes < 1000
      ? `${kilobytes} KB`
      : `${formatNumber(kilobytes / 1024, { maxPlaces: 1 })} MB`;
  return `${FILE_EXTENSIONS[contentType].toUpperCase()} · ${size}`;
}
