import { useState, type ReactNode } from 'react';

import { TextLink } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { reassignEvent } from '@/src/ranch/health/reassignEvent';
import type { Saved } from '@/src/records/documents';

import { AnimalPicker } from '../shared/AnimalPicker';
import { useSave } from '../shared/useSave';

export function ReassignEventLink({ ranch, event }: { ranch: Ranch; event: Saved<'events'> }): ReactNode {
  const save = useSave();
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <TextLink icon="swap-horizontal" label="Wrong animal?" onPress={() => setPicking(true)} />
      {isPicking && (
        <AnimalPicker
          ranch={ranch}
          title="Move this entry to"
          only={({ ids }) => !ids.includes(event.animalId)}
          onPick={([animalId]) => void save((current) => reassignEvent(current, { id: event.id, animalId }))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
