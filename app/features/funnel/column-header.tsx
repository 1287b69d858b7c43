import {
  type Card,
  COLUMN_LABELS,
  type FunnelColumn,
  sumCardValues,
} from '@tender-finder/domain/funnel';
import { formatMoney, formatNumber } from '@tender-finder/domain/numbers';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../ui';

interface ColumnHeaderProps {
  column: FunnelColumn;
  cards: readonly Card[];
  isCompact: boolean;
}

export function ColumnHeader({
  column,
  cards,
  isCompact,
}: ColumnHeaderProps): ReactElement {
  const total = sumCardValues(cards);
  return (
    <Row gap={0} justify="space-between" wrap style={styles.header}>
      <Text variant="strong" role="heading" aria-level={2}>
        {COLUMN_LABELS[column]}{' '}
        <Text color="muted">{formatNumber(cards.length)}</Text>
      </Text>
      <Text variant="caption" color="muted" style={isCompact && styles.ownLine}>
        {total === '0' ? '—' : formatMoney(total)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 12, paddingVertical: 10 },
  ownLine: { width: '100%' },
});
