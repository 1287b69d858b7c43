import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createTouchDragGesture, type DraggableProps } from './drag-gesture';

export function Draggable({
  card,
  drag,
  children,
}: DraggableProps): ReactElement {
  const gesture = useMemo(
    () => createTouchDragGesture(drag, card),
    [drag, card],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
