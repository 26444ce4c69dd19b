import type { ReactNode } from 'react';
import { z } from 'zod';

import { ActionButton, ListLine, Notice, Section } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { useSession } from '@/src/hooks/useSession';
import { fold } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';
import { SubmitButton } from '../shared/SubmitButton';
import { useRecordForm } from '../shared/useRecordForm';
import { useSubmit } from '../shared/useRequest';

/** Keyboards differ in which apostrophe they type. */
function comparable(name: string): string {
  return fold(name).replace(/[\s'‘’]/g, '');
}

export function DeleteRanchScreen(): ReactNode {
  const { id: ranchId, settings } = useRanch();
  const navigator = useNavigator();
  const { backend } = useSession();
  const confirmation = z.object({
    name: z
      .string()
      .refine(
        (typed) => comparable(typed) === comparable(settings.name),
        `That isn’t the ranch’s name. Type ${settings.name}.`,
      ),
  });
  const form = useRecordForm(() => ({ name: '' }));
  const request = useSubmit(form, confirmation, () => backend.call('requestDeletion', { ranchId }));
  return (
    <StackPage
      title="Request data deletion"
      footer={<SubmitButton look="danger" label="Delete the ranch for good" request={request} />}
    >
      <Notice alert title="This can’t be undone." message="Export anything that you want to keep first." />
      <ActionButton
        look="outline"
        icon="tray-arrow-up"
        label="Export everything first"
        onPress={() => navigator.navigate('Export')}
      />
      <Section title="What happens">
        <ListLine
          icon="lock-outline"
          title="At once"
          detail="The whole crew is signed out, and nobody can open the ranch."
        />
        <ListLine
          icon="cellphone-remove"
          title="When each phone next has signal"
          detail="It erases its copy and its photos, with anything not yet sent."
        />
        <ListLine
          icon="delete-forever-outline"
          title="Within 30 days"
          detail="Every record and your own account are erased from the server. Hands keep their accounts."
        />
      </Section>
      <form.Text
        name="name"
        label="Ranch name"
        hint={`Type ${settings.name} to confirm.`}
        autoComplete="off"
      />
    </StackPage>
  );
}
