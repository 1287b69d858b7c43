import { formatNumber, formatUnitPrice } from '@tender-finder/domain/numbers';
import {
  formatUnit,
  type TenderItem,
  toSentenceCase,
} from '@tender-finder/domain/tenders';
import { truncateText } from '@tender-finder/domain/text';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import { Card, InlineButton, Row, Tag, Text } from '../../ui';
import { ExpandButton } from './expand-button';

const COLLAPSED_LENGTH = 140;

const BENEFIT_LABELS: Record<NonNullable<TenderItem['benefit']>, string> = {
  exclusive: 'Exclusivo ME/EPP',
  reserved_quota: 'Cota reservada ME/EPP',
  subcontracting: 'Subcontratação ME/EPP',
};

const STATUS_LABELS: Record<TenderItem['status'], string | null> = {
  in_progress: null,
  awarded: 'Homologado',
  cancelled: 'Cancelado',
  no_bids: 'Deserto',
  failed: 'Fracassado',
};

function formatQuantity({ quantity, unit }: TenderItem): string {
  const count = formatNumber(quantity);
  return unit ? `${count} × ${formatUnit(unit)}` : `quantidade ${count}`;
}

function formatEstimate({ estUnitValue, isValueSecret }: TenderItem): string {
  if (estUnitValue) return `estimado ${formatUnitPrice(estUnitValue)}`;
  return isValueSecret ? 'valor sigiloso' : 'valor não informado';
}

interface ItemCardProps {
  controlNumber: string;
  item: TenderItem;
  /** What other features add below the item. */
  children?: ReactNode;
}

export function ItemCard({
  controlNumber,
  item,
  children,
}: ItemCardProps): ReactElement {
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [item.number]);
  const { description, benefit, catalogCode } = item;
  const statusLabel = STATUS_LABELS[item.status];
  return (
    <Card testID="tender-item">
      <Text variant={isExpanded ? 'body' : 'strong'} selectable>
        {item.number} ·{' '}
        {isExpanded
          ? description
          : toSentenceCase(truncateText(description, COLLAPSED_LENGTH))}
      </Text>
      {description.length > COLLAPSED_LENGTH && (
        <ExpandButton
          label="Ver descrição completa"
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
      <Row justify="space-between" wrap>
        <Text variant="caption" color="muted">
          {formatQuantity(item)}
        </Text>
        <Text variant="caption" color="muted">
          {formatEstimate(item)}
        </Text>
      </Row>
      {(benefit ?? statusLabel ?? catalogCode) ? (
        <Row gap={6} wrap>
          {statusLabel ? <Tag label={statusLabel} tone="warning" /> : null}
          {benefit && <Tag label={BENEFIT_LABELS[benefit]} tone="primary" />}
          {catalogCode ? <Tag label={`Catálogo ${catalogCode}`} /> : null}
        </Row>
      ) : null}
      {children}
      <InlineButton
        label="Calcular preço"
        onPress={() =>
          navigation.navigate('Calculator', {
            controlNumber,
            itemNumber: String(item.number),
          })
        }
      />
    </Card>
  );
}
