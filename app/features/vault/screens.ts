import type { DocumentType } from '@tender-finder/domain/vault';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {
  ScreenDefinition,
  TabDefinition,
} from '../../platform/navigation';
import { DocumentScreen } from './document-screen';
import { DocumentFormScreen } from './form/document-form-screen';
import { VaultScreen } from './vault-screen';

declare module '../../platform/navigation' {
  interface TabParams {
    Vault: undefined;
  }
  interface ScreenParams {
    Document: { documentId: string };
    DocumentForm:
      { documentId?: string; mode?: 'renew'; type?: DocumentType } | undefined;
  }
}

export const vaultTab: TabDefinition = {
  name: 'Vault',
  path: 'cofre',
  title: 'Cofre',
  icon: ShieldCheck,
  component: VaultScreen,
};

export const vaultScreens: ScreenDefinition[] = [
  {
    name: 'Document',
    path: 'cofre/documento/:documentId',
    title: 'Documento',
    component: DocumentScreen,
  },
  {
    name: 'DocumentForm',
    path: 'cofre/guardar',
    title: 'Guardar documento',
    component: DocumentFormScreen,
  },
];
