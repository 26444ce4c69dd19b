import { useRef } from 'react';

import { useFeedback } from '@/components';
import { useDevices } from '@/src/hooks/useDevices';
import { useRanchStore } from '@/src/hooks/useRanch';
import type { Outcome, Plan, Ranch } from '@/src/ranch/core';
import type { Problems } from '@/src/records/problems';
import type { Receipt } from '@/src/store/types';

export interface SaveResult {
  plan: Plan;
  receipt: Receipt;
}

interface SaveOptions {
  /** Shows what it can of a refusal, and returns the messages that it has no place for. */
  onProblems?(problems: Problems): string[];
  /** For a screen that confirms and offers Undo in its own way. */
  quiet?: boolean;
  /** Called in the same tick as the confirmation, so that React renders both in one pass. */
  onSaved?(plan: Plan): void;
}

/** Resolves to nothing when nothing was saved. The user has then been told why, or chose so. */
export type Save = (
  action: (ranch: Ranch) => Outcome,
  options?: SaveOptions,
) => Promise<SaveResult | undefined>;

/** Takes back a save, and says so. Resolves to whether it did. */
function useUndo(): (receipt: Receipt) => Promise<boolean> {
  const store = useRanchStore();
  const { toast } = useFeedback();
  return async (receipt) => {
    const failure = await store.undo(receipt).catch((error: Error) => error);
    toast({ message: failure?.message ?? 'Undone' });
    return !failure;
  };
}

/** The one path from an action to the store. A tap that comes while a save is under way is ignored. */
export function useSave(): Save {
  const store = useRanchStore();
  const { haptics } = useDevices();
  const { ask, toast } = useFeedback();
  const undo = useUndo();
  const isSaving = useRef(false);

  const fail = (message: string | undefined): undefined => {
    haptics.warn();
    if (message) toast({ message });
  };

  const save: Save = async (action, options = {}) => {
    await store.whenLoaded();
    const plan = action(store.ranch.getState());
    const problems = plan.ok ? {} : plan.problems;
    const unshown = options.onProblems ? options.onProblems(problems) : Object.values(problems);
    if (!plan.ok) return fail(unshown[0]);
    for (const question of plan.questions) if (!(await ask(question))) return undefined;

    const receipt = await store.commit(plan).catch((error: Error) => error);
    if (receipt instanceof Error) return fail(receipt.message);
    haptics.tick();
    if (!options.quiet)
      toast({ message: plan.label, action: { label: 'Undo', onPress: () => void undo(receipt) } });
    options.onSaved?.(plan);
    return { plan, receipt };
  };

  return async (action, options) => {
    if (isSaving.current) return undefined;
    isSaving.current = true;
    return save(action, options).finally(() => {
      isSaving.current = false;
    });
  };
}
