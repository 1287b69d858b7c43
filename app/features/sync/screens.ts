import type { ScreenDefinition } from '../../platform/navigation';
import { UnsyncedEditsScreen } from './unsynced-edits-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    UnsyncedEdits: undefined;
  }
}

export const syncScreens: ScreenDefinition[] = [
  {
    name: 'UnsyncedEdits',
    path: 'nao-sincronizado',
    title: 'Não sincronizado',
    component: UnsyncedEditsScreen,
    isCompanyOptional: true,
  },
];
