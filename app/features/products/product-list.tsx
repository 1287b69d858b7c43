import { formatCount } from '@tender-finder/domain/numbers';
import type { Product } from '@tender-finder/domain/products';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import {
  Column,
  FLOATING_ACTION_CLEARANCE,
  InlineButton,
  Notice,
  PAGE_PADDING,
  Row,
  Text,
} from '../../ui';
import { ProductRow } from './product-row';
import { ProductSearchField, useProductSearch } from './product-search';

export function ProductList({
  products,
}: {
  products: readonly Product[];
}): ReactElement {
  const navigation = useAppNavigation();
  const search = useProductSearch(products);
  return (
    <FlashList
      data={search.results}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ProductRow
          product={item}
          onPress={() => navigation.navigate('Product', { productId: item.id })}
        />
      )}
      ListHeaderComponent={
        <Column style={styles.header}>
          <ProductSearchField search={search} />
          <Row justify="space-between" wrap>
            <Text variant="label" aria-live="polite">
              {formatCount(search.results.length, 'produto', 'produtos')}
            </Text>
            <InlineButton
              label="Importar planilha"
              onPress={() => navigation.navigate('ProductImport')}
            />
          </Row>
        </Column>
      }
      ListEmptyComponent={
        <Notice message="Nenhum produto com essas palavras." />
      }
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, paddingBottom: 12 },
  content: {
    paddingHorizontal: PAGE_PADDING,
    paddingBottom: FLOATING_ACTION_CLEARANCE,
  },
});
