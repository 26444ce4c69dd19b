import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormPage } from '@/app/shared/FormPage';
import { NewTagsField } from '@/app/shared/NewTagsField';
import { useRecordForm } from '@/app/shared/useRecordForm';
import { Text } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { deleteEntries, returningWithout, type NewTags } from '@/src/ranch/herd/retag';

/** Asks for a new tag, when deleting an entry would bring back one that another animal wears now. */
export function ReturnForm({ route: { params } }: ScreenProps<'ReturnForm'>): ReactNode {
  const ranch = useRanch();
  const form = useRecordForm<{ newTags: NewTags }>(() => ({ newTags: {} }));
  return (
    <FormPage
      form={form}
      title="Its tag is taken"
      saveLabel="Retag and delete the entry"
      action={(now, { newTags }) => deleteEntries(now, { ids: params.eventIds, newTags })}
    >
      <Text tone="muted">Without this entry, two active animals would have the same tag.</Text>
      <form.AppField name="newTags">
        {() => <NewTagsField ranch={ranch} returning={returningWithout(ranch, params.eventIds)} />}
      </form.AppField>
    </FormPage>
  );
}
