import type {
  PriceEvidence,
  ReferencePriceStatus,
} from '@tender-finder/domain/market';
import { formatCount } from '@tender-finder/domain/numbers';
import { formatUnit } from '@tender-finder/domain/tenders';
import type { ReactElement } from 'react';
import { Card, ListCard, Section, Text } from '../../../ui';
import { AwardRow } from '../award-row';
import { ExpectedPriceBox } from './expected-price-box';
import type { PriceMarker } from './price-range-bar';
import { PriceSummary } from './price-summary';

const STATUS_EXPLANATIONS: Record<ReferencePriceStatus, string> = {
  ok: 'É a mediana das compras abaixo. Metade delas fica dentro da faixa.',
  too_varied:
    'Estas compras não dão um preço seguro. Confira as descrições e use só as que são do mesmo produto.',
  not_enough_data:
    'Um preço de referência precisa de 3 compras do mesmo produto, em unidade comparável, nos últimos 24 meses.',
};

interface EvidenceContentProps {
  evidence: PriceEvidence;
  marker?: PriceMarker;
}

/** A reference price and the purchases behind it. */
export function EvidenceContent({
  evidence,
  marker,
}: EvidenceContentProps): ReactElement {
  const { purchases, unit } = evidence;
  const purchaseCountText = formatCount(purchases.length, 'compra', 'compras');
  return (
    <>
      <Card>
        <PriceSummary price={evidence} marker={marker} />
        <Text variant="caption">{STATUS_EXPLANATIONS[evidence.status]}</Text>
      </Card>
      <ExpectedPriceBox expectedPrice={evidence.expectedPrice} isExplained />
      {purchases.length > 0 && (
        <Section
          title={
            unit
              ? `${purchaseCountText} · preço por ${formatUnit(unit)}`
              : purchaseCountText
          }
        >
          <ListCard>
            {purchases.map((purchase) => (
              <AwardRow key={purchase.id} award={purchase} isSupplierShown />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
