import type { ExpectedPrice } from '@tender-finder/domain/market';
import type { ReactElement } from 'react';
import { Column, createStyles, RADIUS, Row, Text } from '../../../ui';
import { formatPrice, formatPriceRange } from './format-price';

const BASIS_TEXTS: Record<ExpectedPrice['basis'], string> = {
  estimate:
    'Parte do valor estimado pelo órgão e do desconto típico das disputas.',
  history: 'Parte só de compras anteriores.',
  estimate_and_history:
    'Combina o valor estimado pelo órgão, o desconto típico das disputas e compras anteriores.',
};

interface ExpectedPriceBoxProps {
  expectedPrice: ExpectedPrice | null;
  isExplained?: boolean;
}

/** Our own estimate, set apart from the prices that were really paid. */
export function ExpectedPriceBox({
  expectedPrice,
  isExplained,
}: ExpectedPriceBoxProps): ReactElement | null {
  const styles = useStyles();
  if (!expectedPrice) return null;
  const { value, low, high, basis } = expectedPrice;
  return (
    <Column gap={4} style={styles.box}>
      <Row justify="space-between" gap={4} wrap>
        <Text variant="caption">Nossa estimativa do preço vencedor</Text>
        <Text variant="label">≈ {formatPrice(value)}</Text>
      </Row>
      {isExplained && (
        <Text variant="caption" color="muted">
          Faixa provável: {formatPriceRange(low, high)}. {BASIS_TEXTS[basis]}{' '}
          Não é um preço pago nem uma garantia.
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.inset,
  },
}));
