import { needsReview } from '@tender-finder/domain/bids';
import { formatNumber } from '@tender-finder/domain/numbers';
import {
  formatBuyerAndPlace,
  summarizeObject,
} from '@tender-finder/domain/tenders';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Column, Row, Text, useIsWide } from '../../../ui';
import type { BidStore } from '../bid-store';
import { ItemSearchField } from './item-search-field';
import { SheetSettings } from './sheet-settings';

export interface LineFilter {
  searchText: string;
  /** The items that needed review when the filter was set, so that a line does not vanish while it is being fixed. */
  reviewedNumbers?: ReadonlySet<number>;
}

interface SheetHeaderProps {
  store: BidStore;
  filter: LineFilter;
  onFilterChange: (filter: LineFilter) => void;
}

const ReviewChip = observer(function ReviewChip({
  store,
  filter,
  onFilterChange,
}: SheetHeaderProps) {
  const itemNumbers = store.lines
    .filter(needsReview)
    .map(({ item }) => item.number);
  const isSelected = filter.reviewedNumbers !== undefined;
  if (itemNumbers.length === 0 && !isSelected) return null;
  return (
    <Chip
      role="checkbox"
      label={`Revisar (${formatNumber(itemNumbers.length)})`}
      isSelected={isSelected}
      onPress={() =>
        onFilterChange({
          ...filter,
          reviewedNumbers: isSelected ? undefined : new Set(itemNumbers),
        })
      }
    />
  );
});

export function SheetHeader(props: SheetHeaderProps): ReactElement {
  const { store, filter, onFilterChange } = props;
  const isWide = useIsWide();
  const title = (
    <Column gap={0}>
      <Text variant="strong" numberOfLines={isWide ? 1 : 2}>
        {summarizeObject(store.tender.object)}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {formatBuyerAndPlace(store.tender)}
      </Text>
    </Column>
  );
  const filters = (
    <Row>
      <View style={styles.fill}>
        <ItemSearchField
          value={filter.searchText}
          onChange={(searchText) => onFilterChange({ ...filter, searchText })}
        />
      </View>
      <ReviewChip {...props} />
    </Row>
  );

  return isWide ? (
    <Row gap={12} align="stretch" style={styles.header}>
      <Column gap={8} justify="space-between" grow>
        {title}
        {filters}
      </Column>
      <View style={styles.wideSettings}>
        <SheetSettings store={store} />
      </View>
    </Row>
  ) : (
    <Column style={styles.header}>
      {title}
      <SheetSettings store={store} />
      {filters}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 12 },
  fill: { flex: 1 },
  wideSettings: { width: 510 },
});
