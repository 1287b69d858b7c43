import { FUNNEL_COLUMNS } from '@tender-finder/domain/funnel';
import { PAGE_PADDING } from '../../ui';

export const CARD_GAP = 8;

const COMPACT_COLUMN_GAP = 8;
const MIN_COMPACT_COLUMN_WIDTH = 128;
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
  /** All columns are on screen, so cards use smaller type. */
  isCompact: boolean;
}

/** Every column at once where they fit; otherwise full-size columns, scrolled by page. */
export function computeBoardLayout({ width, height }: Size): BoardLayout {
  const compactWidth =
    (width - COMPACT_COLUMN_GAP) / FUNNEL_COLUMNS.length - COMPACT_COLUMN_GAP;
  const pagedWidth = Math.min(
    width - 2 * PAGE_PADDING - NEXT_COLUMN_VISIBLE_WIDTH,
    MAX_PAGED_COLUMN_WIDTH,
  );
  const isCompact = compactWidth >= MIN_COMPACT_COLUMN_WIDTH;
  const columnWidth = Math.floor(isCompact ? compactWidth : pagedWidth);
  const columnGap = isCompact ? COMPACT_COLUMN_GAP : PAGE_PADDING;
  return {
    width,
    height,
    columnWidth,
    columnGap,
    columnStride: columnWidth + columnGap,
    columnPadding: isCompact ? 6 : 10,
    endPadding: isCompact ? 0 : width - columnWidth - columnGap,
    isCompact,
  };
}
