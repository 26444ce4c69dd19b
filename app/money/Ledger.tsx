import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChipBar, FigureStrip, FontScaleLimit, ListLine, RecyclingList, Text } from '@/components';
import { SPACE } from '@/constants/theme';
import type { Id } from '@/src/records/ids';
import type { Measure } from '@/src/records/measures';

interface Props<Entry> {
  money: Measure;
  filters: ReactNode;
  figures: ReactNode;
  entries: readonly Entry[];
  describe(entry: Entry): ComponentProps<typeof ListLine>;
  empty: ReactElement;
}

/** Amounts in a list, under their filters and totals. */
export function Ledger<Entry extends { id: Id; amount: number }>(props: Props<Entry>): ReactNode {
  const { money, filters, figures, entries, describe, empty } = props;
  return (
    <>
      <FontScaleLimit>
        <ChipBar>{filters}</ChipBar>
      </FontScaleLimit>
      <RecyclingList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListLine
            {...describe(item)}
            trailing={<Text variant="strong">{money.format(item.amount)}</Text>}
          />
        )}
        ListHeaderComponent={entries.length > 0 ? <FigureStrip>{figures}</FigureStrip> : null}
        ListHeaderComponentStyle={styles.figures}
        ListEmptyComponent={empty}
      />
    </>
  );
}

const styles = StyleSheet.create({ figures: { paddingBottom: SPACE.sm, overflow: 'hidden' } });
