import {
  type BidPrice,
  type CalculatorInput,
  compareWithEstimate,
  type EstimateComparison,
} from '@tender-finder/domain/calculator';
import {
  type Decimal,
  formatMoney,
  formatNumber,
  formatUnitPrice,
} from '@tender-finder/domain/numbers';
import type { Tender, TenderItem } from '@tender-finder/domain/tenders';
import type { ReactElement } from 'react';
import { Card, Notice, Row, Text, type Tone } from '../../ui';
import { RevenueBreakdown } from './revenue-breakdown';

const COMPARISON_TONES: Record<EstimateComparison['status'], Tone> = {
  above: 'danger',
  within: 'success',
  low_for_engineering: 'neutral',
  below_half: 'warning',
};

interface EstimateCardProps {
  label: string;
  amount: Decimal;
  estimate: Decimal | null;
  kind: TenderItem['kind'];
}

function EstimateCard({
  label,
  amount,
  estimate,
  kind,
}: EstimateCardProps): ReactElement {
  if (!estimate)
    return <Notice message="Não há valor estimado do órgão para comparar." />;
  const { status, message } = compareWithEstimate(amount, estimate, kind);
  return (
    <Card>
      <Row justify="space-between">
        <Text>{label}</Text>
        <Text variant="strong">{formatUnitPrice(estimate)}</Text>
      </Row>
      <Notice tone={COMPARISON_TONES[status]} message={message} />
    </Card>
  );
}

interface PriceDetailsProps {
  input: CalculatorInput;
  price: BidPrice;
  tender: Tender | undefined;
  item: TenderItem | undefined;
}

export function PriceDetails({
  input,
  price,
  tender,
  item,
}: PriceDetailsProps): ReactElement {
  return (
    <>
      {item && (
        <EstimateCard
          label="Estimado por unidade"
          amount={price.unitPrice}
          estimate={item.estUnitValue}
          kind={item.kind}
        />
      )}
      {tender && !item && (
        <EstimateCard
          label="Estimado da licitação"
          amount={price.bidValue}
          estimate={tender.isValueAbsurd ? null : tender.estimatedValue}
          kind={null}
        />
      )}
      {price.bidValue !== price.total && (
        <Notice
          tone="primary"
          message={`O portal registra o preço unitário arredondado: ${formatNumber(input.quantity)} × ${formatUnitPrice(price.unitPrice)} = ${formatMoney(price.bidValue)}. Esse é o valor da proposta.`}
        />
      )}
      <RevenueBreakdown input={input} price={price} />
    </>
  );
}
