import { useState, type ReactNode } from 'react';

import { ActionButton, Chip, ChoiceChips, DayPicker, Inline, Sheet, useCalendar } from '@/components';
import { FIRST_DAY, formatRange, RANGE_PRESETS, type RangePreset } from '@/src/ranch/reports/ranges';
import type { Day, DayRange } from '@/src/records/days';

interface ChosenRange {
  range: DayRange;
  preset: RangePreset | undefined;
  onChange(choice: RangePreset | DayRange): void;
}

/** A preset is kept by name, so that it moves on at midnight. */
export function useRange(today: Day, start: RangePreset = 'Last 12 months'): ChosenRange {
  const [choice, onChange] = useState<RangePreset | DayRange>(start);
  return typeof choice === 'string'
    ? { range: RANGE_PRESETS[choice](today), preset: choice, onChange }
    : { range: choice, preset: undefined, onChange };
}

const PRESET_OPTIONS = (Object.keys(RANGE_PRESETS) as RangePreset[]).map((value) => ({
  value,
  label: value,
}));

export function RangeChip({ range, preset, onChange }: ChosenRange): ReactNode {
  const { today } = useCalendar();
  // Both ends are picked before anything is worked out again.
  const [picked, setPicked] = useState<DayRange>();
  const label = preset ?? formatRange(range, today);

  function choose(choice: RangePreset | DayRange): void {
    setPicked(undefined);
    onChange(choice);
  }

  return (
    <>
      <Chip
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
            options={PRESET_OPTIONS}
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
