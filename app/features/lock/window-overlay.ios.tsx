import type { ReactElement, ReactNode } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

/** Fills the window. iOS refuses to present a Modal while a sheet or a file viewer is open. */
export function WindowOverlay({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
