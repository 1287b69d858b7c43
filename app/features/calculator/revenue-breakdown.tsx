import {
  type BidPrice,
  type CalculatorInput,
  splitRevenue,
} from '@tender-finder/domain/calculator';
import {
  formatMoney,
  formatNumber,
  formatUnitPrice,
} from '@tender-finder/domain/numbers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Divider, Row, Text, useColors } from '../../ui';

const PARTS = [
  { name: 'productCost', label: 'Custo', color: 'muted' },
  { name: 'freight', label: 'Frete', color: 'text' },
  { name: 'overhead', label: 'Despesas fixas', color: 'inputBorder' },
  { name: 'taxes', label: 'Impostos', color: 'warning' },
  { name: 'netProfit', label: 'Lucro líquido', color: 'success' },
] as const;

interface FigureProps {
  label: string;
  description: string;
  value: string;
}

function Figure({ label, description, value }: FigureProps): ReactElement {
  return (
    <Row gap={16} align="flex-start" accessible>
      <Column gap={0} grow>
        <Text>{label}</Text>
        <Text variant="caption" color="muted">
          {description}
        </Text>
      </Column>
      <Text variant="strong">{value}</Text>
    </Row>
  );
}

interface RevenueBreakdownProps {
  input: CalculatorInput;
  price: BidPrice;
}

export function RevenueBreakdown({
  input,
  price,
}: RevenueBreakdownProps): ReactElement {
  const colors = useColors();
  const split = splitRevenue(input, price.bidValue);
  return (
    <Card style={styles.card}>
      <Text variant="strong" role="heading" aria-level={2}>
        Para onde vai o dinheiro
      </Text>
      <Row gap={2} align="stretch" style={styles.bar} aria-hidden>
        {PARTS.filter(({ name }) => Number(split[name]) > 0).map(
          ({ name, color }) => (
            <View
              key={name}
              // In cents: flex factors that add up to less than 1 would not fill the bar.
              style={{
                flex: Number(split[name]) * 100,
                backgroundColor: colors[color],
              }}
            />
          ),
        )}
      </Row>
      {PARTS.map(({ name, label, color }) => {
        const variant = name === 'netProfit' ? 'strong' : 'body';
        return (
          <Row key={name} accessible>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant={variant} style={styles.partLabel}>
              {label}
            </Text>
            <Text
              variant={variant}
              color={Number(split[name]) < 0 ? 'danger' : 'text'}
            >
              {formatMoney(split[name])}
            </Text>
          </Row>
        );
      })}
      <Divider />
      {split.netProfitPct !== null && (
        <Figure
          label="Lucro sobre o preço"
          description="A margem incide sobre os custos"
          value={`${formatNumber(split.netProfitPct)}%`}
        />
      )}
      <Figure
        label="Preço de equilíbrio"
        description="O menor lance unitário sem prejuízo"
        value={formatUnitPrice(price.breakEvenUnitPrice)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  bar: { height: 12, borderRadius: 6, overflow: 'hidden' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  partLabel: { flex: 1 },
});
