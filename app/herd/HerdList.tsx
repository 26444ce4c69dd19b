import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FontScaleLimit, MenuChip, RECORD_CLEARANCE, TextLink, type Option } from '@/components';
import { SPACE } from '@/constants/theme';
import type { Ranch } from '@/src/ranch/core';
import { isFinal, type Animal } from '@/src/ranch/herd/animal';
import { animalsOf } from '@/src/ranch/herd/checks';
import { ACTIVE_ANIMALS, EVERY_ANIMAL, type HerdFilter, type HerdOrder } from '@/src/ranch/herd/listing';

import { useNavigator, type TabRoutes } from '../navigation/routes';
import { AnimalLine } from '../shared/AnimalLine';
import { DeferredMount } from '../shared/DeferredContent';
import { AnimalList } from '../shared/finding/AnimalList';
import { AnimalSearchBox } from '../shared/finding/AnimalSearchBox';
import { FilterChips } from '../shared/finding/FilterChips';
import { MatchCount } from '../shared/finding/MatchCount';
import { NoMatch } from '../shared/finding/NoMatch';
import { useListing } from '../shared/finding/useListing';
import { selectAllAction, useSelection, type Selection } from '../shared/finding/useSelection';
import { TabPage } from '../shared/TabPage';
import { SelectionBar } from './SelectionBar';

const ORDERS: Option<HerdOrder>[] = [
  { value: '', label: 'By tag' },
  { value: 'youngest', label: 'Youngest first' },
  { value: 'oldest', label: 'Oldest first' },
  { value: 'heaviest', label: 'Heaviest first' },
  { value: 'lightest', label: 'Lightest first' },
];

type Props = NonNullable<TabRoutes['Herd']> & { ranch: Ranch };

export function HerdList({ ranch, query: firstQuery, ...asked }: Props): ReactNode {
  const navigator = useNavigator();
  const [filter, setFilter] = useState<HerdFilter>({
    ...(firstQuery ? EVERY_ANIMAL : ACTIVE_ANIMALS),
    ...asked,
  });
  const selection = useSelection();
  // Excludes animals that a sale or death removed from the list, so that the next action skips them.
  const selected = animalsOf(ranch, [...selection.ids]).filter(
    ({ status }) => !isFinal(status) || !filter.status || filter.status === status,
  );

  return (
    <TabPage
      title="Herd"
      actions={
        <View style={styles.links}>
          <TextLink label="Groups" onPress={() => navigator.navigate('Groups')} />
        </View>
      }
      scroll={false}
      footer={selected.length > 0 && <SelectionBar ranch={ranch} animals={selected} />}
    >
      <HerdSearch {...{ ranch, firstQuery, filter, selection }} onFilterChange={setFilter} />
    </TabPage>
  );
}

interface SearchProps {
  ranch: Ranch;
  firstQuery: string | undefined;
  filter: HerdFilter;
  selection: Selection;
  onFilterChange(filter: HerdFilter): void;
}

/** Owns the query, so that a keystroke does not render the page around it. */
function HerdSearch({ ranch, firstQuery, filter, selection, onFilterChange }: SearchProps): ReactNode {
  const navigator = useNavigator();
  const listing = useListing(ranch, ranch.animals(), filter, onFilterChange, firstQuery);
  const { query, order, matches, setQuery, setOrder } = listing;
  const [isSelecting, setSelecting] = useState(false);

  function choose(animal: Animal, isSelected: boolean): void {
    if (isSelecting) selection.set([animal], isSelected);
    else navigator.navigate('Animal', { id: animal.id });
  }

  function toggleSelecting(): void {
    selection.clear();
    setSelecting(!isSelecting);
  }

  return (
    <>
      <View style={styles.top}>
        <View style={styles.search}>
          <AnimalSearchBox
            startWith={firstQuery}
            onQuery={setQuery}
            onScan={(animal) => choose(animal, true)}
          />
        </View>
        <FontScaleLimit>
          <TextLink label={isSelecting ? 'Done' : 'Select'} onPress={toggleSelecting} />
        </FontScaleLimit>
      </View>
      <FilterChips ranch={ranch} filter={filter} onChange={onFilterChange}>
        <MenuChip label="Sort" options={ORDERS} value={order} onChange={setOrder} />
      </FilterChips>
      <MatchCount ranch={ranch} listing={listing}>
        {isSelecting && matches.length > 0 && <TextLink {...selectAllAction(selection, matches)} />}
        {!isSelecting && listing.hiddenMatches === 0 && (
          <>
            <TextLink icon="plus" label="Add animal" onPress={() => navigator.navigate('AnimalForm', {})} />
            <TextLink icon="playlist-plus" label="Bulk add" onPress={() => navigator.navigate('BulkAdd')} />
          </>
        )}
      </MatchCount>
      {/* A commit of its own, so that preloading this tab takes two short tasks. */}
      <DeferredMount>
        <AnimalList
          view={listing.view}
          data={matches}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <AnimalLine
              ranch={ranch}
              animal={item}
              query={query}
              selected={isSelecting ? selection.ids.has(item.id) : undefined}
              onPress={() => choose(item, !selection.ids.has(item.id))}
            />
          )}
          ListEmptyComponent={<NoMatch ranch={ranch} query={query} />}
        />
      </DeferredMount>
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  links: { paddingRight: SPACE.lg },
  search: { flex: 1 },
  list: { paddingBottom: RECORD_CLEARANCE },
});
