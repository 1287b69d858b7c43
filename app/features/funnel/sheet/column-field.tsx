import {
  type Card,
  type CardResult,
  COLUMN_LABELS,
  FUNNEL_COLUMNS,
  getColumnResult,
} from '@tender-finder/domain/funnel';
import type { ReactElement } from 'react';
import { Chip, Column, Notice, Row, Tag, Text, type Tone } from '../../../ui';
import { useFunnel } from '../use-funnel';
import { useEditError } from './use-edit-error';

const RESULT_TAGS: Record<CardResult, { label: string; tone: Tone }> = {
  pending: { label: 'Resultado: pendente', tone: 'neutral' },
  won: { label: 'Resultado: ganha', tone: 'success' },
  lost: { label: 'Resultado: perdida', tone: 'danger' },
  dropped: { label: 'Resultado: descartada', tone: 'neutral' },
};

export function ColumnField({ card }: { card: Card }): ReactElement {
  const funnel = useFunnel();
  const { error, runEdit } = useEditError();
  const currentColumn = card.placement.column;
  return (
    <Column gap={8}>
      <Row justify="space-between" wrap>
        <Text variant="label">Mover para</Text>
        <Tag {...RESULT_TAGS[getColumnResult(currentColumn)]} />
      </Row>
      <Row wrap role="radiogroup" aria-label="Mover para">
        {FUNNEL_COLUMNS.map((column) => (
          <Chip
            key={column}
            role="radio"
            label={COLUMN_LABELS[column]}
            isSelected={column === currentColumn}
            onPress={() => {
              if (column !== currentColumn)
                runEdit(() => funnel.moveCard(card.id, { column, index: 0 }));
            }}
          />
        ))}
      </Row>
      <Notice tone="danger" message={error} />
    </Column>
  );
}
