import type { ReactElement, ReactNode } from 'react';
import { Alert } from 'react-native';
import { type Confirmation, ConfirmContext } from './confirmation';

function showAlert({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancelar',
  isDestructive,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <ConfirmContext value={showAlert}>{children}</ConfirmContext>;
}
