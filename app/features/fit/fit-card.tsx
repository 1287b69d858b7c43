import { type Fit, type FitBand, getFitBand } from '@tender-finder/domain/fit';
import { capitalize, formatList } from '@tender-finder/domain/text';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import {
  Card,
  Column,
  InlineButton,
  Notice,
  Row,
  Skeleton,
  Text,
} from '../../ui';
import { PaidGate } from '../billing';
import { FitRing } from './fit-ring';
import { ReasonRow } from './reason-row';
import type { FitQuery } from './use-fit';

const BAND_HEADLINES: Record<FitBand, string> = {
  green: 'Combina com sua empresa',
  amber: 'Combina em parte',
  grey: 'Combina pouco',
};

function describeKeywords({ hasProductMatch, matchedKeywords }: Fit): string {
  return hasProductMatch
    ? capitalize(formatList(matchedKeywords))
    : 'Não tem nenhum produto seu';
}

function FitActions({ fit }: { fit: Fit }): ReactElement | null {
  const navigation = useAppNavigation();
  const { controlNumber, reasons } = fit;
  const missedParts = reasons
    .filter(({ points }) => points === 0)
    .map(({ part }) => part);
  if (missedParts.length === 0) return null;
  return (
    <Row gap={20} wrap>
      {missedParts.some((part) => part !== 'documents') && (
        <InlineButton
          label="Ajustar perfil"
          onPress={() => navigation.navigate('CompanyProfile')}
        />
      )}
      {missedParts.includes('documents') && (
        <InlineButton
          label="Ver pendências"
          onPress={() => navigation.navigate('Checklist', { controlNumber })}
        />
      )}
    </Row>
  );
}

interface FitCardProps {
  query: FitQuery;
  /** Counts the product list and the user's corrections too, unlike the score. */
  ownItemsSummary: string | null;
}

function FitContent({
  query: { data: fit, error, refetch },
  ownItemsSummary,
}: FitCardProps): ReactElement {
  if (!fit && !error) return <Skeleton cardCount={1} />;
  if (!fit)
    return (
      <Notice
        message="Não foi possível calcular a nota de aderência."
        action={{ label: 'Recalcular', onPress: refetch }}
      />
    );
  return (
    <Card testID="fit-card">
      <Row gap={12}>
        <FitRing score={fit.score} size={50} />
        <Column gap={0} grow>
          <Text variant="strong">{BAND_HEADLINES[getFitBand(fit.score)]}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {ownItemsSummary ?? describeKeywords(fit)}
          </Text>
        </Column>
      </Row>
      {fit.reasons.map((reason) => (
        <ReasonRow key={reason.part} reason={reason} />
      ))}
      <FitActions fit={fit} />
    </Card>
  );
}

/** The score with each part's points, or the offer to subscribe. */
export function FitCard(props: FitCardProps): ReactElement {
  return (
    <PaidGate feature="fit">
      <FitContent {...props} />
    </PaidGate>
  );
}
