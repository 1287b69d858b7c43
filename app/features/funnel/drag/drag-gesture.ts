import type { Card } from '@tender-finder/domain/funnel';
import type { ReactNode } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { DragController, DragEvent } from './drag-controller';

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
  // By the time the gesture activates, a fast pointer has left the card.
  let pressEvent: DragEvent | undefined;
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin((event) => {
      pressEvent = event;
    })
    .onStart((event) => drag.startDrag(card, pressEvent ?? event))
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
