import type { ReactNode } from 'react';

import { FigureTile } from '@/components';
import type { Measure } from '@/src/records/measures';

interface Props {
  label: string;
  measure: Measure;
  /** In the stored unit. Undefined is displayed as a dash, with no unit. */
  value: number | undefined;
}

export function MeasureTile({ label, measure, value }: Props): ReactNode {
  return (
    <FigureTile
      label={label}
      value={measure.figure(value)}
      unit={value === undefined ? undefined : measure.unit}
    />
  );
}
