import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen has focus and `onBack` is set, Android's back button calls it instead of leaving. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS === 'web') return undefined;
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onBack]),
  );
}
