import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import { animalsIn, eventsIn } from '@/src/ranch/health/corrections';
import { partitionByEligibility } from '@/src/ranch/health/eventChecks';
import { EVENT_KINDS, getEventName } from '@/src/ranch/health/eventTypes';
import { expectsRepeat, followUpName } from '@/src/ranch/health/followUps';
import { animalsOf } from '@/src/ranch/herd/checks';
import { headLabel } from '@/src/ranch/herd/words';

import type { Routes, ScreenProps } from '../navigation/routes';
import { FormPage } from '../shared/FormPage';
import { useRecordForm } from '../shared/useRecordForm';
import { CostAndFollowUp } from './eventForm/CostAndFollowUp';
import { DoseFields } from './eventForm/DoseFields';
import { OwnFields } from './eventForm/OwnFields';
import { Patient } from './eventForm/Patient';
import { fillFromProduct, ProductField } from './eventForm/ProductField';
import { Results } from './eventForm/Results';
import { startingValues } from './eventForm/startingValues';
import { TypeChooser } from './eventForm/TypeChooser';
import { useEventSpecies } from './eventForm/useEventSpecies';
import { givesDose, saveEvent, type EventValues, type FieldGroupProps } from './eventForm/values';
import { WeaningWeights } from './eventForm/WeightFields';
import { WhoFields } from './eventForm/WhoFields';

export function EventFormScreen({ route: { params }, navigation }: ScreenProps<'EventForm'>): ReactNode {
  const ranch = useRanch();
  if (params.type || params.id) return <EventForm ranch={ranch} params={params} />;
  return (
    <TypeChooser
      ranch={ranch}
      animals={animalsOf(ranch, params.animalIds ?? [])}
      onChoose={(type) => navigation.setParams({ type })}
    />
  );
}

function saveLabel(ranch: Ranch, { type, date, animalIds, scope, context }: EventValues): string {
  const id = context.correcting?.id;
  const animals = id
    ? animalsIn(ranch, eventsIn(ranch, { id, wholeBatch: scope === 'batch' }))
    : partitionByEligibility(ranch, animalsOf(ranch, animalIds), { type, date }).animals;
  return animals.length > 0 ? `Save for ${headLabel(animals)}` : 'Save';
}

function EventForm({ ranch, params }: { ranch: Ranch; params: Routes['EventForm'] }): ReactNode {
  const form = useRecordForm(() => startingValues(ranch, params));
  const type = useSelector(form.store, ({ values }) => values.type);
  const hasDose = useSelector(form.store, ({ values }) => givesDose(values));
  const { fields = [] } = EVENT_KINDS[type];
  const group = { form, ranch };
  const name = getEventName(type, useEventSpecies(group));
  return (
    <FormPage
      form={form}
      title={params.id ? `Edit ${name.toLowerCase()}` : name}
      saveLabel={(values) => saveLabel(ranch, values)}
      action={saveEvent}
    >
      <WhoFields {...group} wholeGroupId={params.wholeGroupId} />
      {type === 'treatment' && !params.id && <Patient {...group} />}
      {type === 'treatment' && <RecheckOnly {...group} />}
      <form.Day name="date" label="Date" />
      {type === 'weaning' && <WeaningWeights {...group} />}
      <OwnFields {...group} fields={fields} />
      <ProductField {...group} />
      {hasDose && <DoseFields {...group} />}
      <CostAndFollowUp {...group} />
      <form.Text name="notes" label="Notes" multiline />
      <Results {...group} />
    </FormPage>
  );
}

/** A recheck that needed no drug must not be logged as a dose, which would hold the animal. */
function RecheckOnly({ form, ranch }: FieldGroupProps): ReactNode {
  const dueId = useSelector(form.store, ({ values }) => values.context.followUpIds?.[0]);
  const due = ranch.get('events', dueId);
  if (!due || expectsRepeat(due)) return null;
  const onPress = (): void => {
    fillFromProduct(form, ranch);
    form.setFieldValue('type', 'other');
    form.setFieldValue('subject', followUpName(due));
  };
  return <Notice message="Nothing given this time?" action={{ label: 'Log only a check', onPress }} />;
}
