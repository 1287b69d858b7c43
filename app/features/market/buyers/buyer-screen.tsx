import { formatCnpj } from '@tender-finder/domain/companies';
import {
  type BuyerProfile,
  getBuyerEndpoint,
  listBuyerSuppliersEndpoint,
  marketProblems,
} from '@tender-finder/domain/market';
import {
  formatCompactMoney,
  formatNumber,
} from '@tender-finder/domain/numbers';
import { formatCity } from '@tender-finder/domain/places';
import { formatBuyerName } from '@tender-finder/domain/tenders';
import { type ReactElement, useState } from 'react';
import { useApiQuery } from '../../../platform/api/use-api';
import type { ScreenProps } from '../../../platform/navigation';
import {
  type Option,
  QueryContent,
  Screen,
  SegmentedControl,
} from '../../../ui';
import { PaidGate } from '../../billing';
import { useCompany } from '../../companies';
import { CompetitorRanking } from '../competitors/competitor-ranking';
import { PageContent, PageHeading } from '../page-content';
import { TotalsCard } from '../totals-card';
import { OpenTenders } from './open-tenders';

type Section = 'tenders' | 'suppliers';

const SECTIONS: Option<Section>[] = [
  { value: 'tenders', label: 'Licitações abertas' },
  { value: 'suppliers', label: 'Quem vence aqui' },
];

function BuyerSuppliers({ buyerCnpj }: { buyerCnpj: string }): ReactElement {
  const companyId = useCompany().company.id;
  const query = useApiQuery(listBuyerSuppliersEndpoint, {
    params: { companyId, buyerCnpj },
    query: { sort: 'count' },
  });
  return (
    <QueryContent query={query}>
      {(list) => (
        <CompetitorRanking
          list={list}
          sort="count"
          emptyMessage="Ainda não temos resultados de compras deste órgão."
        />
      )}
    </QueryContent>
  );
}

function BuyerContent({ buyer }: { buyer: BuyerProfile }): ReactElement {
  const [section, setSection] = useState<Section>('tenders');
  const { cnpj, city, uf, totalValue } = buyer;
  return (
    <>
      <PageHeading
        title={formatBuyerName(buyer.name, city)}
        caption={`${formatCity({ name: city, uf })} · ${formatCnpj(cnpj)}`}
      />
      {buyer.coverage && (
        <TotalsCard
          totals={[
            ['Licitações publicadas', formatNumber(buyer.tenderCount)],
            [
              'Valor estimado',
              Number(totalValue) > 0
                ? formatCompactMoney(totalValue)
                : 'Não informado',
            ],
          ]}
          coverage={buyer.coverage}
        />
      )}
      <SegmentedControl
        options={SECTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'tenders' ? (
        <OpenTenders buyerCnpj={cnpj} />
      ) : (
        <PaidGate feature="competitors">
          <BuyerSuppliers buyerCnpj={cnpj} />
        </PaidGate>
      )}
    </>
  );
}

export function BuyerScreen({
  route: { params },
}: ScreenProps<'Buyer'>): ReactElement {
  const query = useApiQuery(getBuyerEndpoint, { params });
  return (
    <Screen title="Órgão comprador">
      <PageContent query={query} notFoundProblem={marketProblems.buyerNotFound}>
        {(buyer) => <BuyerContent buyer={buyer} />}
      </PageContent>
    </Screen>
  );
}
