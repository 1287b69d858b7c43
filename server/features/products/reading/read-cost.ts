import {
  type Decimal,
  formatNumber,
  parseDecimal,
} from '@tender-finder/domain/numbers';
import { COST_DECIMAL_PLACES } from '@tender-finder/domain/products';
import Big, { type BigSource } from 'big.js';
import { type Cell, quoteCell } from './table';

/** `cause` is pt-BR. */
export type CostReader = (cell: Cell) => { cost: Decimal } | { cause: string };

// An apostrophe is how spreadsheets mark a number that was typed as text.
const AFFIXES = /^'|^(r?\$|brl)|(r\$|brl|reais)$/gi;
/** `1.234` or `1,234`: a thousand, or a little over one. */
const AMBIGUOUS_NUMBER = /^([1-9]\d{0,2})([.,])(\d{3})$/;
/** How a spreadsheet saves a very small number: `5,5E-03`. */
const SCIENTIFIC_NUMBER = /^\d([.,]\d{1,20})?e[+-]?\d{1,2}$/i;
/** The digits of `3,3333333333333335` past the places that `parseDecimal` takes. */
const FLOAT_NOISE = /(?<=[.,]\d{10})\d+$/;

function stripAffixes(text: string): string {
  return text.normalize('NFKC').replace(AFFIXES, '').trim();
}

/** The decimal separator that a cell proves its column to use. */
function findDecimalSeparator(cell: Cell): string | undefined {
  if (typeof cell === 'number') return undefined;
  const text = stripAffixes(cell);
  if (AMBIGUOUS_NUMBER.test(text) || parseDecimal(text) === null)
    return undefined;
  const [last, previous] = (text.match(/[.,]/g) ?? []).reverse();
  if (last === undefined || last !== previous) return last;
  // A repeated separator groups thousands.
  return last === '.' ? ',' : '.';
}

function roundCost(value: BigSource): { cost: Decimal } {
  return { cost: new Big(value).round(COST_DECIMAL_PLACES).toFixed() };
}

/** Reads the cells of `column`, whose other numbers settle an ambiguous one. */
export function createCostReader(column: Cell[]): CostReader {
  const separators = new Set(
    column.flatMap((cell) => findDecimalSeparator(cell) ?? []),
  );

  const readAmbiguous = ([
    text,
    integer,
    separator = '',
    rest,
  ]: RegExpExecArray): ReturnType<CostReader> => {
    const small = `${integer}.${rest}`;
    const large = `${integer}${rest}`;
    if (separators.size === 1)
      return roundCost(separators.has(separator) ? small : large);
    // With no sign of another convention, a comma is Brazil's decimal separator.
    if (separators.size === 0 && separator === ',') return roundCost(small);
    return {
      cause: `O custo “${text}” pode ser lido de dois modos. Escreva ${formatNumber(large, { minPlaces: 2 })} ou ${formatNumber(small, { minPlaces: 4 })}.`,
    };
  };

  return (cell) => {
    if (cell === '')
      return { cause: 'Falta o custo, ou a fórmula dele deu erro.' };
    if (typeof cell === 'number' && cell >= 0 && Number.isFinite(cell))
      return roundCost(cell);
    const text = stripAffixes(String(cell));
    if (/^[-−].*\d/.test(text))
      return {
        cause: `O custo ${quoteCell(cell)} é negativo. Corrija o valor.`,
      };
    if (SCIENTIFIC_NUMBER.test(text)) return roundCost(text.replace(',', '.'));
    const ambiguousParts = AMBIGUOUS_NUMBER.exec(text);
    if (ambiguousParts) return readAmbiguous(ambiguousParts);
    const value = /[%$]/.test(text)
      ? null
      : parseDecimal(text.replace(FLOAT_NOISE, ''));
    return value === null
      ? {
          cause: `O custo ${quoteCell(cell)} não é um valor em reais. Escreva como 1.234,56.`,
        }
      : roundCost(value);
  };
}
