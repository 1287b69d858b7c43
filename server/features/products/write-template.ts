import { writeSpreadsheet } from '../../platform/spreadsheet';

const WIDTHS_BY_HEADER = {
  Produto: 50,
  Unidade: 12,
  'Custo (R$)': 14,
  'Marca (opcional)': 20,
  'Código (opcional)': 20,
};

/** It has no example row, which users would import by accident. */
export function writeTemplate(): Promise<Buffer> {
  return writeSpreadsheet({
    name: 'Produtos',
    columns: Object.entries(WIDTHS_BY_HEADER).map(([header, width]) => ({
      header,
      width,
      type: 'text',
      getValue: () => null,
    })),
    rows: [],
  });
}
