import {
  listCompetitorsEndpoint,
  type PriceEvidence,
} from '@tender-finder/domain/market';
import type { Uf } from '@tender-finder/domain/places';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../platform/api/use-api';
import { ListCard, Section, Text } from '../../../ui';
import { useCompany } from '../../companies';
import { AwardRow } from '../award-row';

const MAX_AWARD_COUNT = 20;

interface SimilarPurchasesProps {
  product: string;
  uf: Uf | undefined;
  /** Its purchases are already on screen. */
  evidence: PriceEvidence;
}

/** The main winners' latest awards for a name that is too vague for a reference price. */
export function SimilarPurchases({
  product,
  uf,
  evidence,
}: SimilarPurchasesProps): ReactElement | null {
  const params = { companyId: useCompany().company.id };
  const { data } = useApiQuery(listCompetitorsEndpoint, {
    params,
    query: { q: product, uf },
  });
  const awards = (data?.items ?? [])
    .flatMap(({ recentAwards }) => recentAwards)
    .filter(({ id }) =>
      evidence.purchases.every((purchase) => purchase.id !== id),
    )
    .sort((left, right) => right.awardedOn.localeCompare(left.awardedOn))
    .slice(0, MAX_AWARD_COUNT);
  if (awards.length === 0) return null;
  return (
    <Section title="Compras parecidas">
      <Text variant="caption" color="muted">
        O tipo, a medida e a unidade variam, por isso elas não formam um preço
        de referência.
      </Text>
      <ListCard>
        {awards.map((award) => (
          <AwardRow key={award.id} award={award} isSupplierShown />
        ))}
      </ListCard>
    </Section>
  );
}
