import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { SessionContext, SessionStore } from './features/accounts';
import { Navigation } from './navigation';
import {
  type AppDependencies,
  createPlatform,
  PlatformContext,
} from './platform/platform';
import { ConfirmProvider, ThemeProvider, ToastProvider } from './ui';

export function createApp(dependencies: AppDependencies): ComponentType {
  const platform = createPlatform(dependencies);
  const session = new SessionStore(platform);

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
