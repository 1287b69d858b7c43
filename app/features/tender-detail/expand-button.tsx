import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, MIN_TARGET_SIZE, RADIUS, Text, Touchable } from '../../ui';

interface ExpandButtonProps {
  /** Shown while collapsed. */
  label: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function ExpandButton({
  label,
  isExpanded,
  onChange,
}: ExpandButtonProps): ReactElement {
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.button}
    >
      <Text variant="label" color="primary">
        {isExpanded ? 'Ver menos' : label}
      </Text>
      <Icon
        source={isExpanded ? ChevronUp : ChevronDown}
        size={16}
        color="primary"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep a full-size target in one line of layout.
  button: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -12,
    borderRadius: RADIUS.tag,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
