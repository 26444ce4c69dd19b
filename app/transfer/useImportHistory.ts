import { useEffect, useState } from 'react';

import { useRanchStore } from '@/src/hooks/useRanch';
import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

const NOTE_NAME = 'imports';
const MAX_ENTRY_COUNT = 10;

export interface ImportHistoryEntry {
  batchId: Id;
  fileName: string;
  date: Day;
}

/** The latest imports made on this phone, newest first. */
export function useImportHistory(): [
  entries: ImportHistoryEntry[],
  addEntry: (entry: ImportHistoryEntry) => void,
] {
  const { phoneNotes } = useRanchStore();
  const [entries, setEntries] = useState<ImportHistoryEntry[]>([]);
  useEffect(() => {
    void phoneNotes.get<ImportHistoryEntry[]>(NOTE_NAME).then((stored) => setEntries(stored ?? []));
  }, [phoneNotes]);

  function addEntry(entry: ImportHistoryEntry): void {
    const updated = [entry, ...entries].slice(0, MAX_ENTRY_COUNT);
    setEntries(updated);
    // The import itself is already saved, so a failure here must not be reported as its failure.
    phoneNotes.set(NOTE_NAME, updated).catch(() => {});
  }

  return [entries, addEntry];
}
