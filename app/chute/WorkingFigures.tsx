import type { ReactNode } from 'react';

import { FigureStrip, FigureTile, Notice, ResultsBox } from '@/components';
import type { Chute } from '@/src/ranch/chute/entry';
import type { WorkingSummary } from '@/src/ranch/chute/summary';
import { doseText } from '@/src/ranch/health/doses';
import { nameList } from '@/src/ranch/herd/words';
import { formatDay } from '@/src/records/days';
import { roundTo, UNKNOWN } from '@/src/records/numbers';
import { dotted } from '@/src/records/text';

export function WorkingFigures({ ranch, working, summary }: Chute & { summary: WorkingSummary }): ReactNode {
  const { weight, gain } = ranch.measures;
  const { worked, notSeen, meanWeightKg, meanKgPerDay, checked, bred, products, tasks, dosedTwice } = summary;
  const { lastClearDate, hasUnrecordedWithdrawal } = summary;
  const hasWeights = working.weigh || meanWeightKg !== undefined;
  const hasChecks = working.pregCheck || checked > 0;
  return (
    <>
      <FigureStrip>
        <FigureTile label="Worked" value={worked.length} unit="head" />
        <FigureTile label="Not seen" value={notSeen.length} unit="head" />
        {hasWeights && (
          <FigureTile label="Average weight" value={weight.figure(meanWeightKg)} unit={weight.unit} />
        )}
        {hasWeights && <FigureTile label="Average gain" value={gain.figure(meanKgPerDay)} unit={gain.unit} />}
      </FigureStrip>
      {hasChecks && (
        <FigureStrip>
          <FigureTile
            label="Bred"
            value={checked ? `${roundTo((100 * bred) / checked)}%` : UNKNOWN}
            detail={`${bred} of ${checked} checked`}
          />
          <FigureTile label="Open" value={checked - bred} unit="head" />
        </FigureStrip>
      )}
      <ResultsBox
        lines={[
          ...products.map((use) => ({
            label: dotted(use.name, use.lots.length > 0 && `lot ${use.lots.join(', ')}`),
            value: dotted(doseText(ranch, use), `${use.doses} head`),
          })),
          ...tasks.map(({ name, head }) => ({ label: name, value: `${head} head` })),
          hasUnrecordedWithdrawal
            ? { label: 'Withdrawal', value: 'Not recorded', alert: true }
            : !!lastClearDate && {
                label: 'Withdrawal',
                value: `Last dose clears ${formatDay(lastClearDate, ranch.today)}`,
              },
        ]}
      />
      {dosedTwice.length > 0 && (
        <Notice
          alert
          title={`Logged twice: ${nameList(dosedTwice)}.`}
          message="Two phones recorded the same dose. If it was given once, delete one from the animal’s history."
        />
      )}
    </>
  );
}
