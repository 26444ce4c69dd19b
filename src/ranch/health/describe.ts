import type { Saved } from '@/src/records/documents';
import type { Fields } from '@/src/records/kinds';
import { dotted } from '@/src/records/text';

import type { Ranch } from '../core';
import { doseText, ROUTE_WORDS } from './doses';
import { getEventName, getEventKind } from './eventTypes';
import { lacksWithdrawal } from './withdrawal';

/** "2 of 3". */
export function doseOfCourse(event: Pick<Fields<'events'>, 'doseNumber' | 'doseCount'>): string | undefined {
  return event.doseNumber && event.doseCount ? `${event.doseNumber} of ${event.doseCount}` : undefined;
}

/** An event's two lines in a history. Its date, cost and notes are the caller's to show. */
export function describeEvent(ranch: Ranch, event: Saved<'events'>): { title: string; detail: string } {
  const kind = getEventKind(event.type);
  const course = doseOfCourse(event);
  return {
    title: kind.title?.(event, ranch) || getEventName(event.type, ranch.animal(event.animalId)?.species),
    detail: dotted(
      ...(kind.details?.(event, ranch) ?? []),
      event.method,
      event.reason,
      event.product,
      doseText(ranch, event),
      event.route && event.route !== 'other' && ROUTE_WORDS[event.route],
      event.site,
      course && `Dose ${course}`,
      lacksWithdrawal(event) && 'Withdrawal not recorded',
    ),
  };
}
