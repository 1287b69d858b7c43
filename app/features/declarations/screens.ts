import type { ScreenDefinition } from '../../platform/navigation';
import { DeclarationsScreen } from './declarations-screen';
import { LegalDetailsScreen } from './legal-details-screen';
import { PreviewScreen } from './preview-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    Declarations: { controlNumber?: string } | undefined;
    /** `templateIds` lists the confirmed templates, separated by commas. */
    DeclarationPreview:
      { templateIds?: string; controlNumber?: string } | undefined;
    LegalDetails: undefined;
  }
}

export const declarationScreens: ScreenDefinition[] = [
  {
    name: 'Declarations',
    path: 'declaracoes',
    title: 'Declarações',
    component: DeclarationsScreen,
  },
  {
    name: 'DeclarationPreview',
    path: 'declaracoes/previa',
    title: 'Prévia',
    component: PreviewScreen,
  },
  {
    name: 'LegalDetails',
    path: 'empresa/representante',
    title: 'Endereço e representante',
    component: LegalDetailsScreen,
  },
];
