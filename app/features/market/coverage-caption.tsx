import { type Coverage, formatCoverage } from '@tender-finder/domain/market';
import type { ReactElement } from 'react';
import { Text } from '../../ui';

export function CoverageCaption({
  coverage,
}: {
  coverage: Coverage;
}): ReactElement | null {
  if (!coverage) return null;
  return (
    <Text variant="caption" color="muted">
      {formatCoverage(coverage)}
    </Text>
  );
}
