import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Inline, type EntryForm, type Option } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import type { ProductInput } from '@/src/ranch/health/products';
import type { Fields } from '@/src/records/kinds';

import { labelValues, readLabel, ROUTE_OPTIONS, type LabelValues } from './labelValues';

export type ProductUse = Fields<'products'>['use'];

interface ProductValues extends LabelValues {
  name: string;
  use: ProductUse;
  unitPrice: string;
  retired: boolean;
  notes: string;
}

const USES: Option<ProductUse>[] = [
  { value: 'vaccination', label: 'Vaccine' },
  { value: 'treatment', label: 'Treatment' },
];

export function productValues(ranch: Ranch, product: Partial<Fields<'products'>> = {}): ProductValues {
  const { name = '', use = 'vaccination', retired = false, notes = '' } = product;
  const unitPrice = ranch.measures.unitPrice.typed(product.unitPrice);
  return { ...labelValues(ranch, product), name, use, unitPrice, retired, notes };
}

export function readProduct(ranch: Ranch, values: ProductValues): ProductInput {
  const { name, use, notes } = values;
  const unitPrice = ranch.measures.unitPrice.parse(values.unitPrice);
  return { ...readLabel(ranch, values), name, use, unitPrice, retired: values.retired || undefined, notes };
}

export function ProductFields({ form, ranch }: { form: EntryForm<ProductValues>; ranch: Ranch }): ReactNode {
  const { weight, money } = ranch.measures;
  const unit = useSelector(form.store, ({ values }) => values.doseUnit.trim() || 'unit');
  return (
    <>
      <form.Text name="name" label="Product name" />
      <form.Choice name="use" label="Kind" options={USES} hideLabel />
      <Inline>
        <form.Number name="dose" label="Dose" />
        <form.Text name="doseUnit" label="Unit" autoCapitalize="none" />
      </Inline>
      <form.Number
        name="dosePerKg"
        label="Per body weight"
        unit={weight.unit}
        hint="Leave blank when every head gets the same dose."
      />
      <form.Choice name="route" label="Route" options={ROUTE_OPTIONS} hideLabel clearable />
      <form.Number
        name="withdrawalDays"
        label="Meat withdrawal"
        unit="days"
        whole
        hint="From the label. Enter 0 if it has none."
      />
      <Inline>
        <form.Number name="doseCount" label="Doses in all" whole />
        <form.Number name="repeatDays" label="Repeat after" unit="days" whole />
      </Inline>
      <form.Number name="unitPrice" label={`Price per ${unit}`} prefix={money.unit} />
    </>
  );
}
