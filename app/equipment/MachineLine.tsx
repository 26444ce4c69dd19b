import type { ReactNode } from 'react';

import { ListLine } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { formatMeter, formatModel, formatRemaining } from '@/src/ranch/equipment/labels';
import type { MachineStatus } from '@/src/ranch/equipment/types';
import { dotted } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';
import { MachineIcon } from './MachineIcon';

/** A machine with its meter and its most urgent task. */
export function MachineLine({ ranch, status }: { ranch: Ranch; status: MachineStatus }): ReactNode {
  const navigator = useNavigator();
  const { machine, meter } = status;
  const [next, ...others] = machine.retired ? [] : status.schedules;
  const otherDueCount = others.filter(({ state }) => state === 'due').length;
  const detail = next
    ? dotted(
        next.schedule.task,
        formatRemaining(ranch, next),
        otherDueCount > 0 && `${otherDueCount} more due`,
      )
    : dotted(machine.retired && 'Retired', formatModel(machine));
  return (
    <ListLine
      leading={<MachineIcon machine={machine} />}
      title={dotted(machine.name, meter !== undefined && formatMeter(ranch, machine, meter))}
      detail={detail || 'No service scheduled'}
      alert={next?.state === 'due'}
      chevron
      onPress={() => navigator.navigate('Machine', { id: machine.id })}
    />
  );
}
