import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useColors } from './theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  grow?: boolean;
  wrap?: boolean;
}

function Stack({
  gap,
  align,
  justify,
  grow,
  wrap,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}

export function Column({ gap = 12, ...props }: StackProps): ReactElement {
  return <Stack gap={gap} {...props} />;
}

export function Row({
  gap = 8,
  align = 'center',
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, style]}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
