import { FlashList } from '@shopify/flash-list';
import { type AgendaEntry, isOverdue } from '@tender-finder/domain/agenda';
import { capitalize } from '@tender-finder/domain/text';
import {
  type CalendarDate,
  countDaysBetween,
  formatShortDate,
  getWeekdayName,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING_ACTION_CLEARANCE, PAGE_PADDING, Text } from '../../ui';
import { DeadlineRow, WarningRow } from './entry-row';

const OVERDUE_HEADING = 'Atrasados';
const NEAR_DAY_NAMES = ['Hoje', 'Amanhã'];

/** A heading or an entry. */
type ListItem = string | AgendaEntry;

function formatDayHeading(date: CalendarDate, today: CalendarDate): string {
  const dayName = NEAR_DAY_NAMES[countDaysBetween(today, date)];
  const dateText = `${getWeekdayName(date)}, ${formatShortDate(date, today)}`;
  return dayName ? `${dayName} · ${dateText}` : capitalize(dateText);
}

function insertHeadings(entries: AgendaEntry[], now: Date): ListItem[] {
  const today = toBrasiliaDate(now);
  const overdue = entries.filter(({ deadline }) => isOverdue(deadline, now));
  const upcoming = entries.filter(({ deadline }) => !isOverdue(deadline, now));
  return [
    ...(overdue.length > 0 ? [OVERDUE_HEADING, ...overdue] : []),
    ...upcoming.flatMap((entry, index) =>
      entry.date === upcoming[index - 1]?.date
        ? [entry]
        : [formatDayHeading(entry.date, today), entry],
    ),
  ];
}

function getItemType(item: ListItem): string {
  if (typeof item === 'string') return 'heading';
  return item.daysBefore === 0 ? 'deadline' : 'warning';
}

interface EntryListProps {
  entries: AgendaEntry[];
  now: Date;
  header: ReactElement;
  footer: ReactElement;
  emptyState: ReactElement;
}

export function EntryList({
  entries,
  now,
  header,
  footer,
  emptyState,
}: EntryListProps): ReactElement {
  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item !== 'string') {
      const EntryRow = item.daysBefore === 0 ? DeadlineRow : WarningRow;
      return <EntryRow entry={item} now={now} />;
    }
    return (
      <Text
        variant="strong"
        color={item === OVERDUE_HEADING ? 'danger' : 'text'}
        role="heading"
        aria-level={2}
        style={styles.heading}
      >
        {item}
      </Text>
    );
  }

  return (
    <FlashList
      data={insertHeadings(entries, now)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.key)}
      getItemType={getItemType}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: PAGE_PADDING,
    paddingBottom: FLOATING_ACTION_CLEARANCE,
  },
  heading: { paddingTop: 14, paddingBottom: 8 },
});
