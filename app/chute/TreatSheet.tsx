import { useState, type ComponentProps, type ReactNode } from 'react';

import {
  ActionButton,
  Inline,
  Notice,
  SelectBox,
  Sheet,
  showProblems,
  useEntryField,
  useEntryForm,
  useFormValues,
} from '@/components';
import { visitOfEntry } from '@/src/ranch/chute/entry';
import { extraProblems, type Extra } from '@/src/ranch/chute/jobs';
import type { Ranch } from '@/src/ranch/core';
import { doseFor, productDetails } from '@/src/ranch/health/doses';
import { expiredLot } from '@/src/ranch/health/eventChecks';
import { EVENT_KINDS } from '@/src/ranch/health/eventTypes';
import { earlierAnswers } from '@/src/ranch/health/history';
import { describeProduct } from '@/src/ranch/health/products';
import { callName } from '@/src/ranch/herd/words';
import type { Id } from '@/src/records/ids';

import { PatientHistory } from '../health/PatientHistory';
import { ProductPicker } from '../health/ProductPicker';
import { RecentProducts } from '../health/RecentProducts';
import { useLotExpiry } from '../health/useLotExpiry';
import type { SheetProps } from './sheetProps';

const USUAL_AILMENTS =
  EVENT_KINDS.treatment.fields?.flatMap((field) => (field.name === 'subject' ? field.usual : [])) ?? [];

const INITIAL_VALUES = {
  productId: '',
  subject: '',
  dose: '',
  temperatureC: '',
  withdrawalDays: '',
  lot: '',
  lotExpiry: '',
};

function parseTreatment({ measures }: Ranch, values: typeof INITIAL_VALUES): Extra {
  return {
    ...values,
    dose: measures.number.parse(values.dose),
    temperatureC: measures.temperature.parse(values.temperatureC),
    withdrawalDays: measures.number.parse(values.withdrawalDays),
    lotExpiry: values.lotExpiry || undefined,
  };
}

export function TreatSheet({ ranch, working, animal, entry, onChange, onClose }: SheetProps): ReactNode {
  const { measures, today } = ranch;
  const [isChoosing, setChoosing] = useState(false);
  const form = useEntryForm({
    defaultValues: INITIAL_VALUES,
    onSubmit: ({ value, formApi }) => {
      const extra = parseTreatment(ranch, value);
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
  const { productId, lot, lotExpiry } = useFormValues(form);
  const product = ranch.get('products', productId);
  const { weightKg } = visitOfEntry({ ranch, working }, entry);
  const labelDose = product && doseFor(ranch, animal, product, today, weightKg).dose;
  const expiryWarning = expiredLot(ranch, { type: 'treatment', date: today, lot, lotExpiry });
  const { handleLotChange, handleExpiryChange } = useLotExpiry({ lot, lotExpiry }, (day) =>
    form.setFieldValue('lotExpiry', day),
  );

  function selectProduct(id: Id, currentRanch: Ranch = ranch): void {
    const selected = currentRanch.get('products', id);
    if (!selected) return;
    const details = productDetails(currentRanch, selected);
    const bottle = working.products.find((other) => other.productId === id) ?? details;
    form.setFieldValue('productId', id);
    form.setFieldValue('dose', '');
    form.setFieldValue('withdrawalDays', measures.number.typed(details.withdrawalDays));
    form.setFieldValue('lot', bottle.lot ?? '');
    form.setFieldValue('lotExpiry', bottle.lotExpiry ?? '');
  }

  return (
    <Sheet
      visible
      title={`Treat ${callName(animal)}`}
      onClose={onClose}
      footer={<ActionButton label="Add treatment" onPress={form.handleSubmit} />}
    >
      <PatientHistory ranch={ranch} animal={animal} />
      <form.AppField name="productId">
        {() => (
          <ChosenProduct
            value={product?.name}
            hint={product && describeProduct(ranch, product)}
            onPress={() => setChoosing(true)}
          />
        )}
      </form.AppField>
      {!product && <RecentProducts ranch={ranch} type="treatment" onSelect={selectProduct} />}
      {isChoosing && (
        <ProductPicker
          ranch={ranch}
          use="treatment"
          value={product?.id}
          onPick={selectProduct}
          onClose={() => setChoosing(false)}
        />
      )}
      {expiryWarning ? <Notice alert message={expiryWarning} /> : null}
      {product && (
        <>
          <Inline>
            <form.Number
              name="dose"
              label="Dose"
              placeholder={measures.number.typed(labelDose) || 'As labelled'}
              unit={product.doseUnit}
            />
            <form.Number name="withdrawalDays" label="Meat withdrawal" unit="days" whole />
          </Inline>
          <Inline>
            <form.Text name="lot" label="Lot" autoCapitalize="characters" onChange={handleLotChange} />
            <form.Day
              name="lotExpiry"
              label="Lot expires"
              look="box"
              placeholder="Not noted"
              future
              clearable
              onChange={handleExpiryChange}
            />
          </Inline>
        </>
      )}
      <form.Text
        name="subject"
        label="Ailment"
        suggestions={earlierAnswers(ranch, 'treatment', 'subject', USUAL_AILMENTS)}
      />
      <form.Number name="temperatureC" label="Temperature" unit={measures.temperature.unit} />
    </Sheet>
  );
}

function ChosenProduct(props: Omit<ComponentProps<typeof SelectBox>, 'label'>): ReactNode {
  return <SelectBox label="Product" placeholder="Choose or add" error={useEntryField().error} {...props} />;
}
