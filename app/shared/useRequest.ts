import { useRef, useState } from 'react';
import type { z } from 'zod';

import { showProblems, useFeedback, type EntryForm } from '@/components';
import { RequestFailed } from '@/src/auth/backend';
import { useDevices } from '@/src/hooks/useDevices';
import { problemsOf, type Problems } from '@/src/records/problems';

interface Request {
  busy: boolean;
  /** A tap that comes while one is under way is ignored. */
  run(work: () => Promise<void>): Promise<void>;
}

/** Work that the user has to wait for, and that can fail. A failure is a toast unless `onProblems` shows it. */
export function useRequest(onProblems?: (problems: Problems) => void): Request {
  const { haptics } = useDevices();
  const { toast } = useFeedback();
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(work: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    await work().catch((error: Error) => {
      haptics.warn();
      if (onProblems) onProblems(error instanceof RequestFailed ? error.problems : { form: error.message });
      else toast({ message: error.message });
    });
    isRunning.current = false;
    setBusy(false);
  }

  return { busy, run };
}

export interface Submission {
  busy: boolean;
  /** What went wrong, when it is no one field's fault. */
  failure: string | undefined;
  submit(): Promise<void>;
}

/** Sends a form that is not a record. It keeps what was typed, whatever goes wrong. */
export function useSubmit<Values, Input>(
  form: EntryForm<Values>,
  schema: z.ZodType<Input>,
  send: (input: Input) => Promise<void>,
): Submission {
  const [failure, setFailure] = useState<string>();
  const show = (problems: Problems): void => setFailure(showProblems(form, problems)[0]);
  const { busy, run } = useRequest(show);

  async function checkAndSend(): Promise<void> {
    const { values } = form.state;
    const input = schema.safeParse(values);
    if (!input.success) throw new RequestFailed(problemsOf(schema, values));
    show({});
    await send(input.data);
  }

  return { busy, failure, submit: () => run(checkAndSend) };
}
