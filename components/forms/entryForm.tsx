import {
  createFormHook,
  useSelector,
  type AppFieldExtendedReactFormApi,
  type DeepKeys,
  type DeepKeysOfType,
  type DeepValue,
  type FormOptions,
} from '@tanstack/react-form';
import { useState, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { fieldComponents, type ChoiceFieldProps, type SelectFieldProps } from './fields';
import { fieldContext, formContext } from './fieldState';
import { CLEARING_PROBLEMS } from './showProblems';

const { useAppForm } = createFormHook({ fieldContext, formContext, fieldComponents, formComponents: {} });

type Fields = typeof fieldComponents;
/** Validation is the actions' job, so every one of the library's validator slots is empty. */
type None = undefined;
type AppForm<Values> = AppFieldExtendedReactFormApi<
  Values,
  None,
  None,
  None,
  None,
  None,
  None,
  None,
  None,
  None,
  None,
  unknown,
  Fields,
  Record<never, never>
>;

type Named<Values, Kind extends keyof Fields, Value = string> = (
  props: ComponentProps<Fields[Kind]> & { name: DeepKeysOfType<Values, Value> },
) => ReactNode;
type Choices<Values, Name> = Extract<DeepValue<Values, Name>, string>;

interface NamedFields<Values> {
  Text: Named<Values, 'Text'>;
  Number: Named<Values, 'Number'>;
  Day: Named<Values, 'Day'>;
  Switch: Named<Values, 'Switch', boolean>;
  Choice: <Name extends DeepKeys<Values>>(
    props: { name: Name } & ChoiceFieldProps<Choices<Values, Name>>,
  ) => ReactNode;
  Select: <Name extends DeepKeys<Values>>(
    props: { name: Name } & SelectFieldProps<Choices<Values, Name>>,
  ) => ReactNode;
}

/** A TanStack form that also has each kind of field in one tag: `<form.Text name="tag" label="Tag" />`. */
export type EntryForm<Values> = AppForm<Values> & NamedFields<Values>;

/** Starts a form. Its `onSubmit` runs an action, and hands any refusal to `showProblems`. */
export function useEntryForm<Values>(
  options: FormOptions<Values, None, None, None, None, None, None, None, None, None, None, unknown>,
): EntryForm<Values> {
  const form = useAppForm({ ...CLEARING_PROBLEMS, ...options });
  const [entryForm] = useState(() => withNamedFields(form));
  return entryForm;
}

function withNamedFields<Values>(form: AppForm<Values>): EntryForm<Values> {
  const named = Object.entries(fieldComponents).map(([kind, Field]) => [
    kind,
    nameField(form, Field as ComponentType),
  ]);
  return Object.assign(form, Object.fromEntries(named) as NamedFields<Values>);
}

function nameField<Values>(
  form: AppForm<Values>,
  Field: ComponentType,
): ComponentType<{ name: DeepKeys<Values> }> {
  return function NamedField({ name, ...props }) {
    return <form.AppField name={name}>{() => <Field {...props} />}</form.AppField>;
  };
}

/** The form's values as they are typed. Call it in the small component that shows the live result. */
export function useFormValues<Values>(form: AppForm<Values>): Values {
  return useSelector(form.store, (state) => state.values);
}

/** Whether the form holds anything that leaving would lose. */
export function useFormChanged<Values>(form: AppForm<Values>): boolean {
  return useSelector(form.store, (state) => !state.isDefaultValue);
}
