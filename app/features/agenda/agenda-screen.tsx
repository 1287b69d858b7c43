import type { DeadlineKind } from '@tender-finder/domain/agenda';
import {
  type CalendarDate,
  formatLongDate,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import { useNow } from '../../platform/use-now';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  type Option,
  PAGE_PADDING,
  RemovableChips,
  Row,
  Screen,
  SegmentedControl,
  Text,
  useIsWide,
} from '../../ui';
import { CompanySwitcher } from '../companies';
import { NotificationBanner } from '../notifications';
import { AgendaCalendar } from './agenda-calendar';
import { DoneReminders } from './done-reminders';
import { EntryList } from './entry-list';
import { ExportButton } from './export-button';
import { useAgendaEntries } from './use-agenda-entries';

const WIDE_MAX_WIDTH = 1100;

type Filter = 'all' | 'tenders' | 'documents' | 'reminders';

const FILTER_OPTIONS: Option<Filter>[] = [
  { value: 'all', label: 'Tudo' },
  { value: 'tenders', label: 'Licitações' },
  { value: 'documents', label: 'Cofre' },
  { value: 'reminders', label: 'Lembretes' },
];

const KIND_FILTERS: Record<DeadlineKind, Filter> = {
  closing: 'tenders',
  challenge: 'tenders',
  expiry: 'documents',
  reminder: 'reminders',
};

export const AgendaScreen = observer(function AgendaScreen() {
  const navigation = useAppNavigation();
  const now = useNow();
  const isWide = useIsWide();
  const [filter, setFilter] = useState<Filter>('all');
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();

  const entries = useAgendaEntries(now).filter(
    ({ deadline }) =>
      filter === 'all' || KIND_FILTERS[deadline.kind] === filter,
  );
  const visibleEntries = entries.filter(
    ({ date }) => !selectedDate || date === selectedDate,
  );
  const calendar = (
    <AgendaCalendar
      entries={entries}
      today={toBrasiliaDate(now)}
      selectedDate={selectedDate}
      onSelectDate={setSelectedDate}
    />
  );

  return (
    <Screen
      title="Agenda"
      overline={<CompanySwitcher />}
      isScrollable={false}
      maxWidth={isWide ? WIDE_MAX_WIDTH : undefined}
      actions={
        <>
          {!isWide && (
            <IconButton
              icon={CalendarDays}
              color={isCalendarOpen ? 'primary' : 'text'}
              label={isCalendarOpen ? 'Ocultar o mês' : 'Mostrar o mês'}
              onPress={() => setIsCalendarOpen(!isCalendarOpen)}
            />
          )}
          <ExportButton />
        </>
      }
      floatingAction={
        <Button
          icon={Plus}
          label="Novo lembrete"
          onPress={() =>
            navigation.navigate(
              'Reminder',
              selectedDate ? { date: selectedDate } : undefined,
            )
          }
        />
      }
    >
      <Row gap={0} align="stretch" grow>
        <Column grow>
          <EntryList
            // Remounting scrolls to the top, where the calendar opens.
            key={String(isCalendarOpen)}
            entries={visibleEntries}
            now={now}
            header={
              <Column>
                <NotificationBanner isPhoneOnly />
                {!isWide && isCalendarOpen && calendar}
                <SegmentedControl
                  options={FILTER_OPTIONS}
                  value={filter}
                  onChange={setFilter}
                />
                <RemovableChips
                  value={selectedDate ? [selectedDate] : []}
                  getLabel={formatLongDate}
                  onChange={() => setSelectedDate(undefined)}
                />
                <Text variant="caption" color="muted">
                  Datas e horários de Brasília
                </Text>
              </Column>
            }
            emptyState={
              <EmptyState
                icon={CalendarCheck}
                title={
                  selectedDate ? 'Nada neste dia' : 'Nenhum prazo pela frente'
                }
                message="Acompanhe uma licitação, guarde um documento no cofre ou crie um lembrete: as datas aparecem aqui."
              />
            }
            footer={<DoneReminders />}
          />
        </Column>
        {isWide && <View style={styles.sidePanel}>{calendar}</View>}
      </Row>
    </Screen>
  );
});

const styles = StyleSheet.create({
  sidePanel: { width: 380, paddingRight: PAGE_PADDING },
});
