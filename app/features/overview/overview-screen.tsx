import { getAlertSummaryEndpoint } from '@tender-finder/domain/alerts';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../platform/api/use-api';
import { useNow } from '../../platform/use-now';
import { Column, QueryContent, Row, Screen, useIsWide } from '../../ui';
import { readAgendaSources } from '../agenda';
import { PaidGate } from '../billing';
import { useCompanies } from '../companies';
import { useSync } from '../sync';
import { listDeadlineRows, listHitRows, OVERVIEW_DAYS } from './overview-rows';
import { OverviewSection } from './overview-section';

export const OVERVIEW_TITLE = 'Todas as empresas';

const Overview = observer(function Overview() {
  const { companies } = useCompanies();
  const sync = useSync();
  const now = useNow();
  const isWide = useIsWide();
  const summaries = useApiQuery(getAlertSummaryEndpoint, {}, { staleTime: 0 });

  const agendas = companies.flatMap((company) => {
    const replica = sync.findReplica(company.id);
    return replica ? { company, sources: readAgendaSources(replica) } : [];
  });
  const rows = listDeadlineRows(agendas, now);
  const Sections = isWide ? Row : Column;

  return (
    <Screen title={OVERVIEW_TITLE} maxWidth={1200}>
      <Sections gap={16} align="stretch">
        <Column grow={isWide}>
          <OverviewSection
            title="Prazos (horário de Brasília)"
            rows={rows.filter(({ isExpiry }) => !isExpiry)}
            emptyMessage={`Nenhum prazo nos próximos ${OVERVIEW_DAYS} dias.`}
          />
        </Column>
        <Column grow={isWide}>
          <OverviewSection
            title="Documentos"
            rows={rows.filter(({ isExpiry }) => isExpiry)}
            emptyMessage={`Nada vence nos próximos ${OVERVIEW_DAYS} dias.`}
          />
        </Column>
        <Column grow={isWide}>
          <QueryContent query={summaries}>
            {({ items }) => (
              <OverviewSection
                title="Alertas"
                rows={listHitRows(companies, items)}
                emptyMessage="Nenhuma licitação nova."
              />
            )}
          </QueryContent>
        </Column>
      </Sections>
    </Screen>
  );
});

export function OverviewScreen(): ReactElement {
  return (
    <PaidGate feature="overview" screenTitle={OVERVIEW_TITLE}>
      <Overview />
    </PaidGate>
  );
}
