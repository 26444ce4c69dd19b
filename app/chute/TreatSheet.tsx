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
import { extraProblems } from '@/src/ranch/chute/jobs';
import { describeEvent } from '@/src/ranch/health/describe';
import { EVENT_KINDS } from '@/src/ranch/health/eventTypes';
import { earlierAnswers, recentTreatments } from '@/src/ranch/health/history';
import { describeProduct } from '@/src/ranch/health/products';
import { callName } from '@/src/ranch/herd/words';
import { formatNearDay } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import { ProductPicker } from '../health/ProductPicker';
import type { SheetProps } from './ChuteSheet';

const USUAL_AILMENTS =
  EVENT_KINDS.treatment.fields?.flatMap((field) => (field.name === 'subject' ? field.usual : [])) ?? [];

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
  const [last] = recentTreatments(ranch, animal);
  const [isChoosing, setChoosing] = useState(false);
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
      <form.AppField name="productId">
        {() => (
          <ChosenProduct
            value={product?.name}
            hint={product && describeProduct(ranch, product)}
            onPress={() => setChoosing(true)}
          />
        )}
      </form.AppField>
      {isChoosing && (
        <ProductPicker
          ranch={ranch}
          use="treatment"
          value={product?.id}
          onPick={(id) => form.setFieldValue('productId', id)}
          onClose={() => setChoosing(false)}
        />
      )}
      <form.Text
        name="subject"
        label="Ailment"
        suggestions={earlierAnswers(ranch, 'treatment', 'subject', USUAL_AILMENTS)}
      />
      <Inline>
        <form.Number name="dose" label="Dose" placeholder="As labelled" unit={product?.doseUnit} />
        <form.Number name="temperatureC" label="Temperature" unit={measures.temperature.unit} />
      </Inline>
    </Sheet>
  );
}

function ChosenProduct(props: Omit<ComponentProps<typeof SelectBox>, 'label'>): ReactNode {
  return <SelectBox label="Product" placeholder="Choose or add" error={useEntryField().error} {...props} />;
}
