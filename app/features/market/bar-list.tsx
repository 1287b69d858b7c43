import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Column,
  createStyles,
  Icon,
  ListCard,
  Row,
  Text,
  Touchable,
} from '../../ui';

export interface BarEntry {
  title: string;
  /** Sets the bar's length, relative to the list's largest. */
  amount: number;
  amountText: string;
  captions: string[];
  onPress?: () => void;
}

interface BarRowProps {
  entry: BarEntry;
  position: number;
  maxAmount: number;
}

function BarRow({ entry, position, maxAmount }: BarRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <Row align="flex-start" style={styles.row} testID="ranking-row">
      <Text variant="strong" color="muted" style={styles.position}>
        {position}
      </Text>
      <Column gap={2} grow>
        <Row align="flex-start" justify="space-between" gap={12}>
          <Text variant="strong">{entry.title}</Text>
          <Text variant="label" style={styles.amount}>
            {entry.amountText}
          </Text>
        </Row>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              { width: `${(100 * entry.amount) / maxAmount}%` },
            ]}
          />
        </View>
        <Row>
          <Column gap={2} grow>
            {entry.captions.map((caption) => (
              <Text key={caption} variant="caption" color="muted">
                {caption}
              </Text>
            ))}
          </Column>
          {entry.onPress && <Icon source={ChevronRight} size={18} />}
        </Row>
      </Column>
    </Row>
  );
  return entry.onPress ? (
    <Touchable onPress={entry.onPress}>{content}</Touchable>
  ) : (
    content
  );
}

/** A ranking, in the order of `entries`. */
export function BarList({ entries }: { entries: BarEntry[] }): ReactElement {
  const maxAmount = Math.max(1, ...entries.map(({ amount }) => amount));
  return (
    <ListCard>
      {entries.map((entry, index) => (
        <BarRow
          key={index}
          entry={entry}
          position={index + 1}
          maxAmount={maxAmount}
        />
      ))}
    </ListCard>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: 14, paddingVertical: 12 },
  position: { minWidth: 20, flexShrink: 0 },
  amount: { flexShrink: 0, paddingTop: 2 },
  track: { marginVertical: 4, borderRadius: 3, backgroundColor: colors.inset },
  bar: {
    height: 6,
    minWidth: 6,
    borderRadius: 3,
    backgroundColor: colors.primary,
  },
}));
