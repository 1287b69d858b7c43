import type { ReferencePrice } from '@tender-finder/domain/market';
import type { Decimal } from '@tender-finder/domain/numbers';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Column, createStyles, Row, Text } from '../../../ui';
import { formatPriceRange } from './format-price';

/** The scale extends this share beyond its lowest and highest prices. */
const SCALE_MARGIN = 0.1;

export interface PriceMarker {
  label: string;
  value: Decimal;
}

export function toEstimateMarker(
  estimate: Decimal | null | undefined,
): PriceMarker | undefined {
  return estimate ? { label: 'estimado', value: estimate } : undefined;
}

/** Maps a price to a percentage of the bar's width. */
function createScale(prices: Decimal[]): (price: Decimal) => number {
  const amounts = prices.map(Number);
  const margin = Math.max(...amounts) * SCALE_MARGIN;
  const start = Math.min(...amounts) - margin;
  const end = Math.max(...amounts) + margin;
  return (price) => (100 * (Number(price) - start)) / (end - start);
}

function LegendEntry({
  swatch,
  label,
}: {
  swatch: StyleProp<ViewStyle>;
  label: string;
}): ReactElement {
  return (
    <Row gap={4}>
      <View style={swatch} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

interface PriceRangeBarProps {
  price: ReferencePrice;
  marker: PriceMarker | undefined;
}

/** The interquartile range with the median and one other price marked. */
export function PriceRangeBar({
  price: { status, q1, median, q3 },
  marker,
}: PriceRangeBarProps): ReactElement | null {
  const styles = useStyles();
  if (!q1 || !median || !q3) return null;
  const isFirm = status === 'ok';
  // A wide spread supports no comparison.
  const shownMarker = isFirm ? marker : undefined;
  const getPercent = createScale([q1, q3, shownMarker?.value ?? median]);
  const fill = isFirm ? styles.firm : styles.varied;
  const buildPosition = (price: Decimal): ViewStyle => ({
    position: 'absolute',
    left: `${getPercent(price)}%`,
  });
  return (
    <Column gap={4}>
      <View style={styles.bar} aria-hidden>
        <View style={styles.track} />
        <View
          style={[
            styles.range,
            fill,
            buildPosition(q1),
            { width: `${getPercent(q3) - getPercent(q1)}%` },
          ]}
        />
        <View
          style={[styles.median, fill, buildPosition(median), styles.centered]}
        />
        {shownMarker && (
          <View
            style={[
              styles.marker,
              buildPosition(shownMarker.value),
              styles.centered,
            ]}
          />
        )}
      </View>
      <Row wrap style={styles.legend}>
        <LegendEntry
          swatch={[styles.range, fill]}
          label={formatPriceRange(q1, q3)}
        />
        <LegendEntry swatch={[styles.median, fill]} label="mediana" />
        {shownMarker && (
          <LegendEntry swatch={styles.marker} label={shownMarker.label} />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 18, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.border },
  firm: { backgroundColor: colors.primary },
  varied: { backgroundColor: colors.warning },
  range: { width: 14, height: 10, borderRadius: 5, opacity: 0.35 },
  median: { width: 3, height: 16, borderRadius: 2 },
  marker: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
  centered: { transform: [{ translateX: '-50%' }] },
  legend: { columnGap: 10, rowGap: 2 },
}));
