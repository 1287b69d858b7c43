import type {
  Competitor,
  CompetitorList,
  RankingSort,
} from '@tender-finder/domain/market';
import {
  formatCompactMoney,
  formatNumber,
  formatUnitPrice,
} from '@tender-finder/domain/numbers';
import { toSentenceCase, toTitleCase } from '@tender-finder/domain/tenders';
import { formatList, truncateText } from '@tender-finder/domain/text';
import { formatDate } from '@tender-finder/domain/time';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../platform/navigation';
import { Notice, Text } from '../../../ui';
import { type BarEntry, BarList } from '../bar-list';
import { describeTotals } from '../describe-totals';
import { TotalsCard } from '../totals-card';
import { formatDiscount, formatWinCount } from './format-wins';

const MAX_LISTED_STATE_COUNT = 4;
const AWARD_EXCERPT_LENGTH = 40;

function formatStates(ufs: string[]): string {
  const otherCount = ufs.length - MAX_LISTED_STATE_COUNT;
  if (otherCount <= 0) return formatList(ufs);
  return formatList([
    ...ufs.slice(0, MAX_LISTED_STATE_COUNT),
    `mais ${otherCount}`,
  ]);
}

function buildEntry(competitor: Competitor, sort: RankingSort): BarEntry {
  const { winCount, totalValue, typicalDiscountPercent: discount } = competitor;
  const { otherText, ...amount } = describeTotals(
    { count: winCount, countText: formatWinCount(winCount), totalValue },
    sort,
  );
  const details = [
    otherText,
    discount !== null && `desconto típico de ${formatDiscount(discount)}`,
  ];
  const lastAwardTexts = competitor.recentAwards
    .slice(0, 1)
    .map(
      ({ awardedOn, description, unitValue }) =>
        `Última em ${formatDate(awardedOn)}: ${toSentenceCase(truncateText(description, AWARD_EXCERPT_LENGTH))} a ${formatUnitPrice(unitValue)}`,
    );
  return {
    ...amount,
    title: toTitleCase(competitor.supplier.name),
    captions: [
      details.filter(Boolean).join(' · '),
      `Vence em ${formatStates(competitor.ufs)}`,
      ...lastAwardTexts,
    ],
  };
}

interface CompetitorRankingProps {
  list: CompetitorList;
  sort: RankingSort;
  emptyMessage: string;
}

export function CompetitorRanking({
  list,
  sort,
  emptyMessage,
}: CompetitorRankingProps): ReactElement {
  const navigation = useAppNavigation();
  const { items, supplierCount } = list;
  if (items.length === 0) return <Notice message={emptyMessage} />;
  return (
    <>
      <TotalsCard
        totals={[
          ['Fornecedores', formatNumber(supplierCount)],
          ['Vitórias', formatNumber(list.winCount)],
          ['Valor ganho', formatCompactMoney(list.totalValue)],
        ]}
        coverage={list.coverage}
      />
      <BarList
        entries={items.map((competitor) => ({
          ...buildEntry(competitor, sort),
          onPress: () =>
            navigation.navigate('Supplier', {
              supplierId: competitor.supplier.id,
            }),
        }))}
      />
      <Text variant="caption" color="muted">
        {supplierCount > items.length &&
          `Mostramos os ${items.length} primeiros. `}
        Cada item ganho conta como uma vitória. As fontes não mostram quem
        perdeu.
      </Text>
    </>
  );
}
