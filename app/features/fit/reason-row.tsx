import type { FitPart, FitReason } from '@tender-finder/domain/fit';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Column, Icon, Row, Text } from '../../ui';

const PART_LABELS: Record<FitPart, string> = {
  products: 'Produtos',
  region: 'Região de interesse',
  value: 'Faixa de valor',
  modality: 'Modalidade',
  documents: 'Documentos em dia',
};

export function ReasonRow({
  reason: { part, points, maxPoints, text },
}: {
  reason: FitReason;
}): ReactElement {
  const isEarned = points > 0;
  return (
    <Row
      align="flex-start"
      accessible
      role="group"
      aria-label={`${PART_LABELS[part]}: ${points} de ${maxPoints} pontos. ${text}`}
    >
      <Icon
        source={isEarned ? Check : X}
        size={18}
        color={isEarned ? 'success' : 'danger'}
      />
      <Column gap={0} grow>
        <Text variant="caption">{PART_LABELS[part]}</Text>
        {(part === 'products' || !isEarned) && (
          <Text variant="caption" color="muted">
            {text}
          </Text>
        )}
      </Column>
      <Text variant="caption" color="muted">
        {points}/{maxPoints}
      </Text>
    </Row>
  );
}
