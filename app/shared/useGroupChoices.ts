import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  changeSelectionDate,
  createEmptyEdits,
  hasSameIds,
  listRemainingChoices,
} from '@/src/ranch/herd/datedSelection';
import type { GroupChoice, SelectionScope } from '@/src/ranch/herd/groupSelections';
import type { Id } from '@/src/records/ids';

interface GroupChoices {
  choices: readonly GroupChoice[];
  addChoice(choice: GroupChoice): void;
  selectAnimals(animalIds: Id[]): void;
}

/** Tracks the groups that were added whole to `field`, and updates their members when the date changes. */
export function useGroupChoices(
  scope: SelectionScope,
  field: { value: Id[]; onChange(ids: Id[]): void },
  initialGroupId: Id | undefined,
): GroupChoices {
  const [choices, setChoices] = useState<GroupChoice[]>(initialGroupId ? [{ groupId: initialGroupId }] : []);
  const editsRef = useRef(createEmptyEdits(scope.date));

  const handleDateChange = useEffectEvent(() => {
    if (choices.length === 0 || scope.date === editsRef.current.date) return;
    const { animalIds, edits } = changeSelectionDate(scope, choices, {
      animalIds: field.value,
      edits: editsRef.current,
    });
    editsRef.current = edits;
    if (!hasSameIds(field.value, animalIds)) field.onChange(animalIds);
  });
  useEffect(() => handleDateChange(), [scope.date]);

  function addChoice(choice: GroupChoice): void {
    editsRef.current = createEmptyEdits(scope.date);
    setChoices((current) => [...current, choice]);
  }

  function selectAnimals(animalIds: Id[]): void {
    setChoices((current) => listRemainingChoices(scope, current, animalIds));
    field.onChange(animalIds);
  }

  return { choices, addChoice, selectAnimals };
}
