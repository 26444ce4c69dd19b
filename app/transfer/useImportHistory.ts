import { useEffect, useState } from 'react';

import { useRanchStore } from '@/src/hooks/useRanch';
import { formatRemainingRecords } from '@/src/ranch/import/undo';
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
  addEntry: (entry: ImportHistoryEntry) => Promise<void>,
] {
  const { phoneNotes, ranch } = useRanchStore();
  const [entries, setEntries] = useState<ImportHistoryEntry[]>([]);
  useEffect(() => {
    void phoneNotes.get<ImportHistoryEntry[]>(NOTE_NAME).then((stored) => setEntries(stored ?? []));
  }, [phoneNotes]);

  async function addEntry(entry: ImportHistoryEntry): Promise<void> {
    const undoableEntries = entries.filter(
      ({ batchId }) => formatRemainingRecords(ranch.getState(), batchId) !== '',
    );
    const updatedEntries = [entry, ...undoableEntries].slice(0, MAX_ENTRY_COUNT);
    // If storage is failing, the import's own write reports it.
    await phoneNotes.set(NOTE_NAME, updatedEntries).catch(() => {});
    setEntries(updatedEntries);
  }

  return [entries, addEntry];
}
