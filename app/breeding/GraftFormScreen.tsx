import type { ReactNode } from 'react';

import { useRanch } from '@/src/hooks/useRanch';
import { canBeGrafted, graftCalf } from '@/src/ranch/breeding/graft';
import { isFemale } from '@/src/ranch/herd/animal';
import { nursingDam } from '@/src/ranch/herd/family';

import type { ScreenProps } from '../navigation/routes';
import { AnimalField } from '../shared/AnimalField';
import { FormPage } from '../shared/FormPage';
import { createRecordDeletion } from '../shared/recordDeletion';
import { useRecordForm } from '../shared/useRecordForm';

export function GraftFormScreen({ route: { params } }: ScreenProps<'GraftForm'>): ReactNode {
  const ranch = useRanch();
  const { id } = params;
  const form = useRecordForm(() => {
    const graft = ranch.get('events', id);
    return {
      calfId: graft?.animalId ?? params.calfId ?? '',
      fosterDamId: graft?.fosterDamId ?? '',
      date: graft?.date ?? ranch.today,
      notes: graft?.notes ?? '',
    };
  });
  return (
    <FormPage
      form={form}
      title="Graft"
      saveLabel="Save graft"
      action={(current, values) => graftCalf(current, { ...values, id })}
      deletion={createRecordDeletion('events', id, 'Graft', 'Delete this graft')}
    >
      <form.AppField name="calfId">
        {() => (
          <AnimalField ranch={ranch} disabled={!!id} only={(animal) => canBeGrafted(animal, ranch.today)} />
        )}
      </form.AppField>
      <form.AppField name="fosterDamId">
        {() => (
          <AnimalField
            ranch={ranch}
            label="Foster dam"
            hint="It joins her group, and keeps its birth dam on record."
            only={(animal) => isFemale(animal) && !nursingDam(ranch, animal)}
          />
        )}
      </form.AppField>
      <form.Day name="date" label="Date" />
      <form.Text name="notes" label="Notes" multiline />
    </FormPage>
  );
}
