import { z } from 'zod';
import { DAY_MS } from './clock';

/** A day without a time or a zone, as `YYYY-MM-DD`. Sorts as text. */
export type CalendarDate = string;

// PostgreSQL has no year zero.
export const calendarDateSchema = z.iso
  .date('Data inválida')
  .refine((date) => date >= '1000', 'Data inválida');

function toUtcMidnight(date: CalendarDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

function toCalendarDate(utcDate: Date): CalendarDate {
  return utcDate.toISOString().slice(0, 10);
}

/** Returns null when the day does not exist, such as 31 February. */
export function createCalendarDate(
  year: number,
  month: number,
  day: number,
): CalendarDate | null {
  const date = [year, month, day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return calendarDateSchema.safeParse(date).success ? date : null;
}

/** `month` runs from 1 to 12; `weekday` from 0 (Sunday) to 6. */
export function getDateParts(date: CalendarDate): {
  year: number;
  month: number;
  day: number;
  weekday: number;
} {
  const utcDate = toUtcMidnight(date);
  return {
    year: utcDate.getUTCFullYear(),
    month: utcDate.getUTCMonth() + 1,
    day: utcDate.getUTCDate(),
    weekday: utcDate.getUTCDay(),
  };
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(
    new Date(toUtcMidnight(date).getTime() + dayCount * DAY_MS),
  );
}

/** Clamps to the last day of the resulting month. */
export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  const { year, month, day } = getDateParts(date);
  const monthIndex = month - 1 + monthCount;
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
  return toCalendarDate(
    new Date(Date.UTC(year, monthIndex, Math.min(day, lastDay))),
  );
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(
  start: CalendarDate,
  end: CalendarDate,
): number {
  return (
    (toUtcMidnight(end).getTime() - toUtcMidnight(start).getTime()) / DAY_MS
  );
}
