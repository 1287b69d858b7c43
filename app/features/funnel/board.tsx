import {
  FUNNEL_COLUMNS,
  type FunnelColumn,
} from '@tender-finder/domain/funnel';
import {
  type ReactElement,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { usePlatform } from '../../platform/platform';
import { useActionRunner, useIsWide } from '../../ui';
import { BoardColumn } from './board-column';
import { computeBoardLayout, type Size } from './board-layout';
import { ColumnChips } from './column-chips';
import { BoardViewport } from './drag/board-viewport';
import { DragController } from './drag/drag-controller';
import { DragPreview } from './drag/drag-preview';
import { useFunnel } from './use-funnel';

interface BoardProps {
  now: Date;
  /** The board scrolls to this column whenever it changes. */
  revealedColumn: FunnelColumn | undefined;
  onOpenCard: (cardId: string) => void;
}

export function Board({
  now,
  revealedColumn,
  onOpenCard,
}: BoardProps): ReactElement {
  const funnel = useFunnel();
  const { haptics } = usePlatform();
  const runAction = useActionRunner();
  const isWide = useIsWide();
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const layout = useMemo(() => computeBoardLayout(size), [size]);
  const [viewport] = useState(() => new BoardViewport(layout));
  const drag = useMemo(
    () => new DragController({ viewport, funnel, haptics, runAction }),
    [viewport, funnel, haptics, runAction],
  );

  useLayoutEffect(() => viewport.setLayout(layout), [viewport, layout]);
  useEffect(() => () => drag.cancelDrag(), [drag]);
  useEffect(() => {
    if (revealedColumn) viewport.scrollToColumn(revealedColumn);
  }, [viewport, revealedColumn]);

  return (
    <>
      {layout.isScrollable && <ColumnChips viewport={viewport} />}
      <GestureHandlerRootView
        style={[styles.board, isWide && styles.wideBoard]}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <ScrollView
          ref={(scrollView) => viewport.setScrollView(scrollView)}
          horizontal
          // Browsers snap with `pagingEnabled`; phones, with `snapToInterval`.
          pagingEnabled
          snapToInterval={layout.columnStride}
          decelerationRate="fast"
          disableIntervalMomentum
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            viewport.setScrollX(nativeEvent.contentOffset.x)
          }
          contentContainerStyle={{ paddingRight: layout.endPadding }}
        >
          {FUNNEL_COLUMNS.map((column) => (
            <BoardColumn
              key={column}
              column={column}
              viewport={viewport}
              drag={drag}
              layout={layout}
              now={now}
              onOpenCard={onOpenCard}
            />
          ))}
        </ScrollView>
        <DragPreview drag={drag} layout={layout} now={now} />
      </GestureHandlerRootView>
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, marginBottom: 10, overflow: 'hidden' },
  wideBoard: { marginHorizontal: 8 },
});
