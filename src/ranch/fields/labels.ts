import { formatDay, type Day } from '@/src/records/days';
import { counted, dotted } from '@/src/records/text';

import type { Ranch } from '../core';
import { groupName } from '../herd/groups';
import type { FieldActivity } from './activities';
import { getCurrentHeadCount, type GrazingStatus } from './grazing';
import { getAmountUnit } from './rateUnits';
import { countStayDays, type Stay } from './stays';

/** "212 head · day 12". The day of the move is day 1. */
export function formatOpenStay(ranch: Ranch, stay: Stay): string {
  const headCount = ranch.measures.number.format(getCurrentHeadCount(ranch, stay));
  return dotted(`${headCount} head`, `day ${countStayDays(stay, ranch.today) + 1}`);
}

function formatRestDays(restDays: number | undefined): string {
  if (restDays === undefined) return 'Not grazed yet';
  return restDays === 0 ? 'Resting since today' : `Rested ${counted(restDays, 'day')}`;
}

/** "Main herd, 212 head · day 12", "Bulls and Heifers, 90 head" or "Rested 46 days". */
export function formatGrazingStatus(ranch: Ranch, { openStays, headCount, restDays }: GrazingStatus): string {
  const [firstStay] = openStays;
  if (!firstStay) return formatRestDays(restDays);
  const groupNames = openStays.map((stay) => groupName(ranch, stay.groupId)).join(' and ');
  if (openStays.length === 1) return `${groupNames}, ${formatOpenStay(ranch, firstStay)}`;
  return `${groupNames}, ${ranch.measures.number.format(headCount)} head`;
}

/** For a map label: "212 head", "Rested 46 d", or undefined for a field that was never grazed. */
export function formatShortStatus(ranch: Ranch, status: GrazingStatus): string | undefined {
  if (status.openStays.length > 0) return `${ranch.measures.number.format(status.headCount)} head`;
  return status.restDays === undefined ? undefined : `Rested ${status.restDays} d`;
}

/** "May 1 – May 10" or "Since May 10". */
export function formatStayDates(inDate: Day, outDate: Day | undefined, today: Day): string {
  const start = formatDay(inDate, today);
  return outDate ? `${start} – ${formatDay(outDate, today)}` : `Since ${start}`;
}

/** "2 pt/ac · 320 pt · $1,240.00", omitting what was not recorded. */
export function formatActivityQuantities(ranch: Ranch, activity: FieldActivity): string {
  const { number, money } = ranch.measures;
  const { rate, rateUnit = '', amount, cost } = activity;
  return dotted(
    rate !== undefined && `${number.format(rate)} ${rateUnit}`.trim(),
    amount !== undefined && `${number.format(amount)} ${getAmountUnit(rateUnit) ?? 'in all'}`,
    cost !== undefined && money.format(cost),
  );
}
