import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './button';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { MIN_TARGET_SIZE, RADIUS } from './theme';
import { Touchable } from './touchable';

interface InlineButtonProps extends Action {
  trailingIcon?: IconSource;
  isExpanded?: boolean;
}

/** A text button with a full-size target that takes one line of layout. */
export function InlineButton({
  label,
  onPress,
  trailingIcon,
  isExpanded,
}: InlineButtonProps): ReactElement {
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text variant="label" color="primary">
        {label}
      </Text>
      {trailingIcon && <Icon source={trailingIcon} size={16} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    marginVertical: -8,
    marginHorizontal: -6,
    paddingVertical: 8,
    paddingHorizontal: 6,
    borderRadius: RADIUS.tag,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
