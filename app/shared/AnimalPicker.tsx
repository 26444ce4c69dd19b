import { useMemo, useState, type ReactNode } from 'react';

import { ActionButton, Sheet, TextLink, useFeedback } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import type { GroupChoice } from '@/src/ranch/herd/groupSelections';
import { ACTIVE_ANIMALS, EVERY_ANIMAL } from '@/src/ranch/herd/listing';
import { fullName } from '@/src/ranch/herd/words';
import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import { AnimalLine } from './AnimalLine';
import { AnimalList } from './finding/AnimalList';
import { AnimalSearchBox } from './finding/AnimalSearchBox';
import { FilterChips } from './finding/FilterChips';
import { MatchCount } from './finding/MatchCount';
import { NoMatch } from './finding/NoMatch';
import { useAddedAnimals } from './finding/useAddedAnimals';
import { useListing } from './finding/useListing';
import { selectAllAction, useSelection } from './finding/useSelection';
import { WholeGroups } from './WholeGroups';

export interface PickerOptions {
  ranch: Ranch;
  /** Which animals can be chosen at all. */
  only?(animal: Animal): boolean;
  /** Opens on animals of any status. Otherwise those that have left are behind the Status filter. */
  anyStatus?: boolean;
}

interface Props extends PickerOptions {
  title: string;
  /** Those chosen already, in a picker of several. Without it, the first tap chooses. */
  several?: readonly Id[];
  /** A whole group is added with its members of this date. Defaults to today. */
  date?: Day;
  onPick(ids: Id[]): void;
  /** Called before `onPick` when a whole group is added. */
  onPickGroup?(choice: GroupChoice): void;
  onClose(): void;
}

/** A single-choice picker with more rows than this opens with its search box focused. */
const MAX_BROWSABLE_ROWS = 12;

/** The sheet for choosing animals. Mount it to open it. */
export function AnimalPicker(props: Props): ReactNode {
  const { ranch, only, anyStatus, title, several, date, onPick, onPickGroup, onClose } = props;
  const { toast } = useFeedback();
  const watchAddedAnimals = useAddedAnimals();
  const selection = useSelection(several);
  const candidates = useMemo(() => chosenFirst(ranch.animals(), several, only), [ranch, several, only]);
  const hasPast = anyStatus || several?.some((id) => ranch.animal(id)?.status !== 'active');
  const [filter, setFilter] = useState(hasPast ? EVERY_ANIMAL : ACTIVE_ANIMALS);
  const listing = useListing(ranch, candidates, filter, setFilter);
  const { matches, query } = listing;
  const count = selection.ids.size;

  function finish(ids: Id[]): void {
    onClose();
    onPick(ids);
  }
  const close = several ? (): void => finish([...selection.ids]) : onClose;

  function closeAndPickAdded(): void {
    close();
    watchAddedAnimals((added) => {
      const addedIds = (only ? added.filter(only) : added).map(({ id }) => id);
      if (several) onPick([...selection.ids, ...addedIds]);
      else if (addedIds.length === 1) onPick(addedIds);
    });
  }

  function choose(animal: Animal, isChosen: boolean): void {
    if (isChosen && only && !only(animal)) toast({ message: `${fullName(animal)} can’t be chosen here.` });
    else if (several) selection.set([animal], isChosen);
    else finish([animal.id]);
  }

  return (
    <Sheet
      visible
      tall
      title={title}
      onClose={close}
      footer={several && <ActionButton label={count > 0 ? `Use ${count} head` : 'Done'} onPress={close} />}
    >
      <AnimalSearchBox
        autoFocus={!several && listing.total > MAX_BROWSABLE_ROWS}
        onQuery={listing.setQuery}
        onScan={(animal) => choose(animal, true)}
      />
      <FilterChips ranch={ranch} filter={filter} onChange={setFilter} />
      <MatchCount ranch={ranch} listing={listing}>
        {several && matches.length > 0 && <TextLink {...selectAllAction(selection, matches)} />}
      </MatchCount>
      <AnimalList
        view={listing.view}
        data={matches}
        ListHeaderComponent={
          several && !query ? (
            <WholeGroups
              {...{ ranch, only, filter }}
              date={date ?? ranch.today}
              onPick={({ choice, animals }) => {
                onPickGroup?.(choice);
                finish([...new Set([...selection.ids, ...animals.map(({ id }) => id)])]);
              }}
            />
          ) : undefined
        }
        renderItem={({ item }) => (
          <AnimalLine
            ranch={ranch}
            animal={item}
            query={query}
            selected={several && selection.ids.has(item.id)}
            onPress={() => choose(item, !selection.ids.has(item.id))}
          />
        )}
        ListEmptyComponent={<NoMatch ranch={ranch} query={query} beforeAdding={closeAndPickAdded} />}
      />
    </Sheet>
  );
}

function chosenFirst(
  animals: readonly Animal[],
  ids: readonly Id[] = [],
  only?: Props['only'],
): readonly Animal[] {
  if (ids.length === 0) return only ? animals.filter(only) : animals;
  const chosen = new Set(ids);
  return [
    ...animals.filter(({ id }) => chosen.has(id)),
    ...animals.filter((animal) => !chosen.has(animal.id) && (!only || only(animal))),
  ];
}
