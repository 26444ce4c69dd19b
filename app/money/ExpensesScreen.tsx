import { useState, type ReactNode } from 'react';

import { ActionButton, EmptyState, FigureTile, MenuChip, type Option } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import {
  expensesMatching,
  expenseTargetId,
  expenseTargetName,
  type Expense,
} from '@/src/ranch/money/expenses';
import { CATEGORY_WORDS } from '@/src/ranch/money/words';
import { formatNearDay } from '@/src/records/days';
import { sum } from '@/src/records/numbers';
import type { ExpenseCategory } from '@/src/records/schemas/money';
import { counted, dotted, sortedByName } from '@/src/records/text';

import type { ScreenProps } from '../navigation/routes';
import { RangeChip, useRange } from '../shared/RangeChip';
import { StackPage } from '../shared/StackPage';
import { CATEGORY_ICONS, CATEGORY_OPTIONS } from './categories';
import { Ledger } from './Ledger';

const NOTE_LENGTH = 60;

function targetOptions(ranch: Ranch): Option[] {
  const examples = new Map(
    ranch.all('expenses').map((expense) => [expenseTargetId(ranch, expense), expense]),
  );
  const targets = [...examples].flatMap(([id, expense]) => {
    const name = expenseTargetName(ranch, expense);
    return id && name ? { id, name } : [];
  });
  return [
    { value: '', label: 'Anything' },
    ...sortedByName(targets).map(({ id, name }) => ({ value: id, label: name })),
  ];
}

export function ExpensesScreen({ route, navigation }: ScreenProps<'Expenses'>): ReactNode {
  const ranch = useRanch();
  const { money } = ranch.measures;
  const dates = useRange(ranch.today, route.params?.targetId ? 'All time' : undefined);
  const [category, setCategory] = useState<ExpenseCategory | ''>('');
  const [targetId, setTargetId] = useState(route.params?.targetId ?? '');
  const inRange = expensesMatching(ranch, dates.range, targetId);
  const inCategory = (value: string): Expense[] =>
    inRange.filter((each) => !value || each.category === value);
  const totalOf = (value: string): string => money.format(sum(inCategory(value).map(({ amount }) => amount)));
  const categories = [{ value: '' as const, label: 'All categories' }, ...CATEGORY_OPTIONS];
  const filteredTarget = {
    animalId: ranch.animal(targetId)?.id,
    groupId: ranch.get('groups', targetId)?.id,
    equipmentId: ranch.get('equipment', targetId)?.id,
  };
  const hasAny = ranch.all('expenses').length > 0;

  return (
    <StackPage
      hasInputs={false}
      title="Expenses"
      scroll={false}
      footer={
        <ActionButton
          icon="plus"
          label="Add expense"
          onPress={() => navigation.navigate('ExpenseForm', filteredTarget)}
        />
      }
    >
      <Ledger
        money={money}
        filters={
          <>
            <RangeChip {...dates} />
            <MenuChip
              label="Category"
              options={categories.map((option) => ({ ...option, detail: totalOf(option.value) }))}
              value={category}
              onChange={setCategory}
            />
            <MenuChip label="For" options={targetOptions(ranch)} value={targetId} onChange={setTargetId} />
          </>
        }
        figures={(category ? [category] : (['', 'labor'] as const)).map((value) => (
          <FigureTile
            key={value}
            label={value ? CATEGORY_WORDS[value] : 'Total'}
            value={totalOf(value)}
            detail={counted(inCategory(value).length, 'expense')}
          />
        ))}
        entries={inCategory(category)}
        describe={(expense) => ({
          icon: CATEGORY_ICONS[expense.category],
          title: dotted(CATEGORY_WORDS[expense.category], expenseTargetName(ranch, expense)),
          detail: dotted(formatNearDay(expense.date, ranch.today), expense.notes?.slice(0, NOTE_LENGTH)),
          onPress: () => navigation.navigate('ExpenseForm', { id: expense.id }),
        })}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={hasAny ? 'No expenses match' : 'No expenses yet'}
            message={
              hasAny
                ? 'Choose other dates or filters to see more.'
                : 'Labor, feed and vet bills go here, for the ranch, a group, an animal or a machine.'
            }
          />
        }
      />
    </StackPage>
  );
}
