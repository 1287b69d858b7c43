import {
  isLineOffered,
  sumLineTotals,
  sumNetProfit,
} from '@tender-finder/domain/bids';
import {
  formatCount,
  formatMoney,
  formatNumber,
} from '@tender-finder/domain/numbers';
import { observer } from 'mobx-react-lite';
import { Button, Column, Row, Text } from '../../../ui';
import type { BidStore } from '../bid-store';

interface SheetFooterProps {
  store: BidStore;
  onContinue: () => void;
}

export const SheetFooter = observer(function SheetFooter({
  store: { lines },
  onContinue,
}: SheetFooterProps) {
  const total = sumLineTotals(lines);
  const netProfit = sumNetProfit(lines);
  const offeredCount = lines.filter(isLineOffered).length;
  const itemCountText = formatCount(lines.length, 'item', 'itens');

  return (
    <Row gap={12} wrap>
      <Column gap={0} accessible style={{ flexGrow: 1, flexBasis: 150 }}>
        <Text variant="caption" color="muted">
          {offeredCount === lines.length
            ? `Total de ${itemCountText}`
            : `${formatNumber(offeredCount)} de ${itemCountText} com preço`}
        </Text>
        <Text variant="title" testID="bid-total">
          {formatMoney(total ?? 0)}
        </Text>
        {netProfit !== null && (
          <Text
            variant="caption"
            color={Number(netProfit) < 0 ? 'danger' : 'success'}
          >
            Lucro líquido {formatMoney(netProfit)}
          </Text>
        )}
      </Column>
      <Button
        label="Gerar proposta"
        isDisabled={total === null}
        onPress={onContinue}
      />
    </Row>
  );
});
