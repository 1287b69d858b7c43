import type { BidLine } from '@tender-finder/domain/bids';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon, Row, Text } from '../../../ui';

export function LineWarnings({ line }: { line: BidLine }): ReactNode {
  return line.warnings.map(({ tone, message }) => (
    <Row key={message} gap={6}>
      <Icon source={TriangleAlert} size={14} color={tone} />
      <Text variant="label" color={tone}>
        {message}
      </Text>
    </Row>
  ));
}
