import { z } from 'zod';
import { foldText } from '../text';
import { type CalendarDate, createCalendarDate } from './calendar-date';
import { MONTH_NAMES } from './format-date';

const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const DAY_FIRST =
  /^(\d{1,2})o?[-/. ]+(\d{1,2}|[a-z]{3,9})[-/. ]+(\d{2}|\d{4})$/;
const DIGITS_ONLY = /^(\d{2})(\d{2})(\d{2}|\d{4})$/;
const TIME = /^(\d{1,2})(?:[:h.]?(\d{2})(?:min)?|h)?$/;

function parseMonth(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  return MONTH_NAMES.findIndex((name) => foldText(name).startsWith(text)) + 1;
}

/**
 * Reads a date as Brazilians write it: `7/1/27`, `07.01.2027`, `07012027`,
 * `1º de janeiro de 2027` or `2027-01-07`. Returns null for anything else.
 */
export function parseDate(text: string): CalendarDate | null {
  const folded = foldText(text)
    .trim()
    .replace(/\s+/g, ' ')
    .replaceAll(' de ', ' ');

  const yearFirst = YEAR_FIRST.exec(folded);
  if (yearFirst) {
    const [, year, month, day] = yearFirst;
    return createCalendarDate(Number(year), Number(month), Number(day));
  }

  const dayFirst = DAY_FIRST.exec(folded) ?? DIGITS_ONLY.exec(folded);
  if (!dayFirst) return null;
  const [, day = '', month = '', year = ''] = dayFirst;
  const fullYear = year.length === 2 ? 2000 + Number(year) : Number(year);
  return createCalendarDate(fullYear, parseMonth(month), Number(day));
}

/** Reads `9`, `9h`, `9h30`, `0930` or `09:30` as `HH:mm`, or returns null. */
export function parseTime(text: string): string | null {
  const match = TIME.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, hour = '', minute = '00'] = match;
  if (Number(hour) > 23 || Number(minute) > 59) return null;
  return `${hour.padStart(2, '0')}:${minute}`;
}

/** A form field that holds a typed date. */
export const dateInputSchema = z
  .string()
  .transform(parseDate)
  .pipe(z.string('Digite uma data, como 25/01/2027'));
