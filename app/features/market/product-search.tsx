import { catalogCodeSchema } from '@tender-finder/domain/catalog';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Chip, IconButton, Row, Section, TextField } from '../../ui';
import { useCompany } from '../companies';

const MAX_QUERY_LENGTH = 300;

/** Reads `226698`, `CATMAT 226698` and `BR0226698`. Any other text is a product's name. */
export function parseCatalogCode(query: string): string | undefined {
  return catalogCodeSchema.safeParse(
    query.replace(/^(catmat|catser|br)?[\s:]*0*/i, ''),
  ).data;
}

interface ProductSearchProps {
  /** The text last searched. */
  query: string;
  onSearch: (query: string) => void;
}

export function ProductSearchField({
  query,
  onSearch,
}: ProductSearchProps): ReactElement {
  const [draft, setDraft] = useState<string>();
  const text = draft ?? query;

  function submitText(): void {
    Keyboard.dismiss();
    setDraft(undefined);
    onSearch(text.trim());
  }

  return (
    <TextField
      label="Produto ou código de catálogo"
      isLabelHidden
      placeholder="Produto ou código de catálogo"
      value={text}
      onChangeText={setDraft}
      onSubmitEditing={submitText}
      maxLength={MAX_QUERY_LENGTH}
      enterKeyHint="search"
      autoCorrect={false}
      trailing={
        <IconButton icon={Search} label="Consultar" onPress={submitText} />
      }
    />
  );
}

/** The field, with the company's own products as shortcuts until there is a query. */
export function ProductSearch({
  query,
  onSearch,
}: ProductSearchProps): ReactElement {
  const { keywords, catalogCodes } = useCompany().company;
  const products = [...keywords, ...catalogCodes];
  return (
    <>
      <ProductSearchField key={query} query={query} onSearch={onSearch} />
      {!query && products.length > 0 && (
        <Section title="O que você vende">
          <Row wrap>
            {products.map((product) => (
              <Chip
                key={product}
                label={product}
                onPress={() => onSearch(product)}
              />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}
