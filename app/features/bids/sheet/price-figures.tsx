import type { BidLine } from '@tender-finder/domain/bids';
import type { ReferencePrice } from '@tender-finder/domain/market';
import { type Decimal, formatUnitPrice } from '@tender-finder/domain/numbers';
import type { ReactElement } from 'react';
import { Column, createStyles, RADIUS, Row, Text } from '../../../ui';
import { formatPrice } from '../../market';

export const FIGURE_LABELS = {
  breakEven: 'Mínimo',
  reference: 'Referência',
  estimate: 'Estimado',
};

interface PriceFigure {
  label: string;
  text: string;
  note?: string;
}

interface PriceFiguresProps {
  line: BidLine;
  referencePrice: ReferencePrice | undefined;
}

function formatFigure(price: Decimal | null): string {
  return price ? formatUnitPrice(price) : '—';
}

/** The three unit prices that a bid is judged against. */
export function listPriceFigures({
  line,
  referencePrice,
}: PriceFiguresProps): PriceFigure[] {
  const { estUnitValue, isValueSecret } = line.item;
  return [
    {
      label: FIGURE_LABELS.breakEven,
      text: formatFigure(line.breakEvenUnitPrice),
    },
    {
      label: FIGURE_LABELS.reference,
      text: referencePrice?.median ? formatPrice(referencePrice.median) : '—',
      note: referencePrice?.status === 'too_varied' ? 'varia muito' : undefined,
    },
    {
      label: FIGURE_LABELS.estimate,
      text:
        isValueSecret && !estUnitValue
          ? 'Sigiloso'
          : formatFigure(estUnitValue),
    },
  ];
}

export function PriceFigures(props: PriceFiguresProps): ReactElement {
  const styles = useStyles();
  return (
    <Row align="flex-start" style={styles.figures}>
      {listPriceFigures(props).map(({ label, text, note }) => (
        <Column key={label} gap={0} grow accessible>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="label">{text}</Text>
          {note ? (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          ) : null}
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  figures: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
}));
