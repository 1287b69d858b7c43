import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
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
import { useEntitlement } from '../billing';
import { FilterChips } from './filters/filter-chips';
import {
  resolveSort,
  type SearchStateProps,
  type SortOrder,
} from './search-state';

const VIEW_OPTIONS = [
  { value: 'list', label: 'Lista' },
  { value: 'map', label: 'Mapa' },
  { value: 'calendar', label: 'Calendário' },
] as const;

const SORT_OPTIONS: Option<SortOrder>[] = [
  { value: 'relevance', label: 'Relevância' },
  { value: 'fit', label: 'Maior aderência' },
  { value: 'deadline', label: 'Prazo mais próximo' },
  { value: 'value', label: 'Maior valor' },
  { value: 'newest', label: 'Mais recentes' },
];

function SortButton({ state, onChange }: SearchStateProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isWide = useIsWide();
  const navigation = useAppNavigation();
  const { isPaid } = useEntitlement();
  const sort = resolveSort(state, isPaid) ?? 'relevance';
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
          onChange={(value) =>
            value === 'fit' && !isPaid
              ? navigation.navigate('Paywall', { reason: 'fit' })
              : onChange({ sort: value })
          }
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
