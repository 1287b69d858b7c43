import type { ScreenDefinition } from '../../platform/navigation';
import { TenderDetailScreen } from './tender-detail-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    /** `itemNumber` is the item that matched a search. It is listed first. */
    TenderDetail: { controlNumber: string; itemNumber?: string };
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
