import { addDays, type CalendarDate } from '@tender-finder/domain/time';
import type { PriceRecord, SourceTender } from '../source-records';
import { pickBuyer } from './buyers';
import { SAMPLE_PRODUCTS, SAMPLE_SECTORS, type SampleProduct } from './catalog';
import { roundToCents } from './items';
import { createRandom, type Random } from './random';
import { pickSupplier } from './suppliers';

const DAYS_TO_RESULT = 7;
const AWARDED_STATUS_CODE = 2;

/** A sample item's description starts with that of its product, in any case. */
const PRODUCTS_BY_TEXT = SAMPLE_PRODUCTS.map(
  (product) => [product.description.toLowerCase(), product] as const,
);

function generateBid(random: Random, product: SampleProduct) {
  const supplier = pickSupplier(random, product.sector);
  const priceLevel = supplier.priceLevel * random.nextNumber(0.92, 1.08);
  return {
    supplier,
    unitValue: roundToCents(product.typicalPrice * priceLevel),
  };
}

/** Gives a sample tender a winner for each item, a week after it has closed. */
export function addSampleResults(
  tender: SourceTender,
  today: CalendarDate,
): SourceTender {
  const { header } = tender;
  const closingDate = header.dataEncerramentoProposta?.slice(0, 10) ?? today;
  const resultDate = addDays(closingDate, DAYS_TO_RESULT);
  if (header.situacaoCompraId !== 1 || resultDate >= today) return tender;

  const random = createRandom(`results ${header.numeroControlePNCP}`);
  const results = tender.items.map((item) => {
    const description = item.descricao!.toLowerCase();
    const { supplier, unitValue } = generateBid(
      random,
      PRODUCTS_BY_TEXT.find(([text]) => description.startsWith(text))![1],
    );
    return {
      numeroItem: item.numeroItem,
      sequencialResultado: 1,
      niFornecedor: supplier.cnpj,
      nomeRazaoSocialFornecedor: supplier.name,
      quantidadeHomologada: item.quantidade,
      valorUnitarioHomologado: Math.min(
        unitValue,
        item.valorUnitarioEstimado || unitValue,
      ),
      dataResultado: resultDate,
    };
  });
  const items = tender.items.map((item) => ({
    ...item,
    temResultado: true,
    situacaoCompraItem: AWARDED_STATUS_CODE,
  }));
  return { ...tender, items, results };
}

/** One purchase of each sector's products. `month` is its first day. */
export function generateMonthPrices(
  month: CalendarDate,
  kind: 'goods' | 'services',
): PriceRecord[] {
  const random = createRandom(`prices ${month} ${kind}`);
  const [year, monthNumber] = month.split('-');
  return SAMPLE_SECTORS.flatMap((sector, sectorIndex) => {
    if ((sector.kind === 'goods') !== (kind === 'goods')) return [];
    const buyer = pickBuyer(random, sector.department);
    const resultDate = addDays(month, random.nextInteger(0, 27));
    return sector.products.map((product, index) => {
      const { supplier, unitValue } = generateBid(random, product);
      return {
        id_compra: `${999_000 + sectorIndex}05900${monthNumber}${year}`,
        numero_item_compra: index + 1,
        codigo_item_catalogo: product.catalogCode,
        descricao_item: product.description.toUpperCase(),
        nome_unidade_fornecimento: product.unit.toUpperCase(),
        quantidade: Math.ceil(random.nextNumber(1000, 40_000) / unitValue),
        preco_unitario: unitValue,
        data_resultado: resultDate,
        ni_fornecedor: supplier.cnpj,
        nome_fornecedor: supplier.name,
        nome_uasg: buyer.orgaoEntidade.razaoSocial,
        estado: buyer.unidadeOrgao.ufSigla,
      };
    });
  });
}
