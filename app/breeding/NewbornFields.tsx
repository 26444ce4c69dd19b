import type { ReactNode } from 'react';

import { Inline, SectionHeading, type EntryForm, type Option } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { isFemale, type Animal } from '@/src/ranch/herd/animal';
import { usualSpecies } from '@/src/ranch/herd/usual';
import { SPECIES_WORDS } from '@/src/ranch/herd/words';

import { AnimalField } from '../shared/AnimalField';
import { newbornSexOptions, type CalvingValues, type NewbornValues } from './calvingValues';

interface Props {
  ranch: Ranch;
  form: EntryForm<CalvingValues>;
  calves: readonly NewbornValues[];
  dam: Animal | undefined;
  index: number;
}

const FATES: Option<NewbornValues['fate']>[] = [
  { value: 'alive', label: 'Alive' },
  { value: 'stillborn', label: 'Stillborn' },
  { value: 'grafted', label: 'Grafted' },
  { value: 'abortion', label: 'Abortion' },
];

export function NewbornFields({ ranch, form, calves, dam, index }: Props): ReactNode {
  const species = dam?.species ?? usualSpecies(ranch);
  const fate = calves[index]?.fate;
  const isAlone = calves.length === 1;
  const title = isAlone ? SPECIES_WORDS[species].young : `${SPECIES_WORDS[species].young} ${index + 1}`;
  const drop = (): void =>
    form.setFieldValue(
      'calves',
      calves.filter((_, other) => other !== index),
    );
  return (
    <>
      <SectionHeading title={title} action={isAlone ? undefined : { label: 'Remove', onPress: drop }} />
      <form.Choice
        name={`calves[${index}].fate`}
        label={`${title}: outcome`}
        options={FATES.filter(({ value }) => isAlone || value !== 'abortion')}
        hideLabel
      />
      {(fate === 'alive' || fate === 'grafted') && (
        <Inline>
          <form.Text
            name={`calves[${index}].tag`}
            label="Tag"
            autoCapitalize="characters"
            selectTextOnFocus
          />
          <form.Number
            name={`calves[${index}].weightKg`}
            label="Birth weight"
            unit={ranch.measures.weight.unit}
          />
        </Inline>
      )}
      {fate !== 'abortion' && (
        <form.Choice
          name={`calves[${index}].sex`}
          label={`${title}: sex`}
          options={newbornSexOptions(species)}
          hideLabel
        />
      )}
      {fate === 'grafted' && (
        <form.AppField name={`calves[${index}].fosterDamId`}>
          {() => (
            <AnimalField
              ranch={ranch}
              label="Foster dam"
              only={(animal) => isFemale(animal) && animal.species === species}
            />
          )}
        </form.AppField>
      )}
    </>
  );
}
