import Papa from 'papaparse';
import { assertRowCount, MAX_FILLED_ROW_COUNT } from './assert-row-count';
import { findHeader, type Header } from './find-header';
import {
  cleanCellText,
  type Table,
  type TableRow,
  UnreadableFileError,
} from './table';

const DELIMITERS = [';', '\t', ',', '|'];
const HEADER_SEARCH_LENGTH = 20_000;
const MAX_QUOTE_ERROR_COUNT = 50;

// Stock systems write `="007"` so that Excel keeps the zeros.
const TEXT_FORMULA = /^="(.*)"$/;
// The parser sees no quoted field after `; `.
const PADDED_QUOTES = /^ +"(.*)" *$/;

function decodeText(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch (error) {
    throw new UnreadableFileError('The file is not UTF-8', { cause: error });
  }
}

function toCell(field: string): string {
  return cleanCellText(field.replace(PADDED_QUOTES, '$1')).replace(
    TEXT_FORMULA,
    '$1',
  );
}

/** Appends to `rows` from `firstLine` on. Returns the line of the first misplaced quote, where it stops. */
function appendRows(
  rows: TableRow[],
  lines: string[],
  { delimiter, firstLine }: { delimiter: string; firstLine: number },
): number | undefined {
  let line = firstLine;
  let errorLine: number | undefined;
  Papa.parse<string[]>(lines.slice(firstLine - 1).join('\n'), {
    delimiter,
    newline: '\n',
    step({ data: fields, errors }, parser) {
      if (errors.length > 0) {
        errorLine = line;
        parser.abort();
        return;
      }
      const text = fields.join('');
      if (cleanCellText(text)) rows.push({ line, cells: fields.map(toCell) });
      assertRowCount(rows.length, MAX_FILLED_ROW_COUNT);
      line += text.split('\n').length;
    },
  });
  return errorLine;
}

/** A stray quote would join the lines after it into one field, so parsing restarts below it. */
function parseRows(text: string, delimiter: string): TableRow[] {
  const lines = text.trimEnd().split(/\r\n?|\n/);
  const rows: TableRow[] = [];
  let firstLine = 1;
  for (let errorCount = 0; errorCount <= MAX_QUOTE_ERROR_COUNT; errorCount++) {
    const line = appendRows(rows, lines, { delimiter, firstLine });
    if (line === undefined) return rows;
    rows.push({
      line,
      cells: [],
      syntaxError: 'Há aspas fora do lugar. Feche-as ou apague-as.',
    });
    firstLine = line + 1;
  }
  const syntaxError =
    'Daqui em diante nada foi lido: há aspas demais fora do lugar. Salve como XLSX.';
  return [...rows, { line: firstLine, cells: [], syntaxError }];
}

function hasExtraColumns(
  { cells }: TableRow,
  { row, columns }: Header,
): boolean {
  const extraCells = cells.slice(row.cells.length);
  if (extraCells.length === 0) return false;
  const costAndNext = cells.slice(columns.unitCost, columns.unitCost + 2);
  const isCostSplit = /^[^,]*\d,\d+$/.test(costAndNext.join());
  return isCostSplit || extraCells.some((cell) => cell !== '');
}

/** The delimiter is the one that reveals the header: titles and decimal commas mislead a count. */
export function readCsv(content: Buffer): Table {
  const text = decodeText(content);
  if (text.includes('\0')) throw new UnreadableFileError('The file is binary');

  for (const delimiter of DELIMITERS) {
    const header = findHeader(
      parseRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter),
    );
    if (!header) continue;
    const syntaxError = `Há mais colunas que no cabeçalho. Ponha entre aspas o texto ou o número que contém “${delimiter}”.`;
    const rows = parseRows(text, delimiter).map((row) =>
      hasExtraColumns(row, header) ? { ...row, syntaxError } : row,
    );
    return { sheet: null, rows };
  }
  return { sheet: null, rows: [] };
}
