import { formatNumber } from '@tender-finder/domain/numbers';
import type { MatchedItem } from '@tender-finder/domain/search';
import { toSentenceCase } from '@tender-finder/domain/tenders';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon, Row, Text, useColors } from '../../ui';

function convertSegmentsToSentenceCase({
  segments,
}: MatchedItem): MatchedItem['segments'] {
  const sentence = toSentenceCase(segments.map(({ text }) => text).join(''));
  let endIndex = 0;
  return segments.map(({ text, isMatch }) => {
    endIndex += text.length;
    return { text: sentence.slice(endIndex - text.length, endIndex), isMatch };
  });
}

export function MatchedItemLine({ item }: { item: MatchedItem }): ReactElement {
  const { highlight } = useColors();
  return (
    <Row gap={6}>
      <Icon source={CircleCheck} size={15} color="primary" />
      <Text
        variant="caption"
        color="primary"
        numberOfLines={item.segments[0]?.isMatch ? 1 : 2}
      >
        Item {item.number}:{' '}
        {convertSegmentsToSentenceCase(item).map(({ text, isMatch }, index) =>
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
