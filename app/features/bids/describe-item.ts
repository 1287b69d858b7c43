import { formatNumber } from '@tender-finder/domain/numbers';
import { type TenderItem, toSentenceCase } from '@tender-finder/domain/tenders';
import { truncateText } from '@tender-finder/domain/text';

const MAX_TITLE_LENGTH = 120;

/** `3 · Detergente neutro 500 ml` */
export function formatItemTitle({
  number,
  description,
}: Pick<TenderItem, 'number' | 'description'>): string {
  return `${number} · ${toSentenceCase(truncateText(description, MAX_TITLE_LENGTH))}`;
}

/** `2.400 × Frasco · ME/EPP` */
export function formatItemQuantity({
  quantity,
  unit,
  benefit,
}: TenderItem): string {
  const amount = [formatNumber(quantity), unit].filter(Boolean).join(' × ');
  return benefit === 'exclusive' || benefit === 'reserved_quota'
    ? `${amount} · ME/EPP`
    : amount;
}
