import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useRef } from 'react';
import { useSession } from '../features/accounts';
import { useResumeEffect } from '../platform/use-resume-effect';
import { SignedInProviders } from '../signed-in-providers';
import { SignedInNavigation } from './signed-in-navigation';
import { SignedOutNavigation } from './signed-out-navigation';

export const Navigation = observer(function Navigation() {
  const session = useSession();
  const retryRevocation = useCallback(
    () => void session.retryRevocation(),
    [session],
  );
  useEffect(retryRevocation, [retryRevocation]);
  useResumeEffect(retryRevocation);

  const deferredPath = useRef<string>(undefined);
  const takeDeferredPath = useCallback(() => {
    const path = deferredPath.current;
    deferredPath.current = undefined;
    return path;
  }, []);

  if (!session.user) {
    return (
      <SignedOutNavigation
        onDeferPath={(path) => {
          deferredPath.current = path;
        }}
      />
    );
  }
  return (
    <SignedInProviders key={session.user.id} user={session.user}>
      <SignedInNavigation takeDeferredPath={takeDeferredPath} />
    </SignedInProviders>
  );
});
