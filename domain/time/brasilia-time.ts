import { z } from 'zod';
import type { CalendarDate } from './calendar-date';
import { HOUR_MS } from './clock';

/** A point in time as an ISO 8601 string in UTC. */
export type Instant = string;

// PostgreSQL has no year zero.
export const instantSchema = z.iso
  .datetime('Data inválida')
  .refine((instant) => instant >= '1000', 'Data inválida');

// Brasília has had no daylight saving time since 2019 (Decreto 9.772). A fixed
// offset gives the same result on Node, browsers and Hermes.
const BRASILIA_OFFSET_MS = -3 * HOUR_MS;

/** The Brasília wall-clock reading of `instant`: `YYYY-MM-DDTHH:mm:ss`. */
export function toBrasiliaDateTime(instant: Date | Instant): string {
  const shifted = new Date(new Date(instant).getTime() + BRASILIA_OFFSET_MS);
  return shifted.toISOString().slice(0, 19);
}

export function toBrasiliaDate(instant: Date | Instant): CalendarDate {
  return toBrasiliaDateTime(instant).slice(0, 10);
}

/** Returns `HH:mm`. */
export function toBrasiliaTime(instant: Date | Instant): string {
  return toBrasiliaDateTime(instant).slice(11, 16);
}

/** `time` is `HH:mm` or `HH:mm:ss`, as read on a clock in Brasília. */
export function fromBrasiliaTime(date: CalendarDate, time = '00:00'): Date {
  return new Date(Date.parse(`${date}T${time}Z`) - BRASILIA_OFFSET_MS);
}
