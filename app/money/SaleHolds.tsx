import type { ReactNode } from 'react';

import { ChipButton, ChipBar, Notice, type EntryForm } from '@/components';
import { useSync } from '@/src/hooks/useSync';
import type { Ranch } from '@/src/ranch/core';
import { holdStop } from '@/src/ranch/health/withdrawal';
import type { Animal } from '@/src/ranch/herd/animal';
import { headLabel } from '@/src/ranch/herd/words';
import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import { useNavigator } from '../navigation/routes';
import { formatMoment } from '../sync/words';
import type { TradeValues } from './tradeValues';

interface Props {
  form: EntryForm<TradeValues>;
  ranch: Ranch;
  animals: readonly Animal[];
  date: Day;
  onChange(animalIds: Id[]): void;
}

/** Names the animals on hold, with the three ways on: take them off, fill in the days, or give a reason. */
export function SaleHolds({ form, ranch, animals, date, onChange }: Props): ReactNode {
  const navigator = useNavigator();
  const stop = holdStop(ranch, animals, date);
  if (!stop) return null;
  const held = stop.held.map(({ animal }) => animal);
  const unrecorded = stop.held
    .filter(({ hold }) => hold.unrecorded.length > 0)
    .map(({ animal }) => animal.id);
  return (
    <>
      <Notice alert icon="timer-sand" message={stop.message} />
      <ChipBar>
        <ChipButton
          label={`Take ${headLabel(held)} off`}
          onPress={() => onChange(animals.filter((animal) => !held.includes(animal)).map(({ id }) => id))}
        />
        {unrecorded.length > 0 && (
          <ChipButton
            label="Fill in the days"
            onPress={() => navigator.navigate('WithdrawalForm', { animalIds: unrecorded })}
          />
        )}
      </ChipBar>
      <form.Text name="holdReason" label="Reason to sell anyway" hint="It is kept with the sale." />
    </>
  );
}

export function LastSyncNotice({ today }: { today: Day }): ReactNode {
  const isCurrent = useSync(({ connection, isCaughtUp }) => connection === 'online' && isCaughtUp);
  const at = useSync(({ lastSyncedAt }) => lastSyncedAt);
  if (isCurrent) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      title={at ? `Last synced: ${formatMoment(at, today)}.` : 'This phone has not synced yet.'}
      message="A treatment logged on another phone since then won’t stop this sale."
    />
  );
}
