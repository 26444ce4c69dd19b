import { useState, type ReactNode } from 'react';

import {
  ActionButton,
  ActionSheet,
  EmptyState,
  IconAction,
  Inline,
  Notice,
  ResultsBox,
  Text,
} from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { mayEdit, memberName } from '@/src/ranch/core';
import { batchOf, deleteEvent } from '@/src/ranch/health/corrections';
import { describeEvent } from '@/src/ranch/health/describe';
import { LOGGED_TYPES } from '@/src/ranch/health/eventTypes';
import { eventFacts } from '@/src/ranch/health/facts';
import { callName } from '@/src/ranch/herd/words';

import type { ScreenProps } from '../navigation/routes';
import { AnimalLine } from '../shared/AnimalLine';
import { StackPage } from '../shared/StackPage';
import { useSave } from '../shared/useSave';
import { ReassignEventLink } from './ReassignEventLink';

/** Everything that an event records, and the way to correct it for this animal or its whole batch. */
export function EventScreen({ route, navigation }: ScreenProps<'Event'>): ReactNode {
  const { id } = route.params;
  const ranch = useRanch();
  const save = useSave();
  const [isDeleting, setDeleting] = useState(false);
  const event = ranch.get('events', id);
  const animal = ranch.animal(event?.animalId);
  if (!event || !animal) {
    return (
      <StackPage title="Event">
        <EmptyState icon="trash-can-outline" title="This entry has been deleted" />
      </StackPage>
    );
  }

  const head = batchOf(ranch, event).length;
  const isOwn = mayEdit(ranch, event);
  const edit = (wholeBatch: boolean): void => navigation.navigate('EventForm', { id, wholeBatch });
  const remove = async (wholeBatch: boolean): Promise<void> => {
    if (await save((current) => deleteEvent(current, { id, wholeBatch }))) navigation.goBack();
  };
  const footer = (
    <Inline>
      <ActionButton label={head > 1 ? 'Edit this one' : 'Edit'} onPress={() => edit(false)} />
      {head > 1 && <ActionButton look="outline" label={`Edit all ${head}`} onPress={() => edit(true)} />}
    </Inline>
  );
  return (
    <StackPage
      hasInputs={false}
      title={describeEvent(ranch, event).title}
      actions={
        isOwn && (
          <IconAction
            icon="trash-can-outline"
            label="Delete"
            onPress={() => (head > 1 ? setDeleting(true) : remove(false))}
          />
        )
      }
      footer={isOwn && LOGGED_TYPES.includes(event.type) ? footer : undefined}
    >
      <AnimalLine ranch={ranch} animal={animal} />
      <ResultsBox lines={eventFacts(ranch, event)} />
      {event.notes ? <Text>{event.notes}</Text> : null}
      {isOwn && LOGGED_TYPES.includes(event.type) && <ReassignEventLink ranch={ranch} event={event} />}
      {!isOwn && (
        <Notice
          message={`Only the owner, or whoever logged an entry, can change it. Ask ${memberName(ranch, event.createdBy)}.`}
        />
      )}
      <ActionSheet
        visible={isDeleting}
        title="Delete it for"
        onClose={() => setDeleting(false)}
        actions={[
          { label: `Only ${callName(animal)}`, icon: 'tag-outline', onPress: () => remove(false) },
          { label: `All ${head} head`, icon: 'tag-multiple-outline', onPress: () => remove(true) },
        ]}
      />
    </StackPage>
  );
}
