import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLock } from './lock-provider';
import { LockScreen } from './lock-screen';
import { WindowOverlay } from './window-overlay';

/** Mounts `children` at the first unlock. Later locks only cover them, so typed text survives. */
export const LockGate = observer(function LockGate({
  children,
}: {
  children: ReactNode;
}) {
  const { hasOpened, isCovered } = useLock();
  return (
    <>
      {/* Not collapsable: a change of opacity must not reparent the native screens. */}
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.hidden]}
      >
        {hasOpened && children}
      </View>
      {isCovered && (
        <WindowOverlay>
          <LockScreen />
        </WindowOverlay>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0 },
});
