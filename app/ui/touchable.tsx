import type { ComponentProps, ReactElement } from 'react';
import { TouchableRipple } from 'react-native-paper';

/** A button surface with the platform's press feedback. */
export function Touchable({
  children,
  ...props
}: ComponentProps<typeof TouchableRipple>): ReactElement {
  return (
    <TouchableRipple role="button" borderless {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
