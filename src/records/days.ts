import dayjs from 'dayjs';

/** A calendar day, `YYYY-MM-DD`. It has no time zone, and compares as text. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

const DAY_FORMAT = 'YYYY-MM-DD';
const MS_PER_DAY = 86_400_000;

/** The day on the phone's calendar at that instant. */
export function dayOf(instant: number | Date): Day {
  return dayjs(instant).format(DAY_FORMAT);
}

// Days are counted in UTC, which has no daylight saving. These two run for every row of a report.
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

// Formatting a Date is slow, and a ranch uses only a few thousand distinct days.
const daysByTime = new Map<number, Day>();

export function addDays(day: Day, days: number): Day {
  const time = Date.parse(day) + days * MS_PER_DAY;
  let result = daysByTime.get(time);
  if (!result) daysByTime.set(time, (result = new Date(time).toISOString().slice(0, 10)));
  return result;
}

export function addMonths(day: Day, months: number): Day {
  return dayjs(day).add(months, 'month').format(DAY_FORMAT);
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function wholeMonthsBetween(from: Day, to: Day): number {
  const months = (yearOf(to) - yearOf(from)) * 12 + Number(to.slice(5, 7)) - Number(from.slice(5, 7));
  return to.slice(8) < from.slice(8) ? months - 1 : months;
}

/** Ignores undefined elements. Returns undefined if there are no others. */
export function findEarliestDay(days: readonly (Day | undefined)[]): Day | undefined {
  let earliest: Day | undefined;
  for (const day of days) if (day && (!earliest || day < earliest)) earliest = day;
  return earliest;
}

/** Ignores undefined elements. Returns undefined if there are no others. */
export function findLatestDay(days: readonly (Day | undefined)[]): Day | undefined {
  let latest: Day | undefined;
  for (const day of days) if (day && (!latest || day > latest)) latest = day;
  return latest;
}

export function isWithin(day: Day, { from, to }: DayRange): boolean {
  return day >= from && day <= to;
}

/** "Nov 4", with the year when it is not this one. */
export function formatDay(day: Day, today?: Day): string {
  return dayjs(day).format(today && yearOf(day) === yearOf(today) ? 'MMM D' : 'MMM D, YYYY');
}

/** As `formatDay`, but "Today", "Yesterday" and "Tomorrow" by name. */
export function formatNearDay(day: Day, today: Day): string {
  return ['Yesterday', 'Today', 'Tomorrow'][daysBetween(today, day) + 1] ?? formatDay(day, today);
}
