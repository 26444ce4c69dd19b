import type { ComponentType } from 'react';

/** Days are written YYYY-MM-DD. */
export interface DayRequest {
  value: string;
  min?: string;
  max?: string;
}

export interface DayPicker {
  /** Resolves to nothing when the user backs out. */
  pickDay(request: DayRequest): Promise<string | undefined>;
  /** Where the picker is drawn when it is not a system dialog. Mount it once, inside Paper's provider. */
  DayPickerHost: ComponentType;
}
