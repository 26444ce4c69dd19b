import type { ReactNode } from 'react';

import { FieldFrame, TextBox, useEntryField } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import { needingNewTags, type NewTags } from '@/src/ranch/herd/retag';
import { fullName } from '@/src/ranch/herd/words';

/** Inside `form.AppField name="newTags"`: a box for each returning animal whose tag has been taken. */
export function NewTagsField({
  ranch,
  returning,
}: {
  ranch: Ranch;
  returning: readonly Animal[];
}): ReactNode {
  const { value, onChange, error } = useEntryField<NewTags>();
  const animals = needingNewTags(ranch, returning);
  if (animals.length === 0) return null;
  return (
    <FieldFrame error={error} hint="The old tag is on another animal now.">
      {animals.map((animal) => (
        <TextBox
          key={animal.id}
          label={`New tag for ${fullName(animal)}`}
          autoCapitalize="characters"
          value={value[animal.id] ?? ''}
          onChange={(tag) => onChange({ ...value, [animal.id]: tag })}
        />
      ))}
    </FieldFrame>
  );
}
