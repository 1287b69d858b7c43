import { toBrasiliaDate } from '@tender-finder/domain/time';
import type { ReactNode } from 'react';
import { Skeleton } from '../../ui';
import { CalendarView } from './calendar-view';
import { MapView } from './map-view';
import { NoResults, SearchFailure } from './search-placeholders';
import type { SearchStateProps } from './search-state';
import type { Search } from './use-search';

interface ViewContentProps extends SearchStateProps {
  search: Search;
  now: Date;
}

/** What stands above the rows: the map, the calendar, or why there are no rows. */
export function ViewContent({
  state,
  onChange,
  search: { results, facets },
  now,
}: ViewContentProps): ReactNode {
  const { view = 'list' } = state;
  const { data, error, refetch } = view === 'list' ? results : facets;

  if (!data && error) {
    return (
      <SearchFailure error={error} now={now} onRetry={() => void refetch()} />
    );
  }
  if (!data) return <Skeleton />;
  if (data.total === 0) return <NoResults state={state} onChange={onChange} />;
  if (view === 'list' || !facets.data) return null;
  return view === 'map' ? (
    <MapView
      countByUf={facets.data.countByUf}
      onSelect={(uf) => onChange({ uf: [uf], view: undefined })}
    />
  ) : (
    <CalendarView
      countByDay={facets.data.countByDay}
      today={toBrasiliaDate(now)}
      selectedDay={state.day}
      onSelectDay={(day) => onChange({ day })}
    />
  );
}
