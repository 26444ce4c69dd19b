import { useState, type ReactNode } from 'react';

import { useNavigator } from '@/app/navigation/routes';
import { AnimalLine } from '@/app/shared/AnimalLine';
import { AnimalPicker } from '@/app/shared/AnimalPicker';
import { Section } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { isFemale, type Animal } from '@/src/ranch/herd/animal';
import { offspringOf } from '@/src/ranch/herd/family';
import { fullName } from '@/src/ranch/herd/words';
import type { Id } from '@/src/records/ids';
import { capitalized, dotted } from '@/src/records/text';

import { ProgenyAverages } from './ProgenyAverages';
import type { SectionProps } from './section';

const FIRST_OFFSPRING = 4;

export function Family({ ranch, animal }: SectionProps): ReactNode {
  const navigator = useNavigator();
  const [isListing, setListing] = useState(false);
  const open = (id: Id): void => navigator.push('Animal', { id });
  const links = { Dam: animal.record.damId, 'Foster dam': animal.fosterDamId, Sire: animal.record.sireId };
  const parents = Object.entries(links).flatMap(([role, id]) => {
    const parent = ranch.animal(id);
    return parent ? { role, parent } : [];
  });
  // A dam's calves are listed under Breeding.
  const offspring = isFemale(animal) ? [] : offspringOf(ranch, animal);
  const isOffspring = new Set(offspring);
  const showAll = { label: `All ${offspring.length}`, onPress: () => setListing(true) };
  return (
    <>
      {parents.length > 0 && (
        <Section title="Pedigree">
          {parents.map(({ role, parent }) => (
            <AnimalLine
              key={role}
              ranch={ranch}
              animal={parent}
              title={dotted(role, parent.name)}
              detail={parentage(ranch, parent)}
              onPress={() => open(parent.id)}
            />
          ))}
        </Section>
      )}
      {offspring.length > 0 && (
        <Section title="Offspring" action={offspring.length > FIRST_OFFSPRING ? showAll : undefined}>
          {offspring.slice(0, FIRST_OFFSPRING).map((child) => (
            <AnimalLine key={child.id} ranch={ranch} animal={child} onPress={() => open(child.id)} />
          ))}
        </Section>
      )}
      <ProgenyAverages ranch={ranch} offspring={offspring} />
      {isListing && (
        <AnimalPicker
          ranch={ranch}
          title="Offspring"
          anyStatus
          only={(other) => isOffspring.has(other)}
          onPick={(ids) => ids.forEach(open)}
          onClose={() => setListing(false)}
        />
      )}
    </>
  );
}

/** "By 900 Duke, out of 12": the grandparents. */
function parentage(ranch: Ranch, { record }: Animal): string | undefined {
  const sire = ranch.animal(record.sireId);
  const dam = ranch.animal(record.damId);
  const parts = [sire && `by ${fullName(sire)}`, dam && `out of ${fullName(dam)}`].filter(Boolean);
  return capitalized(parts.join(', ')) || undefined;
}
