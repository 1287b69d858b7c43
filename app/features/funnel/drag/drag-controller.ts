import type { Card } from '@tender-finder/domain/funnel';
import { action, makeObservable, observableRef, observableStruct } from 'mobx';
import { Animated } from 'react-native';
import type { Haptics } from '../../../platform/haptics/haptics';
import type { FunnelStore } from '../funnel-store';
import type { BoardViewport, DropTarget, Point } from './board-viewport';
import { createEdgeScroller, TICK_INTERVAL_MS } from './edge-scroller';

/** `x` and `y` are relative to the card; the absolute pair, to the window. */
export interface DragEvent extends Point {
  absoluteX: number;
  absoluteY: number;
  handlerTag: number;
}

interface DragDependencies {
  viewport: BoardViewport;
  funnel: FunnelStore;
  haptics: Haptics | undefined;
  runAction: (action: () => void) => void;
}

/** The state of a drag, from picking a card up to dropping it. */
export class DragController {
  card: Card | null = null;
  target: DropTarget | null = null;
  /** The top left corner of the dragged card's preview. */
  readonly previewPosition = new Animated.ValueXY();
  private pointer: Point = { x: 0, y: 0 };
  private pointerInCard: Point = { x: 0, y: 0 };
  private boardInWindow: Point = { x: 0, y: 0 };
  private handlerTag: number | undefined;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly dependencies: DragDependencies) {
    makeObservable<this, 'updateTarget'>(this, {
      card: observableRef,
      target: observableStruct,
      startDrag: action,
      dropCard: action,
      cancelDrag: action,
      updateTarget: action,
    });
  }

  /** A second finger, on another card, must not take over the drag. */
  isDrivenBy({ handlerTag }: DragEvent): boolean {
    return this.card !== null && handlerTag === this.handlerTag;
  }

  startDrag(card: Card, event: DragEvent): void {
    if (this.card) return;
    const { viewport, funnel, haptics } = this.dependencies;
    const { column } = card.placement;
    const origin = viewport.getCardOrigin(
      column,
      funnel.getCardIndex(card.id, column),
    );
    this.card = card;
    this.handlerTag = event.handlerTag;
    this.pointerInCard = event;
    this.boardInWindow = {
      x: event.absoluteX - event.x - origin.x,
      y: event.absoluteY - event.y - origin.y,
    };
    this.movePointer(event);
    haptics?.playImpact();

    const scrollAtEdges = createEdgeScroller(viewport);
    this.timer = setInterval(() => {
      scrollAtEdges(this.pointer, this.target?.column ?? column);
      this.updateTarget();
    }, TICK_INTERVAL_MS);
  }

  movePointer({ absoluteX, absoluteY }: DragEvent): void {
    this.pointer = {
      x: absoluteX - this.boardInWindow.x,
      y: absoluteY - this.boardInWindow.y,
    };
    this.previewPosition.setValue({
      x: this.pointer.x - this.pointerInCard.x,
      y: this.pointer.y - this.pointerInCard.y,
    });
    this.updateTarget();
  }

  dropCard(): void {
    const { viewport, funnel, runAction } = this.dependencies;
    const { card, target } = this;
    this.cancelDrag();
    if (!card || !target) return;

    const { column } = target;
    const currentIndex = funnel.getCardIndex(card.id, column);
    const isAboveTarget = currentIndex !== -1 && currentIndex < target.index;
    const index = isAboveTarget ? target.index - 1 : target.index;
    runAction(() => funnel.moveCard(card.id, { column, index }));
    viewport.scrollToColumn(column);
  }

  cancelDrag(): void {
    clearInterval(this.timer);
    this.card = null;
    this.target = null;
  }

  private updateTarget(): void {
    const { viewport, haptics } = this.dependencies;
    const target = viewport.findDropTarget(this.pointer);
    if (this.target && this.target.column !== target.column)
      haptics?.playSelection();
    this.target = target;
  }
}
