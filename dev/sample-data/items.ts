import type { SampleProduct, SampleSector } from './catalog';
import type { Random } from './random';

// LC 123 art. 48, I: items of up to R$ 80,000 may be exclusive to ME/EPP.
const EXCLUSIVE_VALUE_MAX = 80_000;
const BENEFIT_CODES = {
  exclusive: 1,
  subcontracting: 2,
  reservedQuota: 3,
  none: 4,
};
const CATALOG_CODE_SHARE = 0.05;

const REQUIREMENTS: Record<SampleSector['kind'], string[]> = {
  goods: [
    '',
    '',
    ', de primeira qualidade',
    ', com entrega parcelada',
    ', conforme termo de referência',
  ],
  services: ['', ', conforme termo de referência', ', sob demanda'],
  works: ['', ', incluindo material e mão de obra'],
};

export interface ItemOptions {
  sector: SampleSector;
  itemCount: number;
  /** The approximate value of all the items together, in reais. */
  budget: number;
}

export function roundToCents(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Buyers ask for round quantities. */
function calculateQuantity(product: SampleProduct, itemBudget: number): number {
  return Math.ceil(Number((itemBudget / product.typicalPrice).toPrecision(2)));
}

function getBenefitCode(sector: SampleSector, totalValue: number): number {
  if (totalValue <= EXCLUSIVE_VALUE_MAX) return BENEFIT_CODES.exclusive;
  return sector.kind === 'goods'
    ? BENEFIT_CODES.reservedQuota
    : BENEFIT_CODES.subcontracting;
}

/** Once the sector's products are used up they repeat, in numbered lots. */
export function generateItems(
  random: Random,
  { sector, itemCount, budget }: ItemOptions,
) {
  const products = random.shuffleList(sector.products);
  const hasBenefits = random.nextBoolean(0.45);
  const hasCatalogCodes = random.nextBoolean(CATALOG_CODE_SHARE);
  const isUpperCase = random.nextBoolean(0.3);

  return Array.from({ length: itemCount }, (_, index) => {
    const product = products[index % products.length]!;
    const lotNumber = Math.floor(index / products.length) + 1;
    const description =
      product.description +
      random.pickOne(REQUIREMENTS[sector.kind]) +
      (lotNumber > 1 ? ` (lote ${lotNumber})` : '');
    const quantity = calculateQuantity(
      product,
      (budget / itemCount) * random.nextNumber(0.3, 1.7),
    );
    const unitValue = roundToCents(
      product.typicalPrice * random.nextNumber(1, 1.35),
    );
    const totalValue = roundToCents(quantity * unitValue);
    return {
      numeroItem: index + 1,
      descricao: isUpperCase ? description.toUpperCase() : description,
      materialOuServico: sector.kind === 'goods' ? 'M' : 'S',
      quantidade: quantity,
      unidadeMedida: product.unit,
      valorUnitarioEstimado: unitValue,
      valorTotal: totalValue,
      orcamentoSigiloso: false,
      tipoBeneficio: hasBenefits
        ? getBenefitCode(sector, totalValue)
        : BENEFIT_CODES.none,
      situacaoCompraItem: 1,
      temResultado: false,
      catalogo: hasCatalogCodes ? { id: 1 } : null,
      catalogoCodigoItem: hasCatalogCodes ? product.catalogCode : null,
    };
  });
}
