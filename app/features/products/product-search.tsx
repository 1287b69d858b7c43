import {
  createProductSearch,
  type Product,
} from '@tender-finder/domain/products';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { Icon, TextField } from '../../ui';

interface ProductSearch {
  text: string;
  setText: (text: string) => void;
  results: Product[];
}

export function useProductSearch(products: readonly Product[]): ProductSearch {
  const [text, setText] = useState('');
  const deferredText = useDeferredValue(text);
  const searchProducts = useMemo(
    () => createProductSearch(products),
    [products],
  );
  const results = useMemo(
    () => searchProducts(deferredText),
    [searchProducts, deferredText],
  );
  return { text, setText, results };
}

export function ProductSearchField({
  search,
}: {
  search: ProductSearch;
}): ReactElement {
  return (
    <TextField
      label="Buscar produto"
      isLabelHidden
      placeholder="Buscar por nome, marca ou código"
      value={search.text}
      onChangeText={search.setText}
      autoCorrect={false}
      leading={<Icon source={Search} size={18} />}
    />
  );
}
