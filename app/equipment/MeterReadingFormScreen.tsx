import type { ReactNode } from 'react';

import { ResultsBox } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { formatMeter, formatReading, METER_UNIT_LABELS } from '@/src/ranch/equipment/labels';
import { saveMeterReading } from '@/src/ranch/equipment/meter';
import { getMachineStatus } from '@/src/ranch/equipment/status';

import type { ScreenProps } from '../navigation/routes';
import { FormPage } from '../shared/FormPage';
import { createRecordDeletion } from '../shared/recordDeletion';
import { useRecordForm } from '../shared/useRecordForm';
import { DeletedMachinePage } from './DeletedMachinePage';

export function MeterReadingFormScreen({ route }: ScreenProps<'MeterReadingForm'>): ReactNode {
  const ranch = useRanch();
  const { number } = ranch.measures;
  const { id, equipmentId } = route.params;
  const form = useRecordForm(() => {
    const reading = ranch.get('meterReadings', id);
    return { date: reading?.date ?? ranch.today, meterReading: number.typed(reading?.meterReading) };
  });
  const machine = ranch.get('equipment', equipmentId);
  if (!machine) return <DeletedMachinePage />;
  const { lastReading, schedules } = getMachineStatus(ranch, machine);

  return (
    <FormPage
      form={form}
      title={machine.name}
      saveLabel="Save reading"
      action={(current, { date, meterReading }) =>
        saveMeterReading(current, { id, equipmentId, date, meterReading: number.parse(meterReading) })
      }
      deletion={createRecordDeletion('meterReadings', id, 'Meter reading', 'Delete reading')}
    >
      <form.Number
        name="meterReading"
        label="Meter"
        unit={METER_UNIT_LABELS[machine.meterUnit].symbol}
        autoFocus={!id}
      />
      <form.Day name="date" label="Date" />
      <ResultsBox
        lines={[
          lastReading && { label: 'Last reading', value: formatReading(ranch, machine, lastReading) },
          ...schedules.map(
            ({ schedule, dueMeter }) =>
              dueMeter !== undefined && {
                label: `${schedule.task} due at`,
                value: formatMeter(ranch, machine, dueMeter),
              },
          ),
        ]}
      />
    </FormPage>
  );
}
