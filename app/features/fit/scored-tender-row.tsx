import { type ComponentProps, type ReactElement, use } from 'react';
import { Text } from '../../ui';
import { TenderRow } from '../tenders';
import { FitBadge, FitPaywallOverlay } from './fit-badge';
import { FitScoresContext } from './fit-scores-provider';

export function NoProductCaption({
  controlNumber,
}: {
  controlNumber: string;
}): ReactElement | null {
  const fitScore = use(FitScoresContext).scoresByNumber[controlNumber];
  if (!fitScore || fitScore.hasProductMatch) return null;
  return (
    <Text variant="caption" color="muted">
      Não tem nenhum produto seu
    </Text>
  );
}

/** A `TenderRow` with its score from the enclosing `FitScoresProvider`. */
export function ScoredTenderRow({
  children,
  ...props
}: Omit<ComponentProps<typeof TenderRow>, 'badge'>): ReactElement {
  const { controlNumber } = props.tender;
  return (
    <FitPaywallOverlay>
      <TenderRow {...props} badge={<FitBadge controlNumber={controlNumber} />}>
        {children}
        <NoProductCaption controlNumber={controlNumber} />
      </TenderRow>
    </FitPaywallOverlay>
  );
}
