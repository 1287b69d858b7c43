import { type ReactElement, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
} from 'react-native-gesture-handler';
import type { DragController } from './drag-controller';
import {
  createDragGesture,
  createTouchDragGesture,
  type DraggableProps,
} from './drag-gesture';

const MIN_MOUSE_DISTANCE = 6;

/** Keeps a drag from also scrolling the page or clicking the card. Returns the cleanup. */
function preventBrowserDefaults(
  element: HTMLElement,
  drag: DragController,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const options = { capture: true, passive: false, signal };
  let wasDragged = false;

  const preventWhileDragging = (event: Event): void => {
    if (drag.card && event.cancelable) event.preventDefault();
  };
  const recordDrag = (): void => {
    wasDragged = drag.card !== null;
  };
  const stopClickAfterDrag = (event: Event): void => {
    if (wasDragged) event.stopPropagation();
    wasDragged = false;
  };
  element.addEventListener('touchmove', preventWhileDragging, options);
  element.addEventListener('contextmenu', preventWhileDragging, options);
  element.addEventListener('pointerup', recordDrag, options);
  element.addEventListener('click', stopClickAfterDrag, options);
  return () => controller.abort();
}

/** A mouse drags at once; a finger, after a long press. */
export function Draggable({
  card,
  drag,
  children,
}: DraggableProps): ReactElement {
  const gesture = useMemo(() => {
    const mouseGesture = createDragGesture(drag, card)
      .minDistance(MIN_MOUSE_DISTANCE)
      .onTouchesDown(({ pointerType }, stateManager) => {
        if (pointerType !== PointerType.MOUSE) stateManager.fail();
      });
    return Gesture.Race(mouseGesture, createTouchDragGesture(drag, card));
  }, [drag, card]);
  const attachListeners = useCallback(
    (element: HTMLDivElement) => preventBrowserDefaults(element, drag),
    [drag],
  );

  return (
    <div ref={attachListeners}>
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View>{children}</View>
      </GestureDetector>
    </div>
  );
}
