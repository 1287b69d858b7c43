import {
  type Card,
  COLUMN_LABELS,
  type FunnelColumn,
  listColumnCards,
} from '@tender-finder/domain/funnel';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { compareShallow, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { createStyles, RADIUS, Text } from '../../ui';
import { type BoardLayout, CARD_GAP } from './board-layout';
import { ColumnHeader } from './column-header';
import type { BoardViewport } from './drag/board-viewport';
import type { DragController } from './drag/drag-controller';
import { Draggable } from './drag/draggable';
import { DropIndicator } from './drag/drop-indicator';
import { FunnelCard } from './funnel-card';
import { useFunnel } from './use-funnel';

// Otherwise a card dropped at the top would be inserted above the visible area.
const WITHOUT_SCROLL_ANCHORING = { disabled: true };

interface SharedProps {
  drag: DragController;
  layout: BoardLayout;
  now: Date;
  onOpenCard: (cardId: string) => void;
}

const ColumnItem = observer(function ColumnItem({
  card,
  drag,
  layout,
  now,
  onOpenCard,
}: SharedProps & { card: Card }) {
  const isDragged = computed(() => drag.card?.id === card.id).get();
  return (
    <View
      style={{
        paddingHorizontal: layout.columnPadding,
        paddingBottom: CARD_GAP,
        opacity: isDragged ? 0.35 : 1,
      }}
    >
      <Draggable card={card} drag={drag}>
        <FunnelCard
          card={card}
          now={now}
          isCompact={layout.isCompact}
          onOpen={onOpenCard}
        />
      </Draggable>
    </View>
  );
});

export const BoardColumn = observer(function BoardColumn({
  column,
  viewport,
  drag,
  layout,
  now,
  onOpenCard,
}: SharedProps & { column: FunnelColumn; viewport: BoardViewport }) {
  const styles = useStyles();
  const funnel = useFunnel();
  // An edit renders only the columns whose cards it changed.
  const cards = useMemo(
    () =>
      computed(() => listColumnCards(funnel.cards, column), {
        equals: compareShallow,
      }),
    [funnel, column],
  ).get();
  const renderCard = useCallback<ListRenderItem<Card>>(
    ({ item }) => (
      <ColumnItem
        card={item}
        drag={drag}
        layout={layout}
        now={now}
        onOpenCard={onOpenCard}
      />
    ),
    [drag, layout, now, onOpenCard],
  );

  return (
    <View
      role="group"
      aria-label={COLUMN_LABELS[column]}
      testID={`column-${column}`}
      style={[
        styles.column,
        {
          width: layout.columnWidth,
          height: layout.height,
          marginLeft: layout.columnGap,
        },
      ]}
    >
      <View
        onLayout={({ nativeEvent }) =>
          viewport.setHeaderHeight(column, nativeEvent.layout.height)
        }
      >
        <ColumnHeader
          column={column}
          cards={cards}
          isCompact={layout.isCompact}
        />
      </View>
      {cards.length === 0 && (
        <Text
          variant="caption"
          color="muted"
          align="center"
          style={styles.empty}
        >
          Arraste um cartão para&nbsp;cá
        </Text>
      )}
      <FlashList
        ref={(list) => viewport.setList(column, list)}
        data={cards}
        keyExtractor={({ id }) => id}
        renderItem={renderCard}
        maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHORING}
        showsVerticalScrollIndicator={!layout.isCompact}
      />
      <DropIndicator drag={drag} column={column} />
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  column: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.inset,
  },
  empty: { paddingHorizontal: 12, paddingVertical: 24 },
}));
