import { productEntity } from '@tender-finder/domain/products';
import { observer } from 'mobx-react-lite';
import { type ComponentProps, type ReactElement, use } from 'react';
import { Text } from '../../ui';
import { useCompany } from '../companies';
import { TenderRow } from '../tenders';
import { FitBadge, FitPaywallOverlay } from './fit-badge';
import { FitScoresContext } from './fit-scores-provider';

export const NoProductCaption = observer(function NoProductCaption({
  controlNumber,
}: {
  controlNumber: string;
}) {
  const { replica } = useCompany();
  const fitScore = use(FitScoresContext).scoresByNumber[controlNumber];
  if (!fitScore || fitScore.hasProductMatch) return null;
  // The score reads only the profile, so it cannot speak for the product list.
  const hasProductList = replica.countRows(productEntity.name) > 0;
  return (
    <Text variant="caption" color="muted">
      {hasProductList
        ? 'Sem palavras-chave do seu perfil'
        : 'Não tem nenhum produto seu'}
    </Text>
  );
});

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
