import type { BidPrice } from '@tender-finder/domain/calculator';
import { formatMoney, formatUnitPrice } from '@tender-finder/domain/numbers';
import type { ReactElement } from 'react';
import { Column, Row, Text } from '../../ui';

const NO_VALUE = '—';

export function PriceSummary({
  price,
}: {
  price: BidPrice | undefined;
}): ReactElement {
  return (
    <Row justify="space-between" align="flex-end" wrap aria-live="polite">
      <Column gap={0} accessible>
        <Text variant="caption" color="muted">
          Preço unitário
        </Text>
        <Text variant="display" color="primary" testID="unit-price">
          {price ? formatUnitPrice(price.unitPrice) : NO_VALUE}
        </Text>
      </Column>
      <Column gap={4} align="flex-end" accessible>
        <Text variant="caption" color="muted">
          Total
        </Text>
        <Text variant="title" testID="total-price">
          {price ? formatMoney(price.total) : NO_VALUE}
        </Text>
      </Column>
    </Row>
  );
}
