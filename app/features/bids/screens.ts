import type { ScreenDefinition } from '../../platform/navigation';
import { ProposalScreen } from './pack/proposal-screen';
import { BidSheetScreen } from './sheet/bid-sheet-screen';
import { ItemChoiceScreen } from './sheet/item-choice-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    BidSheet: { controlNumber: string };
    BidItems: { controlNumber: string };
    Proposal: { controlNumber: string };
  }
}

export const bidScreens: ScreenDefinition[] = [
  {
    name: 'BidSheet',
    path: 'planilha/:controlNumber',
    title: 'Planilha de preços',
    component: BidSheetScreen,
  },
  {
    name: 'BidItems',
    path: 'planilha/:controlNumber/itens',
    title: 'Escolher itens',
    component: ItemChoiceScreen,
  },
  {
    name: 'Proposal',
    path: 'proposta/:controlNumber',
    title: 'Proposta',
    component: ProposalScreen,
  },
];
