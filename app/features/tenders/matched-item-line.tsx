import { formatNumber } from '@tender-finder/domain/numbers';
import type { MatchedItem } from '@tender-finder/domain/search';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon, Row, Text, useColors } from '../../ui';

export function MatchedItemLine({ item }: { item: MatchedItem }): ReactElement {
  const { highlight } = useColors();
  return (
    <Row gap={6}>
      <Icon source={CircleCheck} size={15} color="primary" />
      <Text variant="caption" color="primary" numberOfLines={1}>
        Item {item.number}:{' '}
        {item.segments.map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text
              key={index}
              variant="label"
              style={{ backgroundColor: highlight }}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
      {item.otherItemCount > 0 && (
        <Text variant="caption" color="primary" style={{ flexShrink: 0 }}>
          e mais {formatNumber(item.otherItemCount)}
        </Text>
      )}
    </Row>
  );
}
