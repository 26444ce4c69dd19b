import type { ReactNode } from 'react';

import { ActionButton, EmptyState, ListLine, Marker, RecyclingList } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { visitsOf } from '@/src/ranch/chute/roster';
import { describeSetup, workingsOf } from '@/src/ranch/chute/workings';
import { formatNearDay } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import type { ScreenProps } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';

export function WorkingsScreen({ navigation }: ScreenProps<'Workings'>): ReactNode {
  const ranch = useRanch();
  const workings = workingsOf(ranch);
  return (
    <StackPage
      hasInputs={false}
      title="Chute workings"
      scroll={false}
      footer={<ActionButton label="Work the chute" onPress={() => navigation.navigate('ChuteSetup', {})} />}
    >
      {workings.length === 0 ? (
        <EmptyState
          icon="gate"
          title="No workings yet"
          message="Each day at the chute is kept here, with who came through and what they got."
        />
      ) : (
        <RecyclingList
          data={workings}
          keyExtractor={({ id }) => id}
          renderItem={({ item: working }) => (
            <ListLine
              chevron
              title={working.name}
              detail={dotted(formatNearDay(working.date, ranch.today), describeSetup(ranch, working))}
              trailing={
                working.finished ? `${visitsOf(ranch, working).size} head` : <Marker label="Not finished" />
              }
              onPress={() => navigation.navigate('Working', { id: working.id })}
            />
          )}
        />
      )}
    </StackPage>
  );
}
