import { formatCount } from '@tender-finder/domain/numbers';
import {
  type SearchPage,
  searchTendersEndpoint,
} from '@tender-finder/domain/search';
import { formatUpdateTime, isTenderOpen } from '@tender-finder/domain/tenders';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../platform/api/use-api';
import { Column, InlineButton, Notice, Row, Tag, Text } from '../../ui';
import { SearchAlertButton } from '../alerts';
import { useEntitlement } from '../billing';
import { SearchExportButton } from '../exports';
import { listSearchNotes } from './search-notes';
import { resolveSort, type SearchStateProps } from './search-state';
import type { Search } from './use-search';
import {
  FIRST_LOAD_POLL_INTERVAL_MS,
  useSourceStatus,
} from './use-source-status';

function FirstLoadNotice(): ReactElement {
  const { data } = useApiQuery(
    searchTendersEndpoint,
    { query: { limit: 1 } },
    { refetchInterval: FIRST_LOAD_POLL_INTERVAL_MS },
  );
  const progress = data
    ? `: ${formatCount(data.total, 'licitação', 'licitações')} até agora`
    : '';
  return (
    <Notice
      tone="primary"
      icon={RefreshCw}
      message={`Primeira carga em andamento${progress}. Ainda podem faltar resultados.`}
    />
  );
}

export function SampleDataTag(): ReactElement | null {
  if (useSourceStatus()?.isOfficial !== false) return null;
  return (
    <Row style={{ flexShrink: 1 }}>
      <Tag tone="warning" label="Dados de exemplo" />
    </Row>
  );
}

/** A pasted control number finds its tender even when it is no longer open. */
function formatTotal({ total, items }: SearchPage, now: Date): string {
  const isOpen = items.every((tender) => isTenderOpen(tender, now));
  return formatCount(
    total,
    isOpen ? 'licitação aberta' : 'licitação',
    'licitações abertas',
  );
}

interface SearchSummaryProps extends SearchStateProps {
  search: Search;
  now: Date;
}

/** The total, how fresh the data is, and what the search changed or left out. */
export function SearchSummary({
  state,
  onChange,
  search,
  now,
}: SearchSummaryProps): ReactElement {
  const source = useSourceStatus();
  const page = search.results.data;
  const sort = resolveSort(state, useEntitlement().isPaid);
  return (
    <Column gap={8}>
      {source?.loading && <FirstLoadNotice />}
      {search.criteria.simplified && page && (
        <Notice
          tone="warning"
          message="Usamos a busca simplificada, que só lê o objeto, porque a completa demorou."
          action={{ label: 'Repetir', onPress: search.retryFullSearch }}
        />
      )}
      <Row>
        <Row gap={0} grow wrap style={{ columnGap: 8 }}>
          <Text variant="label" aria-live="polite">
            {page && formatTotal(page, now)}
          </Text>
          {source?.updatedAt ? (
            <Text variant="caption" color="muted">
              {formatUpdateTime(source.updatedAt, now)}
            </Text>
          ) : null}
        </Row>
        <SearchExportButton
          query={{ ...search.criteria, sort }}
          resultCount={page?.total ?? 0}
        />
      </Row>
      {page &&
        listSearchNotes(state, page).map(({ message, label, changes }) => (
          <Row
            key={message}
            gap={0}
            justify="space-between"
            wrap
            style={{ columnGap: 8 }}
          >
            <Text variant="caption" color="muted">
              {message}
            </Text>
            <InlineButton label={label} onPress={() => onChange(changes)} />
          </Row>
        ))}
      {page && <SearchAlertButton search={search.criteria} page={page} />}
    </Column>
  );
}
