import { formatUnitPrice } from '@tender-finder/domain/numbers';
import {
  type ItemChoice,
  itemChoiceEntity,
  productEntity,
  sortByResemblance,
} from '@tender-finder/domain/products';
import { type TenderItem, toSentenceCase } from '@tender-finder/domain/tenders';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { getUserMessage } from '../../../platform/api/errors';
import {
  Button,
  CheckRow,
  InlineButton,
  ListCard,
  Notice,
  Sheet,
  Text,
} from '../../../ui';
import { useCompany } from '../../companies';
import { describeProduct } from '../product-row';
import { ProductSearchField, useProductSearch } from '../product-search';
import type { OwnItem } from './use-item-matches';

const MAX_LISTED_PRODUCT_COUNT = 5;

interface ItemChoiceSheetProps {
  controlNumber: string;
  item: TenderItem;
  ownItem: OwnItem | undefined;
  /** The item's earlier correction, if any. */
  choiceId: string | undefined;
  onClose: () => void;
}

export const ItemChoiceSheet = observer(function ItemChoiceSheet({
  controlNumber,
  item,
  ownItem,
  choiceId,
  onClose,
}: ItemChoiceSheetProps) {
  const { replica } = useCompany();
  const [errorMessage, setErrorMessage] = useState<string>();
  const products = replica.listRows(productEntity);
  const search = useProductSearch(products);
  const listedProducts = useMemo(
    () =>
      sortByResemblance(search.results, item.description).slice(
        0,
        MAX_LISTED_PRODUCT_COUNT,
      ),
    [search.results, item.description],
  );

  function writeAndClose(write: () => unknown): void {
    try {
      write();
      onClose();
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    }
  }

  function saveChoice(fields: Pick<ItemChoice, 'isOwn' | 'productId'>): void {
    writeAndClose(() =>
      choiceId
        ? replica.updateRow(itemChoiceEntity, choiceId, fields)
        : replica.createRow(itemChoiceEntity, {
            ...fields,
            controlNumber,
            itemNumber: item.number,
          }),
    );
  }

  return (
    <Sheet
      title={`Produto do item ${item.number}`}
      onClose={onClose}
      footer={
        ownItem && (
          <Button
            variant="secondary"
            label="Este item não é meu"
            onPress={() => saveChoice({ isOwn: false, productId: null })}
          />
        )
      }
    >
      <Text color="muted" numberOfLines={3}>
        {toSentenceCase(item.description)}
      </Text>
      <Notice tone="danger" message={errorMessage} />
      {products.length > MAX_LISTED_PRODUCT_COUNT && (
        <ProductSearchField search={search} />
      )}
      <ListCard>
        {listedProducts.map((product) => (
          <CheckRow
            key={product.id}
            role="radio"
            title={product.name}
            description={`${formatUnitPrice(product.unitCost)} · ${describeProduct(product)}`}
            value={product.id === ownItem?.product?.id}
            onChange={() => saveChoice({ isOwn: true, productId: product.id })}
          />
        ))}
        <CheckRow
          role="radio"
          title="É meu, mas não está na lista de produtos"
          value={ownItem !== undefined && !ownItem.product}
          onChange={() => saveChoice({ isOwn: true, productId: null })}
        />
      </ListCard>
      {choiceId ? (
        <InlineButton
          label="Desfazer minha escolha"
          onPress={() =>
            writeAndClose(() => replica.deleteRow(itemChoiceEntity, choiceId))
          }
        />
      ) : null}
    </Sheet>
  );
});
