import { useState, type ReactNode } from 'react';

import { Notice, SelectBox, useEntryField } from '@/components';
import type { Animal } from '@/src/ranch/herd/animal';
import { animalsOf } from '@/src/ranch/herd/checks';
import { hasSameIds } from '@/src/ranch/herd/datedSelection';
import { groupName } from '@/src/ranch/herd/groups';
import {
  findWholeGroupId,
  listEligibleMembers,
  resolveChoice,
  type GroupChoice,
  type SelectionScope,
} from '@/src/ranch/herd/groupSelections';
import { classWord, fullName, nameList } from '@/src/ranch/herd/words';
import { formatDay, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { dotted } from '@/src/records/text';

import { AnimalPicker, type PickerOptions } from './AnimalPicker';
import { useGroupChoices } from './useGroupChoices';

interface Props extends PickerOptions {
  /** The entry's date. A group that is added whole has its members of that date. */
  date: Day;
  /** The group that the form was opened for, whose members are the field's initial value. */
  wholeGroupId?: Id;
  label?: string;
  disabled?: boolean;
  onChange?(ids: Id[]): void;
}

/** Inside a `form.AppField` that holds a list of animals' ids. */
export function AnimalsField(props: Props): ReactNode {
  const { ranch, date, only, anyStatus, wholeGroupId, label = 'Animals', disabled, onChange } = props;
  const field = useEntryField<Id[]>(onChange);
  const [isOpen, setOpen] = useState(false);
  const scope = { ranch, date, only };
  const { choices, addChoice, selectAnimals } = useGroupChoices(scope, field, wholeGroupId);
  const animals = animalsOf(ranch, field.value);
  const isBackDated = date < ranch.today;
  return (
    <>
      <SelectBox
        {...{ label, disabled }}
        hint={isBackDated ? formatMembershipHint(scope, choices) : undefined}
        error={field.error}
        value={formatAnimals(scope, animals)}
        onPress={() => setOpen(true)}
      />
      {isBackDated && choices.length === 0 && (
        <PastMembersOffer
          {...{ scope, animals }}
          onAccept={(choice, ids) => {
            addChoice(choice);
            selectAnimals(ids);
          }}
        />
      )}
      {isOpen && (
        <AnimalPicker
          {...{ ranch, date, only, anyStatus }}
          title={label}
          several={animals.map(({ id }) => id)}
          onPick={selectAnimals}
          onPickGroup={addChoice}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function formatAnimals({ ranch, date }: SelectionScope, animals: readonly Animal[]): string | undefined {
  const [first] = animals;
  if (!first) return undefined;
  if (animals.length === 1) return dotted(fullName(first), classWord(first));
  const name = groupName(ranch, findWholeGroupId(ranch, animals, date));
  return dotted(name ?? nameList(animals, 3), `${animals.length} head`);
}

function formatMembershipHint(scope: SelectionScope, choices: readonly GroupChoice[]): string | undefined {
  const day = formatDay(scope.date, scope.ranch.today);
  const sentences = choices.map(({ groupId }) => {
    const name = groupName(scope.ranch, groupId);
    return listEligibleMembers(scope, groupId).length > 0
      ? `As ${name} stood on ${day}.`
      : `None on record in ${name} on ${day}, so these are today’s.`;
  });
  return [...new Set(sentences)].join(' ') || undefined;
}

interface OfferProps {
  scope: SelectionScope;
  animals: readonly Animal[];
  onAccept(choice: GroupChoice, ids: Id[]): void;
}

/** Individually selected animals are never replaced automatically, even when they make up a whole group. */
function PastMembersOffer({ scope, animals, onAccept }: OfferProps): ReactNode {
  const { ranch, date } = scope;
  const groupId = findWholeGroupId(ranch, animals, ranch.today);
  if (!groupId) return null;
  const selectedIds = animals.map(({ id }) => id);
  const memberIds = resolveChoice(scope, { groupId }).map(({ id }) => id);
  if (hasSameIds(selectedIds, memberIds)) return null;
  return (
    <Notice
      message={`${groupName(ranch, groupId)} has changed since ${formatDay(date, ranch.today)}.`}
      action={{
        label: `Use that day’s ${memberIds.length} head`,
        onPress: () => onAccept({ groupId }, memberIds),
      }}
    />
  );
}
