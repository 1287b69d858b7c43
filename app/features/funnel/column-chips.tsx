import {
  COLUMN_LABELS,
  FUNNEL_COLUMNS,
  type FunnelColumn,
} from '@tender-finder/domain/funnel';
import { formatNumber } from '@tender-finder/domain/numbers';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, PAGE_PADDING } from '../../ui';
import type { BoardViewport } from './drag/board-viewport';
import { useFunnel } from './use-funnel';

/** Keeps the previous chip in view. */
const SELECTED_CHIP_X = 120;

/** Shows every column's count and scrolls to it, where the columns do not all fit. */
export const ColumnChips = observer(function ColumnChips({
  viewport,
}: {
  viewport: BoardViewport;
}) {
  const { cards } = useFunnel();
  const { currentColumn } = viewport;
  const scrollView = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<FunnelColumn, number>());

  useEffect(() => {
    const offset = chipOffsets.current.get(currentColumn) ?? 0;
    scrollView.current?.scrollTo({ x: Math.max(offset - SELECTED_CHIP_X, 0) });
  }, [currentColumn]);

  const countCards = (column: FunnelColumn): number =>
    cards.filter(({ placement }) => placement.column === column).length;

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {FUNNEL_COLUMNS.map((column) => (
        <View
          key={column}
          onLayout={({ nativeEvent }) =>
            chipOffsets.current.set(column, nativeEvent.layout.x)
          }
        >
          <Chip
            label={`${COLUMN_LABELS[column]} ${formatNumber(countCards(column))}`}
            isSelected={column === currentColumn}
            onPress={() => viewport.scrollToColumn(column)}
          />
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: PAGE_PADDING, paddingBottom: 10, gap: 8 },
});
