import type { ReactNode } from 'react';

import { useNavigator } from '@/app/navigation/routes';
import { Notice } from '@/components';
import { tagHolder } from '@/src/ranch/herd/identity';
import { STATUS_WORDS } from '@/src/ranch/herd/words';
import { formatDay } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import { useClashes } from '../duplicates/useClashes';
import type { SectionProps } from './section';

/** Whatever sets this animal apart from the active herd. */
export function StandingNotices({ ranch, animal }: SectionProps): ReactNode {
  const navigator = useNavigator();
  const { id, status } = animal;
  const change = animal.statusShifts.at(-1);
  const mark = animal.toCull ? ranch.events(animal).findLast(({ type }) => type === 'cullMark') : undefined;
  const clash = useClashes(ranch).find(({ animals }) => animals.includes(animal));
  const duplicate = clash?.animals.find((other) => other !== animal);
  const found = {
    label: 'Mark found',
    onPress: () => navigator.navigate('StatusForm', { animalIds: [id], status: 'active' }),
  };
  return (
    <>
      {status === 'reference' && <Notice title="For the pedigree only." message="It never counts as head." />}
      {status !== 'active' && status !== 'reference' && (
        <Notice
          title={STATUS_WORDS[status]}
          message={
            change &&
            dotted(
              `${status === 'missing' ? 'since' : 'on'} ${formatDay(change.date, ranch.today)}`,
              change.event.reason,
            )
          }
          action={status === 'missing' ? found : undefined}
        />
      )}
      {mark && <Notice icon="flag-outline" title="To cull." message={mark.reason} />}
      {duplicate && (
        <Notice
          alert
          message={`Another active animal has this ${tagHolder(ranch, animal.tag, id) ? 'tag' : 'EID'}.`}
          action={{
            label: 'Compare',
            onPress: () => navigator.navigate('Duplicate', { animalIds: [id, duplicate.id] }),
          }}
        />
      )}
    </>
  );
}
