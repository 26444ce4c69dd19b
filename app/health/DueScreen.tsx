import { useState, type ReactNode } from 'react';

import { ChoiceChips, EmptyState, RecyclingList, SectionHeading, type Option } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { groupBy } from '@/src/ranch/core';
import { herdDue, isOverdue, isSoon, SOON_DAYS, type DueItem } from '@/src/ranch/health/due';
import type { Day } from '@/src/records/days';

import type { ScreenProps } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';
import { DueLine } from './DueLine';

type Shown = 'all' | 'followUps' | 'births';

const FILTERS: Option<Shown>[] = [
  { value: 'all', label: 'All' },
  { value: 'followUps', label: 'Follow-ups' },
  { value: 'births', label: 'Births' },
];

function headingOf(item: DueItem, today: Day): string {
  if (isOverdue(item, today)) return 'Overdue';
  return isSoon(item, today) ? `Next ${SOON_DAYS} days` : 'Later';
}

export function DueScreen({ navigation }: ScreenProps<'Due'>): ReactNode {
  const ranch = useRanch();
  const [shown, setShown] = useState<Shown>('all');
  const items = herdDue(ranch).filter(
    ({ type }) => shown === 'all' || (type === 'birth') === (shown === 'births'),
  );
  const rows = [...groupBy(items, (item) => headingOf(item, ranch.today))].flat(2);
  const first =
    shown === 'births'
      ? { label: 'Log a preg check', onPress: () => navigation.navigate('EventForm', { type: 'pregCheck' }) }
      : { label: 'Log an event', onPress: () => navigation.navigate('EventForm', {}) };
  return (
    <StackPage hasInputs={false} title="What is due" scroll={false}>
      <ChoiceChips label="Show" hideLabel options={FILTERS} value={shown} onChange={setShown} />
      <RecyclingList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.key)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeading title={item} />
          ) : (
            <DueLine ranch={ranch} item={item} dismissable />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="calendar-check-outline"
            title="Nothing is due"
            message="Boosters, repeat doses, follow-ups and expected births gather here."
            actions={[first]}
          />
        }
      />
    </StackPage>
  );
}
