import type { ReactElement } from 'react';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { createStyles, MIN_TARGET_SIZE } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `checkbox` and `radio` announce `isSelected` to screen readers. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconSource;
  trailingIcon?: IconSource;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon source={icon} size={16} color={color} />}
      <Text variant={isSelected ? 'label' : 'caption'} color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon source={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
}));
