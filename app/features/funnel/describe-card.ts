import type { CardTender } from '@tender-finder/domain/funnel';

export function formatCardBuyer({ buyerName, uf }: CardTender): string {
  return uf ? `${buyerName} ·\u00a0${uf}` : buyerName;
}
