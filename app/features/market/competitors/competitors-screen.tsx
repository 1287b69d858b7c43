import {
  type CompetitorQuery,
  listCompetitorsEndpoint,
} from '@tender-finder/domain/market';
import { summarizeObject, toSentenceCase } from '@tender-finder/domain/tenders';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import type { ScreenParams, ScreenProps } from '../../../platform/navigation';
import { useApiQuery } from '../../../platform/api/use-api';
import { EmptyState, QueryContent, Screen } from '../../../ui';
import { PaidGate } from '../../billing';
import { useCompany } from '../../companies';
import { useTender } from '../../tenders';
import { PageHeading } from '../page-content';
import { parseCatalogCode, ProductSearch } from '../product-search';
import {
  parseRankingParams,
  RankingFilters,
  type RankingParams,
} from '../ranking-filters';
import { CompetitorRanking } from './competitor-ranking';

const TITLE = 'Concorrentes';

function buildQuery({
  q,
  controlNumber,
  itemNumber,
  ...rankingParams
}: NonNullable<ScreenParams['Competitors']>): CompetitorQuery | undefined {
  const ranking = parseRankingParams(rankingParams);
  if (controlNumber)
    return {
      ...ranking,
      controlNumber,
      itemNumber: itemNumber ? Number(itemNumber) : undefined,
    };
  if (!q) return undefined;
  const catalogCode = parseCatalogCode(q);
  return catalogCode ? { ...ranking, catalogCode } : { ...ranking, q };
}

function TenderHeading({
  query,
}: {
  query: CompetitorQuery;
}): ReactElement | null {
  const { data: tender } = useTender(query.controlNumber);
  if (!tender) return null;
  const item = tender.items.find(({ number }) => number === query.itemNumber);
  return item ? (
    <PageHeading
      title={toSentenceCase(item.description)}
      caption="Quem já venceu este produto, em qualquer medida"
    />
  ) : (
    <PageHeading
      title={summarizeObject(tender.object)}
      caption="Quem já venceu o que esta licitação compra"
    />
  );
}

function CompetitorResults({
  query,
  onChange,
}: {
  query: CompetitorQuery;
  onChange: (params: RankingParams) => void;
}): ReactElement {
  const params = { companyId: useCompany().company.id };
  const listQuery = useApiQuery(listCompetitorsEndpoint, { params, query });
  return (
    <>
      <RankingFilters
        ranking={query}
        countLabel="Mais vitórias"
        onChange={onChange}
      />
      <QueryContent query={listQuery}>
        {(list) => (
          <CompetitorRanking
            list={list}
            sort={query.sort}
            emptyMessage="Nenhum vencedor no nosso histórico dos últimos 24 meses. Tente um nome mais curto ou outro estado."
          />
        )}
      </QueryContent>
    </>
  );
}

export function CompetitorsScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'Competitors'>): ReactElement {
  const query = buildQuery(params);
  return (
    <PaidGate feature="competitors" screenTitle={TITLE}>
      <Screen title={TITLE}>
        {query?.controlNumber ? (
          <TenderHeading query={query} />
        ) : (
          <ProductSearch
            query={params.q ?? ''}
            onSearch={(q) => navigation.setParams({ q })}
          />
        )}
        {query ? (
          <CompetitorResults
            query={query}
            onChange={(changes) => navigation.setParams(changes)}
          />
        ) : (
          <EmptyState
            icon={Trophy}
            title="Quem vence no seu ramo?"
            message="Digite um produto, um serviço ou um código CATMAT para ver quem vence, onde e por quanto."
          />
        )}
      </Screen>
    </PaidGate>
  );
}
