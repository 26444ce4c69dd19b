import type { ReactNode } from 'react';

import { ActionButton, Notice } from '@/components';

import type { Submission } from './useRequest';

interface Props {
  label: string;
  request: Submission;
  look?: 'danger';
}

/** A request form's button, under whatever went wrong the last time. */
export function SubmitButton({ label, request, look }: Props): ReactNode {
  return (
    <>
      {request.failure ? <Notice alert message={request.failure} /> : null}
      <ActionButton label={label} look={look} busy={request.busy} onPress={request.submit} />
    </>
  );
}
