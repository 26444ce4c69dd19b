import { evaluate, useSelector, type DeepKeys } from '@tanstack/react-form';
import { useRef, useState, type ReactNode } from 'react';

import { ActionButton, IconAction, showProblems, useFormValues, type EntryForm } from '@/components';
import type { Outcome, Plan, Ranch } from '@/src/ranch/core';

import { useNavigator } from '../navigation/routes';
import { StackPage } from './StackPage';
import { useLeaveGuard } from './useLeaveGuard';
import { useSave } from './useSave';
import { useToastDismissal } from './useToastDismissal';

interface Props<Values> {
  form: EntryForm<Values>;
  title: string;
  /** Says what the button will do: "Save for 84 head". */
  saveLabel: string | ((values: Values) => string);
  action(ranch: Ranch, values: Values): Outcome;
  /** Leaves the form. Without it, the form goes back. */
  onSaved?(plan: Plan, values: Values): void;
  /** A second button, which saves and stays with the values that `next` gives. */
  again?: { label: string; next(values: Values, plan: Plan): Values };
  /** A bin in the header. `onDeleted` leaves the form; without it, the form goes back. */
  deletion?: { label: string; action(ranch: Ranch): Outcome; onDeleted?(): void };
  /** Saves with no confirmation, when the next screen is one. */
  quiet?: boolean;
  children: ReactNode;
}

/** A save can finish between the two halves of a double tap. */
const DOUBLE_TAP_MS = 600;

/** A form's page: it saves once, puts problems beside their fields, and asks before losing input. */
export function FormPage<Values extends object>(props: Props<Values>): ReactNode {
  const { form, title, saveLabel, action, onSaved, again, deletion, quiet, children } = props;
  const navigator = useNavigator();
  const save = useSave();
  const [savedValues, setSavedValues] = useState(() => form.state.values);
  const hasChanged = useSelector(form.store, (state) => !evaluate(state.values, savedValues));
  const release = useLeaveGuard(hasChanged);
  const isLeaving = useRef(false);
  const clearedAt = useRef(0);
  useToastDismissal();

  function submit(handleSaved: (plan: Plan, values: Values) => void): void {
    const { values } = form.state;
    const isSecondTap = !hasChanged && Date.now() - clearedAt.current < DOUBLE_TAP_MS;
    if (isLeaving.current || isSecondTap) return;
    void save((ranch) => action(ranch, values), {
      quiet,
      onProblems: (problems) => showProblems(form, problems),
      onSaved: (plan) => handleSaved(plan, values),
    });
  }

  function leave(by: (() => void) | undefined): void {
    isLeaving.current = true;
    release();
    if (by) by();
    else navigator.goBack();
  }

  function leaveAfterSave(plan: Plan, values: Values): void {
    leave(onSaved && (() => onSaved(plan, values)));
  }

  function startNextEntry(plan: Plan, values: Values): void {
    if (!again) return;
    const next = again.next(values, plan);
    for (const [name, value] of Object.entries(next)) form.setFieldValue(name as DeepKeys<Values>, value);
    setSavedValues(next);
    clearedAt.current = Date.now();
  }

  function deleteAndLeave(): void {
    if (!deletion || isLeaving.current) return;
    void save(deletion.action, { onSaved: () => leave(deletion.onDeleted) });
  }

  return (
    <StackPage
      title={title}
      actions={
        deletion && <IconAction icon="trash-can-outline" label={deletion.label} onPress={deleteAndLeave} />
      }
      footer={
        <>
          <SaveButton form={form} label={saveLabel} onPress={() => submit(leaveAfterSave)} />
          {again && (
            <ActionButton look="outline" label={again.label} onPress={() => submit(startNextEntry)} />
          )}
        </>
      }
    >
      {children}
    </StackPage>
  );
}

interface SaveButtonProps<Values> {
  form: EntryForm<Values>;
  label: Props<Values>['saveLabel'];
  onPress(): void;
}

function SaveButton<Values>({ form, label, onPress }: SaveButtonProps<Values>): ReactNode {
  const values = useFormValues(form);
  return <ActionButton label={typeof label === 'string' ? label : label(values)} onPress={onPress} />;
}
