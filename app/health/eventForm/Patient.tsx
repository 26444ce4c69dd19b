import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { pregnancyOf } from '@/src/ranch/breeding/pregnancy';
import { RECENT_DAYS, recentTreatments } from '@/src/ranch/health/history';
import type { Animal } from '@/src/ranch/herd/animal';
import { animalsOf } from '@/src/ranch/herd/checks';
import { nameList } from '@/src/ranch/herd/words';

import { PatientHistory } from '../PatientHistory';
import type { FieldGroupProps } from './values';

const TREATED_LABEL = `Treated in the last ${RECENT_DAYS} days`;

/** What to know before choosing a drug: who is bred, and what they have had lately. */
export function Patient({ form, ranch }: FieldGroupProps): ReactNode {
  const animalIds = useSelector(form.store, ({ values }) => values.animalIds);
  const animals = animalsOf(ranch, animalIds);
  const [first] = animals;
  if (first && animals.length === 1) return <PatientHistory ranch={ranch} animal={first} />;
  const inState = (state: string): Animal[] =>
    animals.filter((animal) => pregnancyOf(ranch, animal)?.state === state);
  const lists = {
    Bred: inState('bred'),
    'May be bred': inState('exposed'),
    [TREATED_LABEL]: animals.filter((animal) => recentTreatments(ranch, animal).length > 0),
  };
  const facts = Object.entries(lists).flatMap(([fact, some]) =>
    some.length > 0 ? `${fact}: ${nameList(some)}.` : [],
  );
  return facts.length > 0 && <Notice message={facts.join(' ')} />;
}
