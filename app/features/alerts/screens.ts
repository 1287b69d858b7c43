import type { ScreenDefinition } from '../../platform/navigation';
import { AlertsScreen, type AlertsView } from './alerts-screen';
import { AlertProfileScreen } from './profile-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    Alerts: { view?: AlertsView; alertProfileId?: string } | undefined;
    /** Edits `alertProfileId`, or adds a profile that starts with `criteria`, as JSON. */
    AlertProfile: { alertProfileId?: string; criteria?: string } | undefined;
  }
}

export const alertScreens: ScreenDefinition[] = [
  {
    name: 'Alerts',
    path: 'alertas',
    title: 'Alertas',
    component: AlertsScreen,
  },
  {
    name: 'AlertProfile',
    path: 'alertas/editar',
    title: 'Alerta',
    component: AlertProfileScreen,
  },
];
