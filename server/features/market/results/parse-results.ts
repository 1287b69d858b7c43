import type { TenderItem } from '@tender-finder/domain/tenders';
import { type CalendarDate, toBrasiliaDate } from '@tender-finder/domain/time';
import Big from 'big.js';
import { z } from 'zod';
import {
  sourceAmountSchema,
  sourceCodeSchema,
  sourceInstantSchema,
  sourceTextSchema,
} from '../../ingest';
import type { AwardRecord, Purchase } from '../history/award-record';
import { identifySupplier, maskCpfs } from '../history/identify-supplier';

const CANCELLED_STATUS_CODE = 2;

const resultSchema = z.object({
  sequencialResultado: sourceCodeSchema,
  situacaoCompraItemResultadoId: sourceCodeSchema,
  dataCancelamento: sourceInstantSchema,
  niFornecedor: sourceTextSchema,
  nomeRazaoSocialFornecedor: sourceTextSchema,
  quantidadeHomologada: z.unknown().optional(),
  valorUnitarioHomologado: sourceAmountSchema,
  dataResultado: sourceInstantSchema,
  dataInclusao: sourceInstantSchema,
});
type Result = z.output<typeof resultSchema>;

interface ResultOrigin {
  purchase: Purchase;
  item: TenderItem;
  /** For a result that states no date. */
  defaultDate: CalendarDate;
}

function toAwardRecord(
  result: Result,
  { purchase, item, defaultDate }: ResultOrigin,
): AwardRecord | undefined {
  const unitValue = result.valorUnitarioHomologado;
  // A supplier on the reserve list has a price and a quantity of zero.
  const quantity = sourceAmountSchema.safeParse(
    result.quantidadeHomologada ?? item.quantity,
  ).data;
  const isCancelled =
    result.situacaoCompraItemResultadoId === CANCELLED_STATUS_CODE ||
    result.dataCancelamento !== null;
  if (isCancelled || !unitValue || !quantity) return undefined;

  const awardedAt = result.dataResultado ?? result.dataInclusao;
  return {
    purchase,
    itemNumber: item.number,
    product: {
      description: maskCpfs(item.description),
      unit: item.unit,
      catalogCode: item.catalogCode,
    },
    supplier: identifySupplier(
      result.niFornecedor,
      result.nomeRazaoSocialFornecedor,
    ),
    partIndex: 0,
    quantity,
    unitValue,
    estUnitValue: item.estUnitValue,
    awardedOn: awardedAt ? toBrasiliaDate(awardedAt) : defaultDate,
  };
}

/**
 * Buyers publish a renegotiated price as a new result without cancelling the
 * old one. So a supplier's results add up only while they fit in the item's
 * quantity, or, where that is unknown, while their quantities differ.
 */
function isFurtherPart(
  award: AwardRecord,
  laterParts: AwardRecord[],
  itemQuantity: TenderItem['quantity'],
): boolean {
  if (!Number(itemQuantity))
    return laterParts.every(({ quantity }) => quantity !== award.quantity);
  return laterParts
    .reduce((sum, { quantity }) => sum.plus(quantity), new Big(award.quantity))
    .lte(Number(itemQuantity));
}

/**
 * Reads PNCP's results of one item, the latest first, leaving out the
 * cancelled, the replaced, the zero and the unreadable ones.
 */
export function parseItemResults(
  records: unknown[],
  origin: ResultOrigin,
): AwardRecord[] {
  const awards = records
    .flatMap((record) => resultSchema.safeParse(record).data ?? [])
    .sort(
      (left, right) =>
        (left.sequencialResultado ?? 0) - (right.sequencialResultado ?? 0),
    )
    .flatMap((result) => toAwardRecord(result, origin) ?? []);

  const currentAwards: AwardRecord[] = [];
  for (const award of awards.toReversed()) {
    const laterParts = currentAwards.filter(
      ({ supplier }) => supplier.id === award.supplier.id,
    );
    const partIndex = laterParts.length;
    if (
      partIndex === 0 ||
      isFurtherPart(award, laterParts, origin.item.quantity)
    )
      currentAwards.push({ ...award, partIndex });
  }
  return currentAwards;
}
