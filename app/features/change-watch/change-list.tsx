import { changeHistoryEntity } from '@tender-finder/domain/change-watch';
import { cardEntity } from '@tender-finder/domain/funnel';
import { FlashList } from '@shopify/flash-list';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { navigateToTab, useAppNavigation } from '../../platform/navigation';
import { useNow } from '../../platform/use-now';
import { Card, Column, EmptyState, PAGE_PADDING, Text } from '../../ui';
import { useCompany } from '../companies';
import { ChangeDetails } from './change-details';

/** What changed in all the tracked tenders, newest first. */
export const ChangeList = observer(function ChangeList() {
  const navigation = useAppNavigation();
  const { replica } = useCompany();
  const now = useNow();
  const rows = replica
    .listRows(changeHistoryEntity)
    .flatMap(({ id, events }) => {
      const card = replica.findRow(cardEntity, id);
      return card ? events.map((event) => ({ card, event })) : [];
    })
    .sort(
      (left, right) =>
        Date.parse(right.event.detectedAt) - Date.parse(left.event.detectedAt),
    );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ event }) => event.id}
      renderItem={({ item: { card, event } }) => (
        <Card
          style={styles.row}
          onPress={() =>
            navigateToTab(navigation, 'Funnel', { cardId: card.id })
          }
        >
          <Column gap={2}>
            <Text variant="strong" numberOfLines={2}>
              {card.tender.summary}
            </Text>
            <Text variant="caption" color="muted">
              {card.tender.buyerName}
            </Text>
          </Column>
          <ChangeDetails event={event} now={now} />
        </Card>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={CalendarClock}
          title="Nenhuma mudança"
          message="Quando uma licitação do seu funil for adiada, suspensa, revogada ou ganhar um anexo, ela aparece aqui."
          action={{
            label: 'Ver o funil',
            onPress: () => navigateToTab(navigation, 'Funnel'),
          }}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING },
  row: { marginBottom: 8 },
});
