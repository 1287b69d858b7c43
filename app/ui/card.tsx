import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Column, Divider } from './layout';
import { Text } from './text';
import { createStyles, RADIUS } from './theme';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  onPress,
  isSelected,
  style,
  testID,
}: CardProps): ReactElement {
  const styles = useStyles();
  const props = {
    children,
    testID,
    style: [
      styles.surface,
      styles.padded,
      isSelected && styles.selected,
      style,
    ],
  };
  return onPress ? (
    <Touchable {...props} onPress={onPress} />
  ) : (
    <View {...props} />
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap={8}>
      <Text variant="label" color="muted" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  padded: { padding: 14, gap: 8 },
  selected: { borderColor: colors.primary },
}));
