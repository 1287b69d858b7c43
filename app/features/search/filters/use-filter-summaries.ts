import {
  CURRENCY_PREFIX,
  formatDecimalInput,
} from '@tender-finder/domain/numbers';
import { findModalityName } from '@tender-finder/domain/tenders';
import { truncateText } from '@tender-finder/domain/text';
import { formatShortDate, toBrasiliaDate } from '@tender-finder/domain/time';
import { useNow } from '../../../platform/use-now';
import { useCityNames } from '../../criteria';
import type { SearchState } from '../search-state';
import { useBuyerName } from './buyer-field';
import { type FilterName, KIND_LABELS } from './filters';

const MAX_BUYER_NAME_LENGTH = 36;

function summarizeList(labels: string[], shownCount = 1): string {
  const hiddenCount = labels.length - shownCount;
  const shownLabels = labels.slice(0, shownCount).join(', ');
  return hiddenCount > 0 ? `${shownLabels} +${hiddenCount}` : shownLabels;
}

function summarizeRange(
  [start, end]: (string | undefined)[],
  format: (bound: string) => string,
): string {
  if (start && end)
    return start === end ? format(start) : `${format(start)} a ${format(end)}`;
  if (start) return `A partir de ${format(start)}`;
  return end ? `Até ${format(end)}` : '';
}

/** What each filter is set to, in a few words. Empty when there is nothing to add to its title. */
export function useFilterSummaries(
  state: SearchState,
): Record<FilterName, string> {
  const { uf = [], city = [], modality = [], kind } = state;
  const today = toBrasiliaDate(useNow());
  const getCityName = useCityNames(city);
  const buyerName = useBuyerName(state.buyerCnpj ?? '');
  return {
    uf: summarizeList(uf, 3),
    city: summarizeList(city.map(getCityName)),
    modality: summarizeList(
      modality.map((code) => findModalityName(code) ?? `Modalidade ${code}`),
    ),
    value: summarizeRange(
      [state.valueMin, state.valueMax],
      (value) => CURRENCY_PREFIX + formatDecimalInput(value),
    ),
    deadline: summarizeRange([state.closesFrom, state.closesTo], (date) =>
      formatShortDate(date, today),
    ),
    exclusive: '',
    kind: kind ? KIND_LABELS[kind] : '',
    buyer: truncateText(buyerName, MAX_BUYER_NAME_LENGTH),
  };
}
