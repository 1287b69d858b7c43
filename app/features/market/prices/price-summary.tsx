import type { ReferencePrice } from '@tender-finder/domain/market';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { InlineButton, Row, Tag, Text } from '../../../ui';
import { CoverageCaption } from '../coverage-caption';
import { formatPrice } from './format-price';
import { type PriceMarker, PriceRangeBar } from './price-range-bar';

function PriceHeadline({
  price: { status, median },
}: {
  price: ReferencePrice;
}): ReactElement {
  if (!median) return <Tag label="Dados insuficientes" />;
  if (status === 'too_varied')
    return (
      <Tag label="Preços muito variados" tone="warning" icon={TriangleAlert} />
    );
  return (
    <Text>
      Já pagaram <Text variant="strong">{formatPrice(median)}</Text>
    </Text>
  );
}

function formatLinkLabel(purchaseCount: number): string {
  if (purchaseCount === 0) return 'pesquisar mais';
  return purchaseCount === 1
    ? 'ver a única compra'
    : `ver as ${purchaseCount} compras`;
}

interface PriceSummaryProps {
  price: ReferencePrice;
  marker: PriceMarker | undefined;
  onOpenPurchases?: () => void;
}

/** What public bodies paid, with the period and sources that it covers. */
export function PriceSummary({
  price,
  marker,
  onOpenPurchases,
}: PriceSummaryProps): ReactElement {
  return (
    <>
      <Row justify="space-between" wrap>
        <PriceHeadline price={price} />
        {onOpenPurchases && (
          <InlineButton
            label={formatLinkLabel(price.purchaseCount)}
            onPress={onOpenPurchases}
          />
        )}
      </Row>
      <PriceRangeBar price={price} marker={marker} />
      <CoverageCaption coverage={price.coverage} />
    </>
  );
}
