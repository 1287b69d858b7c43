import { deleteProductsEndpoint } from '@tender-finder/domain/products';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useApi } from '../../platform/api/use-api';
import { IconButton, useActionRunner, useConfirm } from '../../ui';
import { useCompany } from '../companies';
import { useSync } from '../sync';

export function DeleteProductsButton(): ReactElement {
  const api = useApi();
  const sync = useSync();
  const companyId = useCompany().company.id;
  const confirm = useConfirm();
  const runAction = useActionRunner();

  async function deleteProducts(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Excluir todos os produtos?',
      message:
        'A lista inteira é apagada para toda a equipe. Não dá para desfazer.',
      confirmLabel: 'Excluir todos',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.call(deleteProductsEndpoint, { params: { companyId } });
    await sync.syncNow(companyId);
  }
  return (
    <IconButton
      icon={Trash}
      label="Excluir todos os produtos"
      onPress={() => runAction(deleteProducts)}
    />
  );
}
