import { addDays, type CalendarDate, DAY_MS, getDateParts } from '../time';

const [SUNDAY, MONDAY, FRIDAY, SATURDAY] = [0, 1, 5, 6];
const MARCH_INDEX = 2;

interface AnnualDays {
  /** `MM-DD` */
  fixedDays: string[];
  daysFromEaster: number[];
}

/** National holidays, with Carnival and Corpus Christi, on which offices also close. */
const HOLIDAYS: AnnualDays = {
  fixedDays: [
    '01-01',
    '04-21',
    '05-01',
    '09-07',
    '10-12',
    '11-02',
    '11-15',
    '11-20',
    '12-25',
  ],
  daysFromEaster: [-48, -47, -2, 60],
};

/** Civil Servants' Day, the two eves, Ash Wednesday and Holy Thursday. */
const OPTIONAL_HOLIDAYS: AnnualDays = {
  fixedDays: ['10-28', '12-24', '12-31'],
  daysFromEaster: [-46, -3],
};

/** Easter as a day of March (32 is 1 April), by Lichtenberg's form of Gauss's algorithm. */
function calculateEasterDay(year: number): number {
  const century = Math.floor(year / 100);
  const solarShift = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + solarShift - Math.floor((8 * century + 13) / 25);
  const cycleYear = year % 19;
  const moonOffset = (19 * cycleYear + lunarShift) % 30;
  const correction = Math.floor((moonOffset + Math.floor(cycleYear / 11)) / 29);
  const fullMoonDay = 21 + moonOffset - correction;
  return (
    fullMoonDay +
    7 -
    new Date(Date.UTC(year, MARCH_INDEX, fullMoonDay)).getUTCDay()
  );
}

function includesDate(days: AnnualDays, date: CalendarDate): boolean {
  const year = Number(date.slice(0, 4));
  const easterMs = Date.UTC(year, MARCH_INDEX, calculateEasterDay(year));
  return (
    days.fixedDays.includes(date.slice(5)) ||
    days.daysFromEaster.includes((Date.parse(date) - easterMs) / DAY_MS)
  );
}

/** State and municipal holidays are unknown. */
export function isBusinessDay(date: CalendarDate): boolean {
  const { weekday } = getDateParts(date);
  return (
    weekday !== SUNDAY && weekday !== SATURDAY && !includesDate(HOLIDAYS, date)
  );
}

/** The Monday or Friday between a holiday and a weekend. */
function isBridgeDay(date: CalendarDate): boolean {
  const { weekday } = getDateParts(date);
  return (
    (weekday === MONDAY && includesDate(HOLIDAYS, addDays(date, 1))) ||
    (weekday === FRIDAY && includesDate(HOLIDAYS, addDays(date, -1)))
  );
}

/** A business day that is not one of those on which many buyers choose to close. */
export function isCertainBusinessDay(date: CalendarDate): boolean {
  return (
    isBusinessDay(date) &&
    !includesDate(OPTIONAL_HOLIDAYS, date) &&
    !isBridgeDay(date)
  );
}

/** Lei 14.133 art. 183: `start` is not counted, and the last day is. */
export function subtractBusinessDays(
  start: CalendarDate,
  dayCount: number,
  isCounted: (date: CalendarDate) => boolean,
): CalendarDate {
  let date = start;
  let remainingDays = dayCount;
  while (remainingDays > 0) {
    date = addDays(date, -1);
    if (isCounted(date)) remainingDays -= 1;
  }
  return date;
}
