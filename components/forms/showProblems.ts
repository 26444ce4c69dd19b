import { defaultValidationLogic, type AnyFormApi, type ValidationLogicFn } from '@tanstack/react-form';

/** A new object for each refusal, so that the same message is scrolled to again. */
export interface Problem {
  message: string;
}

/** TanStack Form clears `onServer` errors at an edit or a submit, but only on fields that have validators. */
const validationLogic: ValidationLogicFn = (props) =>
  defaultValidationLogic({ ...props, validators: props.validators ?? {} });

/** The form options under which a shown problem never blocks the next submit. */
export const CLEARING_PROBLEMS = { canSubmitWhenInvalid: true, validationLogic };

/** Puts each message beside its field until the next edit or submit. Returns those with no field on screen. */
export function showProblems(
  form: Pick<AnyFormApi, 'fieldInfo' | 'getFieldMeta' | 'setFieldMeta'>,
  problems: Readonly<Record<string, string | undefined>>,
): string[] {
  for (const [name, info] of Object.entries(form.fieldInfo)) {
    if (!info?.instance) continue;
    const message = problems[name];
    // Setting a field's meta renders it again, even if nothing changed.
    if (!message && !form.getFieldMeta(name)?.errorMap.onServer) continue;
    const onServer: Problem | undefined = message ? { message } : undefined;
    // `onServer` is TanStack Form's slot for errors found outside its validators.
    form.setFieldMeta(name, (meta) => ({ ...meta, errorMap: { ...meta.errorMap, onServer } }));
  }
  return Object.entries(problems).flatMap(([name, message]) =>
    message && !form.fieldInfo[name]?.instance ? [message] : [],
  );
}
