import type { ScreenDefinition } from '../../platform/navigation';
import { OVERVIEW_TITLE, OverviewScreen } from './overview-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    Overview: undefined;
  }
}

export const overviewScreens: ScreenDefinition[] = [
  {
    name: 'Overview',
    path: 'empresas',
    title: OVERVIEW_TITLE,
    component: OverviewScreen,
  },
];
