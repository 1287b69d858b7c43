import { z } from 'zod';
import { formatList } from '../text';
import { calendarDateSchema, formatDate } from '../time';

export const marketSourceSchema = z.enum(['pncp', 'comprasgov']);
export type MarketSource = z.infer<typeof marketSourceSchema>;

const MARKET_SOURCE_NAMES: Record<MarketSource, string> = {
  pncp: 'PNCP',
  comprasgov: 'Compras.gov.br',
};

/**
 * The first and last day and the sources of the records behind a figure. Null
 * when there are no such records.
 */
export const coverageSchema = z
  .object({
    from: calendarDateSchema,
    to: calendarDateSchema,
    sources: z.array(marketSourceSchema),
  })
  .nullable();
export type Coverage = z.infer<typeof coverageSchema>;

/** `03/02/2025 a 18/12/2026 · PNCP e Compras.gov.br` */
export function formatCoverage({
  from,
  to,
  sources,
}: NonNullable<Coverage>): string {
  const period =
    from === to
      ? `Em ${formatDate(from)}`
      : `${formatDate(from)} a ${formatDate(to)}`;
  const names = sources.map((source) => MARKET_SOURCE_NAMES[source]);
  return `${period} · ${formatList(names)}`;
}
