import type { ReactNode } from 'react';

import { DayPicker, Inline, NumberBox, useEntryField } from '@/components';

import { sharedBy, usePreview } from './usePreview';
import type { FieldGroupProps } from './values';

/** Both follow the product, the dose and the date until they are typed over. */
export function CostAndFollowUp({ form, ranch }: FieldGroupProps): ReactNode {
  return (
    <Inline>
      <form.AppField name="cost">{() => <Cost form={form} ranch={ranch} />}</form.AppField>
      <form.AppField name="dueDate">{() => <FollowUp form={form} ranch={ranch} />}</form.AppField>
    </Inline>
  );
}

function Cost({ form, ranch }: FieldGroupProps): ReactNode {
  const field = useEntryField<string | null>();
  const preview = usePreview({ form, ranch });
  const { money } = ranch.measures;
  return (
    <NumberBox
      {...field}
      label="Cost per head"
      prefix={money.unit}
      placeholder={preview.input.unitPrice === undefined ? undefined : ' by dose'}
      value={field.value ?? money.typed(sharedBy(preview, 'cost'))}
    />
  );
}

function FollowUp(props: FieldGroupProps): ReactNode {
  const field = useEntryField<string | null>();
  const preview = usePreview(props);
  const fromLabel = preview.events.find(({ dueDate }) => dueDate)?.dueDate;
  return (
    <DayPicker
      {...field}
      label="Follow-up"
      look="box"
      future
      clearable
      min={preview.input.date}
      value={field.value ?? fromLabel ?? ''}
    />
  );
}
