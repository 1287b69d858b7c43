import {
  type Buyer,
  type BuyerRanking,
  rankBuyersEndpoint,
  type RankingSort,
} from '@tender-finder/domain/market';
import { formatCount } from '@tender-finder/domain/numbers';
import { formatCity } from '@tender-finder/domain/places';
import { formatBuyerName } from '@tender-finder/domain/tenders';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../platform/api/use-api';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../../platform/navigation';
import {
  Chip,
  Column,
  EmptyState,
  QueryContent,
  Screen,
  Text,
} from '../../../ui';
import { useCompany } from '../../companies';
import { type BarEntry, BarList } from '../bar-list';
import { CoverageCaption } from '../coverage-caption';
import { describeTotals } from '../describe-totals';
import { parseRankingParams, RankingFilters } from '../ranking-filters';

function buildEntry(
  { name, city, uf, tenderCount: count, totalValue }: Buyer,
  sort: RankingSort,
): BarEntry {
  const countText = formatCount(count, 'licitação', 'licitações');
  const { otherText, ...amount } = describeTotals(
    { count, countText, totalValue },
    sort,
  );
  return {
    ...amount,
    title: formatBuyerName(name, city),
    captions: [`${formatCity({ name: city, uf })} · ${otherText}`],
  };
}

function BuyerList({
  ranking,
  sort,
}: {
  ranking: BuyerRanking;
  sort: RankingSort;
}): ReactElement {
  const navigation = useAppNavigation();
  if (ranking.items.length === 0)
    return (
      <EmptyState
        icon={Landmark}
        title="Nenhum órgão encontrado"
        message="Não temos licitações dos últimos 12 meses com esses filtros. Tente tirar algum."
      />
    );
  return (
    <Column gap={8}>
      <CoverageCaption coverage={ranking.coverage} />
      <BarList
        entries={ranking.items.map((buyer) => ({
          ...buildEntry(buyer, sort),
          onPress: () =>
            navigation.navigate('Buyer', { buyerCnpj: buyer.cnpj }),
        }))}
      />
      <Text variant="caption" color="muted">
        Os valores somam a estimativa de cada licitação inteira, sem as
        sigilosas e as suspeitas.
      </Text>
    </Column>
  );
}

export function BuyersScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'Buyers'>): ReactElement {
  const { company } = useCompany();
  const rankingQuery = parseRankingParams(params);
  const isForOwnProducts = params.products === 'mine';
  const query = useApiQuery(rankBuyersEndpoint, {
    query: {
      ...rankingQuery,
      companyId: isForOwnProducts ? company.id : undefined,
    },
  });
  return (
    <Screen title="Maiores compradores">
      <RankingFilters
        ranking={rankingQuery}
        countLabel="Mais licitações"
        onChange={(changes) => navigation.setParams(changes)}
      >
        <Chip
          role="checkbox"
          label="Só meus produtos"
          isSelected={isForOwnProducts}
          onPress={() =>
            navigation.setParams({
              products: isForOwnProducts ? undefined : 'mine',
            })
          }
        />
      </RankingFilters>
      <QueryContent query={query}>
        {(ranking) => <BuyerList ranking={ranking} sort={rankingQuery.sort} />}
      </QueryContent>
    </Screen>
  );
}
