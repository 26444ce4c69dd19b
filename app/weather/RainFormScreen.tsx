import type { ReactNode } from 'react';

import { ResultsBox, useFormValues, type EntryForm, type Option } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { refuse, type Outcome, type Ranch } from '@/src/ranch/core';
import {
  findGauge,
  getDefaultGauge,
  getReadingsOnDay,
  listGauges,
  type Gauge,
} from '@/src/ranch/rain/gauges';
import { parsePosition, POSITION_FORMAT_ERROR } from '@/src/ranch/rain/position';
import { saveRainReading } from '@/src/ranch/rain/saveReading';
import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { fold } from '@/src/records/text';

import type { Routes, ScreenProps } from '../navigation/routes';
import { FormPage } from '../shared/FormPage';
import { createRecordDeletion } from '../shared/recordDeletion';
import { useRecordForm } from '../shared/useRecordForm';
import { formatReading } from './labels';
import { GaugePositionField } from './PositionBox';

/** No gauge has this key, because keys are lower case. */
const NEW_GAUGE = 'NEW';
const FIRST_GAUGE_NAME = 'Headquarters';
const MAX_GAUGE_CHIPS = 8;

interface Values {
  amountMm: string;
  gaugeKey: string;
  /** The new gauge's name, when `gaugeKey` is `NEW_GAUGE`. */
  location: string;
  date: Day;
  position: string;
}

function getInitialValues(ranch: Ranch, params: Routes['RainForm']): Values {
  const reading = ranch.get('rainReadings', params.id);
  const location = reading?.location ?? params.location ?? getDefaultGauge(ranch)?.name ?? FIRST_GAUGE_NAME;
  const gauge = findGauge(ranch, location);
  return {
    amountMm: ranch.measures.rain.typed(reading?.amountMm),
    gaugeKey: gauge?.key ?? NEW_GAUGE,
    location: gauge ? '' : location,
    date: reading?.date ?? ranch.today,
    position: '',
  };
}

/** Keeps the date and selects the next gauge that has no reading on it. */
function getNextValues(ranch: Ranch, { gaugeKey, location, date }: Values): Values {
  const savedKey = gaugeKey === NEW_GAUGE ? fold(location) : gaugeKey;
  const unreadGauge = listGauges(ranch).find(
    (gauge) => gauge.key !== savedKey && getReadingsOnDay(gauge, date).length === 0,
  );
  return { amountMm: '', gaugeKey: unreadGauge?.key ?? savedKey, location: '', date, position: '' };
}

function getSelectedGauge(ranch: Ranch, gaugeKey: string): Gauge | undefined {
  return listGauges(ranch).find(({ key }) => key === gaugeKey);
}

function saveValues(ranch: Ranch, id: Id | undefined, values: Values): Outcome {
  const gauge = getSelectedGauge(ranch, values.gaugeKey);
  const position = gauge?.position ?? parsePosition(values.position);
  if (!position && values.position.trim()) return refuse({ position: POSITION_FORMAT_ERROR });
  return saveRainReading(ranch, {
    id,
    position,
    location: gauge?.name ?? values.location,
    date: values.date,
    amountMm: ranch.measures.rain.parse(values.amountMm),
  });
}

export function RainFormScreen({ route }: ScreenProps<'RainForm'>): ReactNode {
  const ranch = useRanch();
  const { id } = route.params;
  const form = useRecordForm(() => getInitialValues(ranch, route.params));
  const hasSeveralGauges = listGauges(ranch).length > 1;
  return (
    <FormPage
      form={form}
      title={id ? 'Edit rain reading' : 'Rain reading'}
      saveLabel="Save reading"
      action={(current, values) => saveValues(current, id, values)}
      again={
        !id && hasSeveralGauges
          ? { label: 'Save and next gauge', next: (values) => getNextValues(ranch, values) }
          : undefined
      }
      deletion={createRecordDeletion('rainReadings', id, 'Rain reading', 'Delete reading')}
    >
      <form.Number name="amountMm" label="Amount" unit={ranch.measures.rain.unit} autoFocus={!id} />
      <GaugeAndDateFields ranch={ranch} form={form} />
    </FormPage>
  );
}

function GaugeAndDateFields({ ranch, form }: { ranch: Ranch; form: EntryForm<Values> }): ReactNode {
  const gauges = listGauges(ranch);
  const gauge = getSelectedGauge(ranch, useFormValues(form).gaugeKey);
  const options: Option[] = [
    ...gauges.map(({ key, name }) => ({ value: key, label: name })),
    { value: NEW_GAUGE, label: 'New gauge', icon: 'plus' },
  ];
  const GaugePicker = gauges.length > MAX_GAUGE_CHIPS ? form.Select : form.Choice;
  return (
    <>
      {gauges.length > 0 && <GaugePicker name="gaugeKey" label="Gauge" options={options} />}
      {!gauge && (
        <form.Text
          name="location"
          label="Gauge name"
          hint="Name it for where it stands."
          autoCapitalize="words"
          selectTextOnFocus
        />
      )}
      <form.Day name="date" label="Date" showLabel />
      {gauge && (
        <ResultsBox lines={[{ label: 'Last reading', value: formatReading(ranch, gauge.latestReading) }]} />
      )}
      {!gauge?.position && <form.AppField name="position">{() => <GaugePositionField />}</form.AppField>}
    </>
  );
}
