import { useState, type ReactNode } from 'react';

import { ActionButton, ChipButton, ChoiceChips, DayPicker, Inline, Sheet, useCalendar } from '@/components';
import { FIRST_DAY, formatRange, RANGE_PRESETS, type RangePreset } from '@/src/ranch/reports/ranges';
import type { Day, DayRange } from '@/src/records/days';

interface ChosenRange<Preset extends string> {
  range: DayRange;
  preset: Preset | undefined;
  presetNames: readonly Preset[];
  onChange(choice: Preset | DayRange): void;
}

/** A preset is stored by name, so that its range advances at midnight. */
export function usePresetRange<Preset extends string>(
  today: Day,
  presets: Record<Preset, (today: Day) => DayRange>,
  initialPreset: NoInfer<Preset>,
): ChosenRange<Preset> {
  const [choice, onChange] = useState<Preset | DayRange>(initialPreset);
  const presetNames = Object.keys(presets) as Preset[];
  return typeof choice === 'string'
    ? { range: presets[choice](today), preset: choice, presetNames, onChange }
    : { range: choice, preset: undefined, presetNames, onChange };
}

export function useRange(
  today: Day,
  initialPreset: RangePreset = 'Last 12 months',
): ChosenRange<RangePreset> {
  return usePresetRange(today, RANGE_PRESETS, initialPreset);
}

export function RangeChip<Preset extends string>(props: ChosenRange<Preset>): ReactNode {
  const { range, preset, presetNames, onChange } = props;
  const { today } = useCalendar();
  // Both ends are picked before anything is worked out again.
  const [picked, setPicked] = useState<DayRange>();
  const label = preset ?? formatRange(range, today);

  function choose(choice: Preset | DayRange): void {
    setPicked(undefined);
    onChange(choice);
  }

  return (
    <>
      <ChipButton
        role="button"
        selected
        icon="calendar"
        label={label}
        spoken={`Dates: ${label}`}
        onPress={() => setPicked(range)}
      />
      {picked && (
        <Sheet
          visible
          title="Dates"
          onClose={() => setPicked(undefined)}
          footer={<ActionButton label="Use these dates" onPress={() => choose(picked)} />}
        >
          <ChoiceChips
            label="Period"
            hideLabel
            options={presetNames.map((name) => ({ value: name, label: name }))}
            value={preset ?? null}
            onChange={choose}
          />
          <Inline>
            <DayPicker
              look="box"
              label="From"
              placeholder="The start"
              value={picked.from === FIRST_DAY ? '' : picked.from}
              onChange={(from) => setPicked({ from, to: from > picked.to ? from : picked.to })}
            />
            <DayPicker
              look="box"
              label="To"
              value={picked.to}
              onChange={(to) => setPicked({ from: to < picked.from ? to : picked.from, to })}
            />
          </Inline>
        </Sheet>
      )}
    </>
  );
}
