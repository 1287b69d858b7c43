import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { navigateToTab, useAppNavigation } from '../../platform/navigation';
import { EmptyState, Screen } from '../../ui';

export function MissingDocumentScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title="Documento">
      <EmptyState
        icon={FileX}
        title="Documento não encontrado"
        message="Ele foi excluído ou pertence a outra empresa."
        action={{
          label: 'Ir para o cofre',
          onPress: () => navigateToTab(navigation, 'Vault'),
        }}
      />
    </Screen>
  );
}
