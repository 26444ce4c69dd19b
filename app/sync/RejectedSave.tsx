import type { ReactNode } from 'react';

import { ActionButton, useFeedback } from '@/components';
import { useRanchStore } from '@/src/hooks/useRanch';
import type { QueuedSave } from '@/src/offline/types';
import type { Ranch } from '@/src/ranch/core';
import { nameRecord } from '@/src/ranch/disputes/words';
import { counted, dotted } from '@/src/records/text';

import { DecisionCard } from './DecisionCard';
import { formatMoment } from './words';

const NAMED_RECORDS = 3;

export function RejectedSave({ ranch, save }: { ranch: Ranch; save: QueuedSave }): ReactNode {
  const store = useRanchStore();
  const { ask, toast } = useFeedback();
  const count = save.rejected.length;

  async function discard(): Promise<void> {
    const isSure = await ask({
      title: `Discard ${counted(count, 'record')}?`,
      message:
        'This phone goes back to what the server has, and whatever depended on the change is taken back too. This can’t be undone.',
      confirm: 'Discard',
      danger: true,
    });
    if (!isSure) return;
    const failure = await store.discard(save.id).catch((error: Error) => error);
    toast({ message: failure?.message ?? 'Discarded' });
  }

  const names = save.rejected
    .slice(0, NAMED_RECORDS)
    .map((each) => nameRecord(ranch, each.kind, each.document));
  return (
    <DecisionCard
      alert
      title={save.label}
      summary={dotted(`${counted(count, 'record')} rejected`, formatMoment(save.savedAt, ranch.today))}
      names={count > names.length ? [...names, `and ${count - names.length} more`] : names}
      buttons={[
        <ActionButton key="discard" label="Discard" look="outline" onPress={discard} />,
        <ActionButton key="retry" label="Retry" onPress={() => store.retry(save.id)} />,
      ]}
    />
  );
}
