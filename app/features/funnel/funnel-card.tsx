import { memberEntity } from '@tender-finder/domain/companies';
import { type Card, isCardActive } from '@tender-finder/domain/funnel';
import { formatMoney } from '@tender-finder/domain/numbers';
import { formatTenderValue } from '@tender-finder/domain/tenders';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import User from 'lucide-react-native/icons/user';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Card as Surface, Column, Row, Tag, Text } from '../../ui';
import { describeResultLine, useBidResult } from '../bids';
import { useCompany } from '../companies';
import { FitBadge, FitPaywallOverlay } from '../fit';
import { DeadlineTag } from '../tenders';
import { CardLine } from './card-line';
import { ChangeLine } from './change-line';
import { ChecklistLine } from './checklist-line';
import { formatCardBuyer } from './describe-card';
import { OwnItemsLine } from './own-items-line';

interface FunnelCardProps {
  card: Card;
  now: Date;
  isCompact: boolean;
  onOpen?: (cardId: string) => void;
}

export const FunnelCard = observer(function FunnelCard({
  card,
  now,
  isCompact,
  onOpen,
}: FunnelCardProps) {
  const { replica } = useCompany();
  const { tender, bidValue, notes, assigneeId } = card;
  const assignee = assigneeId && replica.findRow(memberEntity, assigneeId);
  const result = useBidResult(card.id);
  const emphasis = isCompact ? 'label' : 'strong';
  const isPublished = tender.status === 'published';
  const deadline = isPublished && isCardActive(card) && (
    <DeadlineTag tender={tender} now={now} />
  );
  const badge = (
    <FitBadge controlNumber={card.controlNumber} size={isCompact ? 30 : 38} />
  );

  return (
    <FitPaywallOverlay>
      <Surface
        testID="funnel-card"
        onPress={onOpen && (() => onOpen(card.id))}
        style={isCompact && styles.compact}
      >
        <Column gap={6} style={styles.content}>
          <Row align="flex-start" gap={6}>
            <Column gap={6} grow>
              {!isPublished && (
                <Row>
                  <DeadlineTag tender={tender} now={now} />
                </Row>
              )}
              <Column gap={2}>
                <Text variant={emphasis} numberOfLines={isCompact ? 4 : 3}>
                  {tender.summary}
                </Text>
                <Text
                  variant="caption"
                  color="muted"
                  numberOfLines={isCompact ? 3 : 2}
                >
                  {formatCardBuyer(tender)}
                </Text>
              </Column>
            </Column>
            {!isCompact && badge}
          </Row>
          <OwnItemsLine controlNumber={card.controlNumber} />
          {isPublished && isCardActive(card) && (
            <ChangeLine cardId={card.id} now={now} />
          )}
          {result && (
            <CardLine {...describeResultLine(result)} maxLineCount={2} />
          )}
          {isCardActive(card) && <ChecklistLine card={card} now={now} />}
          {assignee ? <CardLine icon={User} text={assignee.name} /> : null}
          {notes ? <CardLine icon={StickyNote} text={notes} /> : null}
          <Row justify="space-between" gap={6} wrap>
            {bidValue === null ? (
              <Text variant={emphasis}>{formatTenderValue(tender)}</Text>
            ) : (
              <Text variant={emphasis}>
                {formatMoney(bidValue)}{' '}
                <Text variant="caption" color="muted">
                  proposta
                </Text>
              </Text>
            )}
            {bidValue === null && tender.isValueAbsurd && (
              <Tag label="Valor suspeito" tone="warning" />
            )}
            {!isCompact && deadline}
          </Row>
          {isCompact && (
            <Row justify="space-between" gap={4} wrap>
              {badge}
              {deadline}
            </Row>
          )}
        </Column>
      </Surface>
    </FitPaywallOverlay>
  );
});

const styles = StyleSheet.create({
  compact: { padding: 8 },
  // A drag ends when its target unmounts, as a line does when the list recycles the card.
  content: { pointerEvents: 'none' },
});
