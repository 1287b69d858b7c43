import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, IconButton, PAGE_PADDING, Row, useIsWide } from '../../../ui';
import type { SearchStateProps } from '../search-state';
import { FilterSheet } from './filter-sheet';
import {
  buildClearedFilters,
  FILTER_NAMES,
  type FilterName,
  FILTERS,
  listActiveFilters,
} from './filters';
import { useFilterSummaries } from './use-filter-summaries';

/** The active filters come first, so that none is hidden past the screen's edge. */
export function FilterChips(props: SearchStateProps): ReactElement {
  const { state, onChange } = props;
  const [openFilterName, setOpenFilterName] = useState<FilterName>();
  const isWide = useIsWide();
  const summaries = useFilterSummaries(state);
  const activeNames = listActiveFilters(state);

  function renderChip(name: FilterName): ReactElement {
    const { title } = FILTERS[name];
    const summary = summaries[name];
    const isToggle = name === 'exclusive';
    return (
      <Chip
        key={name}
        role={isToggle ? 'checkbox' : 'button'}
        label={summary || title}
        accessibilityLabel={summary ? `${title}: ${summary}` : title}
        isSelected={activeNames.includes(name)}
        onPress={() =>
          isToggle
            ? onChange({ exclusiveOnly: !state.exclusiveOnly })
            : setOpenFilterName(name)
        }
      />
    );
  }

  const chips = (
    <>
      {[...new Set([...activeNames, ...FILTER_NAMES])].map(renderChip)}
      {activeNames.length > 0 && (
        <Chip
          icon={X}
          label="Limpar filtros"
          onPress={() => onChange(buildClearedFilters())}
        />
      )}
    </>
  );

  return (
    <>
      {isWide ? (
        <Row wrap grow>
          {chips}
        </Row>
      ) : (
        <ScrollView
          // Remounting scrolls back to the active filters.
          key={activeNames.join()}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.scrollerContent}
        >
          {chips}
        </ScrollView>
      )}
      {openFilterName && (
        <FilterSheet
          {...props}
          filterName={openFilterName}
          onClose={() => setOpenFilterName(undefined)}
        />
      )}
    </>
  );
}

export function AllFiltersButton(props: SearchStateProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label="Todos os filtros"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -PAGE_PADDING },
  scrollerContent: { paddingHorizontal: PAGE_PADDING, gap: 8 },
});
