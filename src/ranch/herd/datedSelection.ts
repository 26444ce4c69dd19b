import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import { resolveChoice, type GroupChoice, type SelectionScope } from './groupSelections';

/** The animals that the user added to or removed from the chosen groups, when last resolved for `date`. */
interface SelectionEdits {
  date: Day;
  addedIds: readonly Id[];
  removedIds: readonly Id[];
}

interface DatedSelection {
  animalIds: Id[];
  edits: SelectionEdits;
}

export function createEmptyEdits(date: Day): SelectionEdits {
  return { date, addedIds: [], removedIds: [] };
}

function listMemberIds(scope: SelectionScope, choices: readonly GroupChoice[]): Id[] {
  return choices.flatMap((choice) => resolveChoice(scope, choice)).map(({ id }) => id);
}

/** Drops each group of which the user deselected most members: those left are individual picks. */
export function listRemainingChoices(
  scope: SelectionScope,
  choices: readonly GroupChoice[],
  animalIds: readonly Id[],
): GroupChoice[] {
  const selectedIds = new Set(animalIds);
  return choices.filter((choice) => {
    const members = resolveChoice(scope, choice);
    return members.filter(({ id }) => selectedIds.has(id)).length >= members.length / 2;
  });
}

/** Replaces the members of `choices` with those of the scope's date, and preserves the user's edits. */
export function changeSelectionDate(
  scope: SelectionScope,
  choices: readonly GroupChoice[],
  { animalIds, edits }: DatedSelection,
): DatedSelection {
  const previousMemberIds = new Set(listMemberIds({ ...scope, date: edits.date }, choices));
  const selectedIds = new Set(animalIds);
  const addedIds = animalIds.filter((id) => !previousMemberIds.has(id) || edits.addedIds.includes(id));
  const removedIds = new Set(
    [...previousMemberIds, ...edits.removedIds].filter((id) => !selectedIds.has(id)),
  );
  const memberIds = listMemberIds(scope, choices).filter((id) => !removedIds.has(id));
  return {
    animalIds: [...new Set([...addedIds, ...memberIds])],
    edits: { date: scope.date, addedIds, removedIds: [...removedIds] },
  };
}

export function hasSameIds(ids: readonly Id[], otherIds: readonly Id[]): boolean {
  const idSet = new Set(ids);
  return ids.length === otherIds.length && otherIds.every((id) => idSet.has(id));
}
