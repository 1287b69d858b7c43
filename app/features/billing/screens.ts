import type { ScreenDefinition } from '../../platform/navigation';
import type { PaywallReason } from './paywall-reasons';
import { PaywallScreen } from './paywall-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    Paywall: { reason?: PaywallReason } | undefined;
  }
}

export const billingScreens: ScreenDefinition[] = [
  {
    name: 'Paywall',
    path: 'planos',
    title: 'Planos',
    component: PaywallScreen,
    isCompanyOptional: true,
  },
];
