import { addDays, addMonths, formatDay, yearOf, type Day, type DayRange } from '@/src/records/days';

export const FIRST_DAY = '1900-01-01';

const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;

export const RANGE_PRESETS = {
  'This month': (today) => ({ from: firstOfMonth(today), to: today }),
  'Last month': (today) => ({
    from: addMonths(firstOfMonth(today), -1),
    to: addDays(firstOfMonth(today), -1),
  }),
  'Last 12 months': (today) => ({ from: addDays(addMonths(today, -12), 1), to: today }),
  'This year': (today) => ({ from: `${yearOf(today)}-01-01`, to: today }),
  'Last year': (today) => ({ from: `${yearOf(today) - 1}-01-01`, to: `${yearOf(today) - 1}-12-31` }),
  'All time': (today) => ({ from: FIRST_DAY, to: today }),
} satisfies Record<string, (today: Day) => DayRange>;

export type RangePreset = keyof typeof RANGE_PRESETS;

/** "May 16 – Oct 15". Years are named unless both days lie in the year of `today`. */
export function formatRange({ from, to }: DayRange, today?: Day): string {
  if (from === FIRST_DAY) return `Through ${formatDay(to, today)}`;
  if (from === to) return formatDay(to, today);
  const thisYear = yearOf(from) === yearOf(to) ? today : undefined;
  return `${formatDay(from, to)} – ${formatDay(to, thisYear)}`;
}
