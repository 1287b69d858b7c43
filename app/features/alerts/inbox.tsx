import {
  type AlertHit,
  markAlertHitReadEndpoint,
  markAllAlertHitsReadEndpoint,
} from '@tender-finder/domain/alerts';
import { FlashList } from '@shopify/flash-list';
import {
  useMutation,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getUserMessage } from '../../platform/api/errors';
import { useApi } from '../../platform/api/use-api';
import { useAppNavigation } from '../../platform/navigation';
import { useNow } from '../../platform/use-now';
import {
  Notice,
  PAGE_PADDING,
  QueryContent,
  Skeleton,
  useActionRunner,
} from '../../ui';
import { useCompany } from '../companies';
import { FitScoresProvider } from '../fit';
import { EmptyInbox } from './empty-states';
import { HitRow } from './hit-row';
import { InboxHeader, type ProfileFilterProps } from './inbox-header';
import { useInbox, useInboxRefresh } from './use-inbox';

function InboxFooter({
  inbox,
}: {
  inbox: UseInfiniteQueryResult;
}): ReactElement | null {
  if (inbox.isFetchingNextPage) return <Skeleton cardCount={1} />;
  if (!inbox.isFetchNextPageError) return null;
  const retry = {
    label: 'Tentar de novo',
    onPress: () => void inbox.fetchNextPage(),
  };
  return (
    <Notice
      tone="danger"
      message={getUserMessage(inbox.error)}
      action={retry}
    />
  );
}

export function Inbox(filter: ProfileFilterProps): ReactElement {
  const { alertProfileId } = filter;
  const api = useApi();
  const navigation = useAppNavigation();
  const params = { companyId: useCompany().company.id };
  const now = useNow();
  const runAction = useActionRunner();
  const inbox = useInbox(alertProfileId);
  const refreshInbox = useInboxRefresh();
  const refresh = useMutation({ mutationFn: refreshInbox });
  // Offline this fails silently: the tender opens and its hit stays unread.
  const readMark = useMutation({
    mutationFn: (controlNumber: string) =>
      api.call(markAlertHitReadEndpoint, { params, body: { controlNumber } }),
    onSuccess: refreshInbox,
  });
  const hits = inbox.data ?? [];
  const [newestHit] = hits;

  function openHit({ controlNumber, tender, read }: AlertHit): void {
    if (!read) readMark.mutate(controlNumber);
    navigation.navigate('TenderDetail', {
      controlNumber,
      itemNumber: tender.matchedItem?.number.toString(),
    });
  }

  async function markAllRead({ createdAt }: AlertHit): Promise<void> {
    await api.call(markAllAlertHitsReadEndpoint, {
      params,
      body: { createdUntil: createdAt, alertProfileId },
    });
    await refreshInbox();
  }

  function loadNextPage(): void {
    if (
      inbox.hasNextPage &&
      !inbox.isFetchingNextPage &&
      !inbox.isFetchNextPageError
    )
      void inbox.fetchNextPage();
  }

  return (
    <FitScoresProvider
      listName="alerts"
      controlNumbers={hits.map(({ controlNumber }) => controlNumber)}
    >
      <FlashList
        testID="alert-inbox"
        data={hits}
        keyExtractor={(hit) => hit.controlNumber}
        renderItem={({ item: hit }) => (
          <View style={styles.row}>
            <HitRow hit={hit} now={now} onPress={() => openHit(hit)} />
          </View>
        )}
        ListHeaderComponent={
          <InboxHeader
            {...filter}
            onMarkAllRead={
              newestHit && (() => runAction(() => markAllRead(newestHit)))
            }
          />
        }
        ListEmptyComponent={
          <QueryContent query={inbox}>{() => <EmptyInbox />}</QueryContent>
        }
        ListFooterComponent={<InboxFooter inbox={inbox} />}
        onEndReached={loadNextPage}
        refreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </FitScoresProvider>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING },
  row: { paddingBottom: 8 },
});
