import { suggestColumn } from '@tender-finder/domain/bids';
import {
  type Card as FunnelCard,
  COLUMN_LABELS,
  type FunnelColumn,
} from '@tender-finder/domain/funnel';
import { formatCount, formatMoney } from '@tender-finder/domain/numbers';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Icon, Row, Text } from '../../../ui';
import { ItemResultList } from './item-result-list';
import { describeResultLine } from './result-appearance';
import { useBidResult } from './use-bid-result';

interface ResultSectionProps {
  card: FunnelCard;
  onMove: (column: FunnelColumn) => void;
}

/** What PNCP published about the card's tender. Draws nothing until then. */
export const ResultSection = observer(function ResultSection({
  card,
  onMove,
}: ResultSectionProps) {
  const result = useBidResult(card.id);
  if (!result) return null;

  const { icon, color, text } = describeResultLine(result);
  const column = suggestColumn(result);
  const facts = [
    result.wonItemCount > 0 && `${formatMoney(result.wonValue)} homologados`,
    result.pendingItemCount > 0 &&
      `${formatCount(result.pendingItemCount, 'item', 'itens')} sem resultado`,
    'Fonte: PNCP',
  ];

  return (
    <Card style={styles.card} testID="bid-result">
      <Row gap={12}>
        <Icon source={icon} size={24} color={color} />
        <Column gap={0} grow>
          <Text variant="title" role="heading" aria-level={3}>
            {text}
          </Text>
          <Text variant="caption" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      {column && column !== card.placement.column && (
        <Button
          variant="secondary"
          label={`Mover para ${COLUMN_LABELS[column]}`}
          onPress={() => onMove(column)}
        />
      )}
      <ItemResultList
        controlNumber={card.controlNumber}
        resultVersion={result.version}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: 12 } });
