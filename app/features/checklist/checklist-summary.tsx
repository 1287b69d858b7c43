import { formatCount } from '@tender-finder/domain/numbers';
import { formatDateTime } from '@tender-finder/domain/time';
import type { Checklist, VaultDocument } from '@tender-finder/domain/vault';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text, useColors } from '../../ui';
import { describeChecklist, describeRow } from './describe-checklist';
import type { ChecklistTender } from './use-checklist';

export type NamedTender = ChecklistTender & { summary: string };

interface ChecklistSummaryProps {
  checklist: Checklist<VaultDocument>;
  tender?: NamedTender;
}

export function ChecklistSummary({
  checklist,
  tender,
}: ChecklistSummaryProps): ReactElement {
  const colors = useColors();
  const { rows, redCount, amberCount } = checklist;
  return (
    <Card>
      <Text variant="title">{describeChecklist(checklist).text} em dia</Text>
      <Row gap={3} aria-hidden>
        {rows
          .filter((row) => row.isRequired)
          .map((row) => (
            <View
              key={row.item.id}
              style={[
                styles.segment,
                { backgroundColor: colors[describeRow(row).color] },
              ]}
            />
          ))}
      </Row>
      {redCount > 0 && (
        <Text variant="label" color="danger">
          {formatCount(
            redCount,
            'pendência a resolver',
            'pendências a resolver',
          )}
        </Text>
      )}
      {amberCount > 0 && (
        <Text variant="label" color="warning">
          {formatCount(amberCount, 'vence', 'vencem')} antes do encerramento
        </Text>
      )}
      {tender && <Text numberOfLines={2}>{tender.summary}</Text>}
      {tender?.proposalCloseAt ? (
        <Text variant="caption" color="muted">
          Encerramento: {formatDateTime(tender.proposalCloseAt)} (Brasília)
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: 3 },
});
