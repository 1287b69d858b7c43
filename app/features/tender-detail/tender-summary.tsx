import { formatMoney } from '@tender-finder/domain/numbers';
import {
  describeDeadline,
  isTenderOpen,
  summarizeObject,
  type Tender,
} from '@tender-finder/domain/tenders';
import { formatDateTime } from '@tender-finder/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, type ColorName, Column, Notice, Row, Text } from '../../ui';
import { BuyerLink } from '../market';

interface TileProps {
  label: string;
  value: string;
  caption?: string;
  color?: ColorName;
}

function Tile({ label, value, caption, color }: TileProps): ReactElement {
  return (
    <Card style={styles.tile}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="title" color={color}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

function formatEstimate({ estimatedValue, isValueSecret }: Tender): string {
  if (estimatedValue) return formatMoney(estimatedValue);
  return isValueSecret ? 'Valor sigiloso' : 'Não informado';
}

interface TenderSummaryProps {
  tender: Tender;
  now: Date;
}

function DeadlineTile({ tender, now }: TenderSummaryProps): ReactElement {
  const { label, tone } = describeDeadline(tender, now);
  const { status, proposalCloseAt } = tender;
  return (
    <Tile
      label={isTenderOpen(tender, now) ? 'Encerra (Brasília)' : 'Situação'}
      value={label}
      color={tone === 'neutral' ? 'text' : tone}
      caption={
        status === 'published' && proposalCloseAt
          ? formatDateTime(proposalCloseAt)
          : undefined
      }
    />
  );
}

/** What is bought, by whom, for how much and by when. */
export function TenderSummary({
  tender,
  now,
}: TenderSummaryProps): ReactElement {
  return (
    <Column>
      <Column gap={4}>
        <Text variant="title" role="heading" aria-level={2}>
          {summarizeObject(tender.object)}
        </Text>
        <BuyerLink tender={tender} />
      </Column>
      <Row align="stretch" wrap>
        <Tile
          label="Valor estimado"
          value={formatEstimate(tender)}
          caption={tender.hasExclusiveItems ? 'Tem itens só ME/EPP' : undefined}
        />
        <DeadlineTile tender={tender} now={now} />
      </Row>
      {tender.isValueAbsurd && (
        <Notice
          tone="warning"
          message="Valor suspeito: parece um erro de digitação do órgão. Confira no edital."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: 2 },
});
