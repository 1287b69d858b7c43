import { StatusBar } from 'expo-status-bar';
import { autorun } from 'mobx';
import type { ComponentType } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { SessionContext, SessionStore } from './features/accounts';
import { eraseReminders } from './features/notifications';
import { updateWidgets } from './features/widgets';
import { Navigation } from './navigation';
import {
  type AppDependencies,
  createPlatform,
  PlatformContext,
} from './platform/platform';
import { ConfirmProvider, ThemeProvider, ToastProvider } from './ui';
import { refreshWithoutScreens } from './user-stores';

export function createApp(dependencies: AppDependencies): ComponentType {
  const platform = createPlatform(dependencies);
  const session = new SessionStore(platform);
  autorun(() => {
    if (session.user) return;
    void eraseReminders(platform);
    updateWidgets(platform, 'signedOut');
  });
  platform.backgroundRefresh?.setTask(() =>
    refreshWithoutScreens(platform, session),
  );

  return function App() {
    return (
      <PlatformContext value={platform}>
        <SessionContext value={session}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <ToastProvider>
                <ConfirmProvider>
                  <StatusBar style="auto" />
                  <Navigation />
                </ConfirmProvider>
              </ToastProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </SessionContext>
      </PlatformContext>
    );
  };
}
