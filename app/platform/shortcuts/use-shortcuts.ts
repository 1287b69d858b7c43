import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePlatform } from '../platform';
import type { ShortcutHandlers } from './shortcuts';

/** Binds keys for as long as the screen is the focused one. */
export function useShortcuts(handlers: ShortcutHandlers): void {
  const { shortcuts } = usePlatform();
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? shortcuts?.subscribe(handlers) : undefined),
    [shortcuts, isFocused, handlers],
  );
}
