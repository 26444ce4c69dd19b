import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  ActionSheet,
  ChoiceChips,
  IconAction,
  Inline,
  RecyclingList,
  Text,
} from '@/components';
import { LAYOUT } from '@/constants/theme';
import type { Chute } from '@/src/ranch/chute/entry';
import { summarize, type Worked } from '@/src/ranch/chute/summary';
import { takeBackVisit } from '@/src/ranch/chute/visit';
import { canDeleteWorking, deleteWorking, describeSetup, finishWorking } from '@/src/ranch/chute/workings';
import { inOrder, type Ranch } from '@/src/ranch/core';
import { describeEvent } from '@/src/ranch/health/describe';
import type { Animal } from '@/src/ranch/herd/animal';
import { callName } from '@/src/ranch/herd/words';
import { formatNearDay } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import { useNavigator, type Routes, type ScreenProps } from '../navigation/routes';
import { AnimalLine } from '../shared/AnimalLine';
import { StackPage } from '../shared/StackPage';
import { useSave } from '../shared/useSave';
import { WithWorking } from './WithWorking';
import { WorkingFigures } from './WorkingFigures';

type Line = Worked | { animal: Animal };
type ListName = 'worked' | 'notSeen' | 'open';

const EMPTY_LIST_MESSAGES: Record<ListName, string> = {
  worked: 'No animal has come through yet.',
  notSeen: 'Every one was seen.',
  open: 'None was checked open.',
};

/** A working's summary, while it runs and ever after. */
export function WorkingScreen({ route: { params } }: ScreenProps<'Working'>): ReactNode {
  return <WithWorking id={params.id}>{(chute) => <Summary {...chute} list={params.list} />}</WithWorking>;
}

function describeWorked(ranch: Ranch, { weightKg, kgPerDay, events }: Worked): string {
  const { weight, gain } = ranch.measures;
  return dotted(
    weightKg !== undefined && weight.format(weightKg),
    kgPerDay !== undefined && gain.format(kgPerDay),
    ...inOrder(events).map((event) => event.product ?? event.notes ?? describeEvent(ranch, event).title),
  );
}

function Summary({ ranch, working, list: firstList }: Chute & Pick<Routes['Working'], 'list'>): ReactNode {
  const navigator = useNavigator();
  const save = useSave();
  const [list, setList] = useState<ListName>(firstList ?? 'worked');
  const [chosen, setChosen] = useState<Animal>();
  const { id } = working;
  const summary = summarize(ranch, working);
  const lines: readonly Line[] = {
    worked: summary.worked,
    notSeen: summary.notSeen.map((animal) => ({ animal })),
    open: summary.worked.filter(({ pregCheck }) => pregCheck?.result === 'open'),
  }[list];
  const open = (animal: Animal): void => navigator.navigate('Animal', { id: animal.id });

  async function remove(): Promise<void> {
    if (await save((current) => deleteWorking(current, { id }))) navigator.popToTop();
  }

  return (
    <StackPage
      hasInputs={false}
      title={working.name}
      scroll={false}
      actions={
        canDeleteWorking(ranch, working) && (
          <IconAction icon="trash-can-outline" label="Delete working" onPress={remove} />
        )
      }
      footer={<NextSteps working={working} />}
    >
      <RecyclingList
        data={lines}
        keyExtractor={({ animal }) => animal.id}
        ListHeaderComponent={
          <View style={styles.header}>
            <Text variant="detail" tone="muted">
              {dotted(formatNearDay(working.date, ranch.today), describeSetup(ranch, working))}
            </Text>
            <WorkingFigures {...{ ranch, working, summary }} />
            <ChoiceChips
              hideLabel
              label="Animals"
              value={list}
              onChange={setList}
              options={[
                { value: 'worked', label: 'Worked' },
                { value: 'notSeen', label: 'Not seen' },
                ...(summary.checked > 0 ? [{ value: 'open', label: 'Open' } as const] : []),
              ]}
            />
            {lines.length === 0 && <Text tone="muted">{EMPTY_LIST_MESSAGES[list]}</Text>}
          </View>
        }
        renderItem={({ item }) => (
          <AnimalLine
            ranch={ranch}
            animal={item.animal}
            {...('events' in item
              ? {
                  detail: describeWorked(ranch, item),
                  trailing: false,
                  onPress: () => setChosen(item.animal),
                }
              : { onPress: () => open(item.animal) })}
          />
        )}
      />
      {chosen && (
        <ActionSheet
          visible
          title={callName(chosen)}
          onClose={() => setChosen(undefined)}
          actions={[
            { icon: 'cow', label: 'Open its record', onPress: () => open(chosen) },
            {
              icon: 'undo',
              label: 'Take out of this working',
              detail: 'For an animal that was picked by mistake',
              danger: true,
              onPress: () =>
                void save((current) => takeBackVisit(current, { workingId: id, animalId: chosen.id })),
            },
          ]}
        />
      )}
    </StackPage>
  );
}

function NextSteps({ working: { id, finished } }: Pick<Chute, 'working'>): ReactNode {
  const navigator = useNavigator();
  const save = useSave();

  async function resume(): Promise<void> {
    const isOpen =
      !finished || (await save((ranch) => finishWorking(ranch, { id, finished: false }), { quiet: true }));
    if (isOpen) navigator.popTo('Chute', { id });
  }

  async function finish(): Promise<void> {
    if (await save((ranch) => finishWorking(ranch, { id }))) navigator.popToTop();
  }

  return (
    <Inline>
      <ActionButton look="outline" label={finished ? 'Reopen' : 'Resume'} onPress={resume} />
      {finished ? (
        <ActionButton label="Repeat" onPress={() => navigator.navigate('ChuteSetup', { repeatId: id })} />
      ) : (
        <ActionButton label="Finish" onPress={finish} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ header: { gap: LAYOUT.gap, paddingBottom: LAYOUT.gap } });
