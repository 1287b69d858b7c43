import type { ScreenDefinition } from '../../platform/navigation';
import type { PaywallReason } from './paywall-reasons';
import { PaywallScreen } from './paywall-screen';
import { SubscriptionScreen } from './subscription-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    Paywall: { reason?: PaywallReason } | undefined;
    Subscription: undefined;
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
  {
    name: 'Subscription',
    path: 'assinatura',
    title: 'Assinatura',
    component: SubscriptionScreen,
    isCompanyOptional: true,
  },
];
