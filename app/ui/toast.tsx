import { useFocusEffect } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { getUserMessage } from '../platform/api/errors';
import { createRequiredContext } from '../platform/required-context';
import type { Action } from './button';
import { RADIUS } from './theme';

const TOAST_DURATION_MS = 5000;

type ShowToast = (message: string, action?: Action) => void;

const [ToastContext, useToast] =
  createRequiredContext<ShowToast>('ToastContext');
export { useToast };

const [ToastOffsetContext, useSetToastOffset] =
  createRequiredContext<(update: (offset: number) => number) => void>(
    'ToastOffsetContext',
  );

/** Raises toasts by `height` while the calling screen is focused. */
export function useToastOffset(height: number): void {
  const setOffset = useSetToastOffset();
  useFocusEffect(
    useCallback(() => {
      setOffset((offset) => offset + height);
      return () => setOffset((offset) => offset - height);
    }, [height, setOffset]),
  );
}

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<{
    key: number;
    message: string;
    action?: Action;
  }>();
  const [offset, setOffset] = useState(0);
  const showToast = useCallback<ShowToast>((message, action) => {
    setToast((previous) => ({
      key: (previous?.key ?? 0) + 1,
      message,
      action,
    }));
  }, []);

  return (
    <ToastContext value={showToast}>
      <ToastOffsetContext value={setOffset}>{children}</ToastOffsetContext>
      {toast && (
        <Snackbar
          key={toast.key}
          visible
          duration={TOAST_DURATION_MS}
          action={toast.action}
          onDismiss={() => setToast(undefined)}
          wrapperStyle={[styles.wrapper, { marginBottom: offset }]}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

/** Runs a button's action and shows its failure in a toast. */
export function useActionRunner(): (action: () => unknown) => void {
  const showToast = useToast();
  return useCallback(
    (action) => {
      new Promise((resolve) => resolve(action())).catch((error: unknown) =>
        showToast(getUserMessage(error)),
      );
    },
    [showToast],
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and of a screen's footer.
  wrapper: { bottom: 72, maxWidth: 560, alignSelf: 'center' },
  toast: { borderRadius: RADIUS.control },
});
