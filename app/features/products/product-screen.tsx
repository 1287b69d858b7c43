import { productEntity } from '@tender-finder/domain/products';
import Package from 'lucide-react-native/icons/package';
import { observer } from 'mobx-react-lite';
import type { ScreenProps } from '../../platform/navigation';
import { EmptyState, Screen } from '../../ui';
import { useCompany } from '../companies';
import { useInitialRow } from '../sync';
import { ProductForm } from './product-form';

export const ProductScreen = observer(function ProductScreen({
  navigation,
  route,
}: ScreenProps<'Product'>) {
  const productId = route.params?.productId;
  const { replica } = useCompany();
  const product = useInitialRow(replica, productEntity, productId);

  if (!productId || product)
    return <ProductForm key={product?.id} product={product} />;
  return (
    <Screen title="Produto">
      <EmptyState
        icon={Package}
        title="Produto não encontrado"
        message="Ele foi excluído ou pertence a outra empresa."
        action={{
          label: 'Ver meus produtos',
          onPress: () => navigation.navigate('Products'),
        }}
      />
    </Screen>
  );
});
