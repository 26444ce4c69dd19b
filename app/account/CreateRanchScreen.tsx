import type { ReactNode } from 'react';

import { useDevices } from '@/src/hooks/useDevices';
import { useSession } from '@/src/hooks/useSession';
import { CALL_INPUTS, type CallInput } from '@/src/records/accounts';
import { CURRENCY_CODES } from '@/src/records/currencies';

import { StackPage } from '../shared/StackPage';
import { SubmitButton } from '../shared/SubmitButton';
import { useRecordForm } from '../shared/useRecordForm';
import { useSubmit } from '../shared/useRequest';
import { currencyOptions, NAME_INPUT, UNIT_OPTIONS } from './inputs';

export function CreateRanchScreen(): ReactNode {
  const session = useSession();
  const { region } = useDevices();
  const blank: CallInput<'createRanch'> = {
    name: '',
    displayName: '',
    units: region.metric ? 'metric' : 'imperial',
    currency: CURRENCY_CODES.find((code) => code === region.currency) ?? 'USD',
  };
  const form = useRecordForm(() => blank);
  const request = useSubmit(form, CALL_INPUTS.createRanch, (input) =>
    session.enterRanch('createRanch', input),
  );
  return (
    <StackPage title="Create a ranch" footer={<SubmitButton label="Create ranch" request={request} />}>
      <form.Text name="name" label="Ranch name" autoCapitalize="words" />
      <form.Text name="displayName" {...NAME_INPUT} />
      <form.Choice name="units" label="Units" options={UNIT_OPTIONS} />
      <form.Select name="currency" label="Currency" options={currencyOptions(CURRENCY_CODES)} />
    </StackPage>
  );
}
