import { formatDay } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import { capitalized, counted, dotted } from '@/src/records/text';

import { workingOf } from '../chute/workings';
import { memberName, type Ranch } from '../core';
import { groupName } from '../herd/groups';
import { weightWith } from './corrections';
import { doseOfCourse } from './describe';
import { doseText, isExpired, ROUTE_WORDS } from './doses';
import { birthDue, fieldsOf, nameOf, type OwnField } from './eventTypes';
import { openFollowUps } from './followUps';
import { clearDay, lacksWithdrawal } from './withdrawal';

type Event = Saved<'events'>;

export interface Fact {
  label: string;
  value: string;
  alert?: boolean;
}

function fact(label: string, value: string | false | undefined, alert?: boolean): Fact[] {
  return value ? [{ label, value, alert }] : [];
}

function ownValue(ranch: Ranch, event: Event, { name }: OwnField): string | undefined {
  const value = event[name];
  if (value === undefined) return undefined;
  if (typeof value === 'number')
    return ranch.measures[name === 'temperatureC' ? 'temperature' : 'number'].format(value);
  if (name === 'sireId') return nameOf(ranch, value);
  if (name === 'groupId') return groupName(ranch, value);
  return name === 'result' ? capitalized(value) : value;
}

function withdrawalFact({ today }: Ranch, label: string, event: Partial<Event>): Fact[] {
  if (lacksWithdrawal(event)) return fact(label, 'Not recorded', true);
  const clearOn = clearDay(event);
  if (!clearOn || !event.withdrawalDays) return fact(label, event.withdrawalDays === 0 && 'None');
  return fact(
    label,
    `${counted(event.withdrawalDays, 'day')}, clear ${formatDay(clearOn, today)}`,
    clearOn > today,
  );
}

/** Everything that an event records but its notes, line by line. */
export function eventFacts(ranch: Ranch, event: Event): Fact[] {
  const { weight, money } = ranch.measures;
  const { date, dueDate, lotExpiry, estimateKg, cost, correctedBy } = event;
  const animal = ranch.animal(event.animalId);
  const birth = animal && birthDue(animal.species, event);
  const weaned = weightWith(ranch, event);
  const isOpen = !!animal && openFollowUps(ranch, animal).some(({ id }) => id === event.id);
  return [
    fact('Date', formatDay(date)),
    fact('Follow-up', event.type === 'dismissal' && event.subject),
    fact('Product', event.product),
    fact(
      'Dose',
      dotted(doseText(ranch, event), event.route && ROUTE_WORDS[event.route], doseOfCourse(event)),
    ),
    fact('Estimated weight', !!estimateKg && weight.format(estimateKg)),
    fact('Weaning weight', weaned && weight.format(weaned.weightKg)),
    ...fieldsOf(event.type, true).map((field) => fact(field.label, ownValue(ranch, event, field))),
    fact(event.type === 'bullIn' ? 'First births' : 'Due date', birth && formatDay(birth)),
    fact('Lot', event.lot),
    fact(
      isExpired(event, date) ? 'Lot had expired' : 'Lot expires',
      lotExpiry && formatDay(lotExpiry),
      isExpired(event, date),
    ),
    withdrawalFact(ranch, 'Withdrawal', event),
    event.rival
      ? withdrawalFact(ranch, `In ${memberName(ranch, event.createdBy)}'s version`, event.rival)
      : [],
    fact('Follow-up', dueDate && dotted(formatDay(dueDate, ranch.today), !isOpen && 'no longer due')),
    fact('Cost', cost !== undefined && money.format(cost)),
    fact('Working', event.workingId && workingOf(ranch, event.workingId)?.name),
    fact('Logged by', memberName(ranch, event.createdBy)),
    fact('Corrected by', correctedBy && memberName(ranch, correctedBy)),
  ].flat();
}
