import {
  compareWithReference,
  type ReferencePosition,
  type ReferencePrice,
} from '@tender-finder/domain/market';
import type { Decimal } from '@tender-finder/domain/numbers';
import type { TenderItem } from '@tender-finder/domain/tenders';
import { type ReactElement, useState } from 'react';
import { useAppNavigation } from '../../../platform/navigation';
import { Card, Notice, QueryContent, Text, type Tone } from '../../../ui';
import { PaidGate } from '../../billing';
import { ProductSearchField } from '../product-search';
import { ItemReferencePrice } from './item-reference-price';
import type { PriceMarker } from './price-range-bar';
import { PriceSummary } from './price-summary';
import { UnitChips } from './unit-chips';
import { buildLookupItem, usePriceEvidence } from './use-price-evidence';
import type { PricedTender } from './use-reference-prices';

const POSITION_TONES: Record<ReferencePosition, Tone> = {
  below: 'neutral',
  within: 'success',
  above: 'warning',
};

function ComparisonNotice({
  marker,
  price,
}: {
  marker: PriceMarker | undefined;
  price: ReferencePrice;
}): ReactElement | null {
  const comparison = marker && compareWithReference(marker.value, price);
  if (!comparison) return null;
  return (
    <Notice
      tone={POSITION_TONES[comparison.position]}
      message={comparison.message}
    />
  );
}

function LookupComparison({
  product,
  marker,
}: {
  product: string;
  marker: PriceMarker | undefined;
}): ReactElement {
  const navigation = useAppNavigation();
  const [unit, setUnit] = useState<string>();
  const query = usePriceEvidence(buildLookupItem(product, unit));
  return (
    <QueryContent query={query}>
      {(evidence) => (
        <>
          <UnitChips evidence={evidence} onChange={setUnit} />
          <PriceSummary
            price={evidence}
            marker={marker}
            onOpenPurchases={() =>
              navigation.navigate('PriceLookup', { q: product, unit })
            }
          />
          <ComparisonNotice marker={marker} price={evidence} />
        </>
      )}
    </QueryContent>
  );
}

interface ReferenceComparisonProps {
  /** Undefined while the calculator's form is incomplete. */
  unitPrice: Decimal | undefined;
  tender: PricedTender | undefined;
  item: TenderItem | undefined;
}

/** Compares a unit price with the item's reference price or, without an item, with any product's. */
export function ReferenceComparison({
  unitPrice,
  tender,
  item,
}: ReferenceComparisonProps): ReactElement {
  const [product, setProduct] = useState('');
  const marker = unitPrice
    ? { label: 'seu preço', value: unitPrice }
    : undefined;
  return (
    <PaidGate feature="referencePrices">
      <Card>
        <Text variant="label" color="muted">
          Compare com o que o governo já pagou
        </Text>
        {tender && item ? (
          <ItemReferencePrice
            tender={tender}
            item={item}
            marker={marker}
            renderComparison={(price) => (
              <ComparisonNotice marker={marker} price={price} />
            )}
          />
        ) : (
          <>
            <ProductSearchField query={product} onSearch={setProduct} />
            {product ? (
              <LookupComparison
                key={product}
                product={product}
                marker={marker}
              />
            ) : null}
          </>
        )}
      </Card>
    </PaidGate>
  );
}
