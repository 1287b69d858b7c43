import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { type ColorName, MIN_TARGET_SIZE, RADIUS, useColors } from './theme';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<
  Variant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primarySoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  text: { foreground: 'primary' },
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: Variant;
  icon?: IconSource;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For screen readers, when the label needs its surroundings to make sense. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background
          ? { backgroundColor: colors[background] }
          : styles.textButton,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && (
        <Icon source={icon} size={18} color={foreground} />
      )}
      <Text variant="strong" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconSource;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, isDisabled && styles.disabled]}
    >
      <Icon source={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  textButton: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 12 },
  iconButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});
