import {
  type BidLine,
  isLineOffered,
  sumLineTotals,
  sumNetProfit,
} from '@tender-finder/domain/bids';
import {
  type SpreadsheetColumn,
  writeSpreadsheet,
} from '../../platform/spreadsheet';

type Column = SpreadsheetColumn<BidLine>;

function listProposalColumns(lines: BidLine[]): Column[] {
  return [
    {
      header: 'Item',
      type: 'number',
      width: 8,
      getValue: ({ item }) => item.number,
    },
    {
      header: 'Descrição',
      type: 'text',
      width: 60,
      footer: 'Total',
      getValue: ({ item }) => item.description,
    },
    { header: 'Marca', type: 'text', getValue: (line) => line.brand },
    { header: 'Unidade', type: 'text', getValue: ({ item }) => item.unit },
    {
      header: 'Quantidade',
      type: 'number',
      getValue: ({ item }) => item.quantity,
    },
    {
      header: 'Preço unitário',
      type: 'unitPrice',
      getValue: (line) => line.unitPrice,
    },
    {
      header: 'Total',
      type: 'money',
      width: 20,
      footer: sumLineTotals(lines) ?? '0',
      getValue: (line) => line.total,
    },
  ];
}

function listCostColumns(lines: BidLine[]): Column[] {
  return [
    { header: 'Custo', type: 'unitPrice', getValue: (line) => line.unitCost },
    { header: 'Frete', type: 'money', getValue: (line) => line.freight },
    {
      header: 'Despesas fixas %',
      type: 'number',
      getValue: (line) => line.overheadPct,
    },
    { header: 'Margem %', type: 'number', getValue: (line) => line.marginPct },
    { header: 'Impostos %', type: 'number', getValue: (line) => line.taxPct },
    {
      header: 'Preço mínimo',
      type: 'unitPrice',
      getValue: (line) => line.breakEvenUnitPrice,
    },
    {
      header: 'Estimado',
      type: 'unitPrice',
      getValue: ({ item }) => item.estUnitValue,
    },
    {
      header: 'Lucro líquido',
      type: 'money',
      footer: sumNetProfit(lines) ?? undefined,
      getValue: (line) => line.netProfit,
    },
  ];
}

/** Without `includesCosts` the file can go to the buyer: it has only what the printed proposal has. */
export function writeBidSpreadsheet(
  lines: BidLine[],
  { includesCosts }: { includesCosts: boolean },
): Promise<Buffer> {
  const columns = listProposalColumns(lines);
  return includesCosts
    ? writeSpreadsheet({
        name: 'Custos',
        columns: [...columns, ...listCostColumns(lines)],
        rows: lines,
      })
    : writeSpreadsheet<BidLine>({
        name: 'Proposta',
        columns,
        rows: lines.filter(isLineOffered),
      });
}
