import type { ReactNode } from 'react';

import { useRanch } from '@/src/hooks/useRanch';
import { refuse, type Outcome, type Ranch } from '@/src/ranch/core';
import { findGauge } from '@/src/ranch/rain/gauges';
import { formatPosition, parsePosition, POSITION_FORMAT_ERROR } from '@/src/ranch/rain/position';
import { updateGauge } from '@/src/ranch/rain/updateGauge';

import type { ScreenProps } from '../navigation/routes';
import { FormPage } from '../shared/FormPage';
import { useRecordForm } from '../shared/useRecordForm';
import { GaugePositionField } from './PositionBox';

interface Values {
  location: string;
  position: string;
}

function saveValues(ranch: Ranch, currentName: string, values: Values): Outcome {
  const position = parsePosition(values.position);
  if (!position && values.position.trim()) return refuse({ position: POSITION_FORMAT_ERROR });
  return updateGauge(ranch, { currentName, location: values.location, position });
}

export function GaugeFormScreen({ route }: ScreenProps<'GaugeForm'>): ReactNode {
  const ranch = useRanch();
  const { location } = route.params;
  const form = useRecordForm<Values>(() => ({
    location,
    position: formatPosition(findGauge(ranch, location)?.position),
  }));
  return (
    <FormPage
      form={form}
      title="Edit gauge"
      saveLabel="Save gauge"
      action={(current, values) => saveValues(current, location, values)}
    >
      <form.Text
        name="location"
        label="Gauge name"
        hint="All its readings take the new name. Use another gauge’s name to combine the two."
        autoCapitalize="words"
      />
      <form.AppField name="position">{() => <GaugePositionField />}</form.AppField>
    </FormPage>
  );
}
