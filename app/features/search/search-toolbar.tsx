import type { SearchSort } from '@tender-finder/domain/search';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  Column,
  type Option,
  OptionSheet,
  Row,
  SegmentedControl,
  useIsWide,
} from '../../ui';
import { FilterChips } from './filters/filter-chips';
import type { SearchStateProps } from './search-state';

const VIEW_OPTIONS = [
  { value: 'list', label: 'Lista' },
  { value: 'map', label: 'Mapa' },
  { value: 'calendar', label: 'Calendário' },
] as const;

const SORT_OPTIONS: Option<SearchSort>[] = [
  {
    value: 'relevance',
    label: 'Relevância',
    description: 'As que mais correspondem à busca',
  },
  {
    value: 'deadline',
    label: 'Urgência',
    description: 'As que encerram primeiro',
  },
  {
    value: 'value',
    label: 'Maiores',
    description: 'As de maior valor estimado',
  },
  { value: 'newest', label: 'Novas', description: 'As últimas publicadas' },
];

function SortChip({ state, onChange }: SearchStateProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { sort = 'relevance' } = state;
  const label = SORT_OPTIONS.find(({ value }) => value === sort)?.label ?? '';
  return (
    <>
      <Chip
        icon={ArrowUpDown}
        label={label}
        accessibilityLabel={`Ordenar por: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Ordenar por"
          options={SORT_OPTIONS}
          value={sort}
          onChange={(value) => onChange({ sort: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The filter chips, the view switch and the sort order. */
export function SearchToolbar(props: SearchStateProps): ReactElement {
  const isWide = useIsWide();
  return (
    <Column gap={8} style={isWide && styles.wideToolbar}>
      <FilterChips {...props} />
      <Row style={isWide && styles.wideViewRow}>
        <Column grow>
          <SegmentedControl
            options={VIEW_OPTIONS}
            value={props.state.view ?? 'list'}
            onChange={(view) => props.onChange({ view })}
          />
        </Column>
        <SortChip {...props} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  wideToolbar: { flexDirection: 'row', alignItems: 'flex-start' },
  wideViewRow: { width: 400 },
});
