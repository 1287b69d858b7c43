import {
  type CompetitorQuery,
  getBuyerEndpoint,
  getPriceEvidenceEndpoint,
  getReferencePricesEndpoint,
  getSupplierEndpoint,
  listBuyerSuppliersEndpoint,
  listCompetitorsEndpoint,
  type PricedItem,
  type PriceEvidence,
  rankBuyersEndpoint,
  type RankingQuery,
} from '@tender-finder/domain/market';
import { mockEndpoint } from '../../support/app/api-server';
import {
  buildBuyerProfile,
  buildCompetitorList,
  buildPriceEvidence,
  buildSupplierProfile,
} from '../../support/builders/market';

/** Answers every market endpoint. Returns the requests received, as they arrive. */
export function mockMarket(priceOverrides: Partial<PriceEvidence> = {}) {
  const price = buildPriceEvidence(priceOverrides);
  const buyer = buildBuyerProfile();
  const requests = {
    prices: [] as { items: PricedItem[]; uf?: string }[],
    evidence: [] as PricedItem[],
    competitors: [] as CompetitorQuery[],
    buyers: [] as RankingQuery[],
  };
  mockEndpoint(getReferencePricesEndpoint, ({ body }) => {
    requests.prices.push(body);
    return { items: body.items.map(() => price), coverage: price.coverage };
  });
  mockEndpoint(getPriceEvidenceEndpoint, ({ body }) => {
    requests.evidence.push(body.item);
    return price;
  });
  mockEndpoint(listCompetitorsEndpoint, ({ query }) => {
    requests.competitors.push(query);
    return buildCompetitorList();
  });
  mockEndpoint(rankBuyersEndpoint, ({ query }) => {
    requests.buyers.push(query);
    return { items: [buyer], coverage: buyer.coverage };
  });
  mockEndpoint(getSupplierEndpoint, buildSupplierProfile);
  mockEndpoint(getBuyerEndpoint, () => buyer);
  mockEndpoint(listBuyerSuppliersEndpoint, buildCompetitorList);
  return requests;
}
