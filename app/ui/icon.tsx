import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package root bundles them all. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text beside it, or its button's label, carries the meaning. */
export function Icon({
  source: Source,
  size = 20,
  color = 'muted',
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} />
    </View>
  );
}
