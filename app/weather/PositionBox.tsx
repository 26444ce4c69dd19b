import { useState, type ReactNode } from 'react';

import { ActionButton, TextBox, useEntryField } from '@/components';
import { useDevices } from '@/src/hooks/useDevices';
import { formatPosition } from '@/src/ranch/rain/position';

import { useRequest } from '../shared/useRequest';

const LOCATION_ERRORS = {
  denied: 'Location is off for Headgate. Type the position, or allow it in Settings.',
  unavailable: 'Can’t find where you are. Check that location is on, or type the position.',
};

interface Props {
  value: string;
  hint?: string;
  error?: string;
  onChange(text: string): void;
}

/** A "latitude, longitude" input, with a button that fills it from the device's location. */
export function PositionBox({ value, hint, error, onChange }: Props): ReactNode {
  const { location } = useDevices();
  const request = useRequest();
  const [locationError, setLocationError] = useState<string>();

  function handleChange(text: string): void {
    setLocationError(undefined);
    onChange(text);
  }

  async function fillCurrentPosition(): Promise<void> {
    const result = await location.current();
    if (result.status === 'found') handleChange(formatPosition(result));
    else setLocationError(LOCATION_ERRORS[result.status]);
  }

  return (
    <>
      <TextBox
        label="Position"
        placeholder="Latitude, longitude"
        keyboardType="numbers-and-punctuation"
        value={value}
        hint={hint}
        error={locationError ?? error}
        onChange={handleChange}
      />
      <ActionButton
        look="outline"
        icon="crosshairs-gps"
        label="Use where I am"
        busy={request.busy}
        onPress={() => request.run(fillCurrentPosition)}
      />
    </>
  );
}

/** A gauge's position, inside a `form.AppField` that holds its text. */
export function GaugePositionField(): ReactNode {
  return (
    <PositionBox
      hint="Optional. It lets you look up this gauge’s weather history."
      {...useEntryField<string>()}
    />
  );
}
