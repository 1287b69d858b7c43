import ICAL from 'ical.js';
import { buildPncpPageUrl } from '../tenders';
import type { Instant } from '../time';
import { type Deadline, isOverdue } from './deadlines';
import { DEADLINE_KIND_LABELS } from './entries';

/** A jCal property (RFC 7265): name, parameters, value type and value. */
type Property = [string, object, string, string];

function createTextProperty(name: string, text: string): Property {
  // ical.js escapes line feeds, but lets a carriage return end the line.
  return [name, {}, 'text', text.replace(/\p{Cc}+/gu, ' ')];
}

function createInstantProperty(
  name: string,
  instant: Date | Instant,
): Property {
  return [
    name,
    {},
    'date-time',
    `${new Date(instant).toISOString().slice(0, 19)}Z`,
  ];
}

function listEventProperties(deadline: Deadline, now: Date): Property[] {
  const { key, kind, title, description, date, dueAt, controlNumber } =
    deadline;
  const properties: Property[] = [
    // With a stable UID, importing a later export updates the event.
    createTextProperty('uid', `${key}@editalavista`),
    createInstantProperty('dtstamp', now),
    dueAt
      ? createInstantProperty('dtstart', dueAt)
      : ['dtstart', {}, 'date', date],
    createTextProperty('summary', `${DEADLINE_KIND_LABELS[kind]}: ${title}`),
    createTextProperty('description', description),
  ];
  if (controlNumber)
    properties.push(['url', {}, 'uri', buildPncpPageUrl(controlNumber)]);
  return properties;
}

/** An iCalendar (`.ics`) file of the deadlines that are still ahead, or undefined when none is. */
export function buildCalendarFile(
  deadlines: readonly Deadline[],
  now: Date,
): string | undefined {
  const events = deadlines
    .filter((deadline) => !isOverdue(deadline, now))
    .map((deadline) => ['vevent', listEventProperties(deadline, now), []]);
  if (events.length === 0) return undefined;
  return ICAL.stringify([
    'vcalendar',
    [
      createTextProperty('version', '2.0'),
      createTextProperty('prodid', '-//Edital a Vista//Agenda//PT'),
    ],
    events,
  ]);
}
