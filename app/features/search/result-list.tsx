import type { SearchResult } from '@tender-finder/domain/search';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { getUserMessage } from '../../platform/api/errors';
import { useShortcuts } from '../../platform/shortcuts/use-shortcuts';
import { Notice, PAGE_PADDING, Skeleton, Text } from '../../ui';
import { ScoredTenderRow } from '../fit';
import type { SearchState } from './search-state';
import type { PagesQuery, Search } from './use-search';

function ListFooter({ rows }: { rows: PagesQuery }): ReactElement | null {
  if (rows.isPending || rows.isFetchingNextPage)
    return <Skeleton cardCount={1} />;
  if (!rows.isFetchNextPageError && !rows.isLoadingError) return null;
  return (
    <Notice
      tone="danger"
      message={getUserMessage(rows.error)}
      action={{
        label: 'Tentar de novo',
        onPress: () => void rows.fetchNextPage(),
      }}
    />
  );
}

function scrollToRow(
  list: FlashListRef<SearchResult> | null,
  index: number,
): void {
  void list?.scrollToIndex({ index, viewPosition: 0.8, animated: true });
}

interface ResultListProps {
  state: SearchState;
  search: Search;
  header: ReactElement;
  now: Date;
  /** The tender shown beside the list. The arrow keys move it. */
  selectedNumber: string | undefined;
  onSelect: (controlNumber: string) => void;
}

export function ResultList({
  state: { view, sort, day },
  search: { criteria, results, rows },
  header,
  now,
  selectedNumber,
  onSelect,
}: ResultListProps): ReactElement {
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const queryClient = useQueryClient();
  const refresh = useMutation({
    mutationFn: () => queryClient.refetchQueries({ type: 'active' }),
  });
  const tenders = rows?.data?.items ?? [];

  const criteriaKey = JSON.stringify(criteria);
  useEffect(
    () => listRef.current?.scrollToTop({ animated: false }),
    [criteriaKey, view, sort],
  );

  // On a phone, the calendar pushes the chosen day's rows off the screen.
  const listedDay = view === 'calendar' && tenders.length > 0 && day;
  useEffect(() => {
    if (listedDay) scrollToRow(listRef.current, 0);
  }, [listedDay]);

  function moveSelection(step: number): void {
    const index =
      tenders.findIndex((tender) => tender.controlNumber === selectedNumber) +
      step;
    const tender = tenders[index];
    if (!tender) return;
    onSelect(tender.controlNumber);
    scrollToRow(listRef.current, index);
  }

  useShortcuts(
    selectedNumber
      ? { ArrowDown: () => moveSelection(1), ArrowUp: () => moveSelection(-1) }
      : {},
  );

  function loadNextPage(): void {
    if (
      rows?.hasNextPage &&
      !rows.isFetchingNextPage &&
      !rows.isFetchNextPageError
    )
      void rows.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      testID="search-results"
      data={tenders}
      keyExtractor={(tender) => tender.controlNumber}
      renderItem={({ item: tender }) => (
        <View style={styles.row}>
          <ScoredTenderRow
            tender={tender}
            now={now}
            isSelected={tender.controlNumber === selectedNumber}
            onPress={() => onSelect(tender.controlNumber)}
          >
            {tender.isMention && (
              <Text variant="caption" color="muted">
                Menção: cita o termo, mas parece comprar outra coisa.
              </Text>
            )}
          </ScoredTenderRow>
        </View>
      )}
      ListHeaderComponent={header}
      // Until the results arrive, the header shows their loading or failed state.
      ListFooterComponent={rows && results.data && <ListFooter rows={rows} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING },
  row: { paddingBottom: 8 },
});
