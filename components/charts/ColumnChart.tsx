import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../display/Text';
import { usePalette, type Tone } from '../theme/palette';
import { ChartFrame, plainNumber } from './ChartFrame';

/** One column: an amount of zero or more, or null where it is not known. */
export interface Column {
  label: string;
  /** The label in full, such as "January" for "J". */
  spoken?: string;
  value: number | null;
  /** Drawn in grey before the value. */
  comparison?: number | null;
}

interface Props {
  /** What is plotted, with its unit. It opens the spoken summary. */
  label: string;
  columns: readonly Column[];
  legend?: readonly [string, string];
  format?: (value: number) => string;
  height?: number;
}

const TEXT_HEIGHT = 20;
const MAX_COLUMN_WIDTH = 64;
const TEXT_WIDTH = 96;
const CHARACTER_WIDTH = 6.5;
const DASH = 2;

/** Columns with their labels below and their values above, as far as there is room for them. */
export function ColumnChart({
  label,
  columns,
  legend,
  format = plainNumber,
  height = 132,
}: Props): ReactNode {
  const palette = usePalette();
  if (columns.length === 0) return null;

  const paired = columns.some(({ comparison }) => comparison !== undefined);
  const highest =
    Math.max(...columns.map(({ value, comparison }) => Math.max(value ?? 0, comparison ?? 0))) || 1;
  const plotHeight = height - 2 * TEXT_HEIGHT;
  const heightOf = (value?: number | null): number => Math.max(DASH, ((value ?? 0) / highest) * plotHeight);
  const figures = columns.map(({ value }) => (value === null ? '' : format(value)));
  // A comparison shows its figure only where there is no value's figure to show.
  const comparisonFigures = columns.map(({ value, comparison }) =>
    value === null && typeof comparison === 'number' ? format(comparison) : '',
  );
  const values = columns.map(({ value }) => value ?? 0);
  const peak = columns[values.indexOf(Math.max(...values))];
  const readings = columns.map((column, index) => {
    const against = typeof column.comparison === 'number' ? ` against ${format(column.comparison)}` : '';
    return `${column.spoken ?? column.label} ${figures[index] || 'unknown'}${against}`;
  });

  const draw = (width: number): ReactNode => {
    const gap = Math.min(6, width / columns.length / 4);
    const pitch = (width + gap) / columns.length;
    const columnWidth = Math.min(pitch - gap, MAX_COLUMN_WIDTH);
    const slotsFor = (texts: string[]): number =>
      Math.ceil((Math.max(1, ...texts.map((text) => text.length)) * CHARACTER_WIDTH) / pitch);
    const labelStride = slotsFor(columns.map((column) => `${column.label} `));
    const figuresFit = slotsFor([...figures, ...comparisonFigures]) === 1;
    // Labels are centred in whole strides. One at the chart's edge would be pushed into its neighbour.
    const isLabelled = (index: number): boolean =>
      index % labelStride === Math.floor(labelStride / 2) &&
      index + Math.floor(labelStride / 2) < columns.length;
    const barWidth = columnWidth / (paired ? 2 : 1);
    // One view for each bar. The bar chart of gifted-charts mounts five.
    const renderBars = ({ value, comparison }: Column, columnIndex: number): ReactNode => {
      const left = columnIndex * pitch + (pitch - gap - columnWidth) / 2;
      const valueBar = { amount: value, color: palette.ink };
      const bars = paired ? [{ amount: comparison, color: palette.comparison }, valueBar] : [valueBar];
      return bars.map(({ amount, color }, barIndex) => (
        <View
          key={barIndex}
          style={[
            styles.bar,
            {
              left: left + barIndex * barWidth,
              width: barWidth,
              height: heightOf(amount),
              backgroundColor: typeof amount === 'number' ? color : palette.border,
            },
          ]}
        />
      ));
    };
    const caption = (text: string, index: number, bottom: number, tone: Tone = 'muted'): ReactNode => {
      const half = (text.length * CHARACTER_WIDTH) / 2 + 1;
      const centre = Math.min(width - half, Math.max(half, index * pitch + (pitch - gap) / 2));
      return (
        <Text
          key={index}
          variant="axis"
          tone={tone}
          align="center"
          numberOfLines={1}
          style={[styles.caption, { left: centre - TEXT_WIDTH / 2, bottom }]}
        >
          {text}
        </Text>
      );
    };
    return (
      <>
        {columns.map(renderBars)}
        {figuresFit &&
          comparisonFigures.map(
            (figure, index) =>
              figure !== '' && caption(figure, index, TEXT_HEIGHT + heightOf(columns[index]?.comparison) + 2),
          )}
        {columns.map(
          (column, index) =>
            column.value !== null &&
            (figuresFit || column === peak) &&
            caption(
              figures[index] ?? '',
              index,
              TEXT_HEIGHT + Math.max(heightOf(column.value), heightOf(column.comparison)) + 2,
              paired ? 'ink' : 'muted',
            ),
        )}
        {columns.map((column, index) => isLabelled(index) && caption(column.label, index, 0))}
      </>
    );
  };

  return (
    <ChartFrame summary={`${label}: ${readings.join(', ')}`} height={height} legend={legend}>
      {draw}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', bottom: TEXT_HEIGHT, borderRadius: 4 },
  caption: { position: 'absolute', width: TEXT_WIDTH },
});
