import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  ActionButton,
  Inline,
  ListLine,
  RECORD_CLEARANCE,
  RecyclingList,
  SearchBox,
  SectionHeading,
  Text,
} from '@/components';
import { LAYOUT } from '@/constants/theme';
import { useRanch } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import { sum } from '@/src/records/numbers';
import { counted, dotted, fold } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';
import { TabPage } from '../shared/TabPage';
import { listFieldRows } from './fieldRows';
import { GrazingMap } from './map/GrazingMap';
import { NoFields } from './NoFields';

const MAX_FIELDS_WITHOUT_SEARCH = 12;
const MAP_HEIGHT_FRACTION = 0.38;

export function FieldsScreen(): ReactNode {
  const ranch = useRanch();
  const hasFields = ranch.all('fields').length > 0;
  return (
    <TabPage title="Fields" scroll={!hasFields}>
      {hasFields ? <FieldList ranch={ranch} /> : <NoFields />}
    </TabPage>
  );
}

function FieldList({ ranch }: { ranch: Ranch }): ReactNode {
  const navigator = useNavigator();
  const [query, setQuery] = useState('');
  const rows = listFieldRows(ranch, 'first');
  const searchTerm = fold(query);
  const matchingRows = searchTerm
    ? rows.filter(({ name, statusLabel }) => fold(`${name} ${statusLabel}`).includes(searchTerm))
    : rows;
  return (
    <>
      {(rows.length > MAX_FIELDS_WITHOUT_SEARCH || query !== '') && (
        <SearchBox label="Field or group" value={query} onChange={setQuery} />
      )}
      <RecyclingList
        key={searchTerm ? 'matches' : 'all'}
        data={matchingRows}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, name, areaHa, statusLabel } }) => (
          <ListLine
            chevron
            title={dotted(name, ranch.measures.area.format(areaHa))}
            detail={statusLabel}
            onPress={() => navigator.navigate('Field', { id })}
          />
        )}
        ListHeaderComponent={searchTerm ? null : <Overview ranch={ranch} />}
        ListEmptyComponent={<Text tone="muted">No field matches. Try fewer letters.</Text>}
        contentContainerStyle={styles.listContent}
      />
    </>
  );
}

function Overview({ ranch }: { ranch: Ranch }): ReactNode {
  const navigator = useNavigator();
  const { height } = useWindowDimensions();
  const fields = ranch.all('fields');
  const totalArea = ranch.measures.area.format(sum(fields.map(({ areaHa }) => areaHa)));
  const openMap = (): void => navigator.navigate('FieldMap', {});
  return (
    <>
      <View style={styles.overview}>
        <GrazingMap
          ranch={ranch}
          previewHeight={Math.round(height * MAP_HEIGHT_FRACTION)}
          onPress={(id) => (id ? navigator.navigate('Field', { id }) : openMap())}
        />
        <Inline minWidth={160}>
          <ActionButton
            look="outline"
            icon="vector-polygon"
            label="Draw a field"
            onPress={() => navigator.navigate('FieldBoundary', {})}
          />
          {fields.some(({ polygon }) => polygon) && (
            <ActionButton look="outline" icon="arrow-expand" label="Open map" onPress={openMap} />
          )}
        </Inline>
      </View>
      <SectionHeading
        title={dotted(counted(fields.length, 'field'), totalArea)}
        action={{ icon: 'plus', label: 'Add by area', onPress: () => navigator.navigate('FieldForm', {}) }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  overview: { gap: LAYOUT.gap },
  listContent: { paddingBottom: RECORD_CLEARANCE },
});
