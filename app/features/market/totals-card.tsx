import type { Coverage } from '@tender-finder/domain/market';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Text } from '../../ui';
import { CoverageCaption } from './coverage-caption';

interface TotalsCardProps {
  totals: [label: string, value: string][];
  coverage: Coverage;
}

export function TotalsCard({
  totals,
  coverage,
}: TotalsCardProps): ReactElement {
  return (
    <Card>
      <Row align="flex-start" gap={12} wrap>
        {totals.map(([label, value]) => (
          <Column key={label} gap={0} style={styles.total}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="title">{value}</Text>
          </Column>
        ))}
      </Row>
      <CoverageCaption coverage={coverage} />
    </Card>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });
