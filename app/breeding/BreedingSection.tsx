import { useState, type ReactNode } from 'react';

import { ListLine, ResultsBox, Section, Text, TextLink } from '@/components';
import { calvingsOf, isAbortion, meanCalvingInterval, type Calving } from '@/src/ranch/breeding/calvings';
import { fosterCalvesOf } from '@/src/ranch/breeding/graft';
import { adjustedWeaningWeight, birthWeightOf, weaningWeightOf } from '@/src/ranch/breeding/growth';
import { pregnancyOf } from '@/src/ranch/breeding/pregnancy';
import { BIRTHING_WORDS, describePregnancy } from '@/src/ranch/breeding/words';
import { mayEdit, type Ranch } from '@/src/ranch/core';
import { isFemale, type Animal } from '@/src/ranch/herd/animal';
import { nursingDam } from '@/src/ranch/herd/family';
import { callName, classWord, SPECIES_WORDS } from '@/src/ranch/herd/words';
import { daysBetween, formatDay, yearOf } from '@/src/records/days';
import { mean, roundTo } from '@/src/records/numbers';
import { counted, dotted } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';
import { AnimalLine } from '../shared/AnimalLine';
import { DeferredContent } from '../shared/DeferredContent';

interface Props {
  ranch: Ranch;
  animal: Animal;
}

const CALVINGS_AT_FIRST = 3;

/** A female's pregnancy and each of her calves. */
export function BreedingSection({ ranch, animal }: Props): ReactNode {
  const navigator = useNavigator();
  const [showsAll, setShowsAll] = useState(false);
  if (!isFemale(animal)) return null;
  const { today } = ranch;
  const pregnancy = pregnancyOf(ranch, animal);
  const calvings = calvingsOf(ranch, animal).reverse();
  const fostered = fosterCalvesOf(ranch, animal);
  const canCalve = animal.status === 'active' && !nursingDam(ranch, animal);
  const isBlank = !pregnancy && calvings.length + fostered.length === 0;
  if (isBlank && !canCalve) return null;
  const birthing = BIRTHING_WORDS[animal.species];
  const daysOver = pregnancy?.due ? daysBetween(pregnancy.due.to, today) : 0;
  const record = {
    icon: 'plus',
    label: `Record ${birthing.toLowerCase()}`,
    onPress: () => navigator.navigate('CalvingForm', { damId: animal.id }),
  } as const;
  return (
    <>
      <Section title="Breeding" action={canCalve ? record : undefined}>
        {isBlank && (
          <Text variant="detail" tone="muted">
            No {SPECIES_WORDS[animal.species].youngPlural.toLowerCase()} or breeding on record.
          </Text>
        )}
        {pregnancy && (
          <ListLine
            icon={pregnancy.state === 'exposed' ? 'gender-male-female' : 'stethoscope'}
            title={describePregnancy(pregnancy, today)}
            alert={daysOver > 0}
            detail={
              daysOver > 0
                ? `Overdue by ${counted(daysOver, 'day')}`
                : pregnancy.due &&
                  `${pregnancy.state === 'bred' ? 'Checked' : 'Not checked. Exposed from'} ${formatDay(pregnancy.since, today)}`
            }
          />
        )}
        {calvings.slice(0, showsAll ? undefined : CALVINGS_AT_FIRST).map((calving) => (
          <CalvingLines key={(calving.calves[0] ?? calving.losses[0])?.id} {...{ ranch, animal, calving }} />
        ))}
        {fostered.map((calf) => (
          <CalfLine key={calf.id} ranch={ranch} animal={calf} note="Grafted onto her" />
        ))}
        {!showsAll && calvings.length > CALVINGS_AT_FIRST && (
          <TextLink
            label={`Show ${calvings.length - CALVINGS_AT_FIRST} earlier`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Section>
      <DeferredContent>
        <Lifetime {...{ ranch, animal, calvings }} />
      </DeferredContent>
    </>
  );
}

function CalvingLines({ ranch, animal: dam, calving }: Props & { calving: Calving }): ReactNode {
  const navigator = useNavigator();
  const interval = calving.intervalDays !== undefined && `${calving.intervalDays}-day interval`;
  return (
    <>
      {calving.calves.map((calf) => {
        const foster = ranch.animal(calf.fosterDamId);
        const grafted = foster && foster.id !== dam.id && `Grafted onto ${callName(foster)}`;
        return <CalfLine key={calf.id} ranch={ranch} animal={calf} note={dotted(grafted, interval)} />;
      })}
      {calving.losses.map((loss) => (
        <ListLine
          key={loss.id}
          icon="close-octagon-outline"
          title={dotted(loss.result === 'abortion' ? 'Abortion' : 'Stillborn', formatDay(loss.date))}
          detail={dotted(loss.calfSex && classWord({ species: dam.species, sex: loss.calfSex }), interval)}
          onPress={
            mayEdit(ranch, loss) ? () => navigator.navigate('CalvingForm', { id: loss.id }) : undefined
          }
        />
      ))}
    </>
  );
}

function CalfLine({ ranch, animal: calf, note }: Props & { note: string }): ReactNode {
  const navigator = useNavigator();
  const { birthDate, birthAccuracy } = calf.record;
  const weighed = (words: string, weightKg: number | undefined): string | false =>
    weightKg !== undefined && `${words} ${ranch.measures.weight.format(weightKg)}`;
  const detailLines = [
    dotted(
      weighed('Born', birthWeightOf(ranch, calf)?.weightKg),
      weighed('Weaned', weaningWeightOf(ranch, calf)?.weightKg),
    ),
    weighed('205-day', adjustedWeaningWeight(ranch, calf)?.weightKg),
    note,
  ];
  return (
    <AnimalLine
      ranch={ranch}
      animal={calf}
      title={dotted(
        classWord(calf),
        birthDate && (birthAccuracy === 'year' ? `${yearOf(birthDate)}` : formatDay(birthDate)),
      )}
      detail={detailLines.filter(Boolean).join('\n')}
      onPress={() => navigator.push('Animal', { id: calf.id })}
    />
  );
}

function Lifetime({ ranch, animal, calvings }: Props & { calvings: readonly Calving[] }): ReactNode {
  const calves = calvings.flatMap((calving) => calving.calves);
  const interval = meanCalvingInterval(calvings);
  const weaned = mean(calves.flatMap((calf) => weaningWeightOf(ranch, calf)?.weightKg ?? []));
  const adjusted = mean(calves.flatMap((calf) => adjustedWeaningWeight(ranch, calf)?.weightKg ?? []));
  const births = calvings.filter((calving) => !isAbortion(calving)).length;
  const { format } = ranch.measures.weight;
  const birthing = BIRTHING_WORDS[animal.species];
  return (
    <ResultsBox
      lines={[
        births > 1 && { label: `${birthing}s`, value: births },
        interval !== undefined && { label: `${birthing} interval`, value: counted(roundTo(interval), 'day') },
        weaned !== undefined && { label: 'Average weaning weight', value: format(weaned) },
        adjusted !== undefined && { label: 'Average 205-day weight', value: format(adjusted) },
      ]}
    />
  );
}
