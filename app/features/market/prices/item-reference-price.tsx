import type { ReferencePrice } from '@tender-finder/domain/market';
import type { Uf } from '@tender-finder/domain/places';
import type { TenderItem } from '@tender-finder/domain/tenders';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useAppNavigation } from '../../../platform/navigation';
import { InlineButton, Row, Text } from '../../../ui';
import { useEntitlement } from '../../billing';
import { StateChip, type StateChipProps } from '../state-chip';
import { ExpectedPriceBox } from './expected-price-box';
import { type PriceMarker, toEstimateMarker } from './price-range-bar';
import { PriceSummary } from './price-summary';
import { type PricedTender, useReferencePrices } from './use-reference-prices';

interface ItemReferencePriceProps {
  tender: PricedTender;
  item: TenderItem;
  uf?: Uf;
  /** Defaults to the buyer's estimate. */
  marker?: PriceMarker;
  renderComparison?: (price: ReferencePrice) => ReactNode;
}

/** The lines that a card shows for one item's price. */
export function ItemReferencePrice({
  tender,
  item,
  uf,
  marker = toEstimateMarker(item.estUnitValue),
  renderComparison,
}: ItemReferencePriceProps): ReactElement {
  const navigation = useAppNavigation();
  const { isPaid } = useEntitlement();
  const neededItems = useMemo(() => [item], [item]);
  const { findPrice, isLoading, refetch } = useReferencePrices(
    tender,
    neededItems,
    uf,
  );
  const price = findPrice(item);

  if (!isPaid)
    return (
      <InlineButton
        label="Ver quanto já pagaram"
        trailingIcon={Lock}
        onPress={() =>
          navigation.navigate('Paywall', { reason: 'referencePrices' })
        }
      />
    );
  if (isLoading)
    return (
      <Text variant="caption" color="muted">
        Buscando preços já pagos…
      </Text>
    );
  if (!price)
    return (
      <InlineButton
        label="Preços não carregados. Recarregar"
        onPress={refetch}
      />
    );
  return (
    <>
      <PriceSummary
        price={price}
        marker={marker}
        onOpenPurchases={() =>
          navigation.navigate('ItemPrices', {
            controlNumber: tender.controlNumber,
            itemNumber: String(item.number),
            uf,
          })
        }
      />
      {renderComparison?.(price)}
      <ExpectedPriceBox expectedPrice={price.expectedPrice} />
    </>
  );
}

/** Chooses the state whose purchases price a tender's items. */
export function ReferencePriceFilter(
  props: StateChipProps,
): ReactElement | null {
  if (!useEntitlement().isPaid) return null;
  return (
    <Row justify="space-between">
      <Text variant="label" color="muted">
        Preços de referência
      </Text>
      <StateChip {...props} />
    </Row>
  );
}
