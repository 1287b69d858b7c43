import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

/** Each feature adds its tabs in its `screens.ts`. Parameters are strings: they live in the URL. */
export interface TabParams {
  More: undefined;
}

/** Each feature adds its stack screens in its `screens.ts`. */
export interface ScreenParams {
  Home: NavigatorScreenParams<TabParamList> | undefined;
}

// React Navigation takes mapped types, not interfaces.
export type TabParamList = { [Name in keyof TabParams]: TabParams[Name] };
export type ScreenParamList = {
  [Name in keyof ScreenParams]: ScreenParams[Name];
};

export type ScreenProps<Name extends keyof ScreenParams> =
  NativeStackScreenProps<ScreenParamList, Name>;
export type TabRoute<Name extends keyof TabParams> = RouteProp<
  TabParamList,
  Name
>;
export type AppNavigation = NativeStackNavigationProp<ScreenParamList>;

export interface ScreenDefinition {
  name: keyof ScreenParams;
  /** The URL path, with `:name` parameters. */
  path: string;
  /** The browser tab's title. */
  title: string;
  component: ComponentType<never>;
  /** The screen works before a company exists, so it cannot call `useCompany`. */
  isCompanyOptional?: true;
  /** A link with another value of this parameter opens a second screen, keeping the first. */
  idParameter?: string;
}

export interface TabDefinition extends Omit<ScreenDefinition, 'name'> {
  name: keyof TabParams;
  icon: LucideIcon;
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns to the tabs from anywhere in the stack. */
export function navigateToTab<Name extends keyof TabParams>(
  navigation: AppNavigation,
  name: Name,
  params?: TabParams[Name],
): void {
  navigation.navigate(
    'Home',
    { screen: name, params } as ScreenParams['Home'],
    { pop: true },
  );
}
