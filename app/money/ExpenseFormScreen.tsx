import type { ReactNode } from 'react';

import { Notice, ResultsBox, useFormValues, type EntryForm } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { refuse, type Outcome, type Ranch } from '@/src/ranch/core';
import { getMachines } from '@/src/ranch/equipment/machines';
import { saveExpense } from '@/src/ranch/money/expenses';
import { findLastOccupiedDay, listExpenseMembers } from '@/src/ranch/money/shares';
import { formatDay } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { ExpenseCategory } from '@/src/records/schemas/money';

import type { Routes, ScreenProps } from '../navigation/routes';
import { AnimalField } from '../shared/AnimalField';
import { FormPage } from '../shared/FormPage';
import { GroupField } from '../shared/GroupField';
import { createRecordDeletion } from '../shared/recordDeletion';
import { useRecordForm } from '../shared/useRecordForm';
import { CATEGORY_OPTIONS } from './categories';

const LINKS = [
  { value: 'groupId', label: 'Group' },
  { value: 'animalId', label: 'Animal' },
  { value: 'equipmentId', label: 'Machine' },
] as const;
type Link = (typeof LINKS)[number]['value'];

interface Values extends Record<Link | 'date' | 'amount' | 'notes', string> {
  category: ExpenseCategory | '';
  target: Link | 'ranch';
}

function startingValues(ranch: Ranch, params: Routes['ExpenseForm']): Values {
  const expense = ranch.get('expenses', params.id);
  const links = expense ?? params;
  const { animalId = '', groupId = '', equipmentId = '' } = links;
  return {
    category: expense?.category ?? (equipmentId ? 'equipment' : ''),
    date: expense?.date ?? ranch.today,
    amount: ranch.measures.money.typed(expense?.amount),
    target: LINKS.find(({ value }) => links[value])?.value ?? 'ranch',
    animalId,
    groupId,
    equipmentId,
    notes: expense?.notes ?? '',
  };
}

function save(ranch: Ranch, id: Id | undefined, values: Values): Outcome {
  const { category, date, amount, target, notes } = values;
  if (target !== 'ranch' && !values[target]) return refuse({ [target]: 'Choose one.' });
  return saveExpense(ranch, {
    id,
    date,
    notes,
    category: category || undefined,
    amount: ranch.measures.money.parse(amount),
    ...(target !== 'ranch' && { [target]: values[target] }),
  });
}

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactNode {
  const ranch = useRanch();
  const { id } = route.params;
  const form = useRecordForm(() => startingValues(ranch, route.params));
  return (
    <FormPage
      form={form}
      title={id ? 'Edit expense' : 'Expense'}
      saveLabel="Save expense"
      action={(current, values) => save(current, id, values)}
      deletion={createRecordDeletion('expenses', id, 'Expense')}
    >
      <form.Choice name="category" label="Category" hideLabel options={CATEGORY_OPTIONS} />
      <form.Number name="amount" label="Amount" prefix={ranch.measures.money.unit} />
      <form.Day name="date" label="Date" />
      <form.Choice name="target" label="For" options={[{ value: 'ranch', label: 'Ranch' }, ...LINKS]} />
      <Target form={form} ranch={ranch} />
      <form.Text name="notes" label="Notes" multiline />
    </FormPage>
  );
}

function Target({ form, ranch }: { form: EntryForm<Values>; ranch: Ranch }): ReactNode {
  const { target, groupId, equipmentId, date, amount } = useFormValues(form);
  const { money } = ranch.measures;
  const head = groupId ? listExpenseMembers(ranch, groupId, date).length : undefined;
  const lastOccupiedDay = head === 0 ? findLastOccupiedDay(ranch, groupId, date) : undefined;
  switch (target) {
    case 'ranch':
      return null;
    case 'animalId':
      return (
        <form.AppField key={target} name="animalId">
          {() => <AnimalField ranch={ranch} />}
        </form.AppField>
      );
    case 'equipmentId': {
      const options = getMachines(ranch)
        .filter((machine) => !machine.retired || machine.id === equipmentId)
        .map(({ id, name }) => ({
          value: id,
          label: name,
        }));
      return <form.Select name="equipmentId" label="Machine" options={options} />;
    }
    case 'groupId':
      return (
        <>
          <form.AppField name="groupId">{() => <GroupField ranch={ranch} />}</form.AppField>
          <ResultsBox
            lines={[
              head !== undefined && { label: 'In the group that day', value: `${head} head` },
              !!head && { label: 'Per head', value: money.format((money.parse(amount) ?? NaN) / head) },
            ]}
          />
          {lastOccupiedDay && (
            <Notice
              message="To charge it to the animals that left, date it on their last day in the group."
              action={{
                label: `Use ${formatDay(lastOccupiedDay, ranch.today)}`,
                onPress: () => form.setFieldValue('date', lastOccupiedDay),
              }}
            />
          )}
        </>
      );
  }
}
