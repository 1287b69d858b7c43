import { FUNNEL_COLUMNS } from '@tender-finder/domain/funnel';
import { PAGE_PADDING } from '../../ui';

export const CARD_GAP = 8;

const MIN_COMPACT_BOARD_WIDTH = 780;
const COMPACT_COLUMN_GAP = 8;
const MIN_COMPACT_COLUMN_WIDTH = 136;
const MAX_PAGED_COLUMN_WIDTH = 340;
const NEXT_COLUMN_VISIBLE_WIDTH = 28;

export interface Size {
  width: number;
  height: number;
}

export interface BoardLayout extends Size {
  columnWidth: number;
  /** The space to the left of each column. */
  columnGap: number;
  /** The distance between the left edges of two adjacent columns. */
  columnStride: number;
  columnPadding: number;
  /** The space after the last column, which lets it scroll to the left edge. */
  endPadding: number;
  /** The columns are narrow, so cards use smaller type. */
  isCompact: boolean;
  isScrollable: boolean;
}

/** Narrow columns side by side on a wide board; full-size ones, a page each, on a phone. */
export function computeBoardLayout({ width, height }: Size): BoardLayout {
  const evenWidth =
    (width - COMPACT_COLUMN_GAP) / FUNNEL_COLUMNS.length - COMPACT_COLUMN_GAP;
  const pagedWidth = Math.min(
    width - 2 * PAGE_PADDING - NEXT_COLUMN_VISIBLE_WIDTH,
    MAX_PAGED_COLUMN_WIDTH,
  );
  const compactWidth = Math.max(evenWidth, MIN_COMPACT_COLUMN_WIDTH);
  const isCompact = width >= MIN_COMPACT_BOARD_WIDTH;
  const isScrollable = evenWidth < MIN_COMPACT_COLUMN_WIDTH;
  const columnWidth = Math.floor(isCompact ? compactWidth : pagedWidth);
  const columnGap = isCompact ? COMPACT_COLUMN_GAP : PAGE_PADDING;
  return {
    width,
    height,
    columnWidth,
    columnGap,
    columnStride: columnWidth + columnGap,
    columnPadding: isCompact ? 6 : 10,
    endPadding: isScrollable ? width - columnWidth - columnGap : 0,
    isCompact,
    isScrollable,
  };
}
