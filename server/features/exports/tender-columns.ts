import {
  formatModality,
  formatTenderValue,
  type Tender,
  TENDER_STATUS_NAMES,
} from '@tender-finder/domain/tenders';
import type { SpreadsheetColumn } from '../../platform/spreadsheet';

function describeValue(tender: Tender): string | null {
  if (tender.isValueAbsurd)
    return `Valor suspeito: ${formatTenderValue(tender)}`;
  return tender.estimatedValue === null ? formatTenderValue(tender) : null;
}

export const TENDER_COLUMNS: SpreadsheetColumn<Tender>[] = [
  { header: 'Objeto', type: 'text', width: 70, getValue: (row) => row.object },
  {
    header: 'Órgão',
    type: 'text',
    width: 40,
    getValue: (row) => row.buyerName,
  },
  { header: 'Município', type: 'text', getValue: (row) => row.city },
  { header: 'UF', type: 'text', width: 5, getValue: (row) => row.uf },
  { header: 'Modalidade', type: 'text', width: 22, getValue: formatModality },
  {
    header: 'Encerra (Brasília)',
    type: 'dateTime',
    width: 18,
    getValue: (row) => row.proposalCloseAt,
  },
  {
    header: 'Valor estimado',
    type: 'money',
    width: 20,
    // A likely typing error would swamp the column's sum.
    getValue: (row) => (row.isValueAbsurd ? null : row.estimatedValue),
  },
  { header: 'Sobre o valor', type: 'text', getValue: describeValue },
  {
    header: 'Situação',
    type: 'text',
    getValue: (row) => TENDER_STATUS_NAMES[row.status],
  },
  {
    header: 'Itens',
    type: 'number',
    width: 8,
    getValue: (row) => row.itemCount,
  },
  {
    header: 'Itens só ME/EPP',
    type: 'text',
    getValue: (row) => (row.hasExclusiveItems ? 'Sim' : null),
  },
  { header: 'Edital', type: 'text', getValue: (row) => row.noticeNumber },
  { header: 'CNPJ do órgão', type: 'text', getValue: (row) => row.buyerCnpj },
  {
    header: 'Número no PNCP',
    type: 'text',
    width: 31,
    getValue: (row) => row.controlNumber,
  },
  { header: 'Link', type: 'text', width: 60, getValue: (row) => row.sourceUrl },
];
