import type { TenderItem } from '@tender-finder/domain/tenders';
import { type CalendarDate, toBrasiliaDate } from '@tender-finder/domain/time';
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
    quantity,
    unitValue,
    estUnitValue: item.estUnitValue,
    awardedOn: awardedAt ? toBrasiliaDate(awardedAt) : defaultDate,
  };
}

/**
 * Reads PNCP's results of one item in their own order, leaving out the
 * cancelled, the zero and the unreadable ones.
 */
export function parseItemResults(
  records: unknown[],
  origin: ResultOrigin,
): AwardRecord[] {
  return records
    .flatMap((record) => resultSchema.safeParse(record).data ?? [])
    .sort(
      (left, right) =>
        (left.sequencialResultado ?? 0) - (right.sequencialResultado ?? 0),
    )
    .flatMap((result) => toAwardRecord(result, origin) ?? []);
}
