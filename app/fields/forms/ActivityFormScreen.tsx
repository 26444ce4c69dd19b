import { useState, type ReactNode } from 'react';

import type { Routes, ScreenProps } from '@/app/navigation/routes';
import { FormPage } from '@/app/shared/FormPage';
import { createRecordDeletion } from '@/app/shared/recordDeletion';
import { useRecordForm } from '@/app/shared/useRecordForm';
import { ResultsBox, useFormValues } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Outcome, Ranch } from '@/src/ranch/core';
import { indexLatestByProduct, saveFieldActivity } from '@/src/ranch/fields/activities';
import { listFields } from '@/src/ranch/fields/fields';
import { calculateAmount, getAmountUnit, RATE_UNIT_CHOICES } from '@/src/ranch/fields/rateUnits';
import type { Id } from '@/src/records/ids';
import { FIELD_ACTIVITY_TYPES, type FieldActivityType } from '@/src/records/schemas/land';
import { capitalized, fold } from '@/src/records/text';

interface Values {
  type: FieldActivityType;
  fieldId: Id;
  date: string;
  product: string;
  rate: string;
  rateUnit: string;
  amount: string;
  cost: string;
  notes: string;
}

const TYPE_OPTIONS = FIELD_ACTIVITY_TYPES.map((value) => ({ value, label: capitalized(value) }));

const PRODUCT_LABELS: Record<FieldActivityType, string> = {
  spray: 'Product',
  seeding: 'Seed',
  irrigation: 'Water source',
  fertilizer: 'Product',
};

function getInitialValues(ranch: Ranch, params: Routes['FieldActivityForm']): Values {
  const { number, money } = ranch.measures;
  const activity = ranch.get('fieldActivities', params.id);
  const type = activity?.type ?? 'spray';
  return {
    type,
    fieldId: activity?.fieldId ?? params.fieldId ?? '',
    date: activity?.date ?? ranch.today,
    product: activity?.product ?? '',
    rate: number.typed(activity?.rate),
    rateUnit: activity?.rateUnit ?? RATE_UNIT_CHOICES[type][ranch.settings.units][0],
    amount: number.typed(activity?.amount),
    cost: money.typed(activity?.cost),
    notes: activity?.notes ?? '',
  };
}

function formatSuggestedAmount(ranch: Ranch, { fieldId, rate, rateUnit }: Values): string {
  const { number } = ranch.measures;
  return number.typed(calculateAmount(number.parse(rate), rateUnit, ranch.get('fields', fieldId)?.areaHa));
}

function submitActivity(ranch: Ranch, id: Id | undefined, values: Values): Outcome {
  const { number, money } = ranch.measures;
  return saveFieldActivity(ranch, {
    ...values,
    id,
    rate: number.parse(values.rate),
    amount: number.parse(values.amount),
    cost: money.parse(values.cost),
  });
}

export function ActivityFormScreen({ route }: ScreenProps<'FieldActivityForm'>): ReactNode {
  const { id } = route.params;
  const ranch = useRanch();
  const { area, money, number } = ranch.measures;
  const { units } = ranch.settings;
  const form = useRecordForm(() => getInitialValues(ranch, route.params));
  const values = useFormValues(form);
  const [isAmountOverridden, setAmountOverridden] = useState(
    values.amount !== formatSuggestedAmount(ranch, values),
  );
  const field = ranch.get('fields', values.fieldId);
  const cost = money.parse(values.cost);
  const latestByProduct = indexLatestByProduct(ranch, values.type);
  // A saved activity can use a unit of the other unit system.
  const rateUnits = [...new Set([...RATE_UNIT_CHOICES[values.type][units], values.rateUnit])];

  function updateAmount(): void {
    if (!isAmountOverridden) form.setFieldValue('amount', formatSuggestedAmount(ranch, form.state.values));
  }

  function handleTypeChange(type: FieldActivityType): void {
    if (type === values.type) return;
    form.setFieldValue('rateUnit', RATE_UNIT_CHOICES[type][units][0]);
    updateAmount();
  }

  function handleProductChange(product: string): void {
    const latest = latestByProduct.get(fold(product));
    if (id || !latest?.rateUnit) return;
    form.setFieldValue('rate', number.typed(latest.rate));
    form.setFieldValue('rateUnit', latest.rateUnit);
    updateAmount();
  }

  return (
    <FormPage
      form={form}
      title={id ? 'Edit field work' : 'Field work'}
      saveLabel={`Save ${values.type}`}
      action={(current, submitted) => submitActivity(current, id, submitted)}
      deletion={createRecordDeletion('fieldActivities', id, 'Field work')}
    >
      <form.Choice
        name="type"
        label="Kind of work"
        hideLabel
        options={TYPE_OPTIONS}
        onChange={handleTypeChange}
      />
      <form.Select
        name="fieldId"
        label="Field"
        options={listFields(ranch).map((option) => ({ value: option.id, label: option.name }))}
        onChange={updateAmount}
      />
      <form.Day name="date" label="Date" />
      <form.Text
        name="product"
        label={PRODUCT_LABELS[values.type]}
        suggestions={[...latestByProduct.values()].flatMap(({ product }) => product ?? [])}
        onChange={handleProductChange}
      />
      <form.Number name="rate" label="Rate" unit={values.rateUnit} onChange={updateAmount} />
      <form.Choice
        name="rateUnit"
        label="Rate unit"
        hideLabel
        options={rateUnits.map((value) => ({ value, label: value }))}
        onChange={updateAmount}
      />
      <form.Number
        name="amount"
        label="Total amount"
        unit={getAmountUnit(values.rateUnit)}
        hint={
          field && !isAmountOverridden
            ? `Rate × ${area.format(field.areaHa)}. Change it if you covered less.`
            : undefined
        }
        onChange={(amount) => setAmountOverridden(amount !== '')}
      />
      <form.Number name="cost" label="Total cost" prefix={money.unit} />
      <ResultsBox
        lines={[
          field &&
            !!cost && {
              label: `Cost per ${area.unit}`,
              value: money.format(cost / area.toShown(field.areaHa)),
            },
        ]}
      />
      <form.Text name="notes" label="Notes" multiline />
    </FormPage>
  );
}
