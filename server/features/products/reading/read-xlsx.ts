import { formatDate } from '@tender-finder/domain/time';
import readXlsxFile, { type Row, type Sheet } from 'read-excel-file/node';
import { ProblemError } from '../../../platform/http';
import { limitWorkbook } from './limit-workbook';
import {
  type Cell,
  cleanCellText,
  countFilledCells,
  type Table,
  UnreadableFileError,
} from './table';

function toCell(value: Row[number]): Cell {
  if (typeof value === 'number') return value;
  if (typeof value === 'string') return cleanCellText(value);
  if (typeof value === 'boolean') return value ? 'VERDADEIRO' : 'FALSO';
  // Excel turns a typed `1.5` into a date, whose serial number is no cost.
  if (value instanceof Date)
    return formatDate(value.toISOString().slice(0, 10));
  return '';
}

function toTable({ sheet, data }: Sheet): Table {
  const rows = data
    .map((values, index) => ({ line: index + 1, cells: values.map(toCell) }))
    .filter((row) => countFilledCells(row) > 0);
  return { sheet, rows };
}

/** The sheets that are not empty. A formula gives its stored result, and an empty cell if it failed. */
export async function readXlsx(content: Buffer): Promise<Table[]> {
  try {
    const sheets = await readXlsxFile(await limitWorkbook(content));
    const tables = sheets.map(toTable).filter(({ rows }) => rows.length > 0);
    return tables.length > 1
      ? tables
      : tables.map(({ rows }) => ({ sheet: null, rows }));
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw new UnreadableFileError('The file is not a valid XLSX workbook', {
      cause: error,
    });
  }
}
