import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Icon, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';
import type { ColorName } from './theme';
import { Touchable } from './touchable';

interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconSource;
  color?: ColorName;
}

function RowContent({
  title,
  description,
  icon,
  color,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon && <Icon source={icon} color={color} />}
      <Column gap={0} grow>
        <Text color={color}>{title}</Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
}

export function ListRow({
  onPress,
  trailing,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {trailing === undefined ? (
        <Icon source={ChevronRight} size={18} />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...content
}: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...content}
      trailing={
        <Switch
          aria-label={content.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
        />
      }
    />
  );
}

const CHECK_ICONS = {
  checkbox: { checked: SquareCheck, unchecked: Square },
  radio: { checked: CircleDot, unchecked: Circle },
};

export function CheckRow({
  value,
  onChange,
  isDisabled,
  role = 'checkbox',
  ...content
}: ToggleRowProps & { role?: 'checkbox' | 'radio' }): ReactElement {
  const { checked, unchecked } = CHECK_ICONS[role];
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        source={value ? checked : unchecked}
        size={22}
        color={value ? 'primary' : 'inputBorder'}
      />
      <RowContent {...content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
});
