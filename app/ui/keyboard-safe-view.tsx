import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/** Fills its parent and shrinks above the keyboard. Edge-to-edge Android does not resize the window. */
export function KeyboardSafeView({ style, ...props }: ViewProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[{ flex: 1 }, style]}
      {...props}
    />
  );
}
