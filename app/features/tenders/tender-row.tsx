import type { MatchedItem } from '@tender-finder/domain/search';
import {
  formatBuyerAndPlace,
  formatModality,
  formatTenderValue,
  summarizeObject,
  type Tender,
} from '@tender-finder/domain/tenders';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import { Card, Column, Row, Tag, Text } from '../../ui';
import { DeadlineTag } from './deadline-tag';
import { MatchedItemLine } from './matched-item-line';

interface TenderRowProps {
  tender: Tender & { matchedItem?: MatchedItem | null };
  now: Date;
  /** Defaults to opening the tender at its matched item. */
  onPress?: () => void;
  isSelected?: boolean;
  /** Drawn at the top right. */
  badge?: ReactNode;
  /** Drawn above the value and the deadline. */
  children?: ReactNode;
}

export function TenderRow({
  tender,
  now,
  onPress,
  isSelected,
  badge,
  children,
}: TenderRowProps): ReactElement {
  const navigation = useAppNavigation();
  const openTender = (): void =>
    navigation.navigate('TenderDetail', {
      controlNumber: tender.controlNumber,
      itemNumber: tender.matchedItem?.number.toString(),
    });
  return (
    <Card
      onPress={onPress ?? openTender}
      isSelected={isSelected}
      testID="tender-row"
    >
      <Row align="flex-start" gap={12}>
        <Column gap={2} grow>
          <Text variant="strong" numberOfLines={3}>
            {summarizeObject(tender.object)}
          </Text>
          <Text variant="caption" color="muted">
            {formatBuyerAndPlace(tender)} · {formatModality(tender)}
          </Text>
        </Column>
        {badge}
      </Row>
      {tender.matchedItem && <MatchedItemLine item={tender.matchedItem} />}
      {children}
      <Row justify="space-between" wrap>
        <Text variant="strong">{formatTenderValue(tender)}</Text>
        <Row gap={6} wrap style={{ flexShrink: 1 }}>
          {tender.isValueAbsurd && (
            <Tag label="Valor suspeito" tone="warning" icon={TriangleAlert} />
          )}
          {tender.hasExclusiveItems && <Tag label="ME/EPP" />}
          <DeadlineTag tender={tender} now={now} />
        </Row>
      </Row>
    </Card>
  );
}
