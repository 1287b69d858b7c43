import { ACCOUNT_DELETION_SCREEN_PATH } from '@tender-finder/domain/privacy';
import type { ScreenDefinition } from '../../platform/navigation';
import { AccountDeletionScreen } from './account-deletion-screen';
import { CompanyDeletionScreen } from './company-deletion-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    AccountDeletion: undefined;
    CompanyDeletion: undefined;
  }
}

export const privacyScreens: ScreenDefinition[] = [
  {
    name: 'AccountDeletion',
    path: ACCOUNT_DELETION_SCREEN_PATH,
    title: 'Excluir conta',
    component: AccountDeletionScreen,
    isCompanyOptional: true,
  },
  {
    name: 'CompanyDeletion',
    path: 'excluir-empresa',
    title: 'Excluir empresa',
    component: CompanyDeletionScreen,
  },
];
