import type { ReactElement } from 'react';
import { Text } from '../../ui';
import { NoProductCaption } from '../fit';
import { useOwnItemsSummary } from '../products';

export function OwnItemsLine({
  controlNumber,
}: {
  controlNumber: string;
}): ReactElement {
  const summary = useOwnItemsSummary(controlNumber);
  if (!summary) return <NoProductCaption controlNumber={controlNumber} />;
  return (
    <Text variant="caption" color="primary">
      {summary}
    </Text>
  );
}
