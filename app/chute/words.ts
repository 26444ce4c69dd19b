import dayjs from 'dayjs';

import { progressOf } from '@/src/ranch/chute/roster';
import type { Working } from '@/src/ranch/chute/workings';
import type { Ranch } from '@/src/ranch/core';
import { dayOf, formatDay, formatNearDay, type Day } from '@/src/records/days';
import { dotted } from '@/src/records/text';

export function alreadyWorked(at: number, today: Day): string {
  const day = dayOf(at);
  return `Already worked ${day === today ? `at ${dayjs(at).format('h:mm')}` : `on ${formatDay(day, today)}`}`;
}

/** "Today · 37 of 84 worked". */
export function describeProgress(ranch: Ranch, working: Working): string {
  const { worked, total } = progressOf(ranch, working);
  return dotted(formatNearDay(working.date, ranch.today), ranch.loaded && `${worked} of ${total} worked`);
}
