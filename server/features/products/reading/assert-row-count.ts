import {
  MAX_PRODUCT_COUNT,
  productProblems,
} from '@tender-finder/domain/products';
import { ProblemError } from '../../../platform/http';

/** Leaves room for titles, subtotals and bad rows, so that a long file is refused before its rows are validated. */
export const MAX_FILLED_ROW_COUNT = 2 * MAX_PRODUCT_COUNT;

export function assertRowCount(rowCount: number, maxRowCount: number): void {
  if (rowCount > maxRowCount) {
    throw new ProblemError(
      productProblems.tooManyProducts,
      `The file has more than ${MAX_PRODUCT_COUNT} products`,
    );
  }
}
