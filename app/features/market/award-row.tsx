import type { Award } from '@tender-finder/domain/market';
import {
  type Decimal,
  formatNumber,
  formatUnitPrice,
} from '@tender-finder/domain/numbers';
import {
  formatBuyerAndPlace,
  formatUnit,
  toSentenceCase,
  toTitleCase,
} from '@tender-finder/domain/tenders';
import { formatDate } from '@tender-finder/domain/time';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import { Column, InlineButton, Row, Tag, Text, useOpenUrl } from '../../ui';

interface AwardRowProps {
  award: Award & { comparableUnitValue?: Decimal };
  isSupplierShown?: boolean;
}

export function AwardRow({
  award,
  isSupplierShown,
}: AwardRowProps): ReactElement {
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const { supplier, unitValue, comparableUnitValue = unitValue } = award;
  const paidPrice = formatUnitPrice(unitValue);
  const comparablePrice = formatUnitPrice(comparableUnitValue);
  return (
    <Column gap={4} style={styles.row} testID="award-row">
      <Row justify="space-between" wrap>
        <Row>
          <Text variant="strong">{comparablePrice}</Text>
          {comparablePrice !== paidPrice && <Tag label="Convertido" />}
        </Row>
        <Text variant="caption" color="muted">
          {formatDate(award.awardedOn)}
        </Text>
      </Row>
      <Text variant="caption" numberOfLines={4}>
        {toSentenceCase(award.description)}
      </Text>
      <Text variant="caption" color="muted">
        {formatNumber(award.quantity)} ×{' '}
        {formatUnit(award.unit) || 'unidade não informada'} a {paidPrice}
      </Text>
      <Text variant="caption" color="muted">
        {formatBuyerAndPlace({ ...award, city: '' })}
      </Text>
      {isSupplierShown && (
        <Text variant="caption" color="muted">
          Venceu: {toTitleCase(supplier.name)}
        </Text>
      )}
      <Row gap={20} wrap>
        {isSupplierShown && (
          <InlineButton
            label="Ver fornecedor"
            onPress={() =>
              navigation.navigate('Supplier', { supplierId: supplier.id })
            }
          />
        )}
        <InlineButton
          label="Ver na fonte"
          trailingIcon={ExternalLink}
          onPress={() => openUrl(award.sourceUrl)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 12 },
});
