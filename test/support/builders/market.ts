import type { Fit } from '@tender-finder/domain/fit';
import type {
  Award,
  BuyerProfile,
  CompetitorList,
  Coverage,
  PriceEvidence,
  SupplierProfile,
} from '@tender-finder/domain/market';

const COVERAGE: Coverage = {
  from: '2026-03-02',
  to: '2026-12-18',
  sources: ['pncp'],
};
export const COVERAGE_TEXT = '02/03/2026 a 18/12/2026 · PNCP';

const AWARD: Award = {
  id: 1,
  itemNumber: 1,
  description: 'Detergente neutro em caixa',
  catalogCode: null,
  unit: 'Caixa com 10',
  quantity: '50',
  unitValue: '19',
  awardedOn: '2026-12-18',
  supplier: {
    id: '11222333000181',
    name: 'Fornecedora Exemplo',
    taxId: '11.222.333/0001-81',
  },
  buyerName: 'Prefeitura de Vila Exemplo',
  buyerCnpj: '00000000000100',
  controlNumber: null,
  uf: 'MG',
  sources: ['pncp'],
  sourceUrl: 'https://exemplo.test/compra',
};

const WIN_TOTALS = { winCount: 12, totalValue: '48500' };

export function buildFit(
  controlNumber: string,
  overrides: Partial<Fit> = {},
): Fit {
  return {
    controlNumber,
    score: 85,
    hasProductMatch: true,
    reasons: [
      { part: 'value', points: 0, maxPoints: 15, text: 'Fora da sua faixa' },
    ],
    matchedKeywords: ['detergente'],
    itemNumbers: [1],
    computedAt: '2027-01-08T12:00:00.000Z',
    ...overrides,
  };
}

export function buildPriceEvidence(
  overrides: Partial<PriceEvidence> = {},
): PriceEvidence {
  return {
    status: 'ok',
    median: '2',
    q1: '1.8',
    q3: '2.2',
    unit: 'Frasco',
    purchaseCount: 5,
    coverage: COVERAGE,
    expectedPrice: {
      value: '2.1',
      low: '1.7',
      high: '2.4',
      basis: 'estimate_and_history',
    },
    purchases: [{ ...AWARD, comparableUnitValue: '1.9' }],
    units: ['Frasco', 'Galão'],
    ...overrides,
  };
}

export function buildSupplierProfile(): SupplierProfile {
  return {
    ...WIN_TOTALS,
    supplier: AWARD.supplier,
    ufs: ['MG', 'SP'],
    typicalDiscountPercent: 18.2,
    recentAwards: [AWARD],
    states: [{ ...WIN_TOTALS, uf: 'MG' }],
    topBuyers: [
      { ...WIN_TOTALS, name: AWARD.buyerName, cnpj: AWARD.buyerCnpj },
    ],
    topProducts: [{ ...WIN_TOTALS, name: 'detergente' }],
    coverage: COVERAGE,
  };
}

export function buildCompetitorList(): CompetitorList {
  return {
    ...WIN_TOTALS,
    items: [buildSupplierProfile()],
    supplierCount: 1,
    coverage: COVERAGE,
  };
}

export function buildBuyerProfile(): BuyerProfile {
  return {
    cnpj: '00000000000100',
    name: AWARD.buyerName,
    uf: 'MG',
    city: 'Vila Exemplo',
    tenderCount: 34,
    totalValue: '1200000',
    coverage: COVERAGE,
  };
}
