import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, ListLine, Notice } from '@/components';
import type { Chute } from '@/src/ranch/chute/entry';
import { candidatesFor, workedAt } from '@/src/ranch/chute/roster';
import { tagHolder } from '@/src/ranch/herd/identity';
import type { Id } from '@/src/records/ids';

import { AnimalLine } from '../shared/AnimalLine';
import type { Send } from './chuteDesk';
import { Readout } from './Readout';
import { alreadyWorked } from './words';

interface Props extends Chute {
  query: string;
  newEid: string | undefined;
  compact: boolean;
  send: Send;
  /** Called with `undefined` when the touch ends. */
  onTouchAnimal(animalId: Id | undefined): void;
  /** Shown until a tag is keyed. */
  children: ReactNode;
}

/** Few enough to draw within a keystroke, so the line that is tapped is always of the tag that shows. */
const MOST_CANDIDATES = 4;

export function WhoIsNext({
  ranch,
  working,
  query,
  newEid,
  compact,
  send,
  onTouchAnimal,
  children,
}: Props): ReactNode {
  const tag = query.trim();
  return (
    <>
      <Readout
        label="Tag"
        prompt={newEid ? 'Whose is it? Key the tag' : 'Tag, or scan an EID'}
        value={query}
        active
        compact={compact}
      />
      {newEid && (
        <Notice
          icon="contactless-payment"
          title="New EID"
          message={newEid}
          action={{ label: 'Ignore', onPress: () => send({ type: 'release' }) }}
        />
      )}
      <View>
        {candidatesFor(ranch, working, query, MOST_CANDIDATES).map((animal) => {
          const at = workedAt(ranch, working, animal);
          return (
            <View
              key={animal.id}
              onTouchStart={() => onTouchAnimal(animal.id)}
              onTouchEnd={() => onTouchAnimal(undefined)}
              onTouchCancel={() => onTouchAnimal(undefined)}
            >
              <AnimalLine
                {...{ ranch, animal, query }}
                detail={at === undefined ? undefined : alreadyWorked(at, ranch.today)}
                trailing={at === undefined ? undefined : <Icon name="check" />}
                onPress={() => send({ type: 'pick', animalId: animal.id })}
              />
            </View>
          );
        })}
        {tag !== '' && !tagHolder(ranch, tag) && (
          <ListLine
            icon="plus"
            title={`Add ${tag} as a new animal`}
            onPress={() => send({ type: 'pick', animalId: ranch.newId(), isNew: true })}
          />
        )}
        {!tag && !newEid && children}
      </View>
    </>
  );
}
