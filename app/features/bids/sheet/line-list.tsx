import { filterItems } from '@tender-finder/domain/tenders';
import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  createStyles,
  PAGE_PADDING,
  RADIUS,
  Text,
  useIsWide,
} from '../../../ui';
import { useReferencePrices } from '../../market';
import type { BidStore } from '../bid-store';
import { CellGrid } from './cell-grid';
import { LineCard, type LineViewProps } from './line-card';
import { type LineFilter, SheetHeader } from './sheet-header';
import { TableHeader, TableRow } from './table-row';

interface ListedLineProps extends Omit<LineViewProps, 'line'> {
  itemNumber: number;
  rowIndex: number;
  /** Undefined on a phone. */
  grid: CellGrid | undefined;
}

/** Reads its own line, so a keystroke draws one row instead of the list. */
const ListedLine = observer(function ListedLine({
  itemNumber,
  rowIndex,
  grid,
  ...props
}: ListedLineProps) {
  const line = props.store.findLine(itemNumber);
  if (!line) return null;
  return grid ? (
    <TableRow {...props} line={line} grid={grid} rowIndex={rowIndex} />
  ) : (
    <LineCard {...props} line={line} />
  );
});

interface LineListProps {
  store: BidStore;
  onOpenLine: (itemNumber: number) => void;
}

export const LineList = observer(function LineList({
  store,
  onOpenLine,
}: LineListProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const [grid] = useState(() => new CellGrid());
  const [filter, setFilter] = useState<LineFilter>({ searchText: '' });
  const { tender, items } = store;
  const { findPrice } = useReferencePrices(tender, items);
  const listedItems = useMemo(
    () =>
      filterItems(items, filter.searchText).filter(
        ({ number }) => filter.reviewedNumbers?.has(number) ?? true,
      ),
    [items, filter],
  );

  const header = (
    <SheetHeader store={store} filter={filter} onFilterChange={setFilter} />
  );
  const list = (
    <FlashList
      data={listedItems}
      keyExtractor={({ number }) => String(number)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={isWide ? undefined : styles.cards}
      renderItem={({ item, index }) => (
        // The key keeps a recycled row from handing its typed text to another item.
        <ListedLine
          key={item.number}
          store={store}
          itemNumber={item.number}
          rowIndex={index}
          grid={isWide ? grid : undefined}
          referencePrice={findPrice(item)}
          onOpen={onOpenLine}
        />
      )}
      ListHeaderComponent={isWide ? null : header}
      ListEmptyComponent={
        <Text color="muted" align="center" style={styles.empty}>
          Nenhum item da planilha passa por esse filtro.
        </Text>
      }
    />
  );
  if (!isWide) return list;

  return (
    <View style={styles.page}>
      {header}
      <View style={styles.table}>
        <TableHeader />
        {list}
      </View>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  cards: { paddingHorizontal: PAGE_PADDING },
  page: { flex: 1, paddingHorizontal: PAGE_PADDING, paddingBottom: 12 },
  table: {
    flex: 1,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  empty: { padding: 32 },
}));
