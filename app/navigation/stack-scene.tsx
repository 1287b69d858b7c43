import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

const IS_WEB = Platform.OS === 'web';

/**
 * On the web, an opaque screen gives those below it `display: none`. The rows
 * of their lists would then measure zero, so each list would render all its
 * rows and request all its pages. Below a transparent one they keep their layout.
 */
export const STACK_PRESENTATION: NativeStackNavigationOptions['presentation'] =
  IS_WEB ? 'transparentModal' : 'card';

/** Hides a covered screen on the web, from the keyboard too, without changing its layout. */
export function StackScene({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.scene, IS_WEB && !isFocused && styles.covered]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: { visibility: 'hidden' },
});
