import { getMonth } from '@/src/ranch/rain/gauges';
import { RANGE_PRESETS } from '@/src/ranch/reports/ranges';
import { addDays, addMonths, yearOf, type Day, type DayRange } from '@/src/records/days';

/** The longer presets start on a month or year boundary, so that their first column is a whole period. */
export const HISTORY_PRESETS = {
  'Last 30 days': (today) => ({ from: addDays(today, -29), to: today }),
  'Last 12 months': (today) => ({ from: addMonths(`${getMonth(today)}-01`, -11), to: today }),
  'This year': RANGE_PRESETS['This year'],
  'Last year': RANGE_PRESETS['Last year'],
  'Last 10 years': (today) => ({ from: `${yearOf(today) - 9}-01-01`, to: today }),
} satisfies Record<string, (today: Day) => DayRange>;
