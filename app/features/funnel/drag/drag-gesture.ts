import type { Card } from '@tender-finder/domain/funnel';
import type { ReactNode } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { DragController } from './drag-controller';

const LONG_PRESS_MS = 300;

export interface DraggableProps {
  card: Card;
  drag: DragController;
  children: ReactNode;
}

export function createDragGesture(
  drag: DragController,
  card: Card,
): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onStart((event) => drag.startDrag(card, event))
    .onUpdate((event) => {
      if (drag.isDrivenBy(event)) drag.movePointer(event);
    })
    .onEnd((event, isSuccess) => {
      if (!drag.isDrivenBy(event)) return;
      if (isSuccess) drag.dropCard();
      else drag.cancelDrag();
    });
}

/** A finger that moves before the long press ends scrolls the board instead. */
export function createTouchDragGesture(
  drag: DragController,
  card: Card,
): PanGesture {
  return createDragGesture(drag, card)
    .activateAfterLongPress(LONG_PRESS_MS)
    .withTestId(`drag-${card.id}`);
}
