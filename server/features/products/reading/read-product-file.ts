import {
  type FileProblem,
  getProductKey,
  MAX_PRODUCT_COUNT,
  type ProductFields,
  type ProductReading,
} from '@tender-finder/domain/products';
import { formatList } from '@tender-finder/domain/text';
import { assertRowCount, MAX_FILLED_ROW_COUNT } from './assert-row-count';
import { findHeader } from './find-header';
import { readCsv } from './read-csv';
import { readRows } from './read-rows';
import { readXlsx } from './read-xlsx';
import {
  buildProblem,
  countFilledCells,
  quoteCell,
  type Table,
  UnreadableFileError,
} from './table';

type Location = Omit<FileProblem, 'message'>;
type Result = Location & ({ product: ProductFields } | { cause: string });

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

const CAUSES = {
  unreadable:
    'Não foi possível ler o texto deste arquivo. Salve como CSV UTF-8 ou XLSX.',
  noHeader:
    'Não achamos as colunas Produto e Custo. Escreva Produto, Unidade e Custo na linha acima da lista, ou use o modelo.',
  noRows: 'Não há produtos abaixo do cabeçalho. Escreva um por linha.',
  noUnitColumn:
    'Não achamos a coluna Unidade. Sem ela, os custos não entram sozinhos nas propostas.',
};

function rejectFile(cause: string): ProductReading {
  return {
    items: [],
    problems: [buildProblem({ sheet: null, line: null }, cause)],
  };
}

function readTable({ sheet, rows }: Table): Result[] {
  const location = { sheet, line: null };
  const header = findHeader(rows);
  if (!header) {
    // A cover or a sheet of notes needs no message, but a list that was left out does.
    const isList = rows.filter((row) => countFilledCells(row) > 2).length > 1;
    return isList ? [{ ...location, cause: CAUSES.noHeader }] : [];
  }
  if (header.costTitles.length > 1) {
    const titles = formatList(header.costTitles.map(quoteCell));
    const cause = `Há mais de uma coluna de custo: ${titles}. Deixe só uma com o título Custo.`;
    return [{ sheet, line: header.row.line, cause }];
  }
  const results = readRows(rows, header).map((result) => ({
    sheet,
    ...result,
  }));
  return header.columns.unit === undefined
    ? [{ ...location, cause: CAUSES.noUnitColumn }, ...results]
    : results;
}

function collectResults(results: Result[]): ProductReading {
  const reading: ProductReading = { items: [], problems: [] };
  const locationsByKey = new Map<string, Location>();
  for (const result of results) {
    if ('cause' in result) {
      reading.problems.push(buildProblem(result, result.cause));
      continue;
    }
    const key = getProductKey(result.product);
    const first = locationsByKey.get(key);
    if (first) {
      const sheetSuffix = first.sheet ? ` da aba “${first.sheet}”` : '';
      const cause = `${quoteCell(result.product.name)} já está na linha ${first.line}${sheetSuffix}, que foi mantida.`;
      reading.problems.push(buildProblem(result, cause));
    } else {
      locationsByKey.set(key, result);
      reading.items.push(result.product);
    }
  }
  return reading;
}

function readTables(tables: Table[]): ProductReading {
  assertRowCount(
    tables.flatMap(({ rows }) => rows).length,
    MAX_FILLED_ROW_COUNT,
  );
  const results = tables.flatMap(readTable);
  if (results.length === 0) {
    const hasHeader = tables.some(({ rows }) => findHeader(rows));
    return rejectFile(hasHeader ? CAUSES.noRows : CAUSES.noHeader);
  }
  const reading = collectResults(results);
  assertRowCount(reading.items.length, MAX_PRODUCT_COUNT);
  return reading;
}

/** Throws only a `ProblemError`, for a file past the limits. Anything else is one of the reply's `problems`. */
export async function readProductFile(
  content: Buffer,
): Promise<ProductReading> {
  const isZip = content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  try {
    return readTables(isZip ? await readXlsx(content) : [readCsv(content)]);
  } catch (error) {
    if (error instanceof UnreadableFileError)
      return rejectFile(CAUSES.unreadable);
    throw error;
  }
}
