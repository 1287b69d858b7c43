import type { ScreenDefinition } from '../../platform/navigation';
import { TenderDetailScreen } from './tender-detail-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    TenderDetail: { controlNumber: string };
  }
}

export const tenderDetailScreens: ScreenDefinition[] = [
  {
    name: 'TenderDetail',
    path: 'licitacao/:controlNumber',
    title: 'Licitação',
    component: TenderDetailScreen,
  },
];
