import { Fragment, useState, type ReactNode } from 'react';

import { BreedingSection } from '@/app/breeding/BreedingSection';
import { GrowthSection } from '@/app/breeding/GrowthSection';
import { FollowUps, HoldNotice } from '@/app/health/AnimalHealth';
import { CostSection } from '@/app/money/CostSection';
import type { ScreenProps } from '@/app/navigation/routes';
import { DeferredContent, DeferredMount } from '@/app/shared/DeferredContent';
import { StackPage } from '@/app/shared/StackPage';
import { ActionButton, EmptyState, Inline, Waiting } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { isFemale } from '@/src/ranch/herd/animal';
import { callName } from '@/src/ranch/herd/words';
import type { DayRange } from '@/src/records/days';

import { PhotoStrip } from '../photos/PhotoStrip';
import { AnimalHeader } from './AnimalHeader';
import { AnimalMenu } from './AnimalMenu';
import { Details } from './Details';
import { Family } from './Family';
import { FieldStays } from './FieldStays';
import { Figures } from './Figures';
import { History } from './History';
import { NotesNotice } from './NotesNotice';
import { StandingNotices } from './StandingNotices';
import { WeightTrend } from './WeightTrend';

export function AnimalScreen({ route, navigation }: ScreenProps<'Animal'>): ReactNode {
  const ranch = useRanch();
  const animal = ranch.animal(route.params.id);
  const [gainRange, setGainRange] = useState<DayRange>();

  if (!animal) {
    return (
      <StackPage>
        <EmptyState icon="cow-off" title="This animal was deleted" />
      </StackPage>
    );
  }
  const { id } = animal;
  // A female's breeding section pushes her history below the viewport.
  const HistoryContainer = isFemale(animal) ? DeferredContent : Fragment;
  return (
    <StackPage
      scrolledTitle={callName(animal)}
      hasInputs={false}
      actions={<AnimalMenu ranch={ranch} animal={animal} />}
      footer={
        <Inline>
          <ActionButton
            icon="plus"
            label="Event"
            onPress={() => navigation.navigate('EventForm', { animalIds: [id] })}
          />
          <ActionButton
            look="outline"
            icon="scale"
            label="Weight"
            onPress={() => navigation.navigate('WeightForm', { animalId: id })}
          />
        </Inline>
      }
    >
      <AnimalHeader ranch={ranch} animal={animal} />
      <HoldNotice ranch={ranch} animal={animal} />
      <StandingNotices ranch={ranch} animal={animal} />
      {animal.record.notes ? <NotesNotice notes={animal.record.notes} /> : null}
      {ranch.loaded ? (
        <Figures ranch={ranch} animal={animal} gainRange={gainRange} />
      ) : (
        <Waiting label="Reading its records" />
      )}
      {ranch.loaded && (
        <DeferredMount>
          <WeightTrend
            allWeights={ranch.weights(animal)}
            weanedOn={animal.weanedOn}
            today={ranch.today}
            measures={ranch.measures}
            range={gainRange}
            onRange={setGainRange}
          />
          <PhotoStrip ranch={ranch} animal={animal} />
          <FollowUps ranch={ranch} animal={animal} />
          <BreedingSection ranch={ranch} animal={animal} />
          <HistoryContainer>
            <History ranch={ranch} animal={animal} />
            <DeferredContent>
              <GrowthSection ranch={ranch} animal={animal} />
              <Family ranch={ranch} animal={animal} />
              <FieldStays ranch={ranch} animal={animal} />
              <CostSection ranch={ranch} animal={animal} />
              <Details ranch={ranch} animal={animal} />
            </DeferredContent>
          </HistoryContainer>
        </DeferredMount>
      )}
    </StackPage>
  );
}
