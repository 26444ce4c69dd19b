import type { Routes } from '@/app/navigation/routes';
import { turnoutsByGroup } from '@/src/ranch/breeding/exposure';
import type { Ranch } from '@/src/ranch/core';
import { weightWith } from '@/src/ranch/health/corrections';
import { doseCost } from '@/src/ranch/health/doses';
import { repeatDay } from '@/src/ranch/health/followUps';
import type { EventInput } from '@/src/ranch/health/logEvent';
import { followUpDetails } from '@/src/ranch/health/reminders';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';

import { chosenProductValues, readEvent, type EventValues } from './values';

function valuesOf(ranch: Ranch, input: EventInput): EventValues {
  const { number, temperature, weight } = ranch.measures;
  const { type, date, result, followUpIds } = input;
  const { subject = '', method = '', site = '', givenBy = '', sireId = '', groupId = '', notes = '' } = input;
  return {
    ...chosenProductValues(ranch, input),
    ...{ type, date, subject, method, site, givenBy, sireId, groupId, notes },
    animalIds: [...input.animalIds],
    result: result === 'open' || result === 'bred' ? result : '',
    daysBred: number.typed(input.daysBred),
    temperatureC: temperature.typed(input.temperatureC),
    weightKg: weight.typed(input.weightKg),
    weights: {},
    cost: null,
    dueDate: null,
    scope: 'one',
    context: { followUpIds },
  };
}

function correctionValues(
  ranch: Ranch,
  event: Saved<'events'>,
  wholeBatch: boolean | undefined,
): EventValues {
  const listCost = doseCost(event.dose, ranch.get('products', event.productId)?.unitPrice);
  const values: EventValues = {
    ...valuesOf(ranch, {
      ...event,
      animalIds: [event.animalId],
      weightKg: weightWith(ranch, event)?.weightKg,
    }),
    cost: event.cost === listCost ? null : ranch.measures.money.typed(event.cost),
    dueDate: event.dueDate === repeatDay(event) ? null : (event.dueDate ?? ''),
    scope: wholeBatch ? 'batch' : 'one',
    context: {},
  };
  return { ...values, context: { correcting: { id: event.id, before: readEvent(ranch, values) } } };
}

/** The group that any of these bulls is in with now. */
export function groupCoveredBy(ranch: Ranch, bullIds: readonly Id[]): Id | undefined {
  return [...turnoutsByGroup(ranch).values()].flat().find(({ bull, to }) => !to && bullIds.includes(bull.id))
    ?.groupId;
}

export function startingValues(ranch: Ranch, params: Routes['EventForm']): EventValues {
  const { id, wholeBatch, type = 'other', animalIds = [], followUpIds, result } = params;
  const event = ranch.get('events', id);
  if (event) return correctionValues(ranch, event, wholeBatch);
  return valuesOf(ranch, {
    ...{ type, animalIds, followUpIds, result },
    date: ranch.today,
    groupId: type === 'bullOut' ? groupCoveredBy(ranch, animalIds) : undefined,
    ...followUpDetails(ranch, followUpIds ?? []),
  });
}
