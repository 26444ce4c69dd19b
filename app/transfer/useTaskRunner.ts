import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useDevices } from '@/src/hooks/useDevices';
import type { ProgressCallback } from '@/src/ranch/core/slices';

/** Limits re-renders, which take their time from the task. */
const PROGRESS_INTERVAL_MS = 200;

/** `onProgress` throws once the task is cancelled. */
export type Task = (onProgress: ProgressCallback, signal: AbortSignal) => Promise<void>;

export interface RunningTask {
  label: string;
  /** A store of its own, so that progress re-renders only the progress bar. */
  progress: StoreApi<number>;
}

export interface TaskRunner {
  runningTask: RunningTask | undefined;
  /** Why the last task failed. Cancellation is not a failure. */
  errorMessage: string | undefined;
  /** Cancels the running task, if any, and starts `task`. */
  runTask(label: string, task: Task): Promise<void>;
  cancelTask(): void;
}

/** Runs one long, cancellable task at a time. Unmounting cancels it. */
export function useTaskRunner(): TaskRunner {
  const { haptics, keepAwake } = useDevices();
  const [runningTask, setRunningTask] = useState<RunningTask>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const activeController = useRef<AbortController>(undefined);
  const isRunning = !!runningTask;
  useEffect(() => () => activeController.current?.abort(), []);
  useEffect(() => (isRunning ? keepAwake() : undefined), [isRunning, keepAwake]);

  function cancelTask(): void {
    activeController.current?.abort();
    setErrorMessage(undefined);
  }

  async function runTask(label: string, task: Task): Promise<void> {
    cancelTask();
    const controller = new AbortController();
    const { signal } = controller;
    const progress = createStore(() => 0);
    activeController.current = controller;
    setRunningTask({ label, progress });

    let lastUpdateTime = Date.now();
    const onProgress: ProgressCallback = (fraction) => {
      if (signal.aborted) throw new Error(`Task "${label}" was cancelled.`);
      if (Math.abs(Date.now() - lastUpdateTime) < PROGRESS_INTERVAL_MS) return;
      lastUpdateTime = Date.now();
      progress.setState(fraction);
    };
    await task(onProgress, signal).catch((error: Error) => {
      if (signal.aborted) return;
      haptics.warn();
      setErrorMessage(error.message);
    });
    if (activeController.current === controller) setRunningTask(undefined);
  }

  return { runningTask, errorMessage, runTask, cancelTask };
}
