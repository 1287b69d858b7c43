import { formatNumber } from '@tender-finder/domain/numbers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, Row, Text } from '../../ui';

const EMPTY_OPACITY = 0.07;
const MIN_OPACITY = 0.2;
const LEGEND_RATIOS = [0, 0.01, 0.25, 0.5, 0.75, 1];

/** `ratio` is a state's count over the largest. One tender must look different from none. */
export function getShadeOpacity(ratio: number): number {
  return ratio > 0 ? MIN_OPACITY + (1 - MIN_OPACITY) * ratio : EMPTY_OPACITY;
}

export function MapLegend({ maxCount }: { maxCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden>
      <Text variant="caption" color="muted">
        0
      </Text>
      <Row gap={2} grow>
        {LEGEND_RATIOS.map((ratio) => (
          <View
            key={ratio}
            style={[styles.swatch, { opacity: getShadeOpacity(ratio) }]}
          />
        ))}
      </Row>
      <Text variant="caption" color="muted">
        {formatNumber(maxCount)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  swatch: {
    flex: 1,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.primary,
  },
}));
