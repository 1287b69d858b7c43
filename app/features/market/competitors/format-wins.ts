import { formatCount, formatNumber } from '@tender-finder/domain/numbers';

export function formatWinCount(winCount: number): string {
  return formatCount(winCount, 'vitória', 'vitórias');
}

export function formatDiscount(percent: number): string {
  return `${formatNumber(percent, { maxPlaces: 0 })}%`;
}
