import type { AgendaEntry } from '@tender-finder/domain/agenda';
import { formatCount } from '@tender-finder/domain/numbers';
import type { CalendarDate } from '@tender-finder/domain/time';
import { type ReactElement, useState } from 'react';
import { Card, type DayMark, MonthGrid } from '../../ui';

interface AgendaCalendarProps {
  entries: AgendaEntry[];
  today: CalendarDate;
  selectedDate: CalendarDate | undefined;
  /** Receives undefined when the selected day is tapped again. */
  onSelectDate: (date: CalendarDate | undefined) => void;
}

export function AgendaCalendar({
  entries,
  today,
  selectedDate,
  onSelectDate,
}: AgendaCalendarProps): ReactElement {
  const [month, setMonth] = useState(selectedDate ?? today);

  function getMark(date: CalendarDate): DayMark | undefined {
    const deadlineCount = entries.filter(
      (entry) => entry.date === date && entry.daysBefore === 0,
    ).length;
    if (deadlineCount === 0) return undefined;
    return { description: formatCount(deadlineCount, 'prazo', 'prazos') };
  }

  return (
    <Card style={{ padding: 6 }}>
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        today={today}
        selectedDate={selectedDate}
        onSelectDate={(date) =>
          onSelectDate(date === selectedDate ? undefined : date)
        }
        getMark={getMark}
      />
    </Card>
  );
}
