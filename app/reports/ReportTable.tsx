import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FontScaleLimit, IconAction, RecyclingList, Text, themedStyles, Touchable } from '@/components';
import { LAYOUT, SIZE, SPACE } from '@/constants/theme';
import type { Ranch } from '@/src/ranch/core';
import { cellText, longestCells, type Report, type ReportRow } from '@/src/ranch/reports/report';

import { COLUMN_GAP, formatRemainingColumns, paginateColumns, type PlacedColumn } from './columnPages';
import { ReportSummary } from './ReportSummary';
import { RowSheet } from './RowSheet';

type Item = ReportRow | 'summary' | 'heading' | 'totals';

const STICKY_HEADING = [1];

/** The report's figures and every one of its rows. Columns that don't fit are a tap away, never a swipe. */
export function ReportTable({ ranch, report }: { ranch: Ranch; report: Report }): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [wantedPage, setPage] = useState(0);
  const [opened, setOpened] = useState<ReportRow>();
  const { rows, totals, note } = report;
  const { style, number } = ranch.measures;
  const room = Math.min(width, LAYOUT.column) - 2 * LAYOUT.gutter;
  const pages = paginateColumns(report, longestCells(report, style, ranch.today), room, fontScale);
  const pageNumber = Math.min(wantedPage, pages.length - 1);
  const page = pages[pageNumber] ?? [];
  const items = (['summary', 'heading'] as Item[]).concat(rows, 'totals');

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item === 'summary') return <ReportSummary report={report} numberStyle={style} />;
    if (item === 'heading') {
      return (
        <View style={styles.heading}>
          {pages.length > 1 && (
            <View style={styles.pager}>
              <FontScaleLimit>
                <View style={styles.pagerLabels}>
                  <Text
                    variant="section"
                    tone="muted"
                  >{`${number.figure(rows.length)} ${rows.length === 1 ? 'row' : 'rows'}`}</Text>
                  <Text variant="detail" tone="muted">
                    {formatRemainingColumns(pages, pageNumber)}
                  </Text>
                </View>
              </FontScaleLimit>
              <IconAction
                icon="chevron-left"
                label="Earlier columns"
                disabled={pageNumber === 0}
                onPress={() => setPage(pageNumber - 1)}
              />
              <IconAction
                icon="chevron-right"
                label="More columns"
                disabled={pageNumber === pages.length - 1}
                onPress={() => setPage(pageNumber + 1)}
              />
            </View>
          )}
          <Cells page={page} look="heading" textOf={({ column }) => column.short ?? column.title} />
        </View>
      );
    }
    if (item === 'totals') {
      return (
        <>
          {totals && (
            <Cells
              page={page}
              look="totals"
              textOf={({ column, index }) => cellText(totals[index] ?? '', column, style)}
            />
          )}
          <Text variant="caption" tone="muted" style={styles.note}>
            {note}
          </Text>
        </>
      );
    }
    const textOf = ({ column, index }: PlacedColumn): string =>
      cellText(item.cells[index], column, style, ranch.today);
    return (
      <Touchable
        label={page.map((placed) => `${placed.column.title} ${textOf(placed)}`).join(', ')}
        onPress={() => setOpened(item)}
      >
        <Cells page={page} textOf={textOf} />
      </Touchable>
    );
  }

  return (
    <>
      <RecyclingList
        data={items}
        renderItem={renderItem}
        getItemType={(item) => (typeof item === 'string' ? item : 'row')}
        stickyHeaderIndices={STICKY_HEADING}
      />
      {opened && <RowSheet ranch={ranch} report={report} row={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

interface CellsProps {
  page: readonly PlacedColumn[];
  look?: 'heading' | 'totals';
  textOf(placed: PlacedColumn): string;
}

function Cells({ page, look, textOf }: CellsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cells}>
      {page.map((placed) => (
        <Text
          key={placed.index}
          variant={
            look === 'heading' ? 'detail' : look === 'totals' || placed.index === 0 ? 'strong' : 'body'
          }
          tone={look === 'heading' ? 'muted' : 'ink'}
          align={placed.column.decimals ? 'right' : undefined}
          numberOfLines={3}
          style={{ width: placed.width - COLUMN_GAP, paddingLeft: placed.indent, flexGrow: 1, flexShrink: 1 }}
        >
          {textOf(placed)}
        </Text>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: { backgroundColor: palette.background },
  pager: { flexDirection: 'row', alignItems: 'center' },
  pagerLabels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  cells: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: COLUMN_GAP,
    minHeight: SIZE.touch,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  note: { paddingVertical: SPACE.lg },
}));
