import type { FunnelColumn } from '@tender-finder/domain/funnel';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { createStyles, RADIUS } from '../../../ui';
import { CARD_GAP } from '../board-layout';
import type { DragController } from './drag-controller';

const LINE_HEIGHT = 4;
const OUTLINE_WIDTH = 1;

/** Outlines the column under the pointer, and marks the gap that would take the card. */
export const DropIndicator = observer(function DropIndicator({
  drag: { target },
  column,
}: {
  drag: DragController;
  column: FunnelColumn;
}) {
  const styles = useStyles();
  if (target?.column !== column) return null;
  const top = target.y - (CARD_GAP + LINE_HEIGHT) / 2 - OUTLINE_WIDTH;
  return (
    <View style={[StyleSheet.absoluteFill, styles.outline]}>
      <View style={[styles.line, { top }]} />
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  outline: {
    pointerEvents: 'none',
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.primary,
    borderRadius: RADIUS.card,
  },
  line: {
    height: LINE_HEIGHT,
    marginHorizontal: 12,
    borderRadius: LINE_HEIGHT / 2,
    backgroundColor: colors.primary,
  },
}));
