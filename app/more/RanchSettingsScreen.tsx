import type { ReactNode } from 'react';

import { useFeedback, useFormChanged } from '@/components';
import { useRanchStore } from '@/src/hooks/useRanch';
import { typedSettings } from '@/src/records/accounts';
import { currenciesLike } from '@/src/records/currencies';

import { currencyOptions, UNIT_OPTIONS } from '../account/inputs';
import { useNavigator } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';
import { SubmitButton } from '../shared/SubmitButton';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useRecordForm } from '../shared/useRecordForm';
import { useSubmit } from '../shared/useRequest';

export function RanchSettingsScreen(): ReactNode {
  const navigator = useNavigator();
  const store = useRanchStore();
  const { toast } = useFeedback();
  const { settings } = store.ranch.getState();
  const form = useRecordForm(() => settings);
  const release = useLeaveGuard(useFormChanged(form));
  const request = useSubmit(form, typedSettings, async (changed) => {
    await store.changeSettings(changed);
    toast({ message: 'Settings saved' });
    release();
    navigator.goBack();
  });
  return (
    <StackPage title="Ranch settings" footer={<SubmitButton label="Save settings" request={request} />}>
      <form.Text name="name" label="Ranch name" autoCapitalize="words" />
      <form.Choice
        name="units"
        label="Units"
        hint="For the whole crew. Every record is shown in the units you choose."
        options={UNIT_OPTIONS}
      />
      <form.Select
        name="currency"
        label="Currency"
        hint="Amounts are not converted, so only currencies with the same decimals are offered."
        options={currencyOptions(currenciesLike(settings.currency))}
      />
    </StackPage>
  );
}
