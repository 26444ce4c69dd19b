import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components';
import { LAYOUT } from '@/constants/theme';
import type { Ranch } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import { searchAnimals } from '@/src/ranch/herd/search';

import { useNavigator } from '../navigation/routes';
import { AnimalLine } from '../shared/AnimalLine';
import { AnimalSearchBox } from '../shared/finding/AnimalSearchBox';
import { NoMatch } from '../shared/finding/NoMatch';

const MOST_LINES = 6;

/** A search box whose best matches take the place of its children. */
export function HomeSearch({ ranch, children }: { ranch: Ranch; children: ReactNode }): ReactNode {
  const navigator = useNavigator();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const matches = isSearching ? searchAnimals(ranch.animals(), query) : [];
  const open = ({ id }: Animal): void => navigator.navigate('Animal', { id });
  return (
    <>
      <AnimalSearchBox onQuery={setQuery} onScan={open} />
      {isSearching && (
        <View>
          {matches.slice(0, MOST_LINES).map((animal, place) => (
            // Keyed by place, so that the next keystroke fills the same lines again.
            <AnimalLine
              key={place}
              ranch={ranch}
              animal={animal}
              query={query}
              onPress={() => open(animal)}
            />
          ))}
          {matches.length === 0 && <NoMatch ranch={ranch} query={query} />}
        </View>
      )}
      {matches.length > MOST_LINES && (
        <ActionButton
          look="outline"
          label={`Show all ${ranch.measures.number.figure(matches.length)} matches`}
          onPress={() => navigator.navigate('Tabs', { screen: 'Herd', params: { query } })}
        />
      )}
      <View style={isSearching ? styles.hidden : styles.rest}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({ rest: { gap: LAYOUT.gap }, hidden: { display: 'none' } });
