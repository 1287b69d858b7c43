import { productEntity } from '@tender-finder/domain/products';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ScreenProps } from '../../platform/navigation';
import { Button, EmptyState, Screen } from '../../ui';
import { PaidGate } from '../billing';
import { useCompany } from '../companies';
import { DeleteProductsButton } from './delete-products-button';
import { ProductList } from './product-list';

const TITLE = 'Meus produtos';

export const ProductsScreen = observer(function ProductsScreen({
  navigation,
}: ScreenProps<'Products'>) {
  const products = useCompany().replica.listRows(productEntity);
  const addButton = (
    <Button
      icon={Plus}
      label="Adicionar"
      onPress={() => navigation.navigate('Product')}
    />
  );

  // A former subscriber can still read and delete the list.
  if (products.length > 0)
    return (
      <Screen
        title={TITLE}
        isScrollable={false}
        actions={<DeleteProductsButton />}
        floatingAction={addButton}
      >
        <ProductList products={products} />
      </Screen>
    );
  return (
    <PaidGate feature="bids" screenTitle={TITLE}>
      <Screen title={TITLE} floatingAction={addButton}>
        <EmptyState
          icon={Package}
          title="Cadastre o que você vende"
          message="Cada licitação passa a mostrar quais itens são seus, e a proposta já abre com os seus custos."
          action={{
            label: 'Importar planilha',
            onPress: () => navigation.navigate('ProductImport'),
          }}
        />
      </Screen>
    </PaidGate>
  );
});
