import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FontScaleLimit, Text, TextLink } from '@/components';
import { SIZE, SPACE } from '@/constants/theme';
import type { Ranch } from '@/src/ranch/core';

import type { Listing } from './useListing';

/** The line over a list of animals: how many it holds, how many the filters hide, and its actions. */
export function MatchCount(props: { ranch: Ranch; listing: Listing; children?: ReactNode }): ReactNode {
  const { matches, total, hiddenMatches, clearFilter } = props.listing;
  const { figure } = props.ranch.measures.number;
  return (
    <FontScaleLimit>
      <View style={styles.line}>
        <Text variant="detail" tone="muted" style={styles.count}>
          {matches.length < total ? `${figure(matches.length)} of ${figure(total)}` : `${figure(total)} head`}
        </Text>
        {hiddenMatches > 0 && (
          <TextLink label={`Show ${figure(hiddenMatches)} hidden by filters`} onPress={clearFilter} />
        )}
        {props.children}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.md,
    minHeight: SIZE.touch,
    marginVertical: -SPACE.sm,
  },
  count: { flexGrow: 1 },
});
