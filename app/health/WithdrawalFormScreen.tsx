import { useState, type ReactNode } from 'react';

import { ActionButton, EmptyState, ListLine, Notice, NumberBox, Text } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { memberName, type Ranch } from '@/src/ranch/core';
import { blankWithdrawals, fillWithdrawal, type BlankWithdrawal } from '@/src/ranch/health/blankWithdrawals';
import { animalsIn } from '@/src/ranch/health/corrections';
import { describeEvent } from '@/src/ranch/health/describe';
import { getEventKind } from '@/src/ranch/health/eventTypes';
import { animalsOf } from '@/src/ranch/herd/checks';
import { animalsWith } from '@/src/ranch/herd/counts';
import { headLabel, nameList } from '@/src/ranch/herd/words';
import { formatDay } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import type { ScreenProps } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';
import { useSave } from '../shared/useSave';
import { useToastDismissal } from '../shared/useToastDismissal';

/** Each one that is filled in makes room for the next. */
const AT_A_TIME = 10;

/** Fills in withdrawal days that were left blank: one figure for all the doses of a product. */
export function WithdrawalFormScreen({ route, navigation }: ScreenProps<'WithdrawalForm'>): ReactNode {
  const { animalIds } = route.params;
  const ranch = useRanch();
  useToastDismissal();
  const blanks = blankWithdrawals(
    ranch,
    animalIds ? animalsOf(ranch, animalIds) : animalsWith(ranch, 'active'),
  );
  const onFilled = blanks.length === 1 ? () => navigation.goBack() : undefined;
  return (
    <StackPage title="Withdrawal days">
      {blanks.length === 0 ? (
        <EmptyState icon="check" title="All are recorded" />
      ) : (
        <Text tone="muted">
          These doses hold their animals until the days are known. Copy them from the label, or enter 0 for
          none.
        </Text>
      )}
      {blanks.slice(0, AT_A_TIME).map((blank) => (
        <Blank key={blank.key} ranch={ranch} blank={blank} onFilled={onFilled} />
      ))}
      {blanks.length > AT_A_TIME && <Text tone="muted">{blanks.length - AT_A_TIME} more after these.</Text>}
    </StackPage>
  );
}

function Blank({
  ranch,
  blank,
  onFilled,
}: {
  ranch: Ranch;
  blank: BlankWithdrawal;
  onFilled?(): void;
}): ReactNode {
  const { first, events, mayFill } = blank;
  const save = useSave();
  const [days, setDays] = useState('');
  const [error, setError] = useState<string>();
  const animals = animalsIn(ranch, events);
  const isOneDay = events.every(({ date }) => date === first.date);

  async function fill(): Promise<void> {
    const input = { eventIds: events.map(({ id }) => id), withdrawalDays: ranch.measures.number.parse(days) };
    const saved = await save((current) => fillWithdrawal(current, input), {
      onProblems: (problems) => {
        setError(Object.values(problems)[0]);
        return [];
      },
    });
    if (saved) onFilled?.();
  }

  return (
    <>
      <ListLine
        icon={getEventKind(first.type).icon}
        title={first.product ?? describeEvent(ranch, first).title}
        detail={dotted(isOneDay ? formatDay(first.date, ranch.today) : 'Several days', nameList(animals, 3))}
      />
      {mayFill ? (
        <>
          <NumberBox
            label="Meat withdrawal"
            unit="days"
            whole
            value={days}
            error={error}
            onChange={setDays}
            onSubmitEditing={fill}
          />
          <ActionButton label={`Save for ${headLabel(animals)}`} onPress={fill} />
        </>
      ) : (
        <Notice
          message={`${memberName(ranch, first.createdBy)} logged this. Only they or the owner can fill it in.`}
        />
      )}
    </>
  );
}
