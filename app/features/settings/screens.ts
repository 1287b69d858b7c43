import type { ScreenDefinition } from '../../platform/navigation';
import { AboutScreen } from './about-screen';
import { SettingsScreen } from './settings-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    Settings: undefined;
    About: undefined;
  }
}

export const settingsScreens: ScreenDefinition[] = [
  {
    name: 'Settings',
    path: 'configuracoes',
    title: 'Configurações',
    component: SettingsScreen,
    isCompanyOptional: true,
  },
  {
    name: 'About',
    path: 'sobre',
    title: 'Sobre',
    component: AboutScreen,
    isCompanyOptional: true,
  },
];
