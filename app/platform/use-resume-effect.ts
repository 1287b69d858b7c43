import { reaction } from 'mobx';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from './platform';

/** Calls `refresh` when the app returns to the foreground or comes back online. */
export function useResumeEffect(refresh: () => void): void {
  const { connectivity } = usePlatform();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refresh();
    });
    const disposeReaction = reaction(
      () => connectivity.reconnectCount,
      () => refresh(),
    );
    return () => {
      subscription.remove();
      disposeReaction();
    };
  }, [connectivity, refresh]);
}
