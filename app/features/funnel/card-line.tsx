import type { ReactElement } from 'react';
import { type ColorName, Icon, type IconSource, Row, Text } from '../../ui';

interface CardLineProps {
  icon: IconSource;
  text: string;
  color?: ColorName;
  maxLineCount?: number;
}

/** One fact on a card, between its buyer and its value. */
export function CardLine({
  icon,
  text,
  color = 'muted',
  maxLineCount = 1,
}: CardLineProps): ReactElement {
  return (
    <Row gap={4}>
      <Icon source={icon} size={14} color={color} />
      <Text variant="caption" color={color} numberOfLines={maxLineCount}>
        {text}
      </Text>
    </Row>
  );
}
