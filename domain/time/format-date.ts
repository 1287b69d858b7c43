import { type Instant, toBrasiliaDate, toBrasiliaTime } from './brasilia-time';
import { type CalendarDate, getDateParts } from './calendar-date';

export const MONTH_NAMES = [
  'janeiro',
  'fevereiro',
  'março',
  'abril',
  'maio',
  'junho',
  'julho',
  'agosto',
  'setembro',
  'outubro',
  'novembro',
  'dezembro',
];

export const WEEKDAY_NAMES = [
  'domingo',
  'segunda-feira',
  'terça-feira',
  'quarta-feira',
  'quinta-feira',
  'sexta-feira',
  'sábado',
];

export function getMonthName(date: CalendarDate): string {
  return MONTH_NAMES[getDateParts(date).month - 1] ?? '';
}

export function getWeekdayName(date: CalendarDate): string {
  return WEEKDAY_NAMES[getDateParts(date).weekday] ?? '';
}

/** `07/01/2027` */
export function formatDate(date: CalendarDate): string {
  return date.split('-').reverse().join('/');
}

/** `7 jan`, with the year when it differs from that of `today`. */
export function formatShortDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const { year, day } = getDateParts(date);
  const dayAndMonth = `${day} ${getMonthName(date).slice(0, 3)}`;
  return year === getDateParts(today).year
    ? dayAndMonth
    : `${dayAndMonth} ${year}`;
}

/** `7 de janeiro de 2027` */
export function formatLongDate(date: CalendarDate): string {
  const { year, day } = getDateParts(date);
  return `${day} de ${getMonthName(date)} de ${year}`;
}

/** `07/01/2027 às 09:00`, in Brasília time. */
export function formatDateTime(instant: Date | Instant): string {
  return `${formatDate(toBrasiliaDate(instant))} às ${toBrasiliaTime(instant)}`;
}
