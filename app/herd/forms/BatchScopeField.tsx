import type { ReactNode } from 'react';

import { ChoiceChips, useEntryField } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { getEntryBatch } from '@/src/ranch/herd/entryBatch';
import { callName } from '@/src/ranch/herd/words';
import type { Id } from '@/src/records/ids';

export type BatchScope = 'one' | 'batch';

/** Use inside a `form.AppField` that holds a `BatchScope`. Renders nothing unless `eventId` is in a batch. */
export function BatchScopeField({ ranch, eventId }: { ranch: Ranch; eventId: Id | undefined }): ReactNode {
  const field = useEntryField<BatchScope>();
  const animal = ranch.animal(ranch.get('events', eventId)?.animalId);
  const headCount = getEntryBatch(ranch, eventId).length;
  if (!animal || headCount < 2) return null;
  return (
    <ChoiceChips
      {...field}
      label="Correct it for"
      options={[
        { value: 'one', label: `Only ${callName(animal)}` },
        { value: 'batch', label: `All ${headCount} head` },
      ]}
    />
  );
}
