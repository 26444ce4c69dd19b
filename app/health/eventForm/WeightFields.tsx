import { useSelector } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';

import { Inline, Notice, SelectBox } from '@/components';
import { doseFor, doseWorking, WEIGHT_KEEPS_DAYS } from '@/src/ranch/health/doses';
import { typedWeightOf } from '@/src/ranch/health/logEvent';
import { nameList } from '@/src/ranch/herd/words';

import { usePreview } from './usePreview';
import type { FieldGroupProps } from './values';
import { WeightsSheet } from './WeightsSheet';

export function WeaningWeights({ form, ranch }: FieldGroupProps): ReactNode {
  const { animals, isCorrection } = usePreview({ form, ranch });
  const { unit } = ranch.measures.weight;
  if (animals.length <= 1) return <form.Number name="weightKg" label="Weaning weight" unit={unit} />;
  if (isCorrection) return null;
  return (
    <Inline>
      <EachAnimal form={form} ranch={ranch} label="Weaning weights" placeholder="Enter each" />
      <form.Number name="weightKg" label="Or an average" unit={unit} />
    </Inline>
  );
}

/** Shows the weight that a dose rests on, and asks for an estimate where there is none. */
export function DosingWeights({ form, ranch }: FieldGroupProps): ReactNode {
  const { animals, input } = usePreview({ form, ranch });
  const [first] = animals;
  const lacking = animals.filter((animal) => doseFor(ranch, animal, input, input.date).needsWeight);
  const dose =
    first && animals.length === 1
      ? doseFor(ranch, first, input, input.date, typedWeightOf(ranch, first, input))
      : undefined;
  const working = dose && doseWorking(ranch, dose, input.doseUnit);

  function fixDose(): void {
    form.setFieldValue('dose', ranch.measures.number.typed(dose?.dose));
    form.setFieldValue('dosePerKg', '');
  }

  return (
    <>
      {lacking.length > 0 && (
        <form.Number
          name="weightKg"
          label="Estimated weight"
          unit={ranch.measures.weight.unit}
          hint={`${nameList(lacking)} had no weight in the last ${WEIGHT_KEEPS_DAYS} days.`}
        />
      )}
      {working ? (
        <Notice icon="scale" message={working} action={{ label: 'Change', onPress: fixDose }} />
      ) : null}
      {animals.length > 1 && (
        <EachAnimal form={form} ranch={ranch} label="Weights and doses" placeholder="See each animal's" />
      )}
    </>
  );
}

function EachAnimal({
  form,
  ranch,
  ...words
}: FieldGroupProps & { label: string; placeholder: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const entered = useSelector(
    form.store,
    ({ values }) => values.animalIds.filter((id) => values.weights[id]).length,
  );
  return (
    <>
      <SelectBox
        {...words}
        value={entered > 0 ? `${entered} entered` : undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <WeightsSheet form={form} ranch={ranch} title={words.label} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
