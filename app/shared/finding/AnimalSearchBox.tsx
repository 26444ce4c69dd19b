import { startTransition, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { SearchBox } from '@/components';
import { useRanchStore } from '@/src/hooks/useRanch';
import type { Animal } from '@/src/ranch/herd/animal';
import { readEid, scannedAnimal } from '@/src/ranch/herd/identity';

interface Props {
  startWith?: string;
  autoFocus?: boolean;
  /** Called in a transition, so the key shows at once and the list follows. */
  onQuery(query: string): void;
  onScan(animal: Animal): void;
}

/** Finds animals by typing, or by an EID reader, which types the number and then Enter. */
export function AnimalSearchBox({ startWith = '', autoFocus, onQuery, onScan }: Props): ReactNode {
  const store = useRanchStore();
  const [entry, setEntry] = useState({ text: startWith, isSelected: false });

  function type(text: string): void {
    setEntry({ text, isSelected: false });
    startTransition(() => onQuery(text));
  }

  function submit(text: string): void {
    if (!readEid(text)) return Keyboard.dismiss();
    const animal = scannedAnimal(store.ranch.getState(), text);
    // An unknown number stays, selected, so that the next scan replaces it.
    if (!animal) return setEntry({ text, isSelected: true });
    type('');
    onScan(animal);
  }

  return (
    <SearchBox
      label="Tag, name or ID"
      value={entry.text}
      autoFocus={autoFocus}
      selection={entry.isSelected ? { start: 0, end: entry.text.length } : undefined}
      onChange={type}
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
    />
  );
}
