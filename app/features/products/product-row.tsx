import { formatUnitPrice } from '@tender-finder/domain/numbers';
import type { ProductFields } from '@tender-finder/domain/products';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Row, Text } from '../../ui';

export function describeProduct({ unit, brand, code }: ProductFields): string {
  return [unit || 'sem unidade', brand, code && `cód. ${code}`]
    .filter(Boolean)
    .join(' · ');
}

interface ProductRowProps {
  product: ProductFields;
  onPress?: () => void;
  /** Shown below the cost. */
  children?: ReactNode;
}

export function ProductRow({
  product,
  onPress,
  children,
}: ProductRowProps): ReactElement {
  return (
    <View style={styles.spacing}>
      <Card testID="product-row" onPress={onPress}>
        <Row gap={12} align="flex-start">
          <Column gap={2} grow>
            <Text numberOfLines={2}>{product.name}</Text>
            <Text variant="caption" color="muted">
              {describeProduct(product)}
            </Text>
          </Column>
          <Column gap={2} align="flex-end">
            <Text variant="strong">{formatUnitPrice(product.unitCost)}</Text>
            {children}
          </Column>
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ spacing: { paddingBottom: 8 } });
