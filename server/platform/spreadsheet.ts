import type { Decimal } from '@tender-finder/domain/numbers';
import { truncateText } from '@tender-finder/domain/text';
import { type Instant, toBrasiliaDateTime } from '@tender-finder/domain/time';
import writeXlsxFile, { type CellObject } from 'write-excel-file/node';

// Excel reports a file with a longer cell as damaged.
const MAX_CELL_LENGTH = 32_767;
const DEFAULT_COLUMN_WIDTH = 16;

// Stored with English separators; Excel shows those of the user's locale.
const NUMBER_FORMATS = {
  number: undefined,
  money: '"R$" #,##0.00',
  /** Two to four decimal places. */
  unitPrice: '"R$" #,##0.00##',
};

type TypedColumn<Row> =
  | { type: 'text'; getValue: (row: Row) => string | null }
  | { type: 'dateTime'; getValue: (row: Row) => Instant | null }
  | {
      type: keyof typeof NUMBER_FORMATS;
      getValue: (row: Row) => Decimal | number | null;
    };

export type SpreadsheetColumn<Row> = TypedColumn<Row> & {
  header: string;
  /** In characters. */
  width?: number;
  /** Shown in bold below the last row. */
  footer?: string;
};

export interface Spreadsheet<Row> {
  /** The tab's name: at most 31 characters, none of `[]/\:*?`. */
  name: string;
  columns: SpreadsheetColumn<Row>[];
  rows: readonly Row[];
}

function buildCell(
  type: TypedColumn<unknown>['type'],
  value: string | number | null | undefined,
): CellObject {
  if (value === null || value === undefined) return {};
  if (type === 'text') {
    // The format `@` keeps `=1+1` text even after the user edits the cell.
    const text = truncateText(String(value), MAX_CELL_LENGTH);
    const format = /^\s*[=+@-]/.test(text) ? '@' : undefined;
    return { type: String, value: text, format };
  }
  if (type === 'dateTime') {
    // A cell has no time zone, and the library writes a Date's UTC fields.
    const wallTime = new Date(`${toBrasiliaDateTime(String(value))}Z`);
    return { type: Date, value: wallTime, format: 'dd/mm/yyyy hh:mm' };
  }
  return { type: Number, value: Number(value), format: NUMBER_FORMATS[type] };
}

/** An XLSX file of one table with a fixed header. Instants show in Brasília time. */
export function writeSpreadsheet<Row>({
  name,
  columns,
  rows,
}: Spreadsheet<Row>): Promise<Buffer> {
  const cells: CellObject[][] = [
    columns.map(({ header }) => ({ value: header, fontWeight: 'bold' })),
    ...rows.map((row) =>
      columns.map(({ type, getValue }) => buildCell(type, getValue(row))),
    ),
  ];
  if (columns.some(({ footer }) => footer !== undefined)) {
    cells.push(
      columns.map(({ type, footer }) => ({
        ...buildCell(type, footer),
        fontWeight: 'bold',
      })),
    );
  }
  return writeXlsxFile(cells, {
    sheet: name,
    stickyRowsCount: 1,
    columns: columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => ({ width })),
  }).toBuffer();
}
