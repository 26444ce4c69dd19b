import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { AnimalsField } from '@/app/shared/AnimalsField';
import { Notice, type Option } from '@/components';
import { batchOf } from '@/src/ranch/health/corrections';
import { getEventName, leftOutBecause } from '@/src/ranch/health/eventTypes';
import { callName, SPECIES_WORDS } from '@/src/ranch/herd/words';
import type { Id } from '@/src/records/ids';
import type { EventType } from '@/src/records/schemas/health';

import { groupCoveredBy } from './startingValues';
import { useEventSpecies } from './useEventSpecies';
import { usePreview } from './usePreview';
import type { FieldGroupProps } from './values';

/** The animals of a new event, or how far a correction reaches. */
export function WhoFields({ form, ranch, wholeGroupId }: FieldGroupProps & { wholeGroupId?: Id }): ReactNode {
  const type = useSelector(form.store, ({ values }) => values.type);
  const date = useSelector(form.store, ({ values }) => values.date);
  const correcting = useSelector(form.store, ({ values }) => values.context.correcting);
  const species = useEventSpecies({ form, ranch });
  const event = ranch.get('events', correcting?.id);
  const animal = ranch.animal(event?.animalId);
  const head = event ? batchOf(ranch, event).length : 0;
  if (animal && head > 1) {
    return (
      <form.Choice
        name="scope"
        label="Correct it for"
        hint="Only what you change here is changed."
        options={[
          { value: 'one', label: `Only ${callName(animal)}` },
          { value: 'batch', label: `All ${head} head` },
        ]}
      />
    );
  }

  function offerGroup(): void {
    const { values } = form.state;
    const groupId = values.type === 'bullOut' && groupCoveredBy(ranch, values.animalIds);
    if (groupId) form.setFieldValue('groupId', groupId);
  }

  const breedingOptions: Option<EventType>[] = [
    { value: 'breeding', label: 'AI or served' },
    { value: 'bullIn', label: getEventName('bullIn', species) },
    { value: 'bullOut', label: getEventName('bullOut', species) },
  ];
  const isForBulls = type === 'bullIn' || type === 'bullOut';
  return (
    <>
      {!correcting && breedingOptions.some(({ value }) => value === type) && (
        <form.Choice
          name="type"
          label="Kind of breeding"
          options={breedingOptions}
          hideLabel
          onChange={offerGroup}
        />
      )}
      <form.AppField name="animalIds">
        {() => (
          <AnimalsField
            {...{ ranch, date, wholeGroupId }}
            label={isForBulls ? `${SPECIES_WORDS[species].male}s` : undefined}
            only={isForBulls ? (bull) => !leftOutBecause(type, bull, ranch.today) : undefined}
            disabled={!!correcting}
            onChange={offerGroup}
          />
        )}
      </form.AppField>
      <LeftOut form={form} ranch={ranch} />
    </>
  );
}

function LeftOut(props: FieldGroupProps): ReactNode {
  const { leftOut } = usePreview(props);
  return leftOut ? <Notice title="Left out:" message={`${leftOut}.`} /> : null;
}
