import type { ReactNode } from 'react';

import { ResultsBox, Section, Text } from '@/components';
import { memberName } from '@/src/ranch/core';
import type { Shift } from '@/src/ranch/herd/animal';
import { bornWhen } from '@/src/ranch/herd/checks';
import { groupName } from '@/src/ranch/herd/groups';
import { classWord, SPECIES_WORDS, STATUS_WORDS } from '@/src/ranch/herd/words';
import { formatDay } from '@/src/records/days';
import { UNKNOWN } from '@/src/records/numbers';
import { capitalized, dotted } from '@/src/records/text';

import type { SectionProps } from './section';

const former = (shifts: readonly Shift<string | undefined>[]): string =>
  [...new Set(shifts.flatMap(({ from }) => from ?? []))].join(', ');

export function Details({ ranch, animal }: SectionProps): ReactNode {
  const { record } = animal;
  const arrival = record.arrivalDate && formatDay(record.arrivalDate);
  const facts = {
    Status: STATUS_WORDS[animal.status],
    ID: animal.externalId,
    'Former tags': former(animal.tagShifts),
    'Former IDs': former(animal.externalIdShifts),
    Species: SPECIES_WORDS[animal.species].species,
    Sex: animal.sex ? classWord(animal) : UNKNOWN,
    Breed: record.breed,
    Color: record.color,
    'Birth date': capitalized(bornWhen(record)?.replace(/^on /, '') ?? UNKNOWN),
    Origin: record.origin === 'born' ? 'Born here' : dotted('Purchased', arrival),
    Group: groupName(ranch, animal.groupId),
    'Added by': memberName(ranch, record.createdBy),
  };
  return (
    <>
      {record.notes && (
        <Section title="Notes">
          <Text selectable>{record.notes}</Text>
        </Section>
      )}
      <Section title="Details">
        <ResultsBox lines={Object.entries(facts).map(([label, value]) => !!value && { label, value })} />
      </Section>
    </>
  );
}
