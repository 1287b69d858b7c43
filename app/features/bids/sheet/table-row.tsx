import { formatMoney } from '@tender-finder/domain/numbers';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, createStyles, MIN_TARGET_SIZE, Row, Text } from '../../../ui';
import { formatItemQuantity, formatItemTitle } from '../describe-item';
import type { CellGrid } from './cell-grid';
import { LineButton } from './line-button';
import type { LineViewProps } from './line-card';
import { LINE_FIELDS } from './line-fields';
import { LineWarnings } from './line-warnings';
import { FIGURE_LABELS, listPriceFigures } from './price-figures';
import { TableCell } from './table-cell';

const INPUT_COLUMNS = [
  'brand',
  'unitCost',
  'marginPct',
  'typedUnitPrice',
] as const;

export function TableHeader(): ReactElement {
  const styles = useStyles();
  const columns = [
    { label: 'Item', style: styles.item, isText: true },
    ...INPUT_COLUMNS.map((name) => ({
      label: LINE_FIELDS[name].label,
      style: styles[name],
      isText: name === 'brand',
    })),
    ...Object.values(FIGURE_LABELS).map((label) => ({
      label,
      style: styles.figure,
      isText: false,
    })),
    { label: 'Total', style: styles.total, isText: false },
  ];
  return (
    <Row style={[styles.row, styles.header]}>
      {columns.map(({ label, style, isText }) => (
        <Text
          key={label}
          variant="label"
          color="muted"
          align={isText ? undefined : 'right'}
          style={style}
        >
          {label}
        </Text>
      ))}
      <View style={styles.action} />
    </Row>
  );
}

interface TableRowProps extends LineViewProps {
  grid: CellGrid;
  rowIndex: number;
}

/** A line on a wide screen. */
export const TableRow = observer(function TableRow({
  referencePrice,
  onOpen,
  ...cellProps
}: TableRowProps) {
  const styles = useStyles();
  const { line } = cellProps;
  return (
    <Row style={styles.row} testID="bid-line">
      <Column gap={2} style={styles.item}>
        <Text variant="label" numberOfLines={2}>
          {formatItemTitle(line.item)}
        </Text>
        <Text variant="caption" color="muted">
          {formatItemQuantity(line.item)}
          {line.typedUnitPrice !== null && ' · preço digitado'}
        </Text>
        <LineWarnings line={line} />
      </Column>
      {INPUT_COLUMNS.map((name) => (
        <View key={name} style={styles[name]}>
          <TableCell {...cellProps} name={name} />
        </View>
      ))}
      {listPriceFigures({ line, referencePrice }).map(
        ({ label, text, note }) => (
          <Text
            key={label}
            variant="caption"
            color="muted"
            align="right"
            style={styles.figure}
          >
            {note ? `${text}\n${note}` : text}
          </Text>
        ),
      )}
      <Text variant="label" align="right" style={styles.total}>
        {line.total === null ? '—' : formatMoney(line.total)}
      </Text>
      <LineButton itemNumber={line.item.number} onOpen={onOpen} />
    </Row>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    paddingLeft: 14,
    paddingRight: 4,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  header: { backgroundColor: colors.inset },
  item: { flex: 3.4 },
  brand: { flex: 1.2 },
  unitCost: { flex: 1.1 },
  marginPct: { width: 72 },
  typedUnitPrice: { flex: 1.15 },
  figure: { flex: 1.05, fontVariant: ['tabular-nums'] },
  total: { flex: 1.35, fontVariant: ['tabular-nums'] },
  action: { width: MIN_TARGET_SIZE },
}));
