import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createStyles, MIN_TARGET_SIZE, RADIUS } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'label' : 'caption'}
              color={isSelected ? 'text' : 'muted'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  // Sized by its label, so that large text wraps the track instead of being clipped.
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 4,
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: colors.inset,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.card },
}));
