import {
  getStateFromPath,
  type NavigationState,
  useLinkTo,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useEffect,
} from 'react';
import { View } from 'react-native';
import { usePaywallPrompt } from '../features/billing';
import { CompanyGate, useFirstCompanyPrompt } from '../features/companies';
import { LockGate, useHeldLinks } from '../features/lock';
import {
  useIncomingLinks,
  usePermissionPrompt,
  useRefreshOnPush,
} from '../features/notifications';
import { useUsageReporting } from '../features/privacy';
import type { ScreenParamList } from '../platform/navigation';
import { signedInScreens, tabs } from '../screens';
import { Row, useIsWide } from '../ui';
import { HomeTabs } from './home-tabs';
import { buildPathConfig, NavigationRoot } from './navigation-root';
import { SideRail } from './side-rail';
import { STACK_PRESENTATION, StackScene } from './stack-scene';

const Stack = createNativeStackNavigator<ScreenParamList>();

const linkingConfig = {
  initialRouteName: 'Home',
  screens: {
    Home: { screens: buildPathConfig(tabs) },
    ...buildPathConfig(signedInScreens),
  },
} as const;

interface SignedInNavigationProps {
  /** Returns, once, the link that was opened before signing in. */
  takeDeferredPath: () => string | undefined;
}

/** Drives and observes navigation, so it mounts once the navigator is ready. */
function StartupNavigation({
  takeDeferredPath,
}: SignedInNavigationProps): null {
  const linkTo = useLinkTo();
  useEffect(() => {
    const path = takeDeferredPath();
    if (path && getStateFromPath<ScreenParamList>(path, linkingConfig))
      linkTo(path.replace(/^\/?/, '/'));
  }, [linkTo, takeDeferredPath]);
  useFirstCompanyPrompt();
  usePaywallPrompt();
  usePermissionPrompt();
  useRefreshOnPush();
  useUsageReporting();
  return null;
}

function StackLayout({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement {
  const isWide = useIsWide();
  return (
    <Row gap={0} align="stretch" grow>
      {isWide && <SideRail stackState={state} />}
      <View role="main" style={{ flex: 1 }}>
        {children}
      </View>
    </Row>
  );
}

export function SignedInNavigation(
  props: SignedInNavigationProps,
): ReactElement {
  const links = useHeldLinks(useIncomingLinks());
  return (
    <LockGate>
      <NavigationRoot
        linking={{ ...links, config: linkingConfig }}
        whenReady={<StartupNavigation {...props} />}
      >
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            presentation: STACK_PRESENTATION,
          }}
          layout={({ state, children }) => (
            <StackLayout state={state}>{children}</StackLayout>
          )}
        >
          <Stack.Screen
            name="Home"
            component={HomeTabs}
            layout={({ children }) => <StackScene>{children}</StackScene>}
          />
          {signedInScreens.map(
            ({ name, title, component, isCompanyOptional, idParameter }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component as ComponentType}
                options={{ title }}
                getId={({ params }) =>
                  idParameter &&
                  (params as Record<string, string> | undefined)?.[idParameter]
                }
                layout={({ children }) => (
                  <StackScene>
                    {isCompanyOptional ? (
                      children
                    ) : (
                      <CompanyGate title={title}>{children}</CompanyGate>
                    )}
                  </StackScene>
                )}
              />
            ),
          )}
        </Stack.Navigator>
      </NavigationRoot>
    </LockGate>
  );
}
