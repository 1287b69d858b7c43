import { autorun } from 'mobx';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../../platform/platform';
import { createRequiredContext } from '../../platform/required-context';
import { useSync } from '../sync';
import { LockStore } from './lock-store';

const [LockContext, useLock] = createRequiredContext<LockStore>('LockContext');
export { useLock };

export function LockProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const platform = usePlatform();
  const { userReplica } = useSync();
  const [lock] = useState(() => new LockStore(platform, userReplica));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      lock.handleAppState(state),
    );
    lock.handleLaunch(AppState.currentState);
    return () => subscription.remove();
  }, [lock]);

  useEffect(() => {
    const { biometrics } = platform;
    const disposeAutorun = autorun(
      () => void biometrics?.setScreenCaptureBlocked?.(lock.isEnabled),
    );
    return () => {
      disposeAutorun();
      void biometrics?.setScreenCaptureBlocked?.(false);
    };
  }, [platform, lock]);

  return <LockContext value={lock}>{children}</LockContext>;
}
