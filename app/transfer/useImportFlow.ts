import { useRef, useState } from 'react';

import { useFeedback } from '@/components';
import { useDevices } from '@/src/hooks/useDevices';
import { useRanchStore } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import { scaleProgress, type ProgressCallback } from '@/src/ranch/core/slices';
import { formatRecordCounts } from '@/src/ranch/import/counts';
import { openFile, openText, selectSheet, type ImportFile } from '@/src/ranch/import/files/importFile';
import { ImportFileError } from '@/src/ranch/import/files/sheet';
import { previewImport, type ImportPreview } from '@/src/ranch/import/preview';
import type { Answers } from '@/src/ranch/import/questions';
import { undoImport } from '@/src/ranch/import/undo';
import type { Id } from '@/src/records/ids';

import { useImportHistory, type ImportHistoryEntry } from './useImportHistory';
import { useTaskRunner, type TaskRunner } from './useTaskRunner';

export interface ImportSession {
  file: ImportFile;
  answers: Answers;
  preview: ImportPreview;
  /** The version of the ranch that `preview` was computed from. */
  ranch: Ranch;
  isSaved: boolean;
}

export interface ImportFlow {
  runner: TaskRunner;
  session: ImportSession | undefined;
  /** Ahead of `session.answers` while the preview is being recomputed. */
  answers: Answers;
  isSaving: boolean;
  history: readonly ImportHistoryEntry[];
  pastedText: string;
  setPastedText(text: string): void;
  pickFile(): Promise<void>;
  openPastedText(): Promise<void>;
  changeSheet(file: ImportFile, sheetIndex: number): Promise<void>;
  changeAnswers(file: ImportFile, answers: Answers): Promise<void>;
  saveImport(session: ImportSession): Promise<void>;
  undoBatch(batchId: Id): Promise<void>;
  closeFile(): void;
}

const OPEN_FAILED = 'This file could not be opened. Save it to this phone, and try again.';

function translateOpenError(cause: unknown): never {
  throw cause instanceof ImportFileError ? cause : new Error(OPEN_FAILED, { cause });
}

export function useImportFlow(): ImportFlow {
  const store = useRanchStore();
  const { documents, haptics } = useDevices();
  const { ask, toast } = useFeedback();
  const runner = useTaskRunner();
  const [history, addHistoryEntry] = useImportHistory();
  const [session, setSession] = useState<ImportSession>();
  const [requestedAnswers, setRequestedAnswers] = useState<Answers>({});
  const [pastedText, setPastedText] = useState('');
  const [isSaving, setSaving] = useState(false);
  // State alone would let a second tap through before the next render.
  const isSaveLocked = useRef(false);

  async function createSession(
    file: ImportFile,
    answers: Answers,
    onProgress: ProgressCallback,
  ): Promise<ImportSession> {
    const ranch = store.ranch.getState();
    const preview = await previewImport(ranch, file.sheet, answers, onProgress);
    return { file, answers, preview, ranch, isSaved: false };
  }

  function loadFile(readFile: (onProgress: ProgressCallback) => Promise<ImportFile>): Promise<void> {
    setRequestedAnswers({});
    return runner.runTask('Reading', async (onProgress, signal) => {
      const file = await readFile(scaleProgress(onProgress, 0, 0.3)).catch(translateOpenError);
      const newSession = await createSession(file, {}, scaleProgress(onProgress, 0.3, 1));
      if (!signal.aborted) setSession(newSession);
    });
  }

  async function pickFile(): Promise<void> {
    const picked = await documents.pick().catch(() => toast({ message: OPEN_FAILED }));
    if (picked) await loadFile((onProgress) => openFile(picked, onProgress));
  }

  function changeAnswers(file: ImportFile, answers: Answers): Promise<void> {
    setRequestedAnswers(answers);
    return runner.runTask('Checking', async (onProgress, signal) => {
      const newSession = await createSession(file, answers, onProgress);
      if (!signal.aborted) setSession(newSession);
    });
  }

  async function saveImport(previewed: ImportSession): Promise<void> {
    if (isSaveLocked.current) return;
    isSaveLocked.current = true;
    setSaving(true);
    await runner.runTask('Importing', async (onProgress, signal) => {
      // Sync may have changed the herd since the preview, and the plan could then duplicate a tag.
      const isStale = previewed.ranch !== store.ranch.getState();
      const current = isStale
        ? await createSession(previewed.file, previewed.answers, scaleProgress(onProgress, 0, 0.3))
        : previewed;
      const { plan } = current.preview;
      if (!plan?.writes.length) return setSession(current);
      // Precedes the commit, so that a kill cannot leave a saved import without its Undo.
      await addHistoryEntry({
        batchId: plan.batchId,
        fileName: current.file.name,
        date: current.ranch.today,
      });
      await store.commit(
        { label: `${formatRecordCounts(plan.counts)} imported`, writes: plan.writes },
        { onProgress: scaleProgress(onProgress, 0.3, 0.9), signal },
      );
      haptics.tick();
      setPastedText('');
      setSession({ ...current, isSaved: true });
    });
    isSaveLocked.current = false;
    setSaving(false);
  }

  function undoBatch(batchId: Id): Promise<void> {
    return runner.runTask('Undoing', async (onProgress, signal) => {
      const outcome = await undoImport(store.ranch.getState(), batchId, scaleProgress(onProgress, 0, 0.2));
      if (!outcome.ok) throw new Error(outcome.problems.form);
      for (const question of outcome.questions) if (!(await ask(question))) return;
      await store.commit(outcome, { onProgress: scaleProgress(onProgress, 0.2, 0.9), signal });
      haptics.tick();
      toast({ message: outcome.label });
      setSession(undefined);
    });
  }

  function closeFile(): void {
    runner.cancelTask();
    setSession(undefined);
  }

  return {
    runner,
    session,
    answers: runner.runningTask || !session ? requestedAnswers : session.answers,
    isSaving,
    history,
    pastedText,
    setPastedText,
    pickFile,
    openPastedText: () => loadFile((onProgress) => openText('Pasted cells', pastedText, onProgress)),
    changeSheet: (file, sheetIndex) => loadFile((onProgress) => selectSheet(file, sheetIndex, onProgress)),
    changeAnswers,
    saveImport,
    undoBatch,
    closeFile,
  };
}
