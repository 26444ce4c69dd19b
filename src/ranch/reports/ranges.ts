import { addDays, addMonths, formatDay, yearOf, type Day, type DayRange } from '@/src/records/days';

const FIRST_DAY = '1900-01-01';

export interface Preset {
  label: string;
  range: DayRange;
}

function yearToDate(today: Day): DayRange {
  return { from: `${yearOf(today)}-01-01`, to: today };
}

export function lastTwelveMonths(today: Day): DayRange {
  return { from: addDays(addMonths(today, -12), 1), to: today };
}

export function allTime(today: Day): DayRange {
  return { from: FIRST_DAY, to: today };
}

export function rangePresets(today: Day): Preset[] {
  const lastYear = yearOf(today) - 1;
  const firstOfMonth = `${today.slice(0, 7)}-01`;
  return [
    { label: 'This month', range: { from: firstOfMonth, to: today } },
    { label: 'Last month', range: { from: addMonths(firstOfMonth, -1), to: addDays(firstOfMonth, -1) } },
    { label: 'Last 12 months', range: lastTwelveMonths(today) },
    { label: 'This year', range: yearToDate(today) },
    { label: 'Last year', range: { from: `${lastYear}-01-01`, to: `${lastYear}-12-31` } },
    { label: 'All time', range: allTime(today) },
  ];
}

/** "May 16 – Oct 15". Years are named unless both days lie in the year of `today`. */
export function formatRange({ from, to }: DayRange, today?: Day): string {
  if (from === FIRST_DAY) return `Through ${formatDay(to, today)}`;
  if (from === to) return formatDay(to, today);
  const thisYear = yearOf(from) === yearOf(to) ? today : undefined;
  return `${formatDay(from, to)} – ${formatDay(to, thisYear)}`;
}
