import { formatUnitPrice } from '@tender-finder/domain/numbers';
import {
  findItemChoice,
  itemChoiceEntity,
  productEntity,
} from '@tender-finder/domain/products';
import { formatUnit, type TenderItem } from '@tender-finder/domain/tenders';
import { useRecyclingState } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Column, Icon, InlineButton, Row, Text } from '../../../ui';
import { useEntitlement } from '../../billing';
import { useCompany } from '../../companies';
import { ItemChoiceSheet } from './item-choice-sheet';
import type { OwnItem } from './use-item-matches';

function MatchSummary({
  ownItem: { product, keyword, hasSameUnit },
}: {
  ownItem: OwnItem;
}): ReactElement {
  const source = keyword ? `Palavra-chave “${keyword}”` : 'Marcado como seu';
  return (
    <Column gap={0} grow>
      <Row gap={6}>
        <Icon source={CircleCheck} size={14} color="primary" />
        <Text variant="caption" color="primary" numberOfLines={2}>
          {product?.name ?? source}
        </Text>
      </Row>
      {product && (
        <Text variant="caption" color={hasSameUnit ? 'muted' : 'warning'}>
          Seu custo: {formatUnitPrice(product.unitCost)}
          {product.unit ? ` por ${formatUnit(product.unit)}` : ''}
          {hasSameUnit ? '' : ' · confira a unidade'}
        </Text>
      )}
    </Column>
  );
}

interface ItemMatchLineProps {
  controlNumber: string;
  item: TenderItem;
  ownItem: OwnItem | undefined;
}

/** Why an item is the company's, and the way to correct that. */
export const ItemMatchLine = observer(function ItemMatchLine({
  controlNumber,
  item,
  ownItem,
}: ItemMatchLineProps) {
  const { replica } = useCompany();
  const { isPaid } = useEntitlement();
  const [isOpen, setIsOpen] = useRecyclingState(false, [item.number]);
  const choice = findItemChoice(replica.listRows(itemChoiceEntity), {
    controlNumber,
    itemNumber: item.number,
  });
  const hasProducts = replica.countRows(productEntity.name) > 0;
  if (!isPaid || !(hasProducts || ownItem || choice)) return null;
  return (
    <>
      <Row gap={12} align="flex-start">
        {ownItem && <MatchSummary ownItem={ownItem} />}
        <InlineButton
          label={ownItem ? 'Alterar' : 'Marcar como meu'}
          onPress={() => setIsOpen(true)}
        />
      </Row>
      {isOpen && (
        <ItemChoiceSheet
          controlNumber={controlNumber}
          item={item}
          ownItem={ownItem}
          choiceId={choice?.id}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});
