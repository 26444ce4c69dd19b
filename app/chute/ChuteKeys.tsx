import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton, Keypad, LetterPad, TouchDownDetector, useFeedback } from '@/components';
import { useDevices } from '@/src/hooks/useDevices';
import type { Chute } from '@/src/ranch/chute/entry';

import type { ChuteDesk } from './chuteDesk';
import { nameOfEntry } from './StopPanel';

/** The app's own letters, since a phone hides its keyboard while a reader is paired. */
export function ChuteKeys({ desk: { state, send } }: { desk: ChuteDesk }): ReactNode {
  const { numberStyle } = useDevices();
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
      decimalSeparator={numberStyle.decimal}
      corner={isForTag ? { label: 'ABC', onPress: () => setWantsLetters(true) } : undefined}
    />
  );
}

/** The one large button, under the keys. */
export function ChuteButton({ desk, ...chute }: Chute & { desk: ChuteDesk }): ReactNode {
  const { state, send } = desk;
  const { flow, stored, shielded } = useStore(state);
  const { toast } = useFeedback();
  const touchHasActed = useRef(false);

  function action(): ComponentProps<typeof ActionButton> {
    const { failure, stop, entry, newEid, outbox } = flow;
    if (failure) return { label: 'Try again', onPress: () => send({ type: 'retry' }) };
    if (stop) {
      return {
        look: 'outline',
        label: `Back to ${nameOfEntry(chute, entry)}`,
        onPress: () => send({ type: 'stay' }),
      };
    }
    if (entry) return { label: 'Save and next', onPress: () => send({ type: 'save' }) };
    if (newEid) {
      const add = (): void => send({ type: 'pick', animalId: chute.ranch.newId(), isNew: true });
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

  // Keys act as they are touched, so Save must too: the other thumb may start the next tag before this one lifts.
  function saveAtTouch({ isMouse }: { isMouse: boolean }): void {
    const now = state.getState();
    touchHasActed.current =
      !isMouse && !!now.flow.entry && !now.flow.stop && !now.flow.failure && now.shielded !== 'button';
    if (touchHasActed.current) send({ type: 'save' });
  }

  const button = action();
  return (
    <TouchDownDetector onTouchDown={saveAtTouch} style={shielded === 'button' && styles.shielded}>
      <ActionButton
        {...button}
        onPress={() => {
          if (!touchHasActed.current && state.getState().shielded !== 'button') button.onPress();
          touchHasActed.current = false;
        }}
      />
    </TouchDownDetector>
  );
}

const styles = StyleSheet.create({ shielded: { pointerEvents: 'none' } });
