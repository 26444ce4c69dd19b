import type { ReactNode } from 'react';

import { useNavigator } from '@/app/navigation/routes';
import { StackPage } from '@/app/shared/StackPage';
import { MenuTile, MenuGrid } from '@/components';
import { BIRTHING_WORDS } from '@/src/ranch/breeding/words';
import type { Ranch } from '@/src/ranch/core';
import { EVENT_KINDS, getEventName, leftOutBecause, LOGGED_TYPES } from '@/src/ranch/health/eventTypes';
import { isFemale, type Animal } from '@/src/ranch/herd/animal';
import { usualSpecies } from '@/src/ranch/herd/usual';
import { headLabel } from '@/src/ranch/herd/words';
import type { EventType } from '@/src/records/schemas/health';

interface Props {
  ranch: Ranch;
  animals: readonly Animal[];
  onChoose(type: EventType): void;
}

/** Offers only the kinds of event that can apply to one of these animals. */
export function TypeChooser({ ranch, animals, onChoose }: Props): ReactNode {
  const navigator = useNavigator();
  const dam = animals.length === 1 ? animals.find(isFemale) : undefined;
  const types = LOGGED_TYPES.filter(
    (type) => animals.length === 0 || animals.some((animal) => !leftOutBecause(type, animal, ranch.today)),
  );
  return (
    <StackPage hasInputs={false} title={animals.length > 0 ? `Event for ${headLabel(animals)}` : 'Event'}>
      <MenuGrid>
        {types.map((type) => (
          <MenuTile
            key={type}
            icon={EVENT_KINDS[type].icon}
            label={getEventName(type, animals[0]?.species ?? usualSpecies(ranch))}
            onPress={() => onChoose(type)}
          />
        ))}
        {dam && (
          <MenuTile
            icon={EVENT_KINDS.birth.icon}
            label={BIRTHING_WORDS[dam.species]}
            onPress={() => navigator.replace('CalvingForm', { damId: dam.id })}
          />
        )}
      </MenuGrid>
    </StackPage>
  );
}
