import { getStateFromPath } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { signedOutScreens } from '../features/accounts';
import type { ScreenParamList } from '../platform/navigation';
import { buildPathConfig, NavigationRoot } from './navigation-root';

const Stack = createNativeStackNavigator<ScreenParamList>();

const linkingConfig = {
  initialRouteName: 'Welcome',
  screens: buildPathConfig(signedOutScreens),
} as const;

interface SignedOutNavigationProps {
  /** Receives the path of a link that needs a signed-in user. */
  onDeferPath: (path: string) => void;
}

export function SignedOutNavigation({
  onDeferPath,
}: SignedOutNavigationProps): ReactElement {
  return (
    <NavigationRoot
      linking={{
        config: linkingConfig,
        getStateFromPath(path, config) {
          const state = getStateFromPath(path, config);
          if (!state) onDeferPath(path);
          return state;
        },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {signedOutScreens.map(({ name, title, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={{ title }}
          />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
