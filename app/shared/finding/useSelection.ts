import { useState } from 'react';

import type { Action } from '@/components';
import type { Animal } from '@/src/ranch/herd/animal';
import type { Id } from '@/src/records/ids';

export interface Selection {
  ids: ReadonlySet<Id>;
  set(animals: readonly Animal[], isSelected: boolean): void;
  clear(): void;
}

export function useSelection(first: readonly Id[] = []): Selection {
  const [ids, setIds] = useState<ReadonlySet<Id>>(() => new Set(first));
  const set: Selection['set'] = (animals, isSelected) =>
    setIds((before) => {
      const after = new Set(before);
      for (const { id } of animals) after[isSelected ? 'add' : 'delete'](id);
      return after;
    });
  return { ids, set, clear: () => setIds(new Set()) };
}

/** "Select all", which turns into its opposite once they all are. */
export function selectAllAction(selection: Selection, matches: readonly Animal[]): Action {
  const hasAll = matches.every(({ id }) => selection.ids.has(id));
  return { label: hasAll ? 'Select none' : 'Select all', onPress: () => selection.set(matches, !hasAll) };
}
