import {
  formatMoneyInWords,
  isLineOffered,
  sumLineTotals,
} from '@tender-finder/domain/bids';
import { formatCount, formatMoney } from '@tender-finder/domain/numbers';
import { formatBuyerAndPlace } from '@tender-finder/domain/tenders';
import { capitalize } from '@tender-finder/domain/text';
import { observer } from 'mobx-react-lite';
import { Card, Notice, Text } from '../../../ui';
import type { BidStore } from '../bid-store';

/** The total, and what the user should know before sending it. */
export const ProposalSummary = observer(function ProposalSummary({
  store: { tender, lines },
}: {
  store: BidStore;
}) {
  const total = sumLineTotals(lines);
  if (total === null)
    return (
      <Notice
        tone="warning"
        message="Nenhum item tem preço. Preencha a planilha de preços para gerar a proposta."
      />
    );

  const offeredLines = lines.filter(isLineOffered);
  const omittedCount = lines.length - offeredLines.length;
  const warnedCount = offeredLines.filter(
    ({ warnings }) => warnings.length > 0,
  ).length;
  const unbrandedCount = offeredLines.filter(
    ({ brand, item }) => !brand && item.kind !== 'services',
  ).length;
  const cautions = [
    warnedCount > 0 &&
      `${formatCount(warnedCount, 'item tem', 'itens têm')} aviso de preço.`,
    unbrandedCount > 0 &&
      `${formatCount(unbrandedCount, 'item está', 'itens estão')} sem marca.`,
    omittedCount > 0 &&
      `${formatCount(omittedCount, 'item sem preço ou cancelado fica', 'itens sem preço ou cancelados ficam')} de fora.`,
  ];

  return (
    <>
      <Card>
        <Text variant="caption" color="muted">
          {formatCount(offeredLines.length, 'item', 'itens')} ·{' '}
          {formatBuyerAndPlace(tender)}
        </Text>
        <Text variant="display">{formatMoney(total)}</Text>
        <Text color="muted">{capitalize(formatMoneyInWords(total))}</Text>
      </Card>
      <Notice tone="warning" message={cautions.filter(Boolean).join(' ')} />
    </>
  );
});
