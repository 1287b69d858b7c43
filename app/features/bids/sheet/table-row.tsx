import { formatMoney } from '@tender-finder/domain/numbers';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column, createStyles, Row, Text } from '../../../ui';
import { formatItemQuantity, formatItemTitle } from '../describe-item';
import type { CellGrid } from './cell-grid';
import { LineButton } from './line-button';
import type { LineViewProps } from './line-card';
import { LINE_FIELDS } from './line-fields';
import { LineWarnings } from './line-warnings';
import { FIGURE_LABELS, listPriceFigures } from './price-figures';
import { TableCell } from './table-cell';

const FULL_TABLE_MIN_WINDOW_WIDTH = 1240;
const ALL_INPUT_COLUMNS = [
  'brand',
  'unitCost',
  'marginPct',
  'typedUnitPrice',
] as const;
const MAIN_INPUT_COLUMNS = ['unitCost', 'typedUnitPrice'] as const;

/** In a narrower window, the brand and the margin are edited in the line's sheet. */
function useInputColumns(): readonly (typeof ALL_INPUT_COLUMNS)[number][] {
  return useWindowDimensions().width >= FULL_TABLE_MIN_WINDOW_WIDTH
    ? ALL_INPUT_COLUMNS
    : MAIN_INPUT_COLUMNS;
}

export function TableHeader(): ReactElement {
  const styles = useStyles();
  const inputColumns = useInputColumns();
  const columns = [
    { label: 'Item', style: styles.item, isText: true },
    ...inputColumns.map((name) => ({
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
  const inputColumns = useInputColumns();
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
      <LineButton itemNumber={line.item.number} onOpen={onOpen} />
      {inputColumns.map((name) => (
        <View key={name} style={styles[name]}>
          <TableCell {...cellProps} name={name} columns={inputColumns} />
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
    </Row>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  header: { backgroundColor: colors.inset },
  item: { flex: 1 },
  brand: { width: '11%' },
  unitCost: { width: 86 },
  marginPct: { width: 72 },
  typedUnitPrice: { width: 94 },
  figure: { width: 80, fontVariant: ['tabular-nums'] },
  total: { width: '11%', fontVariant: ['tabular-nums'] },
}));
