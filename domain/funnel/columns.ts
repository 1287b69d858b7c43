import { z } from 'zod';

export const funnelColumnSchema = z.enum([
  'analysis',
  'preparing',
  'submitted',
  'session',
  'won',
  'lost',
  'dropped',
]);
export type FunnelColumn = z.infer<typeof funnelColumnSchema>;

export const FUNNEL_COLUMNS = funnelColumnSchema.options;

export const COLUMN_LABELS: Record<FunnelColumn, string> = {
  analysis: 'Análise',
  preparing: 'Preparando',
  submitted: 'Enviada',
  session: 'Sessão',
  won: 'Ganha',
  lost: 'Perdida',
  dropped: 'Descartada',
};

export type CardResult = 'pending' | 'won' | 'lost' | 'dropped';

export function getColumnResult(column: FunnelColumn): CardResult {
  return column === 'won' || column === 'lost' || column === 'dropped'
    ? column
    : 'pending';
}
