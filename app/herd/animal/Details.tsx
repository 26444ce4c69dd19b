import type { ReactNode } from 'react';

import { ResultsBox, Section } from '@/components';
import { memberName } from '@/src/ranch/core';
import { leftOn, type Shift } from '@/src/ranch/herd/animal';
import { bornWhen } from '@/src/ranch/herd/checks';
import { groupName } from '@/src/ranch/herd/groups';
import { formatExternalId, readEid } from '@/src/ranch/herd/identity';
import { ageLabel, classWord, ORIGIN_LABELS, SPECIES_WORDS, STATUS_WORDS } from '@/src/ranch/herd/words';
import { daysBetween, formatDay } from '@/src/records/days';
import { UNKNOWN } from '@/src/records/numbers';
import { capitalized, counted, dotted } from '@/src/records/text';

import type { SectionProps } from './section';

const former = (shifts: readonly Shift<string | undefined>[]): string =>
  [...new Set(shifts.flatMap(({ from }) => from ?? []))].join(', ');

export function Details({ ranch, animal }: SectionProps): ReactNode {
  const { record, externalId = '', weanedOn } = animal;
  const exitDate = leftOn(animal);
  const arrival = record.arrivalDate && formatDay(record.arrivalDate);
  const idLabel = readEid(externalId) ? 'EID' : 'ID';
  const facts = {
    Status: STATUS_WORDS[animal.status],
    [idLabel]: formatExternalId(externalId),
    'Former tags': former(animal.tagShifts),
    'Former IDs': former(animal.externalIdShifts),
    Species: SPECIES_WORDS[animal.species].species,
    Sex: animal.sex ? classWord(animal) : UNKNOWN,
    Breed: record.breed,
    Color: record.color,
    'Birth date': capitalized(bornWhen(record)?.replace(/^on /, '') ?? UNKNOWN),
    Weaned: weanedOn && formatDay(weanedOn),
    'Age when it left': exitDate && ageLabel(animal, exitDate),
    Origin: record.origin === 'born' ? ORIGIN_LABELS.born : dotted(ORIGIN_LABELS.purchased, arrival),
    'On the ranch':
      record.arrivalDate &&
      !record.status &&
      counted(daysBetween(record.arrivalDate, exitDate ?? ranch.today), 'day'),
    Group: groupName(ranch, animal.groupId),
    'Added by': memberName(ranch, record.createdBy),
  };
  return (
    <Section title="Details">
      <ResultsBox lines={Object.entries(facts).map(([label, value]) => !!value && { label, value })} />
    </Section>
  );
}
