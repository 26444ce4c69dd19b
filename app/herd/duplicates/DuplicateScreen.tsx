import { Fragment, type ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { AnimalLine } from '@/app/shared/AnimalLine';
import { StackPage } from '@/app/shared/StackPage';
import { useSave } from '@/app/shared/useSave';
import { ActionButton, Inline, Notice, Section, Text } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { memberName, type Ranch } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import { animalsOf } from '@/src/ranch/herd/checks';
import { findClashes, mergeAnimals, mergeObstacle } from '@/src/ranch/herd/duplicates';
import { timelineOf } from '@/src/ranch/herd/timeline';
import { dayOf, formatNearDay } from '@/src/records/days';
import { counted, dotted } from '@/src/records/text';

/** Records that may be one animal, side by side: retag one, or merge them. */
export function DuplicateScreen({ route, navigation }: ScreenProps<'Duplicate'>): ReactNode {
  const ranch = useRanch();
  const save = useSave();
  const animals = animalsOf(ranch, route.params.animalIds);
  const clash = findClashes(ranch).find((each) => each.animals.some((animal) => animals.includes(animal)));
  const obstacle =
    mergeObstacle(ranch, animals) ??
    (ranch.role !== 'owner' && 'If they are one animal, the owner can merge them.');

  async function keep({ id }: Animal): Promise<void> {
    const sets = [[id, ...route.params.animalIds]];
    if (await save((now) => mergeAnimals(now, { sets }))) navigation.goBack();
  }

  return (
    <StackPage hasInputs={false} title="One animal, or two?">
      {clash ? (
        <Notice
          icon="tag-multiple-outline"
          title={`They share ${clash.over}.`}
          message="If they are different animals, retag one."
        />
      ) : (
        <Notice icon="check" message="Their tags don’t clash." />
      )}
      <Text variant="detail" tone="muted">
        {obstacle || 'If they are one animal, keep the one with the right details. It gets both histories.'}
      </Text>
      {animals.map((animal) => (
        <Fragment key={animal.id}>
          <Section title={`Added by ${memberName(ranch, animal.record.createdBy)}`}>
            <AnimalLine
              chevron
              ranch={ranch}
              animal={animal}
              onPress={() => navigation.push('Animal', { id: animal.id })}
            />
          </Section>
          <Text variant="detail" tone="muted">
            {particulars(ranch, animal)}
          </Text>
          <Inline>
            {clash && (
              <ActionButton
                look="outline"
                label="Retag"
                onPress={() => navigation.navigate('RetagForm', { animalId: animal.id })}
              />
            )}
            {!obstacle && <ActionButton label="Keep and merge" onPress={() => keep(animal)} />}
          </Inline>
        </Fragment>
      ))}
    </StackPage>
  );
}

function particulars(ranch: Ranch, animal: Animal): string {
  const { createdAt, color } = animal.record;
  const history = counted(timelineOf(ranch, animal).length, 'entry', 'entries');
  return dotted(
    formatNearDay(dayOf(createdAt), ranch.today),
    history,
    color,
    animal.externalId && `ID ${animal.externalId}`,
  );
}
