import { formatNumber } from '@tender-finder/domain/numbers';
import { searchTendersEndpoint } from '@tender-finder/domain/search';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../platform/api/use-api';
import { navigateToTab, useAppNavigation } from '../../../platform/navigation';
import { useNow } from '../../../platform/use-now';
import { Button, Column, Notice, QueryContent } from '../../../ui';
import { FitScoresProvider, ScoredTenderRow } from '../../fit';

/** The first page of a buyer's open tenders. The Find tab has the rest. */
export function OpenTenders({
  buyerCnpj,
}: {
  buyerCnpj: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const query = useApiQuery(searchTendersEndpoint, {
    query: { buyerCnpj, sort: 'deadline' },
  });
  if (query.data?.total === 0)
    return <Notice message="Este órgão não tem licitações abertas agora." />;
  return (
    <QueryContent query={query}>
      {({ items, total }) => (
        <FitScoresProvider
          listName="buyer"
          controlNumbers={items.map(({ controlNumber }) => controlNumber)}
        >
          <Column gap={8}>
            {items.map((tender) => (
              <ScoredTenderRow
                key={tender.controlNumber}
                tender={tender}
                now={now}
              />
            ))}
            {total > items.length && (
              <Button
                variant="secondary"
                label={`Ver as ${formatNumber(total)} na busca`}
                onPress={() =>
                  navigateToTab(navigation, 'Find', { buyerCnpj, scope: 'all' })
                }
              />
            )}
          </Column>
        </FitScoresProvider>
      )}
    </QueryContent>
  );
}
