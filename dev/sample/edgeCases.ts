import { propose, remove } from '@/src/ranch/core';
import { retagAnimal } from '@/src/ranch/herd/retag';

import type { Draft } from './draft';

/** As long as `LIMITS.tagLength` allows. */
export const LONGEST_TAG = '0840-MW-2024-0012345';

/** Adds what the demo ranch lacks: duplicate tags, a reused tag, a dispute, and the longest tag with a long name. */
export function addEdgeCases(draft: Draft): Draft {
  for (const tag of ['D1', 'D1', 'D2', 'D2', 'D3', 'D3']) draft.addAnimal(tag);

  const animalId = draft.addAnimal('R1', {
    name: 'Whitestone Widespread Miss Blackcap 4412',
    breed: 'Red Angus × Simmental',
  });
  draft.run(retagAnimal, { animalId, date: draft.today, tag: LONGEST_TAG });

  // A deleted group that an animal still refers to is a dispute.
  const group = draft.add('groups', { name: 'Sick pen' });
  draft.addAnimal('R1', { groupId: group.id });
  draft.save(propose(draft.ranch, { label: 'Group deleted', writes: [remove('groups', group)] }));
  return draft;
}
