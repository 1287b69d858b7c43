import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** The app's icon: a magnifier over a check mark. The same in both colour schemes. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect width={64} height={64} rx={15} fill="#0B5D4B" />
      <Circle cx={29} cy={29} r={14} stroke="#FFFFFF" strokeWidth={4.5} />
      <Path d="M40 40l10 10" stroke="#FFFFFF" strokeWidth={5.5} />
      <Path d="M23 29.5l4.5 4.5 8-9" stroke="#F5C542" strokeWidth={4} />
    </Svg>
  );
}
