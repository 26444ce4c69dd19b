import { useSelector } from '@tanstack/react-form';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { useNavigator, type ScreenProps } from '@/app/navigation/routes';
import { AnimalField } from '@/app/shared/AnimalField';
import { FormPage } from '@/app/shared/FormPage';
import { GroupField } from '@/app/shared/GroupField';
import { useRecordForm } from '@/app/shared/useRecordForm';
import { Notice, useFormValues, type EntryForm, type Option } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Plan, Ranch } from '@/src/ranch/core';
import { isFemale, type Animal } from '@/src/ranch/herd/animal';
import { canBeSire } from '@/src/ranch/herd/family';
import { eidHolder, suggestCalfTag, tagHolder } from '@/src/ranch/herd/identity';
import { usualColors } from '@/src/ranch/herd/usual';
import { callName, classWord, fullName } from '@/src/ranch/herd/words';
import type { Id } from '@/src/records/ids';

import { saveValues, startingValues, type AnimalValues } from './animalValues';
import { KindFields, ORIGINS, adjustSexForAge } from './KindFields';

const BIRTH_KNOWN: Option<AnimalValues['birthKnown']>[] = [
  { value: 'exact', label: 'Exact' },
  { value: 'estimated', label: 'Estimate' },
  { value: 'year', label: 'Year' },
  { value: 'unknown', label: 'Unknown' },
];

/** What "Save and add another" clears. The rest is taken to be shared. */
const OWN_VALUES = { tag: '', name: '', externalId: '', damId: '', notes: '' };

interface Part {
  ranch: Ranch;
  form: EntryForm<AnimalValues>;
  edited: Animal | undefined;
}

export function AnimalForm({ route: { params }, navigation }: ScreenProps<'AnimalForm'>): ReactNode {
  const ranch = useRanch();
  const edited = ranch.animal(params.id);
  const form = useRecordForm(() => startingValues(ranch, params));
  const tagInput = useRef<TextInput>(null);
  const purchased = useRef<Id[]>([]);
  const outsideAs = edited ? edited.record.status : 'reference';

  function notePurchase({ writes: [animal] }: Plan, { origin, isOutside }: AnimalValues): void {
    if (animal && !params.id && origin === 'purchased' && !isOutside) purchased.current.push(animal.id);
  }

  function leave(plan: Plan, values: AnimalValues): void {
    notePurchase(plan, values);
    if (ranch.role !== 'owner' || purchased.current.length === 0) navigation.goBack();
    else navigation.replace('TradeForm', { kind: 'purchase', animalIds: purchased.current });
  }

  function next(values: AnimalValues, plan: Plan): AnimalValues {
    notePurchase(plan, values);
    tagInput.current?.focus();
    return { ...values, ...OWN_VALUES };
  }

  function takeAfter(damId: Id): void {
    const dam = ranch.animal(damId);
    if (!dam || edited) return;
    form.setFieldValue('species', dam.species);
    form.setFieldValue('breed', (breed) => breed || (dam.record.breed ?? ''));
  }

  return (
    <FormPage
      form={form}
      title={edited ? `Edit ${callName(edited)}` : 'Add animal'}
      saveLabel={edited ? 'Save changes' : 'Save animal'}
      action={(now, values) => saveValues(now, values, params.id)}
      onSaved={leave}
      again={params.id ? undefined : { label: 'Save and add another', next }}
    >
      <form.Text
        name="tag"
        label="Tag"
        ref={tagInput}
        autoCapitalize="characters"
        hint={edited?.tag && 'Change it here only to fix a mistake. Retag keeps the old tag on record.'}
      />
      <HolderNotice ranch={ranch} form={form} edited={edited} />
      <form.Text name="name" label="Name" autoCapitalize="words" />
      <form.Text name="externalId" label="ID or EID" autoCapitalize="characters" />
      <KindFields ranch={ranch} form={form} />
      <OriginFields ranch={ranch} form={form} edited={edited} />
      <form.AppField name="damId">
        {() => (
          <AnimalField
            ranch={ranch}
            label="Dam"
            placeholder="Unknown"
            only={isFemale}
            clearable
            onChange={takeAfter}
          />
        )}
      </form.AppField>
      <form.AppField name="sireId">
        {() => (
          <AnimalField
            ranch={ranch}
            label="Sire"
            placeholder="Unknown"
            only={canBeSire}
            clearable
            anyStatus
          />
        )}
      </form.AppField>
      <form.AppField name="groupId">{() => <GroupField ranch={ranch} none="No group" />}</form.AppField>
      <form.Text name="color" label="Color and markings" suggestions={usualColors(ranch)} />
      <form.Text name="notes" label="Notes" multiline />
      {outsideAs && (
        <form.Switch
          name="isOutside"
          label={
            outsideAs === 'reference' ? 'For the pedigree only' : `Already ${outsideAs} when put on record`
          }
          hint={outsideAs === 'reference' ? 'An AI sire or an ancestor. It never counts as head.' : undefined}
        />
      )}
    </FormPage>
  );
}

/** Names and links the animal that has this tag or EID already, as soon as it is typed. */
function HolderNotice({ ranch, form, edited }: Part): ReactNode {
  const navigator = useNavigator();
  const { tag, externalId, damId, birthDate, isOutside } = useFormValues(form);
  const tagged = tagHolder(ranch, tag, edited?.id);
  const holder = tagged ?? eidHolder(ranch, externalId, edited?.id);
  if (!holder || isOutside || (edited && edited.status !== 'active')) return null;
  const calfTag = tagged?.id === damId && suggestCalfTag(ranch, holder, birthDate || ranch.today);
  const action = calfTag
    ? { label: `Use ${calfTag}`, onPress: () => form.setFieldValue('tag', calfTag) }
    : { label: `Open ${callName(holder)}`, onPress: () => navigator.push('Animal', { id: holder.id }) };
  return (
    <Notice
      icon="tag-outline"
      title={`${classWord(holder)} ${fullName(holder)}`}
      message={`has this ${tagged ? 'tag' : 'EID'}.`}
      action={action}
    />
  );
}

function OriginFields({ ranch, form, edited }: Part): ReactNode {
  const origin = useSelector(form.store, ({ values }) => values.origin);
  const birthKnown = useSelector(form.store, ({ values }) => values.birthKnown);
  return (
    <>
      <form.Choice name="birthKnown" label="Birth date" options={BIRTH_KNOWN} />
      {birthKnown === 'year' && <form.Number name="birthYear" label="Birth year" whole />}
      {(birthKnown === 'exact' || birthKnown === 'estimated') && (
        <form.Day
          name="birthDate"
          label="Born on"
          onChange={(day) =>
            !edited && form.setFieldValue('sex', (sex) => adjustSexForAge(sex, day, ranch.today))
          }
        />
      )}
      <form.Choice
        name="origin"
        label="Origin"
        options={ORIGINS}
        onChange={() => !edited && form.setFieldValue('arrivalDate', (day) => day || ranch.today)}
      />
      {origin === 'purchased' && (
        <form.Day name="arrivalDate" label="Arrived on" look="box" placeholder="Unknown" clearable />
      )}
    </>
  );
}
