import type { ReactNode } from 'react';

import { ActionButton, Inline, Notice, Sheet, showProblems, useEntryForm, useFormValues } from '@/components';
import { extraProblems } from '@/src/ranch/chute/jobs';
import { describeEvent } from '@/src/ranch/health/describe';
import { describeProduct, productsByLastUse } from '@/src/ranch/health/products';
import { callName } from '@/src/ranch/herd/words';
import { formatNearDay } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import type { SheetProps } from './EntrySheet';

export function TreatSheet({ ranch, animal, entry, onChange, onClose }: SheetProps): ReactNode {
  const { measures, today } = ranch;
  const form = useEntryForm({
    defaultValues: { productId: '', subject: '', dose: '', temperatureC: '' },
    onSubmit: ({ value, formApi }) => {
      const extra = {
        ...value,
        dose: measures.number.parse(value.dose),
        temperatureC: measures.temperature.parse(value.temperatureC),
      };
      const problems = extraProblems(ranch, animal, extra);
      showProblems(formApi, problems);
      if (Object.keys(problems).length > 0) return;
      onChange({
        extras: [...entry.extras.filter(({ productId }) => productId !== extra.productId), extra],
        skipped: entry.skipped.filter((key) => key !== extra.productId),
      });
      onClose();
    },
  });
  const product = ranch.get('products', useFormValues(form).productId);
  const last = ranch.events(animal).findLast(({ type }) => type === 'treatment');
  const products = productsByLastUse(ranch).map((each) => ({
    value: each.id,
    label: each.name,
    detail: describeProduct(ranch, each),
  }));
  return (
    <Sheet
      visible
      title={`Treat ${callName(animal)}`}
      onClose={onClose}
      footer={<ActionButton label="Add treatment" onPress={form.handleSubmit} />}
    >
      {last && (
        <Notice
          icon="history"
          title={`Last treated: ${formatNearDay(last.date, today)}.`}
          message={dotted(last.subject, describeEvent(ranch, last).detail)}
        />
      )}
      <form.Select
        name="productId"
        label="Product"
        options={products}
        hint={product && describeProduct(ranch, product)}
      />
      <form.Text name="subject" label="Ailment" />
      <Inline>
        <form.Number name="dose" label="Dose" placeholder="As labelled" unit={product?.doseUnit} />
        <form.Number name="temperatureC" label="Temperature" unit={measures.temperature.unit} />
      </Inline>
    </Sheet>
  );
}
