import { createFormHookContexts } from '@tanstack/react-form';
import { useContext, useEffect } from 'react';
import { ProblemFinderContext } from '../layout/ScrollArea';
import type { Problem } from './showProblems';

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

/** What binds an input to a form. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** The value, setter and error of the enclosing `form.AppField`. `afterChange` hears the user's edits. */
export function useEntryField<Value>(afterChange?: (value: Value) => void): FieldBinding<Value> {
  const field = useFieldContext<Value>();
  const finder = useContext(ProblemFinderContext);
  const problem = field.state.meta.errorMap.onServer as Problem | undefined;
  useEffect(() => {
    if (problem) finder?.revealFirst();
  }, [problem, finder]);
  return {
    value: field.state.value,
    onChange: (value) => {
      field.handleChange(value);
      afterChange?.(value);
    },
    error: problem?.message,
  };
}
