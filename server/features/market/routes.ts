import {
  getBuyerEndpoint,
  getPriceEvidenceEndpoint,
  getReferencePricesEndpoint,
  getSupplierEndpoint,
  listBuyerSuppliersEndpoint,
  listCompetitorsEndpoint,
  rankBuyersEndpoint,
} from '@tender-finder/domain/market';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';
import { type Caller, defineRoute, type Route } from '../../platform/http';
import { getCompanyProfile, requireMembership } from '../companies';
import { type Keyword, loadKeywords } from '../search';
import { getBuyerProfile, rankBuyers } from './buyers/rank-buyers';
import {
  buildBuyerScope,
  resolveCompetitorScope,
} from './competitors/award-scopes';
import { rankSuppliers } from './competitors/rank-suppliers';
import { getSupplierProfile } from './competitors/supplier-profile';
import { getCoverage } from './history/period';
import { getPriceEvidence } from './prices/price-evidence';
import { priceItems } from './prices/price-items';
import { runReport } from './run-report';

async function loadCompanyKeywords(
  db: Database,
  caller: Caller,
  companyId: string | undefined,
): Promise<Keyword[] | undefined> {
  if (!companyId) return undefined;
  const scope = await requireMembership(db, caller.userId, companyId);
  return loadKeywords(db, await getCompanyProfile(db, scope));
}

export function createMarketRoutes(context: Context): Route[] {
  const { db } = context;
  return [
    defineRoute(getReferencePricesEndpoint, async ({ body }) => {
      const pricings = await runReport(context, (report) =>
        priceItems(report, body.items, body.uf),
      );
      return {
        items: pricings.map(({ price }) => price),
        coverage: getCoverage(pricings.flatMap(({ votes }) => votes)),
      };
    }),

    defineRoute(getPriceEvidenceEndpoint, ({ body }) =>
      runReport(context, (report) =>
        getPriceEvidence(report, body.item, body.uf),
      ),
    ),

    defineRoute(listCompetitorsEndpoint, async ({ query }) => {
      const scope = await resolveCompetitorScope(db, query);
      return runReport(context, (report) =>
        rankSuppliers(report, scope, query),
      );
    }),

    defineRoute(listBuyerSuppliersEndpoint, ({ params, query }) =>
      runReport(context, (report) =>
        rankSuppliers(report, buildBuyerScope(params.buyerCnpj), query),
      ),
    ),

    defineRoute(getSupplierEndpoint, ({ params }) =>
      runReport(context, (report) =>
        getSupplierProfile(report, params.supplierId),
      ),
    ),

    defineRoute(rankBuyersEndpoint, async ({ caller, query }) => {
      const keywords = await loadCompanyKeywords(db, caller, query.companyId);
      return runReport(context, (report) =>
        rankBuyers(report.db, query, keywords),
      );
    }),

    defineRoute(getBuyerEndpoint, ({ params }) =>
      getBuyerProfile(db, params.buyerCnpj),
    ),
  ];
}
