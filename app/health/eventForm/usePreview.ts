import { useDeferredValue } from 'react';

import { useFormValues } from '@/components';
import { memoOn, type Ranch } from '@/src/ranch/core';
import { animalsIn, correctedEvents } from '@/src/ranch/health/corrections';
import { partitionByEligibility, type EligibilityPartition } from '@/src/ranch/health/eventChecks';
import { birthDue } from '@/src/ranch/health/eventTypes';
import { eventsFor, type EventInput } from '@/src/ranch/health/logEvent';
import { animalsOf } from '@/src/ranch/herd/checks';
import { formatDay } from '@/src/records/days';
import type { Fields } from '@/src/records/kinds';
import { LIMITS } from '@/src/records/limits';

import { readCorrection, readEvent, type EventValues, type FieldGroupProps } from './values';

/** What saving would write. */
export interface Preview extends EligibilityPartition {
  input: EventInput;
  events: readonly Fields<'events'>[];
  isCorrection: boolean;
}

function previewOf(ranch: Ranch, values: EventValues): Preview {
  const input = readEvent(ranch, values);
  const correction = readCorrection(ranch, values);
  if (correction) {
    const events = correctedEvents(ranch, correction).map(({ fields }) => fields);
    return { input, events, animals: animalsIn(ranch, events), leftOut: undefined, isCorrection: true };
  }
  const { animals, leftOut } = partitionByEligibility(ranch, animalsOf(ranch, input.animalIds), input);
  const events = animals.length > LIMITS.bulk ? [] : eventsFor(ranch, animals, input);
  return { input, events, animals, leftOut, isCorrection: false };
}

const previews = memoOn((ranch: Ranch) => memoOn((values: EventValues) => previewOf(ranch, values)));

/** Worked out once for all the groups that show it, and after the key has been echoed. */
export function usePreview({ form, ranch }: FieldGroupProps): Preview {
  return previews(ranch)(useDeferredValue(useFormValues(form)));
}

/** The value that every animal's event has, if they agree. */
export function sharedBy<Name extends keyof Fields<'events'>>(
  { events }: Preview,
  name: Name,
): Fields<'events'>[Name] | undefined {
  const value = events[0]?.[name];
  return events.every((event) => event[name] === value) ? value : undefined;
}

/** "Mar 27". Animals of different species are due on different days. */
export function birthsDue({ today }: Ranch, { animals, input }: Preview): string {
  return [...new Set(animals.map(({ species }) => species))]
    .flatMap((species) => birthDue(species, input) ?? [])
    .map((day) => formatDay(day, today))
    .join(' or ');
}
