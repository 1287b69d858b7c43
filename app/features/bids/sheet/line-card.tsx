import type { ReferencePrice } from '@tender-finder/domain/market';
import { formatMoney } from '@tender-finder/domain/numbers';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  CurrencyPrefix,
  FieldRow,
  Row,
  Text,
  TextField,
} from '../../../ui';
import { formatItemQuantity, formatItemTitle } from '../describe-item';
import { LineButton } from './line-button';
import { LineWarnings } from './line-warnings';
import { PriceFigures } from './price-figures';
import { type LineProps, useLineField } from './use-line-field';

export interface LineViewProps extends LineProps {
  referencePrice: ReferencePrice | undefined;
  onOpen: (itemNumber: number) => void;
}

/** A line on a phone. */
export const LineCard = observer(function LineCard(props: LineViewProps) {
  const { line, referencePrice, onOpen } = props;
  const costField = useLineField(props, 'unitCost');
  const priceField = useLineField(props, 'typedUnitPrice');

  return (
    <Card style={styles.card} testID="bid-line">
      <Row gap={0} align="flex-start" style={styles.header}>
        <Column gap={2} grow>
          <Text variant="strong" numberOfLines={2}>
            {formatItemTitle(line.item)}
          </Text>
          <Text variant="caption" color="muted">
            {[formatItemQuantity(line.item), line.brand]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        <LineButton itemNumber={line.item.number} onOpen={onOpen} />
      </Row>
      <FieldRow minFieldWidth={120}>
        <TextField leading={<CurrencyPrefix />} {...costField.props} />
        <TextField
          leading={<CurrencyPrefix />}
          {...priceField.props}
          label={line.typedUnitPrice === null ? 'Preço' : 'Preço (digitado)'}
        />
      </FieldRow>
      <PriceFigures line={line} referencePrice={referencePrice} />
      <LineWarnings line={line} />
      <Row justify="space-between" accessible>
        <Text color="muted">Total do item</Text>
        <Text variant="strong">
          {line.total === null ? '—' : formatMoney(line.total)}
        </Text>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: 10 },
  header: { marginRight: -8 },
});
