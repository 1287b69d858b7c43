import {
  productEntity,
  type ProductFields,
  productFieldsSchema,
} from '@tender-finder/domain/products';
import type { Header } from './find-header';
import { type CostReader, createCostReader } from './read-cost';
import { type Cell, countFilledCells, quoteCell, type TableRow } from './table';

/** `cause` is pt-BR. */
type RowResult = { product: ProductFields } | { cause: string };

const TOTAL_LABEL = /^((sub-? ?|valor |custo )?tota(l|is)|soma)\b/i;
const DECORATION = /^([^\p{L}\p{N}]*|R\$|\(\D*\))$/u;
/** A replacement character, or UTF-8 that was once read as Windows-1252: `SabÃ£o`. */
const GARBLED_TEXT = /\ufffd|Ã[¡-¿ƒ‡‰š•]|\p{Ll}Ã/u;

function getCell({ cells }: TableRow, column: number | undefined): Cell {
  return column === undefined ? '' : (cells[column] ?? '');
}

/** "Total Flex 1 L" is a product: it has a unit. */
function isTotalRow(row: TableRow, { columns }: Header): boolean {
  const label = String(row.cells.find((cell) => cell !== '') ?? '');
  if (!TOTAL_LABEL.test(label)) return false;
  return columns.unit === undefined
    ? /^( geral)?:?$/i.test(label.replace(TOTAL_LABEL, ''))
    : !/\p{L}/u.test(String(getCell(row, columns.unit)));
}

/** Printed reports repeat their header on every page. */
function isRepeatedHeader(row: TableRow, header: Header): boolean {
  return [header.columns.name, header.columns.unitCost].every(
    (column) => getCell(row, column) === getCell(header.row, column),
  );
}

function isUnlabelledSum(row: TableRow, { columns }: Header): boolean {
  return countFilledCells(row) === 1 && getCell(row, columns.unitCost) !== '';
}

/** A rule of dashes, or the `(R$)` below a title. */
function isDecoration({ cells, syntaxError }: TableRow): boolean {
  return !syntaxError && cells.every((cell) => DECORATION.test(String(cell)));
}

function readRow(
  row: TableRow,
  { columns }: Header,
  readCost: CostReader,
): RowResult {
  if (row.syntaxError) return { cause: row.syntaxError };
  const texts = [columns.name, columns.unit, columns.brand, columns.code].map(
    (column) => String(getCell(row, column)),
  );
  const [name = '', unit = '', brand = '', code = ''] = texts;
  if (!name) return { cause: 'Falta o nome do produto.' };
  const garbledText = texts.find((text) => GARBLED_TEXT.test(text));
  if (garbledText)
    return {
      cause: `${quoteCell(garbledText)} tem acentos corrompidos. Corrija o texto. Salve como CSV UTF-8 ou XLSX.`,
    };

  const costResult = readCost(getCell(row, columns.unitCost));
  if ('cause' in costResult)
    return { cause: `${quoteCell(name)}. ${costResult.cause}` };
  const { data, error } = productFieldsSchema.safeParse({
    name,
    unit,
    unitCost: costResult.cost,
    brand: brand || null,
    code: code || null,
  });
  if (data) return { product: data };
  const causes = error.issues.map(
    ({ path, message }) =>
      `${message} (${productEntity.fieldLabels[path[0] as keyof ProductFields]}).`,
  );
  return { cause: `${quoteCell(name)}. ${causes.join(' ')}` };
}

/** One result for each row below `header`, leaving out totals and repeated headers. */
export function readRows(
  rows: TableRow[],
  header: Header,
): (RowResult & { line: number })[] {
  const productRows = rows.filter(
    (row) =>
      row.line > header.row.line &&
      !isDecoration(row) &&
      !isTotalRow(row, header) &&
      !isRepeatedHeader(row, header) &&
      !(row === rows.at(-1) && isUnlabelledSum(row, header)),
  );
  const readCost = createCostReader(
    productRows
      .filter(({ syntaxError }) => !syntaxError)
      .map((row) => getCell(row, header.columns.unitCost)),
  );
  return productRows.map((row) => ({
    line: row.line,
    ...readRow(row, header, readCost),
  }));
}
