import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton, Keypad, LetterPad, useFeedback } from '@/components';
import type { Chute } from '@/src/ranch/chute/entry';
import type { FlowInput } from '@/src/ranch/chute/flow';

import type { ChuteDesk } from './chuteDesk';
import { nameOfEntry } from './StopPanel';

/** The app's own letters, since a phone hides its keyboard while a reader is paired. */
export function ChuteKeys({ desk: { state, send } }: { desk: ChuteDesk }): ReactNode {
  const isForTag = useStore(state, ({ flow }) => !flow.entry);
  const [wantsLetters, setWantsLetters] = useState(false);
  const onDelete = (): void => send({ type: 'backspace' });
  const onKey = (character: string): void => send({ type: 'key', character });
  // Most tags have a single letter, so the digits come back after it.
  const onLetter = (letter: string): void => {
    onKey(letter);
    setWantsLetters(false);
  };
  if (isForTag && wantsLetters) {
    return (
      <LetterPad
        onKey={onLetter}
        onDelete={onDelete}
        corner={{ label: '123', onPress: () => setWantsLetters(false) }}
      />
    );
  }
  return (
    <Keypad
      {...{ onKey, onDelete }}
      corner={isForTag ? { label: 'ABC', onPress: () => setWantsLetters(true) } : undefined}
    />
  );
}

/** The one large button, under the keys. */
export function ChuteButton({ desk, ...chute }: Chute & { desk: ChuteDesk }): ReactNode {
  const { flow, stored, shielded } = useStore(desk.state);
  const { toast } = useFeedback();
  const press = (input: FlowInput): void => {
    if (desk.state.getState().shielded !== 'button') desk.send(input);
  };

  function action(): Parameters<typeof ActionButton>[0] {
    const { failure, stop, entry, newEid, outbox } = flow;
    if (failure) return { label: 'Try again', onPress: () => press({ type: 'retry' }) };
    if (stop)
      return {
        look: 'outline',
        label: `Back to ${nameOfEntry(chute, entry)}`,
        onPress: () => press({ type: 'stay' }),
      };
    if (entry) return { label: 'Save and next', onPress: () => press({ type: 'save' }) };
    if (newEid) {
      const add = (): void => press({ type: 'pick', animalId: chute.ranch.newId(), isNew: true });
      return { look: 'outline', icon: 'plus', label: 'Add as a new animal', onPress: add };
    }
    const last = stored.at(-1);
    return {
      look: 'outline',
      icon: 'undo',
      label: outbox.length > 0 ? 'Saving' : last ? `Undo ${last.receipt.label}` : 'Undo',
      disabled: !last || outbox.length > 0,
      onPress: () => void desk.undo().catch(({ message }: Error) => toast({ message })),
    };
  }

  return (
    <View style={{ pointerEvents: shielded === 'button' ? 'none' : 'auto' }}>
      <ActionButton {...action()} />
    </View>
  );
}
