import { useState, type ReactNode } from 'react';

import { Inline, Notice, TextLink, useFormValues } from '@/components';
import { earlyRepeat, expiredLot } from '@/src/ranch/health/eventChecks';
import { doseFieldsOf } from '@/src/ranch/health/eventTypes';

import { ROUTE_OPTIONS } from '../labelValues';
import { useLotExpiry } from '../useLotExpiry';
import { OwnFields } from './OwnFields';
import { usePreview } from './usePreview';
import type { FieldGroupProps } from './values';
import { DosingWeights } from './WeightFields';

/** What the product already answers stays folded away until it is asked for. */
export function DoseFields({ form, ranch }: FieldGroupProps): ReactNode {
  const { type, productId, doseUnit, dosePerKg, lot, lotExpiry, context } = useFormValues(form);
  const [showsAll, setShowsAll] = useState(!!context.correcting);
  const [isNewLot, setNewLot] = useState(false);
  const weightUnit = ranch.measures.weight.unit;
  const product = ranch.get('products', productId);
  const isLabelled = product?.dose !== undefined && product.withdrawalDays !== undefined;
  const { handleLotChange, handleExpiryChange } = useLotExpiry({ lot, lotExpiry }, (day) =>
    form.setFieldValue('lotExpiry', day),
  );

  function startLot(newLot: string): void {
    handleLotChange(newLot);
    setNewLot(true);
  }

  return (
    <>
      <DoseWarnings form={form} ranch={ranch} />
      <Inline>
        <form.Number
          name="dose"
          label={dosePerKg ? `Dose per ${dosePerKg} ${weightUnit}` : 'Dose'}
          unit={doseUnit}
        />
        <form.Text name="lot" label="Lot" autoCapitalize="characters" onChange={startLot} />
      </Inline>
      {(showsAll || isNewLot) && (
        <Inline>
          {showsAll && <form.Number name="dosePerKg" label="Per body weight" unit={weightUnit} />}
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
      )}
      {(showsAll || !isLabelled) && (
        <Inline>
          <form.Text name="doseUnit" label="Unit" autoCapitalize="none" />
          <form.Number name="withdrawalDays" label="Meat withdrawal" unit="days" whole />
        </Inline>
      )}
      {dosePerKg !== '' && type !== 'weaning' && <DosingWeights form={form} ranch={ranch} />}
      <form.Choice name="route" label="Route" options={ROUTE_OPTIONS} hideLabel clearable />
      {(showsAll || (type === 'treatment' && product)) && (
        <Inline>
          <form.Number name="doseCount" label="Doses in all" whole />
          <form.Number name="repeatDays" label="Repeat after" unit="days" whole />
        </Inline>
      )}
      {showsAll ? (
        <OwnFields form={form} ranch={ranch} fields={doseFieldsOf(type)} />
      ) : (
        <TextLink
          icon="chevron-down"
          label={isLabelled ? 'Withdrawal, site and more' : 'Site, given by and more'}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

function DoseWarnings({ form, ranch }: FieldGroupProps): ReactNode {
  const { input, animals, isCorrection } = usePreview({ form, ranch });
  const early = !isCorrection && earlyRepeat(ranch, animals, input);
  const expired = expiredLot(ranch, input);
  return (
    <>
      {early ? <Notice title="Early repeat." message={early} /> : null}
      {expired ? <Notice alert message={expired} /> : null}
    </>
  );
}
