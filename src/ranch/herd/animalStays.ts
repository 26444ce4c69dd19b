import type { Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';

import { groupBy, inOrder, type Ranch } from '../core';
import { groupOn, statusOn, type Animal } from './animal';

/** A continuous period that one animal spent in one field. */
export interface AnimalStay {
  field: Saved<'fields'>;
  inDate: Day;
  /** Undefined while the animal is still there. */
  outDate?: Day;
}

/** Joins the animal's group and status history with its groups' rotations. Newest first. */
export function getAnimalStays(ranch: Ranch, animal: Animal): AnimalStay[] {
  const { enteredOn, groupShifts, statusShifts } = animal;
  const groupIds = new Set([animal.groupId, ...groupShifts.map(({ from }) => from)]);
  const rotations = [...groupIds].flatMap((id) =>
    id ? inOrder(ranch.where('rotations', 'groupId', id)) : [],
  );
  const rotationsByDate = groupBy(rotations, ({ date }) => date);
  const changeDates = new Set([...rotations, ...groupShifts, ...statusShifts].map(({ date }) => date));
  if (enteredOn) changeDates.add(enteredOn);

  const fieldIdByGroup = new Map<Id | undefined, Id | undefined>();
  const stays: AnimalStay[] = [];
  let openStay: AnimalStay | undefined;
  for (const date of [...changeDates].sort()) {
    for (const { groupId, fieldId } of rotationsByDate.get(date) ?? []) fieldIdByGroup.set(groupId, fieldId);
    const isActive = statusOn(animal, date) === 'active';
    const field = isActive ? ranch.get('fields', fieldIdByGroup.get(groupOn(animal, date))) : undefined;
    if (field === openStay?.field) continue;
    if (openStay) openStay.outDate = date;
    openStay = field && { field, inDate: date };
    if (openStay) stays.push(openStay);
  }
  return stays.reverse();
}
