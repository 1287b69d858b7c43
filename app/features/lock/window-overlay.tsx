import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Modal } from 'react-native';

/** Fills the window. A Modal opens above the sheets that are already open. */
export function WindowOverlay({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Bloqueio"
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
