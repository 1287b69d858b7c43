import {
  getSupplierEndpoint,
  marketProblems,
  type SupplierProfile,
} from '@tender-finder/domain/market';
import {
  type Decimal,
  formatCompactMoney,
  formatNumber,
} from '@tender-finder/domain/numbers';
import { STATE_NAMES } from '@tender-finder/domain/places';
import {
  formatBuyerName,
  toSentenceCase,
  toTitleCase,
} from '@tender-finder/domain/tenders';
import { type ReactElement, useState } from 'react';
import { useApiQuery } from '../../../platform/api/use-api';
import {
  type AppNavigation,
  type ScreenProps,
  useAppNavigation,
} from '../../../platform/navigation';
import { ListCard, type Option, Screen, SegmentedControl } from '../../../ui';
import { PaidGate } from '../../billing';
import { useCompany } from '../../companies';
import { AwardRow } from '../award-row';
import { type BarEntry, BarList } from '../bar-list';
import { PageContent, PageHeading } from '../page-content';
import { parseUf } from '../state-chip';
import { TotalsCard } from '../totals-card';
import { formatDiscount, formatWinCount } from './format-wins';

const TITLE = 'Fornecedor';

type Breakdown = 'products' | 'buyers' | 'states';
type Section = Breakdown | 'awards';

const SECTIONS: Option<Section>[] = [
  { value: 'awards', label: 'Recentes' },
  { value: 'products', label: 'Produtos' },
  { value: 'buyers', label: 'Órgãos' },
  { value: 'states', label: 'Estados' },
];

function buildEntry(
  title: string,
  { winCount, totalValue }: { winCount: number; totalValue: Decimal },
): BarEntry {
  return {
    title,
    amount: winCount,
    amountText: formatWinCount(winCount),
    captions: [formatCompactMoney(totalValue)],
  };
}

function buildBreakdowns(
  profile: SupplierProfile,
  navigation: AppNavigation,
): Record<Breakdown, BarEntry[]> {
  return {
    products: profile.topProducts.map(({ name, ...totals }) => ({
      ...buildEntry(toSentenceCase(name), totals),
      onPress: () => navigation.navigate('Competitors', { q: name }),
    })),
    buyers: profile.topBuyers.map(({ name, cnpj, ...totals }) => ({
      ...buildEntry(formatBuyerName(name), totals),
      onPress: cnpj
        ? () => navigation.navigate('Buyer', { buyerCnpj: cnpj })
        : undefined,
    })),
    states: profile.states.map((state) => {
      const uf = parseUf(state.uf);
      return buildEntry(uf ? STATE_NAMES[uf] : 'Sem estado', state);
    }),
  };
}

function SupplierContent({
  profile,
}: {
  profile: SupplierProfile;
}): ReactElement {
  const navigation = useAppNavigation();
  const [section, setSection] = useState<Section>('awards');
  const { supplier, typicalDiscountPercent: discount } = profile;
  return (
    <>
      <PageHeading
        title={toTitleCase(supplier.name)}
        caption={supplier.taxId}
      />
      <TotalsCard
        totals={[
          ['Vitórias', formatNumber(profile.winCount)],
          ['Valor ganho', formatCompactMoney(profile.totalValue)],
          [
            'Desconto típico',
            discount === null ? 'Sem dados' : formatDiscount(discount),
          ],
        ]}
        coverage={profile.coverage}
      />
      <SegmentedControl
        options={SECTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'awards' ? (
        <ListCard>
          {profile.recentAwards.map((award) => (
            <AwardRow key={award.id} award={award} />
          ))}
        </ListCard>
      ) : (
        <BarList entries={buildBreakdowns(profile, navigation)[section]} />
      )}
    </>
  );
}

function SupplierPage({ supplierId }: { supplierId: string }): ReactElement {
  const companyId = useCompany().company.id;
  const query = useApiQuery(getSupplierEndpoint, {
    params: { companyId, supplierId },
  });
  return (
    <PageContent
      query={query}
      notFoundProblem={marketProblems.supplierNotFound}
    >
      {(profile) => <SupplierContent profile={profile} />}
    </PageContent>
  );
}

export function SupplierScreen({
  route,
}: ScreenProps<'Supplier'>): ReactElement {
  return (
    <PaidGate feature="competitors" screenTitle={TITLE}>
      <Screen title={TITLE}>
        <SupplierPage supplierId={route.params.supplierId} />
      </Screen>
    </PaidGate>
  );
}
