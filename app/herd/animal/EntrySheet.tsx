import type { ReactNode } from 'react';

import { useNavigator, type Navigator } from '@/app/navigation/routes';
import { useSave } from '@/app/shared/useSave';
import { ActionButton, Inline, Notice, ResultsBox, Sheet, Text } from '@/components';
import { deleteRecords, mayEdit, memberName } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import { getEntryBatch } from '@/src/ranch/herd/entryBatch';
import { deleteEntries, needingNewTags, returningWithout } from '@/src/ranch/herd/retag';
import { describeEntry, notesOf, type Entry } from '@/src/ranch/herd/timeline';
import { describeChange, weightChange } from '@/src/ranch/herd/weights';
import { dayOf, formatDay } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import type { SectionProps } from './section';

interface Props extends SectionProps {
  entry: Entry;
  when: string;
  onClose(): void;
}

/** The details of a weight, a move, a retag and the like, with Edit and Delete for whoever may. */
export function EntrySheet({ ranch, animal, entry, when, onClose }: Props): ReactNode {
  const navigator = useNavigator();
  const save = useSave();
  const { source, record } = entry;
  const { title, detail } = describeEntry(ranch, entry);
  const notes = notesOf(entry);
  const change = source === 'weight' && weightChange(ranch, animal, record);
  const edit = editorOf(navigator, animal, entry);
  const batchIds = source === 'event' ? getEntryBatch(ranch, record.id).map(({ id }) => id) : [];
  const isOverruled =
    source === 'event' &&
    record.type === 'statusChange' &&
    !animal.statusShifts.some(({ event }) => event.id === record.id);
  // A birth and an arrival follow the animal's own details, and go when those are cleared.
  const canDelete = source === 'event' ? record.type !== 'birth' : source !== 'arrival';

  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };

  function remove(ids: Id[]): void {
    if (source === 'weight') void save((now) => deleteRecords(now, { kind: 'weights', ids, what: 'Weight' }));
    else if (source === 'merge')
      void save((now) => deleteRecords(now, { kind: 'merges', ids, what: 'Merge' }));
    else if (needingNewTags(ranch, returningWithout(ranch, ids)).length > 0)
      navigator.navigate('ReturnForm', { eventIds: ids });
    else void save((now) => deleteEntries(now, { ids }));
  }

  const buttons = (
    <>
      <Inline>
        {edit && <ActionButton icon="pencil-outline" label="Edit" onPress={closeAnd(edit)} />}
        {canDelete && (
          <ActionButton
            look="outline"
            icon="trash-can-outline"
            label="Delete"
            onPress={closeAnd(() => remove([record.id]))}
          />
        )}
      </Inline>
      {canDelete && batchIds.length > 1 && (
        <ActionButton
          look="plain"
          label={`Delete for all ${batchIds.length} head`}
          onPress={closeAnd(() => remove(batchIds))}
        />
      )}
    </>
  );

  return (
    <Sheet visible title={title} onClose={onClose} footer={mayEdit(ranch, record) && buttons}>
      {detail ? <Text tone="muted">{detail}</Text> : null}
      {notes && <Text selectable>{notes}</Text>}
      {isOverruled && <Notice message="This changed nothing, because of an earlier entry." />}
      <ResultsBox
        lines={[
          { label: 'Date', value: when },
          change && {
            label: `Since ${formatDay(change.previous.date, ranch.today)}`,
            value: describeChange(ranch, change),
          },
          { label: 'Logged by', value: memberName(ranch, record.createdBy) },
          { label: 'Logged on', value: formatDay(dayOf(record.createdAt), ranch.today) },
          !!record.correctedBy && { label: 'Corrected by', value: memberName(ranch, record.correctedBy) },
        ]}
      />
      {!mayEdit(ranch, record) && (
        <Text variant="detail" tone="muted">
          Only the owner, or whoever logged this, can change it.
        </Text>
      )}
    </Sheet>
  );
}

function editorOf(navigator: Navigator, animal: Animal, { source, record }: Entry): (() => void) | undefined {
  const { id } = record;
  switch (source === 'event' ? record.type : source) {
    case 'weight':
      return () => navigator.navigate('WeightForm', { id });
    case 'birth':
      return () => navigator.navigate('CalvingForm', { id });
    case 'arrival':
      return () => navigator.push('AnimalForm', { id: animal.id });
    case 'statusChange':
      return () => navigator.navigate('StatusForm', { id });
    case 'cullMark':
      return 'toCull' in record && record.toCull ? () => navigator.navigate('StatusForm', { id }) : undefined;
    case 'move':
      return () => navigator.navigate('MoveForm', { id });
    case 'retag':
      return () => navigator.navigate('RetagForm', { id });
    case 'note':
      return () => navigator.navigate('NoteForm', { id });
    case 'calfLoss':
      return () => navigator.navigate('CalvingForm', { id, damId: animal.id });
    case 'graft':
      return () => navigator.navigate('GraftForm', { id, calfId: animal.id });
    default:
      return undefined;
  }
}
