import type { ReactNode } from 'react';

import { ResultsBox, type ResultLine } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { doseOfCourse } from '@/src/ranch/health/describe';
import { doseText } from '@/src/ranch/health/doses';
import { withdrawalText } from '@/src/ranch/health/products';
import { clearDay, holdOn, lacksWithdrawal } from '@/src/ranch/health/withdrawal';
import { formatDay } from '@/src/records/days';
import { sum, UNKNOWN } from '@/src/records/numbers';

import { birthsDue, usePreview, type Preview } from './usePreview';
import type { FieldGroupProps } from './values';

type Line = ResultLine | false;

/** What the save will come to, as it is typed. */
export function Results({ form, ranch }: FieldGroupProps): ReactNode {
  const preview = usePreview({ form, ranch });
  const { events, input } = preview;
  const total = (name: 'dose' | 'cost'): number | undefined => {
    const figures = events.flatMap((event) => event[name] ?? []);
    return figures.length === events.length ? sum(figures) : undefined;
  };
  const hasAny = (name: 'dose' | 'cost'): boolean => events.some((event) => event[name] !== undefined);
  const courses = [...new Set(events.flatMap((event) => doseOfCourse(event) ?? []))].sort();
  const due = birthsDue(ranch, preview);
  return (
    <ResultsBox
      lines={[
        withdrawalLine(ranch, preview),
        !!due && { label: input.type === 'bullIn' ? 'First births' : 'Due date', value: due },
        events.length > 1 && { label: 'Records', value: events.length },
        courses.length > 0 && { label: 'Dose', value: courses.join(', ') },
        hasAny('dose') && {
          label: 'Product used',
          value: doseText(ranch, { dose: total('dose'), doseUnit: input.doseUnit }) ?? UNKNOWN,
        },
        hasAny('cost') &&
          ranch.role === 'owner' && {
            label: 'Total cost',
            value: ranch.measures.money.format(total('cost')),
          },
      ]}
    />
  );
}

function withdrawalLine(ranch: Ranch, { input, animals, isCorrection }: Preview): Line {
  const { type, date, product, withdrawalDays } = input;
  if (lacksWithdrawal({ type, product, withdrawalDays })) {
    return animals.length > 0 && { label: 'Withdrawal', value: 'Not recorded', alert: true };
  }
  const clearOn = clearDay({ date, withdrawalDays });
  if (!clearOn) return withdrawalDays === 0 && { label: 'Withdrawal', value: 'None for this dose' };
  const day = formatDay(clearOn, ranch.today);
  // "Clear to sell" must be true of the animals, and an earlier dose may hold them longer.
  const mayBeHeldLonger =
    isCorrection ||
    animals.some((animal) => holdOn(ranch, animal, clearOn > ranch.today ? clearOn : ranch.today));
  return {
    label: withdrawalText(withdrawalDays),
    value: mayBeHeldLonger ? `This dose clears ${day}` : `Clear to sell ${day}`,
  };
}
