import { useState, type ReactNode } from 'react';

import { ActionSheet, IconAction, ListLine } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import {
  describeDue,
  dismissFollowUps,
  isMissedBirth,
  isOverdue,
  type DueItem,
} from '@/src/ranch/health/due';
import { EVENT_KINDS } from '@/src/ranch/health/eventTypes';
import { LIMITS } from '@/src/records/limits';

import { useNavigator } from '../navigation/routes';
import { AnimalPicker } from '../shared/AnimalPicker';
import { useSave } from '../shared/useSave';

interface Props {
  ranch: Ranch;
  item: DueItem;
  /** In place of the usual one, which names the animals. */
  title?: string;
  dismissable?: boolean;
}

/** One tap opens the form that does it, filled in. */
export function DueLine({ ranch, item, title, dismissable }: Props): ReactNode {
  const navigator = useNavigator();
  const save = useSave();
  const [isPicking, setPicking] = useState(false);
  const [isChoosingOutcome, setChoosingOutcome] = useState(false);
  const { type, animals, followUpIds } = item;
  const words = describeDue(ranch, item);
  const mayDismiss = dismissable && type !== 'birth';

  // Any beyond what one save takes stay due.
  const animalIds = animals.slice(0, LIMITS.bulk).map(({ id }) => id);

  function open(): void {
    if (type !== 'birth') navigator.navigate('EventForm', { type, animalIds, followUpIds });
    else if (animals.length > 1) setPicking(true);
    else navigator.navigate('CalvingForm', { damId: animalIds[0] });
  }

  const dams = isPicking && new Set(animals);
  return (
    <>
      <ListLine
        icon={EVENT_KINDS[type].icon}
        title={title ?? words.title}
        detail={words.detail}
        alert={isOverdue(item, ranch.today)}
        chevron={!mayDismiss}
        onPress={isMissedBirth(item, ranch.today) ? () => setChoosingOutcome(true) : open}
        action={
          mayDismiss && (
            <IconAction
              icon={EVENT_KINDS.dismissal.icon}
              label={`Dismiss ${words.title}`}
              tone="muted"
              onPress={() => save((current) => dismissFollowUps(current, item))}
            />
          )
        }
      />
      {isChoosingOutcome && (
        <ActionSheet
          visible
          title={words.title}
          onClose={() => setChoosingOutcome(false)}
          actions={[
            { label: `Record a ${item.name.toLowerCase()}`, icon: 'plus', onPress: open },
            {
              label: 'Not bred: mark open',
              icon: 'stethoscope',
              onPress: () =>
                navigator.navigate('EventForm', { type: 'pregCheck', animalIds, result: 'open' }),
            },
          ]}
        />
      )}
      {dams && (
        <AnimalPicker
          ranch={ranch}
          title={words.title}
          only={(animal) => dams.has(animal)}
          onPick={([damId]) => navigator.navigate('CalvingForm', { damId })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
