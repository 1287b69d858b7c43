import type { ScreenDefinition } from '../../platform/navigation';
import { CompanyProfileScreen } from './company-profile-screen';
import { CompanySetupScreen } from './company-setup-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    CompanySetup: undefined;
    CompanyProfile: undefined;
  }
}

export const companyScreens: ScreenDefinition[] = [
  {
    name: 'CompanySetup',
    path: 'empresa/nova',
    title: 'Cadastro da empresa',
    component: CompanySetupScreen,
    isCompanyOptional: true,
  },
  {
    name: 'CompanyProfile',
    path: 'empresa',
    title: 'Perfil da empresa',
    component: CompanyProfileScreen,
  },
];
