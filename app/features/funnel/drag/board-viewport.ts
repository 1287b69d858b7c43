import {
  type Card,
  FUNNEL_COLUMNS,
  type FunnelColumn,
} from '@tender-finder/domain/funnel';
import type { FlashListRef } from '@shopify/flash-list';
import { action, computed, makeObservable, observable } from 'mobx';
import type { ScrollView } from 'react-native';
import type { BoardLayout } from '../board-layout';

/** Relative to the top left corner of the board's visible area. */
export interface Point {
  x: number;
  y: number;
}

/** The gap between two cards, or at an end of a column. */
export interface DropTarget {
  column: FunnelColumn;
  /** The number of cards above the gap. */
  index: number;
  y: number;
}

/** Locates cards on the scrolled board, and scrolls it. Cards need not be mounted. */
export class BoardViewport {
  private scrollX = 0;
  private scrollView: ScrollView | null = null;
  private readonly lists = new Map<FunnelColumn, FlashListRef<Card> | null>();
  private readonly headerHeights = new Map<FunnelColumn, number>();

  constructor(public layout: BoardLayout) {
    makeObservable<this, 'scrollX'>(this, {
      scrollX: observable,
      currentColumn: computed,
      setScrollX: action,
    });
  }

  /** The column that is aligned with the left edge. */
  get currentColumn(): FunnelColumn {
    return this.getColumnAt(this.layout.columnStride / 2);
  }

  setLayout(layout: BoardLayout): void {
    this.layout = layout;
  }

  setScrollX(scrollX: number): void {
    this.scrollX = scrollX;
  }

  setScrollView(scrollView: ScrollView | null): void {
    this.scrollView = scrollView;
  }

  setList(column: FunnelColumn, list: FlashListRef<Card> | null): void {
    this.lists.set(column, list);
  }

  setHeaderHeight(column: FunnelColumn, height: number): void {
    this.headerHeights.set(column, height);
  }

  getCardOrigin(column: FunnelColumn, index: number): Point {
    const { columnGap, columnPadding } = this.layout;
    const cardY = this.lists.get(column)?.getLayout(index)?.y ?? 0;
    return {
      x: this.getColumnX(column) + columnGap + columnPadding - this.scrollX,
      y: this.getFirstCardY(column) + cardY,
    };
  }

  findDropTarget(point: Point): DropTarget {
    const column = this.getColumnAt(point.x);
    const list = this.lists.get(column);
    const cardCount = list?.props.data?.length ?? 0;
    let y = this.getFirstCardY(column);
    let index = 0;
    for (; index < cardCount; index++) {
      const cardHeight = list?.getLayout(index)?.height ?? 0;
      if (point.y < y + cardHeight / 2) break;
      y += cardHeight;
    }
    return { column, index, y };
  }

  scrollToColumn(column: FunnelColumn): void {
    this.scrollView?.scrollTo({ x: this.getColumnX(column) });
  }

  scrollByColumns(columnCount: number): void {
    const index = FUNNEL_COLUMNS.indexOf(this.currentColumn) + columnCount;
    const column = FUNNEL_COLUMNS[index];
    if (column) this.scrollToColumn(column);
  }

  scrollList(column: FunnelColumn, distance: number): void {
    const list = this.lists.get(column);
    list?.scrollToOffset({
      offset: Math.max(list.getAbsoluteLastScrollOffset() + distance, 0),
      animated: false,
    });
  }

  private getColumnX(column: FunnelColumn): number {
    return FUNNEL_COLUMNS.indexOf(column) * this.layout.columnStride;
  }

  private getColumnAt(x: number): FunnelColumn {
    const index = Math.floor((x + this.scrollX) / this.layout.columnStride);
    return FUNNEL_COLUMNS[Math.max(index, 0)] ?? 'dropped';
  }

  private getFirstCardY(column: FunnelColumn): number {
    const scrollY = this.lists.get(column)?.getAbsoluteLastScrollOffset() ?? 0;
    return (this.headerHeights.get(column) ?? 0) - scrollY;
  }
}
