import { useState, type ReactNode } from 'react';

import { ActionButton, Sheet, TextBox } from '@/components';
import { cleanExternalId, takenProblems } from '@/src/ranch/herd/identity';
import { callName } from '@/src/ranch/herd/words';
import { LIMITS } from '@/src/records/limits';

import { GroupSheet } from '../shared/GroupField';
import type { SheetProps } from './sheetProps';
import { TreatSheet } from './TreatSheet';

const SHEETS = { treat: TreatSheet, note: NoteSheet, sort: SortSheet, retag: RetagSheet };
export type SheetName = keyof typeof SHEETS;

/** What these sheets take is saved with the animal, by Save and next. */
export function ChuteSheet({ name, ...props }: SheetProps & { name: SheetName }): ReactNode {
  const Named = SHEETS[name];
  return <Named {...props} />;
}

function NoteSheet({ animal, entry, onChange, onClose }: SheetProps): ReactNode {
  return (
    <Sheet
      visible
      title={`Note on ${callName(animal)}`}
      onClose={onClose}
      footer={<ActionButton label="Done" onPress={onClose} />}
    >
      <TextBox
        autoFocus
        multiline
        label="Note"
        maxLength={LIMITS.notesLength}
        suggestions={['Lame', 'Bad eye', 'Thin', 'Wild']}
        value={entry.notes ?? ''}
        onChange={(notes) => onChange({ notes })}
      />
    </Sheet>
  );
}

function SortSheet({ ranch, animal, entry, onChange, onClose }: SheetProps): ReactNode {
  return (
    <GroupSheet
      {...{ ranch, onClose }}
      title={`Sort ${callName(animal)} to`}
      none="Leave where it is"
      value={entry.groupId ?? ''}
      onChange={(groupId) => onChange({ groupId })}
    />
  );
}

function RetagSheet({ ranch, animal, entry, onChange, onClose }: SheetProps): ReactNode {
  const [tag, setTag] = useState(entry.tag ?? '');
  const [typedId, setTypedId] = useState(entry.externalId ?? '');
  const claimed = { tag: tag.trim(), externalId: cleanExternalId(typedId) };
  const problems = takenProblems(ranch, claimed, animal.id);

  function finish(): void {
    if (Object.keys(problems).length > 0) return;
    onChange(claimed);
    onClose();
  }

  return (
    <Sheet
      visible
      title={`Retag ${callName(animal)}`}
      onClose={onClose}
      footer={<ActionButton label="Done" onPress={finish} />}
    >
      <TextBox
        autoFocus
        label="New tag"
        autoCapitalize="characters"
        maxLength={LIMITS.tagLength}
        value={tag}
        error={problems.tag}
        onChange={setTag}
        onSubmitEditing={finish}
      />
      <TextBox
        label="New EID"
        hint="Tap here, then scan it."
        value={typedId}
        error={problems.externalId}
        onChange={setTypedId}
      />
    </Sheet>
  );
}
