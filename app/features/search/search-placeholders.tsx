import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Column, EmptyState, ErrorState, Notice, Section } from '../../ui';
import { getUserMessage, isApiUnavailable } from '../../platform/api/errors';
import { TenderRow, useRecentTenders } from '../tenders';
import { buildClearedFilters, listActiveFilters } from './filters/filters';
import type { SearchStateProps } from './search-state';

/** Offers the narrowest change that can bring results. */
export function NoResults({ state, onChange }: SearchStateProps): ReactElement {
  const title = 'Nenhuma licitação aberta';
  if (!state.q && state.scope !== 'all') {
    return (
      <EmptyState
        icon={SearchX}
        title={title}
        message="Não há resultados no seu ramo e nas suas regiões agora."
        action={{
          label: 'Buscar fora do meu perfil',
          onPress: () => onChange({ scope: 'all' }),
        }}
      />
    );
  }
  if (listActiveFilters(state).length > 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={title}
        message="Os filtros podem estar deixando resultados de fora."
        action={{
          label: 'Buscar sem filtros',
          onPress: () => onChange(buildClearedFilters()),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={title}
      message="Tente menos palavras ou outro nome para o produto ou serviço."
    />
  );
}

interface SearchFailureProps {
  error: unknown;
  onRetry: () => void;
  now: Date;
}

/** When the API is out of reach, lists the tenders saved on the device. */
export function SearchFailure({
  error,
  onRetry,
  now,
}: SearchFailureProps): ReactElement {
  const tenders = useRecentTenders();
  if (tenders.length === 0 || !isApiUnavailable(error))
    return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <Column>
      <Notice
        icon={CloudOff}
        message={getUserMessage(error)}
        action={{ label: 'Tentar de novo', onPress: onRetry }}
      />
      <Section title="Últimas que você abriu, salvas neste aparelho">
        {tenders.map((tender) => (
          <TenderRow key={tender.controlNumber} tender={tender} now={now} />
        ))}
      </Section>
    </Column>
  );
}
