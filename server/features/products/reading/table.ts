import type { FileProblem } from '@tender-finder/domain/products';
import { truncateText } from '@tender-finder/domain/text';

const MAX_QUOTED_LENGTH = 40;

/** Only XLSX has number cells. An empty cell is `''`. */
export type Cell = string | number;

export interface TableRow {
  line: number;
  cells: Cell[];
  /** A pt-BR cause, when the line could not be split into the table's columns. */
  syntaxError?: string;
}

/** A CSV file or one sheet, without its blank rows. */
export interface Table {
  sheet: string | null;
  rows: TableRow[];
}

/** Thrown when no row of a file can be read. */
export class UnreadableFileError extends Error {
  override readonly name = 'UnreadableFileError';
}

/** Drops invisible characters and turns any run of spaces or line breaks into one space. */
export function cleanCellText(text: string): string {
  return text
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

export function countFilledCells({ cells }: TableRow): number {
  return cells.filter((cell) => cell !== '').length;
}

export function buildProblem(
  { sheet, line }: Omit<FileProblem, 'message'>,
  cause: string,
): FileProblem {
  const location = [sheet && `Aba “${sheet}”`, line && `Linha ${line}`]
    .filter(Boolean)
    .join(' · ');
  return { sheet, line, message: location ? `${location}: ${cause}` : cause };
}

export function quoteCell(cell: Cell): string {
  return `“${truncateText(String(cell), MAX_QUOTED_LENGTH)}”`;
}
