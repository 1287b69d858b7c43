import type { SearchSort } from '@tender-finder/domain/search';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  Column,
  IconButton,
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
  { value: 'relevance', label: 'Relevância' },
  { value: 'deadline', label: 'Prazo mais próximo' },
  { value: 'value', label: 'Maior valor' },
  { value: 'newest', label: 'Mais recentes' },
];

function SortButton({ state, onChange }: SearchStateProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isWide = useIsWide();
  const { sort = 'relevance' } = state;
  const label = SORT_OPTIONS.find(({ value }) => value === sort)?.label ?? '';
  const accessibilityLabel = `Ordenar por: ${label}`;
  const buttonProps = { icon: ArrowUpDown, onPress: () => setIsOpen(true) };
  return (
    <>
      {isWide ? (
        <Chip
          {...buttonProps}
          label={label}
          accessibilityLabel={accessibilityLabel}
        />
      ) : (
        <IconButton {...buttonProps} label={accessibilityLabel} />
      )}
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
      <Row>
        <Column grow={!isWide} style={isWide && styles.wideViewSwitch}>
          <SegmentedControl
            options={VIEW_OPTIONS}
            value={props.state.view ?? 'list'}
            onChange={(view) => props.onChange({ view })}
          />
        </Column>
        <SortButton {...props} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  wideToolbar: { flexDirection: 'row', alignItems: 'flex-start' },
  wideViewSwitch: { width: 288 },
});
