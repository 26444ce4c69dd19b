import type { ReactNode } from 'react';

import { Notice } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { animalsOf } from '@/src/ranch/herd/checks';
import { unweanedCalves } from '@/src/ranch/herd/family';
import { nameList, SPECIES_WORDS } from '@/src/ranch/herd/words';
import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

interface Props {
  ranch: Ranch;
  animalIds: readonly Id[];
  date: Day;
  /** Gets the chosen animals with the calves added. */
  onChange(animalIds: Id[]): void;
}

/** Offers the unweaned calves of the cows that are being moved or sold. */
export function CalvesOffer({ ranch, animalIds, date, onChange }: Props): ReactNode {
  const calves = unweanedCalves(ranch, animalsOf(ranch, animalIds), date);
  const [first] = calves;
  if (!first) return null;
  const young = SPECIES_WORDS[first.species][calves.length === 1 ? 'young' : 'youngPlural'].toLowerCase();
  return (
    <Notice
      icon="cow"
      title={`Unweaned ${young}:`}
      message={nameList(calves)}
      action={{
        label: `Add the ${young}`,
        onPress: () => onChange([...animalIds, ...calves.map(({ id }) => id)]),
      }}
    />
  );
}
