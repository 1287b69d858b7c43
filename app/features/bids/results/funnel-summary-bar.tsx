import { bidResultEntity, summarizeFunnel } from '@tender-finder/domain/bids';
import { cardEntity } from '@tender-finder/domain/funnel';
import { formatMoney, formatNumber } from '@tender-finder/domain/numbers';
import Trophy from 'lucide-react-native/icons/trophy';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Icon, PAGE_PADDING, Row, Text } from '../../../ui';
import { useEntitlement } from '../../billing';
import { useCompany } from '../../companies';

/** A subscriber's win rate and value won. Draws nothing until a card is won or lost. */
export const FunnelSummaryBar = observer(function FunnelSummaryBar() {
  const { replica } = useCompany();
  const { isPaid } = useEntitlement();
  const summary = summarizeFunnel(replica.listRows(cardEntity), (cardId) =>
    replica.findRow(bidResultEntity, cardId),
  );
  if (!isPaid || !summary) return null;

  const { winRatePct, wonCount, decidedCount, wonValue } = summary;
  return (
    <Row gap={6} style={styles.bar} testID="funnel-summary" accessible>
      <Icon source={Trophy} size={16} color="success" />
      <Text variant="caption" color="muted">
        <Text variant="label">{winRatePct}%</Text> de vitórias (
        {formatNumber(wonCount)} de {formatNumber(decidedCount)})
        {Number(wonValue) > 0 && (
          <>
            {' · '}
            <Text variant="label">{formatMoney(wonValue)}</Text> ganhos
          </>
        )}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: PAGE_PADDING, paddingBottom: 8 },
});
