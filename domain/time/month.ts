import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
  getDateParts,
} from './calendar-date';

const DAYS_PER_WEEK = 7;

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** The month of `date` in weeks from Sunday to Saturday, with null for days of other months. */
export function listMonthWeeks(date: CalendarDate): (CalendarDate | null)[][] {
  const monthStart = getMonthStart(date);
  const dayCount = countDaysBetween(monthStart, addMonths(monthStart, 1));
  const firstWeekday = getDateParts(monthStart).weekday;
  const weekCount = Math.ceil((firstWeekday + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + weekday - firstWeekday;
      return dayIndex >= 0 && dayIndex < dayCount
        ? addDays(monthStart, dayIndex)
        : null;
    }),
  );
}
