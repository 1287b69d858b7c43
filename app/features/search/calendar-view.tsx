import { formatCount, formatNumber } from '@tender-finder/domain/numbers';
import {
  type CalendarDate,
  formatLongDate,
  getMonthStart,
} from '@tender-finder/domain/time';
import { type ReactElement, useState } from 'react';
import { Card, Column, type DayMark, MonthGrid, Text } from '../../ui';

interface CalendarViewProps {
  countByDay: Record<CalendarDate, number>;
  today: CalendarDate;
  selectedDay: CalendarDate | undefined;
  onSelectDay: (day: CalendarDate) => void;
}

function describeCount(count = 0): string {
  return count === 0
    ? 'Nenhuma licitação encerra'
    : formatCount(count, 'licitação encerra', 'licitações encerram');
}

export function CalendarView({
  countByDay,
  today,
  selectedDay,
  onSelectDay,
}: CalendarViewProps): ReactElement {
  const [month, setMonth] = useState(
    selectedDay ?? Object.keys(countByDay).sort()[0] ?? today,
  );
  const monthCount = Object.entries(countByDay)
    .filter(([day]) => getMonthStart(day) === getMonthStart(month))
    .reduce((sum, [, count]) => sum + count, 0);

  function getMark(day: CalendarDate): DayMark | undefined {
    const count = countByDay[day];
    if (!count) return undefined;
    return { text: formatNumber(count), description: describeCount(count) };
  }

  return (
    <Column>
      <Card style={{ paddingHorizontal: 8, paddingTop: 4 }}>
        <MonthGrid
          month={month}
          onMonthChange={setMonth}
          today={today}
          selectedDate={selectedDay}
          onSelectDate={onSelectDay}
          getMark={getMark}
        />
        <Text variant="caption" color="muted" align="center">
          {describeCount(monthCount)} neste mês
        </Text>
      </Card>
      <Text variant="label" color="muted" aria-live="polite">
        {selectedDay
          ? `${describeCount(countByDay[selectedDay])} em ${formatLongDate(selectedDay)}`
          : 'Escolha um dia para ver as licitações.'}
      </Text>
    </Column>
  );
}
