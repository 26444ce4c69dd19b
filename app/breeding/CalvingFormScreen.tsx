import { useRef, type ReactNode } from 'react';

import { Inline, Notice, SectionHeading, TextLink, useFormValues } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { possibleSires } from '@/src/ranch/breeding/likelySire';
import { pregnancyOf } from '@/src/ranch/breeding/pregnancy';
import { MOST_YOUNG, recordCalving } from '@/src/ranch/breeding/recordCalving';
import { BIRTHING_WORDS, describePregnancy } from '@/src/ranch/breeding/words';
import type { Ranch } from '@/src/ranch/core';
import { isFemale } from '@/src/ranch/herd/animal';
import { canBeSire, nursingDam } from '@/src/ranch/herd/family';
import { nameList } from '@/src/ranch/herd/words';
import type { Id } from '@/src/records/ids';

import type { ScreenProps } from '../navigation/routes';
import { AnimalField } from '../shared/AnimalField';
import { FormPage } from '../shared/FormPage';
import { GroupField } from '../shared/GroupField';
import { useRecordForm } from '../shared/useRecordForm';
import { BirthCorrection } from './BirthCorrection';
import {
  calvingInput,
  EASE_OPTIONS,
  startingCalving,
  withAnotherNewborn,
  withOffers,
  type CalvingValues,
} from './calvingValues';
import { NewbornFields } from './NewbornFields';

/** With `id`, corrects that birth or loss. */
export function CalvingFormScreen({ route: { params } }: ScreenProps<'CalvingForm'>): ReactNode {
  const ranch = useRanch();
  return params.id ? (
    <BirthCorrection ranch={ranch} id={params.id} />
  ) : (
    <CalvingForm ranch={ranch} damId={params.damId} />
  );
}

function CalvingForm({ ranch, damId }: { ranch: Ranch; damId: Id | undefined }): ReactNode {
  const form = useRecordForm(() => startingCalving(ranch, damId));
  const values = useFormValues(form);
  const offeredFor = useRef(values);
  const { calves, date } = values;
  const dam = ranch.animal(values.damId);
  const birthing = BIRTHING_WORDS[dam?.species ?? 'other'];
  const pregnancy = dam && pregnancyOf(ranch, dam);
  const sires = dam ? possibleSires(ranch, dam, date) : [];
  const isAbortion = calves[0]?.fate === 'abortion';

  function offerAgain(): void {
    const edited = form.state.values;
    const next = withOffers(ranch, { ...offeredFor.current, calves: edited.calves }, edited);
    for (const name of ['calves', 'sireId', 'breed', 'groupId'] as const)
      form.setFieldValue(name, next[name]);
    offeredFor.current = next;
  }

  function resetForNextDam(saved: CalvingValues): CalvingValues {
    offeredFor.current = { ...startingCalving(ranch), date: saved.date };
    return offeredFor.current;
  }

  return (
    <FormPage
      form={form}
      title={birthing}
      saveLabel={`Save ${isAbortion ? 'abortion' : birthing.toLowerCase()}`}
      action={(current, entered) => recordCalving(current, calvingInput(current, entered))}
      again={damId ? undefined : { label: 'Save and add another', next: resetForNextDam }}
    >
      <form.AppField name="damId">
        {() => (
          <AnimalField
            ranch={ranch}
            label="Dam"
            only={(animal) => isFemale(animal) && !nursingDam(ranch, animal)}
            hint={pregnancy && describePregnancy(pregnancy, ranch.today)}
            onChange={offerAgain}
          />
        )}
      </form.AppField>
      <form.Day name="date" label="Date" onChange={offerAgain} />
      {calves.map((_, index) => (
        <NewbornFields key={`${index} of ${calves.length}`} {...{ ranch, form, calves, dam, index }} />
      ))}
      {isAbortion ? (
        <Notice message="This ends her pregnancy. It is kept in her record, and is not counted as a birth." />
      ) : (
        <>
          {calves.length < MOST_YOUNG && (
            <TextLink
              icon="plus"
              label={calves.length === 1 && dam?.species !== 'pig' ? 'Add a twin' : 'Add another'}
              onPress={() => form.setFieldValue('calves', withAnotherNewborn(ranch, values))}
            />
          )}
          <form.Choice name="ease" label="Ease" options={EASE_OPTIONS} clearable />
          <SectionHeading title="From the dam" />
          <form.AppField name="sireId">
            {() => (
              <AnimalField
                ranch={ranch}
                label="Sire"
                placeholder="Not known"
                hint={sires.length > 1 ? `She ran with ${nameList(sires)}.` : undefined}
                only={(animal) => canBeSire(animal) && (!dam || animal.species === dam.species)}
                anyStatus
                clearable
                onChange={offerAgain}
              />
            )}
          </form.AppField>
          <Inline>
            <form.Text name="breed" label="Breed" />
            <form.AppField name="groupId">{() => <GroupField ranch={ranch} none="No group" />}</form.AppField>
          </Inline>
        </>
      )}
      <form.Text name="notes" label="Notes" multiline />
    </FormPage>
  );
}
