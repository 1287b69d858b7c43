import { PRODUCT_NAME } from '@tender-finder/domain/text';
import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import type { ScreenParamList } from '../platform/navigation';
import { useColors } from '../ui';

export function buildPathConfig(
  screens: { name: string; path: string }[],
): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

function formatDocumentTitle(options: { title?: string } | undefined): string {
  return options?.title ? `${options.title} · ${PRODUCT_NAME}` : PRODUCT_NAME;
}

interface NavigationRootProps {
  linking: Omit<LinkingOptions<ScreenParamList>, 'prefixes'>;
  children: ReactNode;
  /** Mounted once navigation actions can be dispatched. */
  whenReady?: ReactNode;
}

/** The navigation container, with the app's theme, URL scheme and page titles. */
export function NavigationRoot({
  linking,
  children,
  whenReady,
}: NavigationRootProps): ReactElement {
  const [isReady, setIsReady] = useState(false);
  const { primary, page, card, text, border, danger } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        primary,
        background: page,
        card,
        text,
        border,
        notification: danger,
      },
    }),
    [primary, page, card, text, border, danger],
  );
  return (
    <NavigationContainer
      theme={theme}
      onReady={() => setIsReady(true)}
      linking={{ ...linking, prefixes: [createURL('/')] }}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      {children}
      {isReady && whenReady}
    </NavigationContainer>
  );
}
