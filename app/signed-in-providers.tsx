import type { User } from '@tender-finder/domain/accounts';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useState,
} from 'react';
import { UserContext, useSession } from './features/accounts';
import { BillingContext, ReadOnlyBanner } from './features/billing';
import { CompaniesContext } from './features/companies';
import { TrackedTenderPrefetch } from './features/funnel';
import { LockProvider } from './features/lock';
import { NotificationContext } from './features/notifications';
import { SyncBanner, SyncContext } from './features/sync';
import { QueryProvider } from './platform/api/query-provider';
import { ApiContext } from './platform/api/use-api';
import { usePlatform } from './platform/platform';
import { useResumeEffect } from './platform/use-resume-effect';
import { ScreenBannerContext, useToast } from './ui';
import { createUserStores } from './user-stores';

const screenBanner = (
  <>
    <ReadOnlyBanner />
    <SyncBanner />
  </>
);

/** Mount it with the user's id as its key, so that no state passes between users. */
export function SignedInProviders({
  user,
  children,
}: {
  user: User;
  children: ReactNode;
}): ReactElement {
  const platform = usePlatform();
  const session = useSession();
  const showToast = useToast();
  const [stores] = useState(() =>
    createUserStores(platform, session, user.id, showToast),
  );

  useLayoutEffect(() => {
    stores.start();
    return () => stores.stop();
  }, [stores]);
  useLayoutEffect(
    () => platform.backgroundRefresh?.setTask(() => stores.refresh()),
    [platform, stores],
  );
  useResumeEffect(useCallback(() => void stores.refresh(), [stores]));

  return (
    <UserContext value={user}>
      <ApiContext value={stores.api}>
        <QueryProvider>
          <SyncContext value={stores.sync}>
            <CompaniesContext value={stores.companies}>
              <BillingContext value={stores.billing}>
                <TrackedTenderPrefetch />
                <NotificationContext value={stores.notifications}>
                  <ScreenBannerContext value={screenBanner}>
                    <LockProvider>{children}</LockProvider>
                  </ScreenBannerContext>
                </NotificationContext>
              </BillingContext>
            </CompaniesContext>
          </SyncContext>
        </QueryProvider>
      </ApiContext>
    </UserContext>
  );
}
