import { createURL } from 'expo-linking';
import { COLORS_BY_SCHEME } from '../ui/theme';

export interface WidgetStyle {
  colorsByScheme: typeof COLORS_BY_SCHEME;
  /** A screen's path completes it to a link into the app. */
  linkPrefix: string;
}

export function createWidgetStyle(): WidgetStyle {
  return {
    colorsByScheme: COLORS_BY_SCHEME,
    linkPrefix: createURL('/').slice(0, -1),
  };
}
