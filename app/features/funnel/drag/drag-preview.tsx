import { observer } from 'mobx-react-lite';
import { Animated, StyleSheet } from 'react-native';
import { RADIUS } from '../../../ui';
import type { BoardLayout } from '../board-layout';
import { FunnelCard } from '../funnel-card';
import type { DragController } from './drag-controller';

interface DragPreviewProps {
  drag: DragController;
  layout: BoardLayout;
  now: Date;
}

/** The copy of the dragged card that follows the pointer. */
export const DragPreview = observer(function DragPreview({
  drag,
  layout,
  now,
}: DragPreviewProps) {
  if (!drag.card) return null;
  return (
    <Animated.View
      aria-hidden
      testID="drag-preview"
      style={[
        styles.preview,
        {
          width: layout.columnWidth - 2 * layout.columnPadding,
          transform: [
            ...drag.previewPosition.getTranslateTransform(),
            { rotate: '2deg' },
          ],
        },
      ]}
    >
      <FunnelCard card={drag.card} now={now} isCompact={layout.isCompact} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    opacity: 0.94,
    pointerEvents: 'none',
    borderRadius: RADIUS.card,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)',
  },
});
